<?xml version="1.0" encoding="utf-8"?>
<!-- Named after the phone's dark theme, with which test/nativeSources.test.ts compares them. -->
<resources>
  <color name="brand">#067A57</color>
  <color name="card_background">#131B18</color>
  <color name="text_primary">#F2F6F4</color>
  <color name="result_background">#11352A</color>
  <color name="result_label">#4BE3A8</color>
  <color name="result_caption">#A3B8B0</color>
  <color name="failed_result_background">#4A120D</color>
  <color name="failed_result_label">#FFB4AB</color>
  <color name="warning">#FBC25E</color>
  <color name="warning_tint">#33260D</color>
  <color name="info">#93B7FF</color>
</resources>
