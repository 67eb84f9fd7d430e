<resources>
    <color name="brand">#047857</color>
    <color name="window_background">#F7FAF8</color>
</resources>
