//! Conflicts of the records that devices resend after `history_lost`.

use serde_json::Value;

use crate::support::records::{
    TIME_11, TIME_12, TIME_13, create_draft, create_tree, create_unit, delete_record, edit_title,
};
use crate::support::sync_client::{assert_applied, assert_superseded, collect_members};
use crate::support::{EMAIL, TestApp, TestDevice};

/// A device with the checkpoint of its last pull.
struct ResendingDevice<'a> {
    device: TestDevice<'a>,
    checkpoint: Value,
}

impl<'a> ResendingDevice<'a> {
    async fn sign_in(app: &'a TestApp) -> Self {
        let device = app.sign_in(EMAIL).await;
        let checkpoint = device.pull_page(1000).await["checkpoint"].take();
        Self { device, checkpoint }
    }

    async fn resend_record(&self, table: &str, record: &Value) -> Value {
        let mut change = self.device.create_change(table, record);
        change["originalCheckpoint"] = self.checkpoint.clone();
        self.device.push_changes(&[change]).await.remove(0)
    }

    async fn list_conflict_copy_titles(&self) -> Vec<Value> {
        let mut records = self.device.get_records().await;
        records.retain(|record| record["isConflictCopy"] == true);
        collect_members(&records, "title")
    }
}

async fn sign_in_two_devices(app: &TestApp) -> (ResendingDevice<'_>, ResendingDevice<'_>) {
    (
        ResendingDevice::sign_in(app).await,
        ResendingDevice::sign_in(app).await,
    )
}

/// Returns an earlier and a later version of one Draft.
fn create_draft_versions(unit: &Value) -> (Value, Value) {
    let draft = create_draft(unit);
    (
        edit_title(&draft, TIME_11, "Earlier"),
        edit_title(&draft, TIME_12, "Later"),
    )
}

#[tokio::test]
async fn two_resent_versions_create_no_conflict_copy() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = sign_in_two_devices(&app).await;
    let (earlier, later) = create_draft_versions(&create_unit());

    tablet.resend_record("plans", &earlier).await;
    phone.resend_record("plans", &later).await;
    tablet.resend_record("plans", &earlier).await;

    assert_eq!(phone.device.get_records().await, [later]);
}

#[tokio::test]
async fn pending_edit_of_a_resent_version_creates_no_conflict_copy() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = sign_in_two_devices(&app).await;
    let (earlier, later) = create_draft_versions(&create_unit());
    tablet.resend_record("plans", &earlier).await;

    phone.device.push_record("plans", &later).await;

    assert_eq!(phone.device.get_records().await, [later]);
}

#[tokio::test]
async fn resent_version_that_loses_to_a_new_edit_becomes_a_conflict_copy() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = sign_in_two_devices(&app).await;
    let (earlier, later) = create_draft_versions(&create_unit());
    phone.device.push_record("plans", &later).await;

    tablet.resend_record("plans", &earlier).await;

    assert_eq!(phone.list_conflict_copy_titles().await, ["Earlier"]);
}

#[tokio::test]
async fn edit_with_a_base_cursor_from_after_the_restore_keeps_the_resent_version() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = sign_in_two_devices(&app).await;
    let unit = create_unit();
    let (earlier, later) = create_draft_versions(&unit);
    phone.device.push_record("units", &unit).await;
    phone.device.pull_changes().await;
    tablet.resend_record("plans", &earlier).await;

    phone.device.push_record("plans", &later).await;

    assert_eq!(phone.list_conflict_copy_titles().await, ["Earlier"]);
}

#[tokio::test]
async fn version_from_a_device_that_had_not_pulled_to_its_checkpoint_is_concurrent() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    app.sign_in(EMAIL).await.push_record("units", &unit).await;
    let (phone, tablet) = sign_in_two_devices(&app).await;
    let (earlier, later) = create_draft_versions(&unit);
    tablet.resend_record("plans", &earlier).await;
    phone.device.cursor.take();

    phone.resend_record("plans", &later).await;

    assert_eq!(phone.list_conflict_copy_titles().await, ["Earlier"]);
}

#[tokio::test]
async fn resent_child_does_not_cancel_a_resent_deletion() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = sign_in_two_devices(&app).await;
    let unit = create_unit();
    tablet.resend_record("units", &unit).await;
    tablet.resend_record("trees", &create_tree(&unit)).await;

    assert_applied(
        &phone
            .resend_record("units", &delete_record(&unit, TIME_11))
            .await,
    );
}

#[tokio::test]
async fn new_child_cancels_a_resent_deletion_although_a_resent_child_is_later() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = sign_in_two_devices(&app).await;
    let unit = create_unit();
    tablet.resend_record("units", &unit).await;
    tablet
        .device
        .push_record("trees", &create_tree(&unit))
        .await;
    tablet.resend_record("trees", &create_tree(&unit)).await;

    let result = phone
        .resend_record("units", &delete_record(&unit, TIME_11))
        .await;

    assert_superseded(&result, &unit);
}

#[tokio::test]
async fn outdated_child_of_a_deleted_unit_is_superseded() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = sign_in_two_devices(&app).await;
    let unit = create_unit();
    let (earlier, later) = create_draft_versions(&unit);
    phone.resend_record("plans", &later).await;
    phone
        .resend_record("units", &delete_record(&unit, TIME_13))
        .await;

    assert_superseded(&tablet.resend_record("plans", &earlier).await, &later);
}
