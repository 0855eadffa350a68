<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#1B222C</color>
    <color name="app_accent">#FFA23E</color>
</resources>
