<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup="false" does not stop a phone-to-phone transfer. Keystore
  keys stay on the old phone, so the new one could not decrypt the transferred storage.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
