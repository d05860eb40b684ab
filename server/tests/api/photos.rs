use axum_test::multipart::MultipartForm;
use futures_util::future::join_all;
use serde_json::json;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::support::records::{create_photo, create_unit, merge_members};
use crate::support::{EMAIL, OTHER_EMAIL, TestApp, TestDevice, assert_error, create_jpeg};

const PHOTO_ID: Uuid = Uuid::from_u128(1);

async fn assert_stored_bytes(device: &TestDevice<'_>, expected_bytes: &[u8]) {
    let response = device.download_photo(PHOTO_ID).await;
    response.assert_header("content-type", "image/jpeg");
    assert_eq!(response.as_bytes(), expected_bytes);
}

#[tokio::test]
async fn uploaded_photo_downloads_on_another_device() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);
    let jpeg = create_jpeg(16, 12);

    let response = phone.upload_photo(PHOTO_ID, &jpeg).await;

    response.assert_json(&json!({ "id": PHOTO_ID, "remoteUrl": format!("/photos/{PHOTO_ID}") }));
    assert_stored_bytes(&tablet, &jpeg).await;
}

#[tokio::test]
async fn repeated_uploads_succeed() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let jpeg = create_jpeg(16, 12);

    for response in join_all((0..3).map(|_| phone.upload_photo(PHOTO_ID, &jpeg))).await {
        response.assert_status_ok();
    }
    assert_stored_bytes(&phone, &jpeg).await;
}

#[tokio::test]
async fn different_bytes_under_the_same_id_conflict() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    phone.upload_photo(PHOTO_ID, create_jpeg(16, 12)).await;

    let response = phone.upload_photo(PHOTO_ID, create_jpeg(8, 8)).await;

    assert_error(&response, 409, "conflict");
    assert_stored_bytes(&phone, &create_jpeg(16, 12)).await;
}

#[tokio::test]
async fn another_account_cannot_download_a_photo() {
    let app = TestApp::spawn().await;
    let (owner, other) = (app.sign_in(EMAIL).await, app.sign_in(OTHER_EMAIL).await);
    owner.upload_photo(PHOTO_ID, create_jpeg(16, 12)).await;

    assert_error(&other.download_photo(PHOTO_ID).await, 404, "not_found");
}

#[tokio::test]
async fn two_accounts_keep_separate_files_under_one_id() {
    let app = TestApp::spawn().await;
    let (owner, other) = (app.sign_in(EMAIL).await, app.sign_in(OTHER_EMAIL).await);

    owner.upload_photo(PHOTO_ID, create_jpeg(16, 12)).await;
    other.upload_photo(PHOTO_ID, create_jpeg(8, 8)).await;

    assert_stored_bytes(&owner, &create_jpeg(16, 12)).await;
    assert_stored_bytes(&other, &create_jpeg(8, 8)).await;
}

#[tokio::test]
async fn file_that_is_not_a_jpeg_is_refused() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for bytes in [&b""[..], b"\x89PNG\r\n\x1a\n", &create_jpeg(8, 8)[..10]] {
        let response = phone.upload_photo(PHOTO_ID, bytes).await;
        assert_error(&response, 415, "unsupported_media_type");
    }
}

#[tokio::test]
async fn side_is_limited_to_4096_pixels() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    let response = phone.upload_photo(PHOTO_ID, create_jpeg(1, 4097)).await;

    assert_error(&response, 413, "payload_too_large");
    phone
        .upload_photo(PHOTO_ID, create_jpeg(4096, 1))
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn file_is_limited_to_10_mib() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let mut jpeg = create_jpeg(8, 8);
    jpeg.resize(10 * 1024 * 1024 + 1, 0);

    assert_error(
        &phone.upload_photo(PHOTO_ID, &jpeg).await,
        413,
        "payload_too_large",
    );
    jpeg.pop();
    phone.upload_photo(PHOTO_ID, &jpeg).await.assert_status_ok();
}

#[tokio::test]
async fn id_must_be_a_uuid() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    assert_error(
        &phone.upload_photo("../photo", create_jpeg(8, 8)).await,
        400,
        "invalid_request",
    );
    assert_error(
        &phone.download_photo("photo.jpg").await,
        400,
        "invalid_request",
    );
}

#[tokio::test]
async fn upload_without_a_file_names_the_field() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    let form = MultipartForm::new().add_text("id", PHOTO_ID);
    let response = phone.post("/photos").multipart(form).await;

    assert_eq!(
        assert_error(&response, 400, "invalid_request"),
        "field file is missing"
    );
}

#[tokio::test]
async fn upload_must_match_the_sha256_of_its_record() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let jpeg = create_jpeg(16, 12);
    let members = json!({ "id": PHOTO_ID, "sha256": hex::encode(Sha256::digest(&jpeg)) });
    phone
        .push_record(
            "photos",
            &merge_members(&create_photo(&create_unit()), members),
        )
        .await;

    assert_error(
        &phone.upload_photo(PHOTO_ID, create_jpeg(8, 8)).await,
        409,
        "conflict",
    );
    phone.upload_photo(PHOTO_ID, jpeg).await.assert_status_ok();
}

async fn assert_listed_ids(device: &TestDevice<'_>, expected_ids: &[Uuid]) {
    let response = device.get("/sync/photos").await;
    response.assert_json(&json!({ "ids": expected_ids }));
}

#[tokio::test]
async fn list_has_only_the_photos_of_the_account() {
    let app = TestApp::spawn().await;
    let (phone, other) = (app.sign_in(EMAIL).await, app.sign_in(OTHER_EMAIL).await);

    phone.upload_photo(PHOTO_ID, create_jpeg(8, 8)).await;

    assert_listed_ids(&phone, &[PHOTO_ID]).await;
    assert_listed_ids(&other, &[]).await;
}

#[tokio::test]
async fn list_omits_a_photo_whose_file_is_lost() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    phone.upload_photo(PHOTO_ID, create_jpeg(8, 8)).await;

    let relative_path = format!("{}/{PHOTO_ID}.jpg", phone.account_id);
    std::fs::remove_file(app.state.config.photo_directory.join(relative_path)).unwrap();

    assert_listed_ids(&phone, &[]).await;
}

#[tokio::test]
async fn list_omits_a_photo_whose_row_is_lost() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let backup = app.create_backup().await;
    phone
        .upload_photo(PHOTO_ID, create_jpeg(8, 8))
        .await
        .assert_status_ok();

    app.restore_backup(&backup).await;

    assert_listed_ids(&phone, &[]).await;
}
