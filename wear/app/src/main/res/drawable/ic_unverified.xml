<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M12,2.5a9.5,9.5 0,1 0,0 19a9.5,9.5 0,1 0,0 -19zM9.2,9.5a2.8,2.8 0,1 1,4.2 2.4c-0.9,0.5 -1.4,1 -1.4,1.9M12,17.1v0.1"
    android:strokeColor="@android:color/white" android:strokeWidth="2"
    android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
