<resources>
    <color name="page">#0B0F17</color>
</resources>
