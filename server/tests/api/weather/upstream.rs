//! Requests to the weather service, and its failures.

use std::time::Duration;

use serde_json::json;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::fixtures::{create_grid, create_point, create_problem};
use super::{GRID_PATH, POINT_PATH, ROUTES, WeatherTestApp, create_json_response};
use crate::support::assert_error;

/// Answers the grid request with `response` and asserts that the forecast is unavailable.
async fn assert_forecast_unavailable(response: ResponseTemplate) -> WeatherTestApp {
    let weather = WeatherTestApp::spawn().await;
    weather.mock_response(GRID_PATH, response).await;
    assert_error(
        &weather.request_route("/weather/forecast").await,
        503,
        "weather_unavailable",
    );
    weather
}

#[tokio::test]
async fn call_has_a_user_agent_and_a_point_rounded_to_four_decimals() {
    let weather = WeatherTestApp::spawn().await;

    weather
        .app
        .server
        .get("/weather?lat=36.302098&lon=-119.499044")
        .await;

    let request = &weather.upstream.received_requests().await.unwrap()[0];
    assert_eq!(request.url.path(), "/points/36.3021,-119.499");
    assert!(
        request.headers["user-agent"]
            .to_str()
            .unwrap()
            .starts_with("Emberlog/")
    );
    assert_eq!(request.headers["accept"], "application/geo+json");
}

#[tokio::test]
async fn invalid_coordinates_are_rejected_without_a_call() {
    let weather = WeatherTestApp::spawn().await;

    for query in [
        "lat=39",
        "lat=91&lon=0",
        "lat=0&lon=-181",
        "lat=NaN&lon=0",
        "lat=a&lon=0",
    ] {
        let response = weather.app.server.get(&format!("/weather?{query}")).await;
        assert_error(&response, 400, "invalid_request");
    }
    assert!(
        weather
            .upstream
            .received_requests()
            .await
            .unwrap()
            .is_empty()
    );
}

#[tokio::test]
async fn relative_301_is_followed() {
    let weather = WeatherTestApp::spawn().await;
    let redirect = ResponseTemplate::new(301).insert_header("location", "/points/39.0,-92.5");
    weather.mock_response(POINT_PATH, redirect).await;
    weather
        .mock_json("/points/39.0,-92.5", create_point())
        .await;
    weather.mock_json(GRID_PATH, create_grid(json!({}))).await;

    weather
        .request_route("/weather/forecast")
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn redirect_to_another_origin_is_not_followed() {
    let other_mock = MockServer::builder().start().await;

    assert_forecast_unavailable(
        ResponseTemplate::new(301).insert_header("location", other_mock.uri()),
    )
    .await;

    assert!(other_mock.received_requests().await.unwrap().is_empty());
}

#[tokio::test]
async fn invalid_point_or_point_without_a_grid_is_outside_coverage() {
    for response in [
        create_json_response(404, create_problem("InvalidPoint")),
        create_json_response(200, json!({ "properties": { "gridId": null } })),
    ] {
        let weather = WeatherTestApp::spawn().await;
        weather.mock_response(POINT_PATH, response).await;

        for route in ROUTES {
            assert_error(&weather.request_route(route).await, 404, "outside_coverage");
        }
    }
}

#[tokio::test]
async fn grid_404_for_a_covered_point_is_unavailable_without_a_retry() {
    let weather =
        assert_forecast_unavailable(create_json_response(404, create_problem("InvalidPoint")))
            .await;

    assert_eq!(weather.count_upstream_calls(GRID_PATH).await, 1);
}

#[tokio::test]
async fn transient_500_succeeds_on_retry() {
    let weather = WeatherTestApp::spawn().await;
    Mock::given(path(GRID_PATH))
        .respond_with(create_json_response(
            500,
            create_problem("UnexpectedProblem"),
        ))
        .up_to_n_times(2)
        .mount(&weather.upstream)
        .await;
    weather.mock_json(GRID_PATH, create_grid(json!({}))).await;

    weather
        .request_route("/weather/forecast")
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn persistent_500_is_attempted_three_times() {
    let weather = assert_forecast_unavailable(ResponseTemplate::new(500)).await;

    assert_eq!(weather.count_upstream_calls(GRID_PATH).await, 3);
}

#[tokio::test]
async fn html_403_suspends_further_calls() {
    let response = ResponseTemplate::new(403).set_body_raw("<h1>Access Denied</h1>", "text/html");
    let weather = assert_forecast_unavailable(response).await;

    weather.request_route("/weather/forecast").await;

    assert_eq!(weather.count_upstream_calls(GRID_PATH).await, 1);
}

#[tokio::test]
async fn malformed_body_is_not_cached() {
    let weather =
        assert_forecast_unavailable(ResponseTemplate::new(200).set_body_string("{")).await;
    weather.upstream.reset().await;
    weather.mock_json(GRID_PATH, create_grid(json!({}))).await;

    weather
        .request_route("/weather/forecast")
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn overall_timeout_ends_the_retries() {
    let response = create_json_response(200, create_grid(json!({})));

    let weather = assert_forecast_unavailable(response.set_delay(Duration::from_secs(60))).await;

    assert_eq!(weather.count_upstream_calls(GRID_PATH).await, 2);
}
