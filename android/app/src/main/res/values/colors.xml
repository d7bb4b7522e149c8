<resources>
    <color name="background">#F8F7F3</color>
    <color name="card">#FFFFFF</color>
    <color name="primary">#2F6F3F</color>

    <!-- The logo has no night variant. -->
    <color name="logo_background">#2F6F3F</color>
    <color name="logo_foreground">#E7F5EC</color>
</resources>
