<resources>
    <string name="alerts_channel">Alertes du compte</string>
</resources>
