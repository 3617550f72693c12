<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0A110D</color>
    <color name="accent">#7DF29E</color>
    <color name="selection">#597DF29E</color>
</resources>
