<resources>
    <color name="background">#F3F5EF</color>
    <color name="primary">#D7F549</color>
    <color name="primary_text">#2C6A14</color>
</resources>
