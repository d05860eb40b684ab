use emberlog_server::jobs::remove_unused_photo_files;
use uuid::Uuid;

use crate::support::records::{create_audit, create_unit};
use crate::support::{EMAIL, OTHER_EMAIL, TestApp, TestDevice, assert_error, create_jpeg};

async fn sign_in_with_data<'a>(app: &'a TestApp, email: &str) -> TestDevice<'a> {
    let device = app.sign_in(email).await;
    device
        .push_record("audits", &create_audit(&create_unit()))
        .await;
    device.upload_photo(Uuid::max(), create_jpeg(8, 8)).await;
    device
}

async fn delete_account(device: &TestDevice<'_>) {
    let request = device
        .server
        .delete("/account")
        .authorization_bearer(&device.token);
    assert_eq!(request.await.status_code(), 204);
}

#[tokio::test]
async fn deletion_revokes_every_session() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;

    delete_account(&phone).await;

    for device in [phone, tablet] {
        assert_error(&device.get("/sync/pull").await, 401, "unauthorized");
    }
}

#[tokio::test]
async fn deletion_leaves_no_row_or_file() {
    let app = TestApp::spawn().await;
    let phone = sign_in_with_data(&app, EMAIL).await;
    app.request_code(EMAIL).await;
    let directory = app
        .state
        .config
        .photo_directory
        .join(phone.account_id.to_string());
    assert!(directory.exists());

    delete_account(&phone).await;

    assert!(!directory.exists());
    for table in [
        "accounts",
        "sessions",
        "checkpoints",
        "sign_in_codes",
        "records",
        "digest_receipts",
        "photo_files",
        "pending_directory_deletions",
    ] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn deletion_keeps_the_data_of_other_accounts() {
    let app = TestApp::spawn().await;
    let other = sign_in_with_data(&app, OTHER_EMAIL).await;

    delete_account(&sign_in_with_data(&app, EMAIL).await).await;

    assert_eq!(other.get_records().await.len(), 1);
    other.download_photo(Uuid::max()).await.assert_status_ok();
}

#[tokio::test]
async fn job_removes_a_directory_that_the_deletion_left() {
    let app = TestApp::spawn().await;
    let directory = app
        .state
        .config
        .photo_directory
        .join(Uuid::nil().to_string());
    std::fs::create_dir(&directory).unwrap();
    app.execute_sql("INSERT INTO pending_directory_deletions VALUES (repeat('0', 32)::uuid)")
        .await;

    remove_unused_photo_files(app.state.clone()).await.unwrap();

    assert!(!directory.exists());
}
