<?xml version="1.0" encoding="utf-8"?>
<resources>
  <!-- The phone looks for this capability to tell whether the app is installed. -->
  <string-array name="android_wear_capabilities" translatable="false">
    <item>kilovar_summary</item>
  </string-array>
</resources>
