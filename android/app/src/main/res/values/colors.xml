<resources>
    <color name="hero">#9A3412</color>
    <color name="primary">#C2410C</color>
</resources>
