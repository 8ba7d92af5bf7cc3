<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name" translatable="false">Kilovar</string>
  <string name="empty_title">No result yet</string>
  <string name="empty_message">Calculate on your phone, then tap “Send to watch”.</string>
  <string name="update_title">Update Kilovar</string>
  <string name="update_message">Update the app on your watch and phone, then send again.</string>
</resources>
