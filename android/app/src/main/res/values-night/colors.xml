<resources>
    <color name="accent">#93A5FF</color>
    <color name="page">#0F1117</color>
</resources>
