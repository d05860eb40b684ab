mod mail_catcher;
pub mod records;
pub mod sync_client;
mod test_app;
mod test_database;
mod test_device;

use std::time::Duration;

use axum_test::TestResponse;
use image::RgbImage;
use image::codecs::jpeg::JpegEncoder;
use serde_json::Value;

pub use test_app::TestApp;
pub use test_database::TestDatabase;
pub use test_device::TestDevice;

pub const WAIT_TIMEOUT: Duration = Duration::from_secs(20);
pub const EMAIL: &str = "manager@example.com";
pub const OTHER_EMAIL: &str = "contractor@example.com";

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut bytes = Vec::new();
    JpegEncoder::new(&mut bytes)
        .encode_image(&RgbImage::new(width, height))
        .unwrap();
    bytes
}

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
