<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- Metro, and a server on the developer's computer, speak plain HTTP. -->
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
