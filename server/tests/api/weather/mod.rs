mod alerts;
mod fixtures;
mod forecast;
mod limits;
mod observation;
mod reference;
mod upstream;

use axum_test::TestResponse;
use serde_json::Value;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::support::TestApp;

const POINT_QUERY: &str = "lat=39&lon=-92.5";
const POINT_PATH: &str = "/points/39,-92.5";
const GRID_PATH: &str = "/gridpoints/TST/10,20";
const STATIONS_PATH: &str = "/gridpoints/TST/10,20/stations";
const ALERTS_PATH: &str = "/alerts/active";
const ROUTES: [&str; 3] = ["/weather", "/weather/forecast", "/weather/alerts"];

/// The server with a local mock of the National Weather Service.
struct WeatherTestApp {
    app: TestApp,
    upstream: MockServer,
}

fn create_json_response(status: u16, body: Value) -> ResponseTemplate {
    ResponseTemplate::new(status).set_body_json(body)
}

impl WeatherTestApp {
    /// Mocks the point and its stations at the lowest priority, so that a test can override them.
    async fn spawn() -> Self {
        // A pooled mock server could receive a late request from an earlier test.
        let upstream = MockServer::builder().start().await;
        for (upstream_path, body) in [
            (POINT_PATH, fixtures::create_point()),
            (STATIONS_PATH, fixtures::create_stations()),
        ] {
            Mock::given(path(upstream_path))
                .respond_with(create_json_response(200, body))
                .with_priority(u8::MAX)
                .mount(&upstream)
                .await;
        }
        let app = TestApp::spawn_with_config(|config| {
            config.weather_api_url = upstream.uri().parse().unwrap();
            config.client_ip_header = Some("x-forwarded-for".parse().unwrap());
        })
        .await;
        Self { app, upstream }
    }

    async fn mock_response(&self, upstream_path: &str, response: ResponseTemplate) {
        let mock = Mock::given(path(upstream_path)).respond_with(response);
        mock.mount(&self.upstream).await;
    }

    async fn mock_json(&self, upstream_path: &str, body: Value) {
        let response = create_json_response(200, body);
        self.mock_response(upstream_path, response).await;
    }

    async fn mock_reports(&self, station_id: &str, reports: &[Value]) {
        let upstream_path = format!("/stations/{station_id}/observations");
        self.mock_json(&upstream_path, fixtures::create_collection(reports))
            .await;
    }

    async fn request_route(&self, route: &str) -> TestResponse {
        self.app.server.get(&format!("{route}?{POINT_QUERY}")).await
    }

    async fn get_success_body(&self, route: &str) -> Value {
        let response = self.request_route(route).await;
        response.assert_status_ok();
        response.json()
    }

    async fn count_upstream_calls(&self, upstream_path: &str) -> usize {
        let requests = self.upstream.received_requests().await.unwrap();
        let paths = requests.iter().map(|request| request.url.path());
        paths.filter(|&path| path == upstream_path).count()
    }
}
