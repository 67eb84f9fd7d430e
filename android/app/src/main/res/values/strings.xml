<resources>
    <string name="app_name">Good Portion</string>
</resources>
