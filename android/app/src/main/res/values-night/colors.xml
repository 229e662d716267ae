<resources>
    <color name="accent">#4FD8E0</color>
</resources>
