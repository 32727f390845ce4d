<resources>
    <color name="brand">#6338E8</color>
    <color name="ground">#F3F2F6</color>
</resources>
