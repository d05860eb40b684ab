<!-- Android 7 and 8 have no end-to-end encrypted backup, so the database and photos are excluded. -->
<full-backup-content>
    <exclude domain="file" path="." />
</full-backup-content>
