<resources>
  <color name="app_accent">#8DAEFF</color>
  <color name="app_background">#16181D</color>
</resources>
