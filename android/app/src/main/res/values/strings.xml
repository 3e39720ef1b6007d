<resources>
    <string name="app_name">FieldGlobe</string>
</resources>
