<resources>
    <color name="page">#F7FCFF</color>
    <color name="accent">#1570C8</color>
    <bool name="is_page_light">true</bool>
</resources>
