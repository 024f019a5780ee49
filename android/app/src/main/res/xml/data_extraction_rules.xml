<!-- From Android 12, allowBackup="false" no longer stops a copy to a new phone. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root"/>
    <exclude domain="file"/>
    <exclude domain="database"/>
    <exclude domain="sharedpref"/>
    <exclude domain="external"/>
  </device-transfer>
</data-extraction-rules>
