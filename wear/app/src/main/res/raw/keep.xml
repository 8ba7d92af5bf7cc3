<?xml version="1.0" encoding="utf-8"?>
<!-- Only Google Play services reads this array, so resource shrinking would remove it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities" />
