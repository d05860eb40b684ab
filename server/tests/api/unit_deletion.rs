use serde_json::json;

use crate::support::records::{
    TIME_11, TIME_12, TIME_13, create_burn, create_draft, create_tree, create_unit, delete_record,
    edit_record, edit_title,
};
use crate::support::sync_client::{assert_applied, assert_superseded, collect_members};
use crate::support::{EMAIL, TestApp};

#[tokio::test]
async fn deleted_unit_pulls_with_its_content() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let (phone, tablet) = app
        .sign_in_two_devices(&[("units", &unit), ("burns", &create_burn(&unit))])
        .await;
    let deletion = delete_record(&unit, TIME_11);

    assert_applied(&tablet.push_record("units", &deletion).await);

    let changes = phone.pull_changes().await;
    assert_eq!(collect_members(&changes, "op"), ["delete"]);
    assert_eq!(changes[0]["record"], deletion);
}

#[tokio::test]
async fn concurrent_child_cancels_the_deletion() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let (phone, tablet) = app.sign_in_two_devices(&[("units", &unit)]).await;
    tablet.push_record("burns", &create_burn(&unit)).await;
    phone.push_record("trees", &create_tree(&unit)).await;

    let result = phone
        .push_record("units", &delete_record(&unit, TIME_13))
        .await;

    assert_superseded(&result, &unit);
}

#[tokio::test]
async fn concurrent_child_cancels_the_deletion_although_the_batch_replaces_a_later_child() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let tree = create_tree(&unit);
    let (phone, tablet) = app
        .sign_in_two_devices(&[("units", &unit), ("trees", &tree)])
        .await;
    let edited_tree = edit_record(&tree, TIME_11, json!({ "count": 2 }));
    tablet
        .push_records(&[("burns", &create_burn(&unit)), ("trees", &edited_tree)])
        .await;

    let results = phone
        .push_records(&[
            ("trees", &delete_record(&tree, TIME_12)),
            ("units", &delete_record(&unit, TIME_13)),
        ])
        .await;

    assert_superseded(&results[1], &unit);
}

#[tokio::test]
async fn conflict_copy_cancels_the_deletion() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let draft = create_draft(&unit);
    let (phone, tablet) = app
        .sign_in_two_devices(&[("units", &unit), ("plans", &draft)])
        .await;
    tablet
        .push_record("plans", &edit_title(&draft, TIME_11, "Tablet"))
        .await;
    phone
        .push_record("plans", &edit_title(&draft, TIME_12, "Phone"))
        .await;

    let result = phone
        .push_record("units", &delete_record(&unit, TIME_13))
        .await;

    assert_superseded(&result, &unit);
}

#[tokio::test]
async fn child_of_the_deleting_session_does_not_cancel_the_deletion() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let (phone, _) = app.sign_in_two_devices(&[("units", &unit)]).await;
    phone.push_record("burns", &create_burn(&unit)).await;

    assert_applied(
        &phone
            .push_record("units", &delete_record(&unit, TIME_11))
            .await,
    );
}

#[tokio::test]
async fn deleted_child_and_child_of_another_unit_do_not_cancel_the_deletion() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let (phone, tablet) = app.sign_in_two_devices(&[("units", &unit)]).await;
    tablet
        .push_record("trees", &delete_record(&create_tree(&unit), TIME_11))
        .await;
    tablet
        .push_record("trees", &create_tree(&create_unit()))
        .await;

    assert_applied(
        &phone
            .push_record("units", &delete_record(&unit, TIME_11))
            .await,
    );
}

#[tokio::test]
async fn child_of_a_deleted_unit_is_accepted_only_after_the_restore() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let (_, tablet) = app
        .sign_in_two_devices(&[("units", &delete_record(&unit, TIME_11))])
        .await;
    let (burn, restored_unit) = (create_burn(&unit), edit_record(&unit, TIME_12, json!({})));

    let results = tablet
        .push_records(&[
            ("burns", &burn),
            ("units", &restored_unit),
            ("burns", &burn),
        ])
        .await;

    assert_eq!(results[0]["error"]["code"], "unit_deleted");
    assert_eq!(tablet.get_records().await, [restored_unit, burn]);
}

#[tokio::test]
async fn retry_of_a_batch_that_ends_with_the_deletion_is_applied() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let unit = delete_record(&create_unit(), TIME_11);
    let records = [("burns", &create_burn(&unit)), ("units", &unit)];
    phone.push_records(&records).await;

    phone
        .push_records(&records)
        .await
        .iter()
        .for_each(assert_applied);
}

#[tokio::test]
async fn any_child_of_another_session_cancels_a_deletion_with_a_null_base_cursor() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let records = [("units", &unit), ("burns", &create_burn(&unit))];
    let (_, tablet) = app.sign_in_two_devices(&records).await;
    tablet.cursor.replace(None);

    let deletion = delete_record(&unit, TIME_11);

    assert_superseded(&tablet.push_record("units", &deletion).await, &unit);
}
