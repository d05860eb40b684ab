use futures_util::future::join_all;
use serde_json::json;

use crate::support::records::{
    TIME_11, create_audit, create_burn, create_draft, create_log_entry, create_unit, edit_record,
    merge_members,
};
use crate::support::sync_client::{assert_applied, collect_members};
use crate::support::{EMAIL, OTHER_EMAIL, TestApp, assert_error};

#[tokio::test]
async fn record_is_pulled_as_it_was_pushed() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;
    let members = json!({
        "name": "Peña ≥ 🔥 \"\\u0000\"\t", "acres": 0.1 + 0.2, "lat": 1e-7, "lon": -92.123_456_789_012_34,
        "county": null, "laterMember": { "values": [1e21, null] },
    });
    let unit = merge_members(&create_unit(), members);

    assert_applied(&phone.push_record("units", &unit).await);

    assert_eq!(tablet.get_records().await, [unit]);
}

#[tokio::test]
async fn invalid_change_does_not_fail_its_batch() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let (first_unit, last_unit) = (create_unit(), create_unit());
    let invalid_unit = merge_members(&create_unit(), json!({ "acres": 0 }));
    let changes =
        [&first_unit, &invalid_unit, &last_unit].map(|unit| phone.create_change("units", unit));

    let results = phone.push_changes(&changes).await;

    assert_eq!(
        collect_members(&results, "changeId"),
        collect_members(&changes, "changeId")
    );
    assert_eq!(
        collect_members(&results, "status"),
        ["applied", "rejected", "applied"]
    );
    assert_eq!(phone.get_records().await, [first_unit, last_unit]);
}

#[tokio::test]
async fn child_may_arrive_before_its_parent() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let entry = create_log_entry(&create_burn(&create_unit()));

    assert_applied(&phone.push_record("logEntries", &entry).await);
}

#[tokio::test]
async fn batch_sent_five_times_at_once_stores_one_version_of_each_record() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let unit = create_unit();
    let plan = create_draft(&unit);
    let records = [("units", &unit), ("plans", &plan)];

    let results = join_all((0..5).map(|_| phone.push_records(&records))).await;

    results.iter().flatten().for_each(assert_applied);
    assert_eq!(phone.get_records().await, [unit, plan]);
}

#[tokio::test]
async fn retry_with_equal_content_creates_no_version() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let (phone, tablet) = app.sign_in_two_devices(&[("units", &unit)]).await;

    let equal_unit = merge_members(&unit, json!({ "county": null, "acres": 40.0 }));

    assert_applied(&phone.push_record("units", &equal_unit).await);
    assert!(tablet.pull_changes().await.is_empty());
}

#[tokio::test]
async fn changes_to_one_record_apply_in_order() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let unit = create_unit();
    let renamed_unit = edit_record(&unit, TIME_11, json!({ "name": "South Pasture" }));

    let results = phone
        .push_records(&[("units", &unit), ("units", &renamed_unit), ("units", &unit)])
        .await;

    assert_eq!(
        collect_members(&results, "status"),
        ["applied", "applied", "superseded"]
    );
    assert_eq!(phone.get_records().await, [renamed_unit]);
}

#[tokio::test]
async fn two_accounts_keep_separate_records_under_one_id() {
    let app = TestApp::spawn().await;
    let (owner, other) = (app.sign_in(EMAIL).await, app.sign_in(OTHER_EMAIL).await);
    let other_unit = create_unit();
    let unit = edit_record(&other_unit, TIME_11, json!({ "name": "Private" }));
    owner.push_record("units", &unit).await;

    assert_applied(&other.push_record("units", &other_unit).await);

    assert_eq!(owner.get_records().await, [unit]);
    assert_eq!(other.get_records().await, [other_unit]);
}

#[tokio::test]
async fn batch_is_limited_to_1000_changes() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let changes: Vec<_> = (0..1001)
        .map(|_| phone.create_change("units", &create_unit()))
        .collect();

    let response = phone
        .post("/sync/push")
        .json(&json!({ "changes": changes }))
        .await;

    let message = assert_error(&response, 413, "payload_too_large");
    assert_eq!(message, "changes has 1001 items; the maximum is 1000");
    phone
        .push_changes(&changes[1..])
        .await
        .iter()
        .for_each(assert_applied);
}

#[tokio::test]
async fn body_is_limited_to_8_mib() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    let response = phone
        .post("/sync/push")
        .json(&" ".repeat(8 * 1024 * 1024))
        .await;

    assert_error(&response, 413, "payload_too_large");
}

#[tokio::test]
async fn small_batch_cannot_request_an_unbounded_response() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let large_unit = edit_record(&unit, TIME_11, json!({ "padding": "x".repeat(900_000) }));
    let (phone, _) = app.sign_in_two_devices(&[("units", &large_unit)]).await;

    let changes = vec![phone.create_change("units", &unit); 40];
    let response = phone
        .post("/sync/push")
        .json(&json!({ "changes": changes }))
        .await;

    assert_error(&response, 413, "payload_too_large");
}

#[tokio::test]
async fn malformed_body_has_the_standard_error_body() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let nested_body = format!(
        r#"{{"changes":{}{}}}"#,
        "[".repeat(100_000),
        "]".repeat(100_000)
    );

    for body in [
        "",
        "{",
        "{}",
        r#"{"changes":1}"#,
        r#"{"changes":[{}]}"#,
        &nested_body,
    ] {
        let response = phone
            .post("/sync/push")
            .text(body)
            .content_type("application/json")
            .await;
        assert_error(&response, 400, "invalid_request");
    }
}

#[tokio::test]
async fn connection_loss_during_a_push_is_503_and_stores_nothing() {
    let app = TestApp::spawn().await;
    let unit = create_unit();
    let (phone, _) = app.sign_in_two_devices(&[("units", &unit)]).await;
    let changes = [phone.create_change("audits", &create_audit(&unit))];
    let table_lock = app.hold_lock("LOCK records IN SHARE MODE").await;

    let push = phone
        .post("/sync/push")
        .json(&json!({ "changes": changes }));
    let (response, ()) = tokio::join!(push, async {
        app.wait_for_blocked_queries(1).await;
        app.execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
        .await;
    });
    drop(table_lock);

    assert_error(&response, 503, "database_unavailable");
    assert_eq!(phone.get_records().await, [unit]);
    assert_eq!(app.count_rows("digest_receipts").await, 0);
    assert_applied(&phone.push_changes(&changes).await[0]);
}
