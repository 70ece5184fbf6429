<resources>
    <color name="brand">#2341DB</color>
    <color name="accent">#2341DB</color>
    <color name="page">#F2F3F6</color>
</resources>
