<resources>
    <string name="app_name" translatable="false">Lock Manager</string>
    <string name="simulated_app_name" translatable="false">Lock Simulator</string>
</resources>
