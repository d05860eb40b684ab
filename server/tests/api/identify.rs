use std::sync::{Mutex, mpsc};

use axum_test::{TestRequest, TestServer};
use emberlog_server::error::ApiResult;
use emberlog_server::identify::{
    IdentificationService, MAX_CONCURRENT_IDENTIFICATIONS, ModelClassifier, SpeciesCategory,
    SpeciesClassifier, SpeciesSuggestion,
};
use emberlog_server::router::build_router;
use emberlog_server::state::AppState;
use futures_util::future::join_all;
use image::RgbImage;
use serde_json::{Value, json};
use tokio::sync::watch;
use tokio::time::timeout;
use uuid::Uuid;

use crate::support::{EMAIL, OTHER_EMAIL, TestApp, WAIT_TIMEOUT, assert_error, create_jpeg};

/// Suggests one fixed species per category.
struct FixedClassifier;

impl SpeciesClassifier for FixedClassifier {
    fn classify_image(
        &self,
        category: SpeciesCategory,
        _: &RgbImage,
    ) -> ApiResult<Vec<SpeciesSuggestion>> {
        let (name, scientific_name) = match category {
            SpeciesCategory::Plant => ("Post Oak", "Quercus stellata"),
            SpeciesCategory::Bird => ("Wild Turkey", "Meleagris gallopavo"),
            SpeciesCategory::Insect => ("Monarch", "Danaus plexippus"),
        };
        Ok(vec![SpeciesSuggestion {
            name: name.into(),
            scientific_name: scientific_name.into(),
            confidence: 0.75,
        }])
    }
}

/// Counts its calls, and blocks them until the sender of `release_signal` is dropped.
struct BlockingClassifier {
    call_count: watch::Sender<usize>,
    release_signal: Mutex<mpsc::Receiver<()>>,
}

impl SpeciesClassifier for BlockingClassifier {
    fn classify_image(
        &self,
        _: SpeciesCategory,
        _: &RgbImage,
    ) -> ApiResult<Vec<SpeciesSuggestion>> {
        self.call_count.send_modify(|count| *count += 1);
        self.release_signal.lock().unwrap().recv().unwrap_err();
        Ok(Vec::new())
    }
}

/// A server with the given classifier, and an account with one uploaded photo.
struct Fixture {
    app: TestApp,
    server: TestServer,
    token: String,
    photo_id: Uuid,
}

impl Fixture {
    async fn new(classifier: impl SpeciesClassifier + 'static) -> Self {
        let app = TestApp::spawn().await;
        let device = app.sign_in(EMAIL).await;
        let photo_id = Uuid::new_v4();
        let upload = device.upload_photo(photo_id, create_jpeg(40, 30)).await;
        upload.assert_status_ok();
        let token = device.token;
        let server = TestServer::new(build_router(AppState {
            identification: IdentificationService::new(classifier).unwrap(),
            ..app.state.clone()
        }));
        Self {
            app,
            server,
            token,
            photo_id,
        }
    }

    fn post_request(&self, token: &str, body: Value) -> TestRequest {
        let request = self.server.post("/identify");
        request.authorization_bearer(token).json(&body)
    }

    fn identify_photo(&self) -> TestRequest {
        self.post_request(&self.token, json!({ "photoId": self.photo_id }))
    }

    async fn count_received_requests(&self) -> usize {
        let query = sqlx::query_scalar::<_, i64>(
            "SELECT request_count FROM rate_limits WHERE key LIKE 'identifications%'",
        );
        let count = query.fetch_optional(&self.app.state.pool).await.unwrap();
        count.unwrap_or(0).try_into().unwrap()
    }
}

#[tokio::test]
async fn the_default_category_is_plant() {
    let fixture = Fixture::new(FixedClassifier).await;

    fixture.identify_photo().await.assert_json(&json!({
        "suggestions": [
            { "name": "Post Oak", "scientificName": "Quercus stellata", "confidence": 0.75 }
        ]
    }));
}

#[tokio::test]
async fn the_requested_category_selects_the_model() {
    let fixture = Fixture::new(FixedClassifier).await;

    for (category, expected_name) in [("bird", "Wild Turkey"), ("insect", "Monarch")] {
        let request = json!({ "photoId": fixture.photo_id, "category": category });
        let body: Value = fixture.post_request(&fixture.token, request).await.json();
        assert_eq!(body["suggestions"][0]["name"], expected_name);
    }
}

#[tokio::test]
async fn an_unknown_category_is_rejected() {
    let fixture = Fixture::new(FixedClassifier).await;
    let request = json!({ "photoId": fixture.photo_id, "category": "mammal" });

    let response = fixture.post_request(&fixture.token, request).await;

    assert!(assert_error(&response, 400, "invalid_request").contains("category"));
}

#[tokio::test]
async fn identification_requires_a_session() {
    let fixture = Fixture::new(FixedClassifier).await;
    let request = json!({ "photoId": fixture.photo_id });

    assert_error(
        &fixture.post_request("invalid", request).await,
        401,
        "unauthorized",
    );
}

#[tokio::test]
async fn another_accounts_photo_is_not_found() {
    let fixture = Fixture::new(FixedClassifier).await;
    let token = fixture.app.sign_in(OTHER_EMAIL).await.token;
    let request = json!({ "photoId": fixture.photo_id });

    assert_error(
        &fixture.post_request(&token, request).await,
        404,
        "not_found",
    );
}

#[tokio::test]
async fn requests_over_the_rate_limit_are_rejected() {
    let fixture = Fixture::new(FixedClassifier).await;
    fixture.identify_photo().await.assert_status_ok();
    let statement = "UPDATE rate_limits SET request_count = 1000";
    fixture.app.execute_sql(statement).await;

    assert_error(&fixture.identify_photo().await, 429, "rate_limited");
}

#[tokio::test]
async fn the_model_is_unavailable_without_a_model_directory() {
    let fixture = Fixture::new(ModelClassifier::new(None)).await;

    assert_error(&fixture.identify_photo().await, 503, "model_unavailable");
}

#[tokio::test]
async fn the_model_is_unavailable_if_its_files_are_missing() {
    let directory = tempfile::tempdir().unwrap();
    let fixture = Fixture::new(ModelClassifier::new(Some(directory.path().into()))).await;

    assert_error(&fixture.identify_photo().await, 503, "model_unavailable");
}

#[tokio::test]
async fn excess_requests_queue_without_blocking_other_routes() {
    let request_count = MAX_CONCURRENT_IDENTIFICATIONS * 3;
    let (release_sender, release_receiver) = mpsc::channel();
    let (count_sender, mut call_count) = watch::channel(0);
    let fixture = Fixture::new(BlockingClassifier {
        call_count: count_sender,
        release_signal: Mutex::new(release_receiver),
    })
    .await;

    let requests = join_all((0..request_count).map(|_| fixture.identify_photo().into_future()));
    let observer = timeout(WAIT_TIMEOUT, async {
        while fixture.count_received_requests().await < request_count {}
        let is_saturated = |count: &usize| *count >= MAX_CONCURRENT_IDENTIFICATIONS;
        call_count.wait_for(is_saturated).await.unwrap();
        fixture.server.get("/health").await.assert_status_success();
        let concurrent_count = *call_count.borrow();
        drop(release_sender);
        concurrent_count
    });
    let (responses, concurrent_count) = tokio::join!(requests, observer);

    assert_eq!(concurrent_count, Ok(MAX_CONCURRENT_IDENTIFICATIONS));
    assert!(
        responses
            .iter()
            .all(|response| response.status_code() == 200)
    );
}
