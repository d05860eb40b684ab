use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::records::{create_unit, merge_members};
use crate::support::sync_client::{assert_applied, assert_invalid};
use crate::support::{EMAIL, TestApp, TestDevice};

/// The app's test suite checks its schemas against the same file.
const SHARED_CASES: &str = include_str!("../../../test/fixtures/record-validation-cases.json");

/// Pushes a unit whose unknown member `extra` is the given JSON text.
async fn push_raw_member(device: &TestDevice<'_>, json_text: &str) -> Value {
    let unit = merge_members(&create_unit(), json!({ "extra": "MEMBER" }));
    let body = json!({ "changes": [device.create_change("units", &unit)] }).to_string();
    let request = device
        .post("/sync/push")
        .text(body.replace("\"MEMBER\"", json_text));
    request
        .content_type("application/json")
        .await
        .json::<Value>()["results"][0]
        .clone()
}

#[tokio::test]
async fn server_agrees_with_the_shared_cases() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let tables: Value = serde_json::from_str(SHARED_CASES).unwrap();

    for (table, cases) in tables.as_object().unwrap() {
        let push_case = async |members: &Value| {
            let record = merge_members(&cases["record"], json!({ "id": Uuid::new_v4() }));
            phone
                .push_record(table, &merge_members(&record, expand_repetitions(members)))
                .await
        };
        for members in cases["valid"].as_array().unwrap() {
            let result = push_case(members).await;
            assert_eq!(result["status"], "applied", "{table} {members}: {result}");
        }
        for (field, field_cases) in cases["invalid"].as_object().unwrap() {
            for members in field_cases.as_array().unwrap() {
                let result = push_case(members).await;
                assert_eq!(result["status"], "rejected", "{table} {members}");
                assert_invalid(&result, field);
            }
        }
    }
}

/// Replaces `{"repeat": x, "count": n}` with the string or array `x` repeated `n` times.
fn expand_repetitions(value: &Value) -> Value {
    let count = value["count"].as_u64().unwrap_or(0) as usize;
    match (value, &value["repeat"]) {
        (_, Value::String(text)) => text.repeat(count).into(),
        (_, Value::Array(items)) => vec![items.clone(); count].concat().into(),
        (Value::Array(items), _) => items.iter().map(expand_repetitions).collect(),
        (Value::Object(members), _) => members
            .iter()
            .map(|(name, member)| (name, expand_repetitions(member)))
            .collect(),
        _ => value.clone(),
    }
}

#[tokio::test]
async fn missing_member_is_named() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let mut unit = create_unit();
    unit.as_object_mut().unwrap().remove("acres");

    assert_invalid(&phone.push_record("units", &unit).await, "acres");
}

#[tokio::test]
async fn invalid_member_of_a_change_rejects_only_that_change() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let change = phone.create_change("units", &create_unit());

    for (name, value) in [
        ("table", json!("accounts")),
        ("op", json!("delete")),
        ("op", json!(1)),
        ("baseCursor", json!("noon")),
        ("record", json!([])),
        ("record", json!(null)),
    ] {
        let invalid_change = merge_members(&change, json!({ name: value }));
        assert_invalid(&phone.push_changes(&[invalid_change]).await[0], name);
    }
}

#[tokio::test]
async fn unknown_member_that_cannot_be_stored_is_rejected() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let create_nested_array = |depth| "[".repeat(depth) + &"]".repeat(depth);

    for (json_text, expected_text) in [
        (r#"["\u0000"]"#, "extra: contains U+0000"),
        (r#"{"\u0000": 1}"#, "extra: contains U+0000"),
        (r#""\ud800""#, "hex escape"),
        ("1e999999", "out of range"),
        (
            &create_nested_array(17),
            "extra: is nested deeper than 16 levels",
        ),
        (&create_nested_array(100_000), "recursion limit"),
        (
            &format!("\"{}\"", "x".repeat(1_000_000)),
            "the maximum is 1000000",
        ),
        (
            &format!("[{}0]", "1e300,".repeat(5000)),
            "the maximum is 1000000",
        ),
    ] {
        assert_invalid(&push_raw_member(&phone, json_text).await, expected_text);
    }
}

#[tokio::test]
async fn number_below_the_range_of_jsonb_does_not_fail_the_batch() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    assert_applied(&push_raw_member(&phone, "1e-999999").await);
}
