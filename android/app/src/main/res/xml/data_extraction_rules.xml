<!-- allowBackup="false" stops cloud backups. From Android 12, a direct transfer to a new phone still copies the projects. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="storedFiles" />
    </device-transfer>
</data-extraction-rules>
