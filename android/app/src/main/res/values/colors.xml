<resources>
    <color name="primary">#1E5BAC</color>
    <color name="page">#F5F7FF</color>
</resources>
