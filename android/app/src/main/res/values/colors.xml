<resources>
    <color name="brand">#007B8E</color>
    <color name="brand_page">#007B8E</color>
    <color name="primary">#007B8E</color>
</resources>
