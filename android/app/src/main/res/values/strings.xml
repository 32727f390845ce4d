<resources>
    <string name="app_name">Selvary</string>
</resources>
