<resources>
    <string name="app_name">Doorplate</string>
</resources>
