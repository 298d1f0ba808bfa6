<resources>
  <color name="app_accent">#2457D6</color>
  <color name="app_background">#F7F8FA</color>
  <color name="ic_launcher_background">#2457D6</color>
</resources>
