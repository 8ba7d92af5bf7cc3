<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M12,3L22,20.5H2zM12,9.5v4.5M12,17.3v0.1"
    android:strokeColor="@android:color/white" android:strokeWidth="2"
    android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
