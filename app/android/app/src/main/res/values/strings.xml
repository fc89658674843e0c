<resources>
    <string name="app_name">ConsignTill</string>
</resources>
