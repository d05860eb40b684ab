<!-- Android 12 and later. The file domain holds the database and the photos. datastore/ holds the
     session token, whose Keystore key does not leave the device. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
