use serde_json::{Value, json};

use crate::support::records::{
    TIME_10, TIME_11, TIME_12, TIME_13, complete_burn, create_burn, create_unit, edit_record,
    edit_status,
};
use crate::support::sync_client::collect_members;
use crate::support::{EMAIL, OTHER_EMAIL, TestApp};

const PERMIT_NOTE_TEXT: &str =
    "Added by Emberlog: another device had different details for this burn.\nPermit number: P-17";

fn set_permit(burn: &Value, updated_at: &str, permit_number: &str) -> Value {
    edit_record(burn, updated_at, json!({ "permitNumber": permit_number }))
}

/// Pushes two concurrent versions of a burn in both orders, each with a retry. Asserts that the
/// order has no effect, and returns the stored burn and the log entries.
async fn push_concurrent_versions(left: &Value, right: &Value) -> (Value, Vec<Value>) {
    let app = TestApp::spawn().await;
    let mut results = Vec::new();
    for (email, versions) in [(EMAIL, [left, right]), (OTHER_EMAIL, [right, left])] {
        let devices = [app.sign_in(email).await, app.sign_in(email).await];
        for index in [0, 1, 0, 1] {
            devices[index].push_record("burns", versions[index]).await;
        }
        let records = devices[0].get_records().await.into_iter();
        let (mut burns, entries): (Vec<_>, _) =
            records.partition(|record| record["id"] == left["id"]);
        results.push((burns.remove(0), entries));
    }
    assert_eq!(results[0], results[1]);
    results.remove(0)
}

#[tokio::test]
async fn permit_number_survives_a_concurrent_move_to_mopup() {
    let burn = create_burn(&create_unit());
    let mopup = edit_status(&burn, TIME_11, "mopup");

    let result = push_concurrent_versions(&mopup, &set_permit(&burn, TIME_12, "P-17")).await;

    assert_eq!(result, (set_permit(&mopup, TIME_11, "P-17"), vec![]));
}

#[tokio::test]
async fn permit_number_that_a_concurrent_completion_lacks_becomes_a_note() {
    let burn = create_burn(&create_unit());
    let completion = complete_burn(&burn, TIME_11);

    let (stored_burn, entries) =
        push_concurrent_versions(&completion, &set_permit(&burn, TIME_12, "P-17")).await;

    assert_eq!(stored_burn, completion);
    assert_eq!(collect_members(&entries, "text"), [PERMIT_NOTE_TEXT]);
}

#[tokio::test]
async fn earlier_of_two_permit_numbers_becomes_a_note() {
    let burn = create_burn(&create_unit());
    let later_edit = set_permit(&burn, TIME_12, "P-18");

    let (stored_burn, entries) =
        push_concurrent_versions(&later_edit, &set_permit(&burn, TIME_11, "P-17")).await;

    assert_eq!(stored_burn, later_edit);
    assert_eq!(collect_members(&entries, "text"), [PERMIT_NOTE_TEXT]);
}

#[tokio::test]
async fn equal_details_create_no_note() {
    let burn = set_permit(&create_burn(&create_unit()), TIME_10, "P-17");
    let completion = complete_burn(&burn, TIME_11);

    let result = push_concurrent_versions(&completion, &burn).await;

    assert_eq!(result, (completion, vec![]));
}

#[tokio::test]
async fn merged_permit_number_survives_another_edit_before_the_next_pull() {
    let app = TestApp::spawn().await;
    let burn = create_burn(&create_unit());
    let (phone, tablet) = app.sign_in_two_devices(&[("burns", &burn)]).await;
    phone
        .push_record("burns", &set_permit(&burn, TIME_11, "P-17"))
        .await;
    let mopup = edit_status(&burn, TIME_12, "mopup");
    tablet.push_record("burns", &mopup).await;

    let next_edit = edit_record(&mopup, TIME_13, json!({ "managerName": "Burn boss" }));
    tablet.push_record("burns", &next_edit).await;

    assert_eq!(
        phone.get_records().await,
        [set_permit(&next_edit, TIME_13, "P-17")]
    );
}

#[tokio::test]
async fn pulled_permit_number_can_be_cleared() {
    let app = TestApp::spawn().await;
    let burn = set_permit(&create_burn(&create_unit()), TIME_10, "P-17");
    let (phone, tablet) = app.sign_in_two_devices(&[("burns", &burn)]).await;
    let cleared_burn = edit_record(&burn, TIME_11, json!({ "permitNumber": null }));

    tablet.push_record("burns", &cleared_burn).await;

    assert_eq!(phone.get_records().await, [cleared_burn]);
}
