<resources>
    <string name="app_name">Tramline</string>
</resources>
