<!-- Values from src/theme.js. -->
<resources>
    <color name="app_primary">#A9C7F5</color>
    <color name="app_background">#10151D</color>
</resources>
