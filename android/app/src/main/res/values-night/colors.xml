<resources>
    <color name="background">#090C0A</color>
    <color name="primary_text">#D7F549</color>
</resources>
