use serde_json::{Value, json};

use crate::support::records::{
    TIME_11, TIME_12, TIME_13, complete_burn, create_burn, create_log_entry, create_tree,
    create_unit, edit_record, edit_status,
};
use crate::support::sync_client::{
    assert_applied, assert_invalid, assert_superseded, collect_members,
};
use crate::support::{EMAIL, TestApp};

fn rename_unit(unit: &Value, updated_at: &str, name: &str) -> Value {
    edit_record(unit, updated_at, json!({ "name": name }))
}

#[tokio::test]
async fn later_edit_replaces_an_earlier_one() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let (phone, tablet) = app.sign_in_two_devices(&[("units", &unit)]).await;
    let later_edit = rename_unit(&unit, TIME_12, "Later");
    phone
        .push_record("units", &rename_unit(&unit, TIME_11, "Earlier"))
        .await;

    assert_applied(&tablet.push_record("units", &later_edit).await);

    assert_eq!(phone.get_records().await, [later_edit]);
}

#[tokio::test]
async fn stored_version_wins_against_an_earlier_edit_and_a_tie() {
    let app = TestApp::spawn().await;
    let unit = rename_unit(&create_unit(), TIME_12, "Stored");
    let (_, tablet) = app.sign_in_two_devices(&[("units", &unit)]).await;

    for updated_at in [TIME_11, TIME_12] {
        let edit = rename_unit(&unit, updated_at, "Incoming");
        assert_superseded(&tablet.push_record("units", &edit).await, &unit);
    }
}

#[tokio::test]
async fn device_clock_in_the_future_hides_no_later_change() {
    let app = TestApp::spawn().await;
    let unit = rename_unit(&create_unit(), "2999-03-01T10:00:00.000Z", "Future");
    let (phone, tablet) = app.sign_in_two_devices(&[("units", &unit)]).await;
    let renamed_unit = rename_unit(&unit, "2999-03-01T10:00:00.001Z", "Renamed");
    let tree = create_tree(&unit);

    tablet
        .push_records(&[("units", &renamed_unit), ("trees", &tree)])
        .await;

    assert_eq!(
        collect_members(&phone.pull_changes().await, "record"),
        [renamed_unit, tree]
    );
}

#[tokio::test]
async fn burn_status_of_higher_rank_wins_whatever_its_time() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for (lower_status, higher_status) in [
        ("active", "mopup"),
        ("cancelled", "mopup"),
        ("mopup", "complete"),
    ] {
        let lower_burn = edit_status(&create_burn(&create_unit()), TIME_13, lower_status);
        let higher_burn = edit_status(&lower_burn, TIME_11, higher_status);
        phone.push_record("burns", &lower_burn).await;

        assert_applied(&phone.push_record("burns", &higher_burn).await);
        assert_superseded(&phone.push_record("burns", &lower_burn).await, &higher_burn);
    }
}

#[tokio::test]
async fn cancelled_burn_can_become_active_again() {
    let app = TestApp::spawn().await;
    let burn = edit_status(&create_burn(&create_unit()), TIME_11, "cancelled");
    let (phone, _) = app.sign_in_two_devices(&[("burns", &burn)]).await;

    assert_applied(
        &phone
            .push_record("burns", &edit_status(&burn, TIME_12, "active"))
            .await,
    );
}

#[tokio::test]
async fn second_completion_of_a_burn_loses_but_keeps_its_entries() {
    let app = TestApp::spawn().await;
    let burn = create_burn(&create_unit());
    let (phone, tablet) = app.sign_in_two_devices(&[("burns", &burn)]).await;
    let (first_completion, entry) = (complete_burn(&burn, TIME_11), create_log_entry(&burn));
    phone.push_record("burns", &first_completion).await;

    let results = tablet
        .push_records(&[
            ("logEntries", &entry),
            ("burns", &complete_burn(&burn, TIME_12)),
        ])
        .await;

    assert_superseded(&results[1], &first_completion);
    assert_eq!(phone.get_records().await, [first_completion, entry]);
}

#[tokio::test]
async fn record_cannot_change_its_table() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let entry = create_log_entry(&create_burn(&unit));
    let (phone, _) = app.sign_in_two_devices(&[("logEntries", &entry)]).await;

    let tree = edit_record(&create_tree(&unit), TIME_11, json!({ "id": entry["id"] }));

    assert_invalid(&phone.push_record("trees", &tree).await, "table");
}

#[tokio::test]
async fn record_cannot_change_its_unit() {
    let app = TestApp::spawn().await;
    let tree = create_tree(&create_unit());
    let (phone, _) = app.sign_in_two_devices(&[("trees", &tree)]).await;

    let moved_tree = edit_record(&tree, TIME_11, json!({ "unitId": create_unit()["id"] }));

    assert_invalid(&phone.push_record("trees", &moved_tree).await, "unitId");
}
