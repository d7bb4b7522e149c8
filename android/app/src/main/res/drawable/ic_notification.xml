<?xml version="1.0" encoding="utf-8"?>
<!-- The leaf of assets/logo.svg. Android uses only the alpha channel of a small icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group
        android:translateX="-16"
        android:translateY="-16">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M22,74V50c0,-16 12,-28 28,-28h24v24c0,16 -12,28 -28,28z M34.7,51.3L42.7,59.3A3.25,3.25 0 0 0 47.44,59.15L62.44,42.15A3.25,3.25 0 0 0 57.56,37.85L44.85,52.26L39.3,46.7A3.25,3.25 0 0 0 34.7,51.3z" />
    </group>
</vector>
