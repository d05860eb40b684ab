mod mail_catcher;
mod test_app;
mod test_database;

use axum_test::TestResponse;
use serde_json::Value;

pub use test_app::TestApp;

/// Asserts the status and the standard error body, and returns the error message.
#[track_caller]
pub fn assert_error(response: &TestResponse, expected_status: u16, expected_code: &str) -> String {
    assert_eq!(
        response.status_code(),
        expected_status,
        "{}",
        response.text()
    );
    let body: Value = response.json();
    assert_eq!(body["error"]["code"], expected_code);
    body["error"]["message"].as_str().unwrap().to_owned()
}
