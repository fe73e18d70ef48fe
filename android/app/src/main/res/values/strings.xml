<resources>
    <string name="app_name">Galet</string>
</resources>
