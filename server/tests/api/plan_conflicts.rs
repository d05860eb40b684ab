use serde_json::{Value, json};

use crate::support::records::{
    TIME_11, TIME_12, TIME_13, create_draft, create_unit, delete_record, edit_status, edit_title,
    finalize_plan, merge_members,
};
use crate::support::sync_client::{assert_applied, assert_superseded};
use crate::support::{TestApp, TestDevice};

/// Asserts that the stored plans of the winner's unit are the winner and one copy of each loser.
async fn assert_stored_plans(device: &TestDevice<'_>, winner: &Value, losers: &[&Value]) {
    let mut plans = device.get_records().await;
    plans.retain(|plan| plan["unitId"] == winner["unitId"]);
    let (originals, copies): (Vec<_>, Vec<_>) =
        plans.iter().partition(|plan| plan["id"] == winner["id"]);

    assert_eq!(originals, [winner]);
    assert_eq!(copies.len(), losers.len());
    for (copy, loser) in copies.into_iter().zip(losers) {
        let members =
            json!({ "id": copy["id"], "sourcePlanId": winner["id"], "isConflictCopy": true });
        assert_eq!(copy, &merge_members(loser, members));
    }
}

/// Pushes two concurrent versions of a Draft, `[winner, loser]`, in both orders.
async fn assert_conflict(create_versions: fn(&Value) -> [Value; 2], is_copy_expected: bool) {
    let app = TestApp::spawn().await;
    for [first_index, second_index] in [[0, 1], [1, 0]] {
        let draft = create_draft(&create_unit());
        let (phone, tablet) = app.sign_in_two_devices(&[("plans", &draft)]).await;
        let versions = create_versions(&draft);

        phone.push_record("plans", &versions[first_index]).await;
        tablet.push_record("plans", &versions[second_index]).await;

        let [winner, loser] = &versions;
        assert_stored_plans(&phone, winner, is_copy_expected.then_some(loser).as_slice()).await;
    }
}

async fn assert_loser_is_copied(create_versions: fn(&Value) -> [Value; 2]) {
    assert_conflict(create_versions, true).await;
}

async fn assert_loser_is_discarded(create_versions: fn(&Value) -> [Value; 2]) {
    assert_conflict(create_versions, false).await;
}

#[tokio::test]
async fn earlier_of_two_draft_edits_is_copied() {
    assert_loser_is_copied(|draft| {
        [
            edit_title(draft, TIME_12, "Later"),
            edit_title(draft, TIME_11, "Earlier"),
        ]
    })
    .await;
}

#[tokio::test]
async fn final_plan_wins_and_a_later_draft_edit_is_copied() {
    assert_loser_is_copied(|draft| {
        [
            finalize_plan(draft, TIME_11),
            edit_title(draft, TIME_12, "Edited"),
        ]
    })
    .await;
}

#[tokio::test]
async fn edit_that_loses_to_a_deletion_is_copied() {
    assert_loser_is_copied(|draft| {
        [
            delete_record(draft, TIME_12),
            edit_title(draft, TIME_11, "Edited"),
        ]
    })
    .await;
}

#[tokio::test]
async fn deletion_that_loses_to_an_edit_is_not_copied() {
    assert_loser_is_discarded(|draft| {
        [
            edit_title(draft, TIME_12, "Edited"),
            delete_record(draft, TIME_11),
        ]
    })
    .await;
}

#[tokio::test]
async fn final_plan_wins_against_a_later_deletion_of_its_draft() {
    assert_loser_is_discarded(|draft| {
        [finalize_plan(draft, TIME_11), delete_record(draft, TIME_12)]
    })
    .await;
}

#[tokio::test]
async fn identical_edits_are_not_copied() {
    assert_loser_is_discarded(|draft| {
        [
            edit_title(draft, TIME_12, "Same"),
            edit_title(draft, TIME_11, "Same"),
        ]
    })
    .await;
}

#[tokio::test]
async fn second_finalization_is_copied_with_its_status_and_digest() {
    let app = TestApp::spawn().await;
    let draft = create_draft(&create_unit());
    let (phone, tablet) = app.sign_in_two_devices(&[("plans", &draft)]).await;
    let [first_plan, second_plan] = [TIME_11, TIME_12].map(|time| finalize_plan(&draft, time));
    phone.push_record("plans", &first_plan).await;

    assert_superseded(
        &tablet.push_record("plans", &second_plan).await,
        &first_plan,
    );

    assert_stored_plans(&phone, &first_plan, &[&second_plan]).await;
}

#[tokio::test]
async fn sequential_edits_are_not_copied() {
    let app = TestApp::spawn().await;
    let draft = create_draft(&create_unit());
    let (_, tablet) = app.sign_in_two_devices(&[("plans", &draft)]).await;
    let second_edit = edit_title(&draft, TIME_12, "Second");

    tablet
        .push_record("plans", &edit_title(&draft, TIME_11, "First"))
        .await;
    tablet.push_record("plans", &second_edit).await;

    assert_stored_plans(&tablet, &second_edit, &[]).await;
}

/// The tablet has pushed an edit that lost to the phone's, and has not received the response.
struct LostResponse<'a> {
    phone: TestDevice<'a>,
    tablet: TestDevice<'a>,
    phone_edit: Value,
    tablet_edit: Value,
}

async fn create_lost_response(app: &TestApp) -> LostResponse<'_> {
    let draft = create_draft(&create_unit());
    let (phone, tablet) = app.sign_in_two_devices(&[("plans", &draft)]).await;
    let phone_edit = edit_title(&draft, TIME_12, "Phone");
    let tablet_edit = edit_title(&draft, TIME_11, "Tablet");
    phone.push_record("plans", &phone_edit).await;
    tablet.push_record("plans", &tablet_edit).await;
    LostResponse {
        phone,
        tablet,
        phone_edit,
        tablet_edit,
    }
}

#[tokio::test]
async fn retry_adds_no_second_copy() {
    let app = TestApp::spawn().await;
    let conflict = create_lost_response(&app).await;

    conflict
        .tablet
        .push_record("plans", &conflict.tablet_edit)
        .await;

    assert_stored_plans(
        &conflict.phone,
        &conflict.phone_edit,
        &[&conflict.tablet_edit],
    )
    .await;
}

#[tokio::test]
async fn retry_does_not_overwrite_an_edited_copy() {
    let app = TestApp::spawn().await;
    let conflict = create_lost_response(&app).await;
    let copy = &conflict.phone.pull_changes().await[1]["record"];
    let finalized_copy = finalize_plan(copy, TIME_13);
    conflict.phone.push_record("plans", &finalized_copy).await;

    conflict
        .tablet
        .push_record("plans", &conflict.tablet_edit)
        .await;

    assert_eq!(
        conflict.phone.get_records().await,
        [conflict.phone_edit, finalized_copy]
    );
}

#[tokio::test]
async fn retry_does_not_restore_a_deleted_copy() {
    let app = TestApp::spawn().await;
    let LostResponse {
        phone,
        tablet,
        phone_edit,
        tablet_edit,
    } = create_lost_response(&app).await;
    let deleted_copy = delete_record(&phone.pull_changes().await[1]["record"], TIME_13);
    phone.push_record("plans", &deleted_copy).await;

    tablet.push_record("plans", &tablet_edit).await;

    assert_eq!(phone.get_records().await, [phone_edit, deleted_copy]);
}

#[tokio::test]
async fn concurrent_changes_between_final_and_archived_are_not_copied() {
    assert_loser_is_discarded(|draft| {
        let plan = finalize_plan(draft, TIME_11);
        [
            edit_status(&plan, TIME_13, "archived"),
            edit_status(&plan, TIME_12, "final"),
        ]
    })
    .await;
}

#[tokio::test]
async fn edit_after_a_lost_response_keeps_the_edit_that_it_replaces() {
    let app = TestApp::spawn().await;
    let conflict = create_lost_response(&app).await;
    let next_edit = edit_title(&conflict.tablet_edit, TIME_13, "Tablet again");

    assert_applied(&conflict.tablet.push_record("plans", &next_edit).await);

    let losers = [&conflict.tablet_edit, &conflict.phone_edit];
    assert_stored_plans(&conflict.phone, &next_edit, &losers).await;
}
