<resources>
    <color name="background">#0F172A</color>
    <color name="card">#1E293B</color>
    <color name="primary">#5FC47A</color>
</resources>
