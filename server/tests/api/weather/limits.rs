//! The cache and the rate limits.

use futures_util::future::join_all;
use serde_json::json;

use super::fixtures::create_grid;
use super::{GRID_PATH, POINT_PATH, POINT_QUERY, STATIONS_PATH, WeatherTestApp};
use crate::support::assert_error;

async fn spawn_with_cached_forecast() -> WeatherTestApp {
    let weather = WeatherTestApp::spawn().await;
    weather.mock_json(GRID_PATH, create_grid(json!({}))).await;
    weather.get_success_body("/weather/forecast").await;
    weather
}

async fn set_request_count(weather: &WeatherTestApp, limit_name: &str, request_count: i64) {
    sqlx::query("UPDATE rate_limits SET request_count = $1 WHERE starts_with(key, $2)")
        .bind(request_count)
        .bind(limit_name)
        .execute(&weather.app.state.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn concurrent_and_later_requests_share_one_call() {
    let weather = WeatherTestApp::spawn().await;
    weather.mock_json(GRID_PATH, create_grid(json!({}))).await;

    join_all((0..5).map(|_| weather.get_success_body("/weather/forecast"))).await;
    weather.get_success_body("/weather/forecast").await;

    assert_eq!(weather.count_upstream_calls(POINT_PATH).await, 1);
    assert_eq!(weather.count_upstream_calls(GRID_PATH).await, 1);
}

#[tokio::test]
async fn client_is_limited_to_120_requests_a_minute() {
    let weather = spawn_with_cached_forecast().await;
    set_request_count(&weather, "weather_client", 119).await;

    weather
        .request_route("/weather/forecast")
        .await
        .assert_status_ok();
    assert_error(
        &weather.request_route("/weather/forecast").await,
        429,
        "rate_limited",
    );
}

#[tokio::test]
async fn limited_client_does_not_affect_another_client() {
    let weather = spawn_with_cached_forecast().await;
    set_request_count(&weather, "weather_client", 120).await;

    let request = weather
        .app
        .server
        .get(&format!("/weather/forecast?{POINT_QUERY}"));

    request
        .add_header("x-forwarded-for", "192.0.2.1")
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn exhausted_call_limit_stops_calls_but_serves_the_cache() {
    for (limit_name, request_count, expected_status, expected_code) in [
        ("weather_upstream_client", 100, 429, "rate_limited"),
        ("weather_upstream_total", 600, 503, "weather_unavailable"),
    ] {
        let weather = spawn_with_cached_forecast().await;
        set_request_count(&weather, limit_name, request_count).await;

        assert_error(
            &weather.request_route("/weather").await,
            expected_status,
            expected_code,
        );
        assert_eq!(weather.count_upstream_calls(STATIONS_PATH).await, 0);
        weather
            .request_route("/weather/forecast")
            .await
            .assert_status_ok();
    }
}
