<resources>
    <color name="primary">#62BDEB</color>
    <color name="page">#0B1220</color>
</resources>
