<resources>
    <color name="accent">#027885</color>
    <color name="plate">#055083</color>
</resources>
