<resources>
    <color name="hero">#431407</color>
    <color name="primary">#FB923C</color>
</resources>
