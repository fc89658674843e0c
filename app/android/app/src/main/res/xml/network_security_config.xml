<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- A server on the shop's own network has a root that the owner installs. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
