use axum_test::TestResponse;
use serde_json::{Value, json};

use crate::support::records::create_unit;
use crate::support::{EMAIL, OTHER_EMAIL, TestApp, TestDevice, assert_error};

async fn push_unit(device: &TestDevice<'_>, checkpoint: Option<&str>) -> TestResponse {
    let changes = [device.create_change("units", &create_unit())];
    let body = json!({ "changes": changes, "checkpoint": checkpoint });
    device.post("/sync/push").json(&body).await
}

async fn pull_page(device: &TestDevice<'_>, checkpoint: Option<&str>) -> TestResponse {
    let parameters = [("checkpoint", checkpoint)];
    device.get("/sync/pull").add_query_params(parameters).await
}

#[track_caller]
fn get_checkpoint(response: TestResponse) -> String {
    response.assert_status_ok();
    let body: Value = response.json();
    body["checkpoint"].as_str().unwrap().to_owned()
}

#[track_caller]
fn assert_history_lost(response: TestResponse) {
    assert_error(&response, 409, "history_lost");
}

/// Returns the checkpoint of a push that a restore has undone.
async fn create_lost_checkpoint(app: &TestApp, device: &TestDevice<'_>) -> String {
    let checkpoint = get_checkpoint(push_unit(device, None).await);
    let backup = app.create_backup().await;
    let checkpoint = get_checkpoint(push_unit(device, Some(&checkpoint)).await);
    app.restore_backup(&backup).await;
    checkpoint
}

#[tokio::test]
async fn lost_push_is_detected_although_no_pull_followed_it() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    let checkpoint = create_lost_checkpoint(&app, &phone).await;

    assert_history_lost(pull_page(&phone, Some(&checkpoint)).await);
}

#[tokio::test]
async fn lost_pull_is_detected_after_another_device_has_pushed() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;
    let backup = app.create_backup().await;
    push_unit(&phone, None).await.assert_status_ok();
    let checkpoint = get_checkpoint(pull_page(&tablet, None).await);

    app.restore_backup(&backup).await;
    push_unit(&phone, None).await.assert_status_ok();

    assert_history_lost(pull_page(&tablet, Some(&checkpoint)).await);
}

#[tokio::test]
async fn refused_push_stores_nothing() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let checkpoint = create_lost_checkpoint(&app, &phone).await;

    assert_history_lost(push_unit(&phone, Some(&checkpoint)).await);

    assert_eq!(app.count_rows("records").await, 1);
}

#[tokio::test]
async fn refusal_repeats_for_a_device_that_missed_it() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;
    let checkpoint = create_lost_checkpoint(&app, &phone).await;
    push_unit(&tablet, None).await.assert_status_ok();

    pull_page(&phone, Some(&checkpoint)).await;

    assert_history_lost(pull_page(&phone, Some(&checkpoint)).await);
}

#[tokio::test]
async fn checkpoint_of_a_session_that_the_backup_lacks_is_refused() {
    let app = TestApp::spawn().await;
    app.sign_in(EMAIL).await;
    let backup = app.create_backup().await;
    let phone = app.sign_in(EMAIL).await;
    let checkpoint = get_checkpoint(push_unit(&phone, None).await);

    app.restore_backup(&backup).await;

    assert_error(
        &pull_page(&phone, Some(&checkpoint)).await,
        401,
        "unauthorized",
    );
    assert_history_lost(pull_page(&app.sign_in(EMAIL).await, Some(&checkpoint)).await);
}

#[tokio::test]
async fn checkpoint_stays_valid_if_the_restore_lost_nothing() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let checkpoint = get_checkpoint(push_unit(&phone, None).await);
    let backup = app.create_backup().await;
    let checkpoint = get_checkpoint(pull_page(&phone, Some(&checkpoint)).await);

    app.restore_backup(&backup).await;

    pull_page(&phone, Some(&checkpoint))
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn checkpoint_stays_valid_after_a_lost_response() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let checkpoint = get_checkpoint(push_unit(&phone, None).await);

    push_unit(&phone, Some(&checkpoint)).await;

    push_unit(&phone, Some(&checkpoint))
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn checkpoint_stays_valid_in_the_next_session() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let checkpoint = get_checkpoint(push_unit(&phone, None).await);

    phone.post("/auth/sign-out").await.assert_status_success();

    pull_page(&app.sign_in(EMAIL).await, Some(&checkpoint))
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn checkpoint_of_another_account_is_refused() {
    let app = TestApp::spawn().await;
    let checkpoint = get_checkpoint(push_unit(&app.sign_in(OTHER_EMAIL).await, None).await);

    assert_history_lost(pull_page(&app.sign_in(EMAIL).await, Some(&checkpoint)).await);
}

#[tokio::test]
async fn session_has_one_checkpoint_row() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for _ in 0..3 {
        push_unit(&phone, None).await;
        pull_page(&phone, None).await;
    }

    assert_eq!(app.count_rows("checkpoints").await, 1);
}

#[tokio::test]
async fn malformed_checkpoint_is_named() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for response in [
        push_unit(&phone, Some("a_b")).await,
        pull_page(&phone, Some("a")).await,
    ] {
        assert!(assert_error(&response, 400, "invalid_request").contains("checkpoint"));
    }
}
