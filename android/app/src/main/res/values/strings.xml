<resources>
    <string name="app_name" translatable="false">Galet</string>
    <string name="alerts_channel">Account alerts</string>
</resources>
