use std::fs::File;
use std::time::SystemTime;

use emberlog_server::jobs::{purge_deleted_records, remove_unused_photo_files};
use serde_json::{Value, json};

use crate::support::records::{
    TIME_10, TIME_11, TIME_12, create_burn, create_draft, create_log_entry, create_photo,
    create_unit, delete_record, edit_record, finalize_plan, merge_members,
};
use crate::support::sync_client::collect_members;
use crate::support::{EMAIL, OTHER_EMAIL, TestApp, TestDevice, create_jpeg};

/// Moves every stored time into the past.
async fn advance_days(app: &TestApp, day_count: i32) {
    for statement in [
        "UPDATE records SET server_updated_at = server_updated_at - make_interval(days => $1)",
        "UPDATE photo_files SET uploaded_at = uploaded_at - make_interval(days => $1)",
    ] {
        sqlx::query(statement)
            .bind(day_count)
            .execute(&app.state.pool)
            .await
            .unwrap();
    }
}

async fn run_jobs_after_days(app: &TestApp, day_count: i32) {
    advance_days(app, day_count).await;
    purge_deleted_records(app.state.clone()).await.unwrap();
    remove_unused_photo_files(app.state.clone()).await.unwrap();
}

async fn upload_file(device: &TestDevice<'_>, photo: &Value) {
    let response = device
        .upload_photo(photo["id"].as_str().unwrap(), create_jpeg(8, 8))
        .await;
    response.assert_status_ok();
}

async fn has_file(device: &TestDevice<'_>, photo: &Value) -> bool {
    device
        .download_photo(photo["id"].as_str().unwrap())
        .await
        .status_code()
        == 200
}

fn create_draft_with_map(unit: &Value, photo: &Value) -> Value {
    merge_members(
        &create_draft(unit),
        json!({ "fields": { "map": { "photoId": photo["id"] } } }),
    )
}

/// Pushes a unit with a Final plan and its photo, then deletes the unit.
async fn push_deleted_unit(device: &TestDevice<'_>) -> [Value; 3] {
    let unit = create_unit();
    let photo = create_photo(&unit);
    let plan = finalize_plan(&create_draft_with_map(&unit, &photo), TIME_10);
    device
        .push_records(&[("units", &unit), ("plans", &plan), ("photos", &photo)])
        .await;
    upload_file(device, &photo).await;
    device
        .push_record("units", &delete_record(&unit, TIME_11))
        .await;
    [unit, plan, photo]
}

#[tokio::test]
async fn deletion_is_restorable_for_30_days() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let [unit, plan, photo] = push_deleted_unit(&phone).await;

    run_jobs_after_days(&app, 29).await;

    assert!(has_file(&phone, &photo).await);
    assert_eq!(
        phone.get_records().await,
        [plan, photo, delete_record(&unit, TIME_11)]
    );
}

#[tokio::test]
async fn purge_leaves_only_tombstones_of_a_unit_and_its_children() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[("units", &create_unit())]).await;
    let [unit, _, photo] = push_deleted_unit(&phone).await;

    run_jobs_after_days(&app, 45).await;

    let changes = tablet.pull_changes().await;
    assert_eq!(collect_members(&changes, "op"), ["delete"; 3]);
    assert_eq!(
        collect_members(&changes, "record"),
        [const { Value::Null }; 3]
    );
    assert!(collect_members(&changes, "recordId").contains(&unit["id"]));
    assert!(!has_file(&phone, &photo).await);
}

#[tokio::test]
async fn second_purge_changes_nothing() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    push_deleted_unit(&phone).await;
    run_jobs_after_days(&app, 31).await;
    phone.pull_changes().await;

    run_jobs_after_days(&app, 31).await;

    assert!(phone.pull_changes().await.is_empty());
}

#[tokio::test]
async fn purge_keeps_the_same_ids_in_another_account() {
    let app = TestApp::spawn().await;
    let (owner, other) = (app.sign_in(EMAIL).await, app.sign_in(OTHER_EMAIL).await);
    let [unit, plan, photo] = push_deleted_unit(&owner).await;
    other
        .push_records(&[("units", &unit), ("plans", &plan), ("photos", &photo)])
        .await;
    upload_file(&other, &photo).await;

    run_jobs_after_days(&app, 31).await;

    assert!(has_file(&other, &photo).await);
    assert_eq!(other.get_records().await, [unit, plan, photo]);
}

#[tokio::test]
async fn child_of_a_purged_unit_is_rejected() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let [unit, plan, _] = push_deleted_unit(&phone).await;
    run_jobs_after_days(&app, 31).await;

    for result in phone
        .push_records(&[("burns", &create_burn(&unit)), ("plans", &plan)])
        .await
    {
        assert_eq!(result["error"]["code"], "unit_deleted");
    }
}

#[tokio::test]
async fn purged_unit_is_restored_even_if_its_file_arrives_before_its_records() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let [unit, plan, photo] = push_deleted_unit(&phone).await;
    run_jobs_after_days(&app, 31).await;

    upload_file(&phone, &photo).await;
    run_jobs_after_days(&app, 1).await;
    phone
        .push_records(&[("units", &unit), ("plans", &plan), ("photos", &photo)])
        .await;
    run_jobs_after_days(&app, 31).await;

    assert!(has_file(&phone, &photo).await);
    assert_eq!(phone.get_records().await, [unit, plan, photo]);
}

#[tokio::test]
async fn restore_that_commits_during_the_purge_keeps_every_record() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let [unit, plan, photo] = push_deleted_unit(&phone).await;
    let restored_unit = edit_record(&unit, TIME_12, json!({}));
    advance_days(&app, 31).await;
    let table_lock = app.hold_lock("LOCK records IN SHARE MODE").await;

    tokio::join!(
        phone.push_record("units", &restored_unit),
        async {
            app.wait_for_blocked_queries(1).await;
            purge_deleted_records(app.state.clone()).await.unwrap();
        },
        async {
            app.wait_for_blocked_queries(2).await;
            drop(table_lock);
        },
    );

    assert_eq!(phone.get_records().await, [plan, photo, restored_unit]);
}

#[tokio::test]
async fn photo_is_purged_with_the_last_record_that_refers_to_it() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let [_, _, photo] = push_deleted_unit(&phone).await;
    let duplicate = create_draft_with_map(&create_unit(), &photo);
    phone.push_record("plans", &duplicate).await;

    run_jobs_after_days(&app, 31).await;
    assert!(has_file(&phone, &photo).await);
    assert!(phone.get_records().await.contains(&photo));

    phone
        .push_record("plans", &delete_record(&duplicate, TIME_11))
        .await;
    run_jobs_after_days(&app, 31).await;
    assert!(!has_file(&phone, &photo).await);
}

#[tokio::test]
async fn deleted_photo_stays_while_a_log_entry_refers_to_it() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let unit = create_unit();
    let photo = delete_record(&create_photo(&unit), TIME_11);
    let entry = merge_members(
        &create_log_entry(&create_burn(&unit)),
        json!({ "photoId": photo["id"] }),
    );
    phone
        .push_records(&[("photos", &photo), ("logEntries", &entry)])
        .await;
    upload_file(&phone, &photo).await;

    run_jobs_after_days(&app, 31).await;

    assert!(has_file(&phone, &photo).await);
    assert_eq!(phone.get_records().await, [photo, entry]);
}

#[tokio::test]
async fn file_without_a_record_is_removed_after_30_days() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let photo = create_photo(&create_unit());
    upload_file(&phone, &photo).await;

    run_jobs_after_days(&app, 29).await;
    assert!(has_file(&phone, &photo).await);

    run_jobs_after_days(&app, 2).await;
    assert!(!has_file(&phone, &photo).await);
}

#[tokio::test]
async fn removed_file_is_kept_when_it_is_uploaded_again_after_its_record() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let photo = create_photo(&create_unit());
    upload_file(&phone, &photo).await;
    run_jobs_after_days(&app, 31).await;

    phone.push_record("photos", &photo).await;
    upload_file(&phone, &photo).await;
    run_jobs_after_days(&app, 365).await;

    assert!(has_file(&phone, &photo).await);
}

#[tokio::test]
async fn only_stale_temporary_files_are_removed() {
    let app = TestApp::spawn().await;
    let directory = app.state.config.photo_directory.join("tmp");
    let stale_file = File::create(directory.join("stale")).unwrap();
    stale_file.set_modified(SystemTime::UNIX_EPOCH).unwrap();
    File::create(directory.join("recent")).unwrap();

    remove_unused_photo_files(app.state.clone()).await.unwrap();

    assert!(!directory.join("stale").exists());
    assert!(directory.join("recent").exists());
}
