<resources>
    <string name="app_name" translatable="false">Temavia</string>
</resources>
