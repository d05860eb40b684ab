use axum_test::TestResponse;
use serde_json::{Value, json};

use crate::support::records::{
    TIME_11, TIME_12, complete_burn, create_audit, create_burn, create_digest, create_draft,
    create_unit, edit_status, finalize_plan, merge_members,
};
use crate::support::{EMAIL, TestApp, TestDevice};

async fn get_page(app: &TestApp, record: &Value) -> TestResponse {
    app.server
        .get(&format!("/verify/{}", record["digest"].as_str().unwrap()))
        .await
}

async fn pull_receipt_time(device: &TestDevice<'_>) -> String {
    device.pull_changes().await[0]["digestReceivedAt"]
        .as_str()
        .unwrap()
        .to_owned()
}

#[tokio::test]
async fn page_shows_the_record_kind_and_the_pulled_receipt_time() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let unit = create_unit();

    for (table, record, expected_kind) in [
        (
            "plans",
            finalize_plan(&create_draft(&unit), TIME_11),
            "Final burn plan",
        ),
        ("audits", create_audit(&unit), "Site complexity audit"),
        (
            "burns",
            complete_burn(&create_burn(&unit), TIME_11),
            "Completed burn",
        ),
    ] {
        phone.push_record(table, &record).await;

        let page = get_page(&app, &record).await;

        page.assert_status_ok();
        page.assert_text_contains(expected_kind);
        page.assert_text_contains(pull_receipt_time(&phone).await);
    }
}

#[tokio::test]
async fn page_shows_nothing_of_the_account_or_the_content() {
    let app = TestApp::spawn().await;
    let audit = merge_members(
        &create_audit(&create_unit()),
        json!({ "assessorName": "Test Manager" }),
    );
    let phone = app.sign_in(EMAIL).await;
    phone.push_record("audits", &audit).await;

    let html = get_page(&app, &audit).await.text();

    for text in [
        EMAIL,
        "Test Manager",
        &phone.account_id.to_string(),
        audit["id"].as_str().unwrap(),
    ] {
        assert!(!html.contains(text), "{text}");
    }
}

#[tokio::test]
async fn archiving_keeps_the_first_receipt_time() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let plan = finalize_plan(&create_draft(&create_unit()), TIME_11);
    phone.push_record("plans", &plan).await;
    let first_time = pull_receipt_time(&phone).await;

    phone
        .push_record("plans", &edit_status(&plan, TIME_12, "archived"))
        .await;

    assert_eq!(pull_receipt_time(&phone).await, first_time);
}

#[tokio::test]
async fn superseded_record_gets_a_receipt_and_the_receipt_time_of_the_winner() {
    let app = TestApp::spawn().await;
    let first_completion = complete_burn(&create_burn(&create_unit()), TIME_11);
    let (_, tablet) = app
        .sign_in_two_devices(&[("burns", &first_completion)])
        .await;
    let second_completion = complete_burn(&first_completion, TIME_12);

    let result = tablet.push_record("burns", &second_completion).await;

    assert!(result["winningChange"]["digestReceivedAt"].is_string());
    get_page(&app, &second_completion).await.assert_status_ok();
}

#[tokio::test]
async fn draft_gets_no_receipt() {
    let app = TestApp::spawn().await;
    let draft = merge_members(
        &create_draft(&create_unit()),
        json!({ "digest": create_digest() }),
    );
    app.sign_in(EMAIL).await.push_record("plans", &draft).await;

    let page = get_page(&app, &draft).await;

    page.assert_status_not_found();
    page.assert_text_contains("No receipt found");
}

#[tokio::test]
async fn digest_may_be_typed_in_upper_case_with_spaces() {
    let app = TestApp::spawn().await;
    let audit = create_audit(&create_unit());
    app.sign_in(EMAIL).await.push_record("audits", &audit).await;
    let digest = audit["digest"].as_str().unwrap().to_uppercase();
    let typed_digest = format!("%20{}%20{}%0A", &digest[..32], &digest[32..]);

    for prefix in ["/verify/", "/verify?fingerprint="] {
        let page = app.server.get(&format!("{prefix}{typed_digest}")).await;
        page.assert_text_contains("Receipt found");
    }
}

#[tokio::test]
async fn short_digest_gets_a_page_that_names_its_length() {
    let app = TestApp::spawn().await;

    let page = app.server.get("/verify/0123456789abcdef").await;

    page.assert_status_not_found();
    page.assert_text_contains("this one has 16");
}

#[tokio::test]
async fn typed_markup_stays_text() {
    let app = TestApp::spawn().await;

    let request = app.server.get("/verify");
    let page = request.add_query_param("fingerprint", "<b>").await;

    assert!(!page.text().contains("<b>"));
}

#[tokio::test]
async fn database_outage_is_not_reported_as_a_missing_receipt() {
    let app = TestApp::spawn().await;
    app.database.start_outage().await;

    let page = get_page(&app, &create_audit(&create_unit())).await;

    page.assert_status_service_unavailable();
    page.assert_text_contains("check right now");
}
