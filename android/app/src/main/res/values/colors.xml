<!-- Values from src/theme.js. -->
<resources>
    <color name="navy">#16335B</color>
    <color name="app_primary">#16335B</color>
    <color name="app_background">#FAF7F2</color>
</resources>
