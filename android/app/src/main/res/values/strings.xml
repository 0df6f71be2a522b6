<resources>
    <string name="app_name">SafetyLockManager</string>
</resources>
