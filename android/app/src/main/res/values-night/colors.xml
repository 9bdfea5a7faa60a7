<resources>
    <color name="brand_page">#0E1A1C</color>
    <color name="primary">#4DD0E1</color>
</resources>
