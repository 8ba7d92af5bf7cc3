<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="empty_title">暂无结果</string>
  <string name="empty_message">请先在手机上计算，再点按“发送到手表”。</string>
  <string name="update_title">请更新 Kilovar</string>
  <string name="update_message">请更新手表和手机上的应用，然后重新发送。</string>
</resources>
