use axum_test::TestResponse;
use serde_json::{Value, json};
use wiremock::matchers::{path, query_param};
use wiremock::{Mock, ResponseTemplate};

use super::fixtures::{create_alert, create_collection};
use super::{ALERTS_PATH, WeatherTestApp, create_json_response};
use crate::support::assert_error;

fn create_alert_response(alerts: &[Value]) -> ResponseTemplate {
    create_json_response(200, create_collection(alerts))
}

async fn request_alerts(
    point_response: ResponseTemplate,
    zone_response: ResponseTemplate,
) -> TestResponse {
    let weather = WeatherTestApp::spawn().await;
    for (filter, response) in [
        (query_param("point", "39,-92.5"), point_response),
        (query_param("zone", "MOZ041"), zone_response),
    ] {
        let mock = Mock::given(path(ALERTS_PATH))
            .and(filter)
            .respond_with(response);
        mock.mount(&weather.upstream).await;
    }
    weather.request_route("/weather/alerts").await
}

/// Serves `alerts` for both the point and its fire zone.
async fn convert_alerts(alerts: &[Value]) -> Value {
    let response =
        request_alerts(create_alert_response(alerts), create_alert_response(alerts)).await;
    response.json::<Value>()["alerts"].take()
}

#[tokio::test]
async fn warning_is_listed_once_from_its_onset_to_its_end() {
    let expected = json!([{
        "id": "urn:oid:1",
        "kind": "red_flag_warning",
        "startsAt": "2020-01-01T16:00:00.000Z",
        "endsAt": "2099-01-02T00:00:00.000Z",
    }]);

    assert_eq!(convert_alerts(&[create_alert(json!({}))]).await, expected);
}

#[tokio::test]
async fn watch_without_hazard_times_uses_the_message_times() {
    let watch = create_alert(json!({ "event": "Fire Weather Watch", "onset": null, "ends": null }));

    let expected = json!([{
        "id": "urn:oid:1",
        "kind": "fire_weather_watch",
        "startsAt": "2020-01-01T09:00:00.000Z",
        "endsAt": "2099-01-01T18:00:00.000Z",
    }]);
    assert_eq!(convert_alerts(&[watch]).await, expected);
}

#[tokio::test]
async fn warning_remains_after_its_message_expires() {
    let warning = create_alert(json!({ "expires": "2020-01-01T12:00:00-06:00" }));

    assert_eq!(
        convert_alerts(&[warning]).await[0]["kind"],
        "red_flag_warning"
    );
}

#[tokio::test]
async fn unrelated_test_cancelled_ended_and_upgraded_alerts_are_omitted() {
    let alerts = [
        json!({ "event": "Flood Warning" }),
        json!({ "status": "Test" }),
        json!({ "messageType": "Cancel" }),
        json!({ "ends": "2020-01-01T18:00:00-06:00" }),
        json!({ "event": "Fire Weather Watch", "parameters": { "VTEC": ["/O.UPG.KTST.FW.A.0001/"] } }),
    ];

    assert_eq!(convert_alerts(&alerts.map(create_alert)).await, json!([]));
}

#[tokio::test]
async fn zone_warning_is_listed_if_the_point_query_omits_it_or_fails() {
    for point_response in [create_alert_response(&[]), ResponseTemplate::new(500)] {
        let zone_response = create_alert_response(&[create_alert(json!({}))]);

        let body: Value = request_alerts(point_response, zone_response).await.json();

        assert_eq!(body["alerts"][0]["kind"], "red_flag_warning");
    }
}

#[tokio::test]
async fn one_failed_query_is_an_error_and_not_an_empty_list() {
    let response = request_alerts(create_alert_response(&[]), ResponseTemplate::new(500)).await;

    assert_error(&response, 503, "weather_unavailable");
}
