<resources>
    <color name="page">#0E141C</color>
    <color name="accent">#6DB4FA</color>
    <bool name="is_page_light">false</bool>
</resources>
