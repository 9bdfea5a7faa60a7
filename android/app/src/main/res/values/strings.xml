<resources>
    <string name="app_name">Nabij</string>
</resources>
