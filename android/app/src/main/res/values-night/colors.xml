<resources>
    <color name="ground">#121117</color>
</resources>
