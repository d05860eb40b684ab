use std::cell::RefCell;
use std::fmt::Display;

use axum_test::multipart::{MultipartForm, Part};
use axum_test::{TestRequest, TestResponse, TestServer};
use uuid::Uuid;

/// A client that sends the token of one session.
pub struct TestDevice<'a> {
    pub server: &'a TestServer,
    pub token: String,
    pub account_id: Uuid,
    /// The cursor of the last pull.
    pub cursor: RefCell<Option<String>>,
}

impl TestDevice<'_> {
    pub fn get(&self, path: &str) -> TestRequest {
        self.server.get(path).authorization_bearer(&self.token)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.server.post(path).authorization_bearer(&self.token)
    }

    pub async fn upload_photo(&self, id: impl Display, bytes: impl AsRef<[u8]>) -> TestResponse {
        let file = Part::bytes(bytes.as_ref().to_vec()).file_name("photo.jpg");
        let form = MultipartForm::new()
            .add_text("id", id.to_string())
            .add_part("file", file);
        self.post("/photos").multipart(form).await
    }

    pub async fn download_photo(&self, id: impl Display) -> TestResponse {
        self.get(&format!("/photos/{id}")).await
    }
}
