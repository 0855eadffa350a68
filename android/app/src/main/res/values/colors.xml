<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_accent">#A84B06</color>
</resources>
