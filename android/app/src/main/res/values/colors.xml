<resources>
    <color name="logo_background">#0B6FA1</color>
    <color name="primary">#0B6FA1</color>
    <color name="page">#F8FAFC</color>
</resources>
