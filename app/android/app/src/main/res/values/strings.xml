<resources>
    <string name="app_name">Consign Till</string>
</resources>
