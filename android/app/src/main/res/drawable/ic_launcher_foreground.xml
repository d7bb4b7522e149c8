<?xml version="1.0" encoding="utf-8"?>
<!-- The leaf of assets/logo.svg. The check is cut out, so this is also the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="24"
        android:translateY="24">
        <path
            android:fillColor="@color/logo_foreground"
            android:fillType="evenOdd"
            android:pathData="M22,74V50c0,-16 12,-28 28,-28h24v24c0,16 -12,28 -28,28z M34.7,51.3L42.7,59.3A3.25,3.25 0 0 0 47.44,59.15L62.44,42.15A3.25,3.25 0 0 0 57.56,37.85L44.85,52.26L39.3,46.7A3.25,3.25 0 0 0 34.7,51.3z" />
    </group>
</vector>
