<resources>
    <string name="app_name">Townbell</string>
</resources>
