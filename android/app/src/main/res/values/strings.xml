<resources>
    <string name="app_name" translatable="false">Pledgewell</string>
</resources>
