<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Older versions obey allowBackup="false" and neither back up nor transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_file" path="." />
        <exclude domain="device_database" path="." />
        <exclude domain="device_sharedpref" path="." />
    </cloud-backup>

    <!-- Only the records move. The new phone schedules its own notifications from them. -->
    <device-transfer>
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
