<resources>
  <color name="splashscreen_background">#ffffff</color>
  <color name="iconBackground">#111111</color>
  <color name="colorPrimary">#023c69</color>
</resources>