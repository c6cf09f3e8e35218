<resources>
  <color name="splashscreen_background">#111111</color>
</resources>