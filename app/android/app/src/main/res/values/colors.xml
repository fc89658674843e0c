<resources>
    <color name="tint">#1F63E0</color>
</resources>
