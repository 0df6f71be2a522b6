<resources>
    <color name="navy">#12344D</color>
    <color name="action">#0B5FC1</color>
</resources>
