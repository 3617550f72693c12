<resources>
    <string name="app_name">QuoteROM</string>
</resources>
