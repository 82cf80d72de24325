<resources>
    <string name="app_name">Snugshot</string>
</resources>
