<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- For http services, which the app uses only once the user has confirmed them. -->
    <base-config cleartextTrafficPermitted="true" />
    <!-- The on-device tile server needs this, even if the rule above is tightened. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">127.0.0.1</domain>
        <domain includeSubdomains="false">localhost</domain>
    </domain-config>
</network-security-config>
