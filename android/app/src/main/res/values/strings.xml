<resources>
    <string name="app_name">Emberlog</string>
</resources>
