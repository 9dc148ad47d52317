<resources>
    <color name="brand">#047857</color>
    <color name="brand_end">#0369A1</color>
    <color name="page">#F5F6FA</color>
</resources>
