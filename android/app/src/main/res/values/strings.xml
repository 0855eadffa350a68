<resources>
    <string name="app_name">Quirelet</string>
</resources>
