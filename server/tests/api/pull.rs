use futures_util::future::join_all;
use serde_json::json;

use crate::support::records::{
    TIME_12, create_burn, create_log_entry, create_unit, edit_record, merge_members,
};
use crate::support::sync_client::collect_members;
use crate::support::{EMAIL, TestApp, assert_error};

#[tokio::test]
async fn entry_pushed_late_reaches_a_device_that_pulled_meanwhile() {
    let app = TestApp::spawn().await;
    let unit = edit_record(&create_unit(), TIME_12, json!({}));
    let (phone, tablet) = app.sign_in_two_devices(&[("units", &unit)]).await;
    let earlier_entry = create_log_entry(&create_burn(&unit));

    phone.push_record("logEntries", &earlier_entry).await;

    assert_eq!(
        collect_members(&tablet.pull_changes().await, "record"),
        [earlier_entry]
    );
}

#[tokio::test]
async fn empty_page_keeps_the_cursor() {
    let app = TestApp::spawn().await;
    let (phone, _) = app.sign_in_two_devices(&[("units", &create_unit())]).await;
    let cursor = phone.cursor.borrow().clone();

    let page = phone.pull_page(10).await;

    assert_eq!(page["changes"], json!([]));
    assert_eq!(page["cursor"], json!(cursor));
    assert_eq!(page["hasMore"], false);
}

#[tokio::test]
async fn pages_cover_every_record_once() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let units = [(); 4].map(|()| create_unit());
    phone
        .push_records(&units.each_ref().map(|unit| ("units", unit)))
        .await;

    let pages = [phone.pull_page(2).await, phone.pull_page(2).await];

    assert_eq!(collect_members(&pages, "hasMore"), [true, false]);
    let records = pages.map(|page| collect_members(page["changes"].as_array().unwrap(), "record"));
    assert_eq!(records.concat(), units);
}

#[tokio::test]
async fn page_holds_at_most_1000_changes() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let changes: Vec<_> = (0..1000)
        .map(|_| phone.create_change("units", &create_unit()))
        .collect();
    phone.push_changes(&changes).await;
    phone.push_record("units", &create_unit()).await;

    let page = phone.pull_page(5000).await;

    assert_eq!(page["changes"].as_array().unwrap().len(), 1000);
    assert_eq!(page["hasMore"], true);
}

#[tokio::test]
async fn page_of_large_records_ends_at_4_mib() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    for _ in 0..6 {
        let unit = merge_members(&create_unit(), json!({ "padding": "x".repeat(900_000) }));
        phone.push_record("units", &unit).await;
    }

    assert_eq!(phone.pull_page(1000).await["hasMore"], true);
    assert_eq!(phone.pull_changes().await.len(), 1);
}

#[tokio::test]
async fn pulls_during_concurrent_pushes_miss_no_record() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;
    let pushes = join_all((0..6).map(|_| async {
        for _ in 0..10 {
            phone.push_record("units", &create_unit()).await;
        }
    }));
    let mut pulled_count = 0;

    tokio::join!(pushes, async {
        for _ in 0..40 {
            pulled_count += tablet.pull_changes().await.len();
        }
    });

    assert_eq!(pulled_count + tablet.pull_changes().await.len(), 60);
}

#[tokio::test]
async fn cursor_advances_after_the_database_clock_moves_back() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[("units", &create_unit())]).await;
    app.execute_sql(
        "UPDATE accounts SET cursor = cursor + interval '1 day';
         UPDATE records SET server_updated_at = server_updated_at + interval '1 day'",
    )
    .await;
    tablet.pull_changes().await;

    phone.push_record("units", &create_unit()).await;

    assert_eq!(tablet.pull_changes().await.len(), 1);
}

#[tokio::test]
async fn page_is_compressed_on_request() {
    let app = TestApp::spawn().await;
    let unit = merge_members(&create_unit(), json!({ "notes": "n".repeat(1024) }));
    let (phone, _) = app.sign_in_two_devices(&[("units", &unit)]).await;

    let response = phone
        .get("/sync/pull")
        .add_header("accept-encoding", "gzip")
        .await;

    response.assert_header("content-encoding", "gzip");
}

#[tokio::test]
async fn invalid_parameter_is_named() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    for (name, value) in [("since", "yesterday"), ("limit", "0"), ("limit", "-1")] {
        let response = phone.get("/sync/pull").add_query_param(name, value).await;
        assert!(assert_error(&response, 400, "invalid_request").contains(name));
    }
}
