<!-- Android 9 to 11: the cloud backup policy of data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="." requireFlags="clientSideEncryption" />
    <exclude domain="file" path="datastore" />
</full-backup-content>
