<?xml version="1.0" encoding="utf-8"?>
<!--
  Only JavaScript names this drawable, so resource shrinking would remove it.
  The file is not called keep.xml because the React Native bundler generates one.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
