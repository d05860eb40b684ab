use std::time::Duration;

use chrono::{FixedOffset, SubsecRound, Utc};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::fixtures::{
    create_grid, create_measurement, create_report, create_station, format_timestamp,
};
use super::{GRID_PATH, STATIONS_PATH, WeatherTestApp};
use crate::support::assert_error;

/// Serves `reports` from the nearest station and a valid report from the second nearest.
async fn get_observation(reports: &[Value]) -> Value {
    let weather = WeatherTestApp::spawn().await;
    weather.mock_reports("FIRST", reports).await;
    weather
        .mock_reports("SECOND", &[create_report(1, json!({}))])
        .await;
    weather.get_success_body("/weather").await
}

async fn convert_report(overrides: Value) -> Value {
    get_observation(&[create_report(20, overrides)]).await
}

#[tokio::test]
async fn observation_has_converted_values_and_its_station() {
    let observed_at = Utc::now().trunc_subsecs(0);
    let local_time = observed_at.with_timezone(&FixedOffset::west_opt(6 * 3600).unwrap());

    let observation = convert_report(json!({ "timestamp": local_time })).await;

    let expected = json!({
        "tempF": 59.0,
        "rh": 34.0,
        "windMph": 10.0,
        "gustMph": 20.0,
        "windDirDeg": 220.0,
        "observedAt": format_timestamp(observed_at),
        "stationId": "FIRST",
        "stationName": "First Airport",
        "stationDistanceMi": 6.91,
    });
    assert_eq!(observation, expected);
}

#[tokio::test]
async fn wind_is_converted_by_its_unit_code() {
    let wind = json!({ "unitCode": "unit:m_s-1", "value": 10, "qualityControl": "qc:V" });

    assert_eq!(
        convert_report(json!({ "windSpeed": wind })).await["windMph"],
        22.37
    );
}

#[tokio::test]
async fn null_gust_and_variable_direction_stay_null() {
    let observation = convert_report(json!({
        "windGust": create_measurement("km_h-1", Value::Null),
        "windDirection": create_measurement("degree_(angle)", Value::Null),
    }))
    .await;

    assert_eq!(observation.get("gustMph"), Some(&Value::Null));
    assert_eq!(observation.get("windDirDeg"), Some(&Value::Null));
}

#[tokio::test]
async fn calm_wind_has_no_direction() {
    let observation = convert_report(json!({ "windSpeed": create_measurement("km_h-1", 0) })).await;

    assert_eq!(observation["windMph"], 0.0);
    assert_eq!(observation["windDirDeg"], Value::Null);
}

#[tokio::test]
async fn north_wind_is_360_degrees() {
    let direction = create_measurement("degree_(angle)", 360);

    assert_eq!(
        convert_report(json!({ "windDirection": direction })).await["windDirDeg"],
        360.0
    );
}

#[tokio::test]
async fn report_without_a_usable_temperature_humidity_and_wind_is_skipped() {
    let flag_temperature =
        |flag| json!({ "unitCode": "wmoUnit:degC", "value": 15, "qualityControl": flag });
    let reports = [
        json!({ "temperature": create_measurement("degC", Value::Null) }),
        json!({ "relativeHumidity": create_measurement("percent", Value::Null) }),
        json!({ "windSpeed": create_measurement("km_h-1", Value::Null) }),
        json!({ "windSpeed": create_measurement("furlong_d-1", 10) }),
        json!({ "relativeHumidity": create_measurement("percent", 130) }),
        json!({ "temperature": flag_temperature("X") }),
        json!({ "temperature": flag_temperature("qc:Q") }),
        json!({ "temperature": flag_temperature("B") }),
    ]
    .map(|overrides| create_report(10, overrides));

    assert_eq!(get_observation(&reports).await["stationId"], "SECOND");
}

#[tokio::test]
async fn newest_complete_report_of_the_nearest_station_is_selected() {
    let reports = [
        create_report(
            60,
            json!({ "relativeHumidity": create_measurement("percent", 60) }),
        ),
        create_report(5, json!({ "windSpeed": null })),
        create_report(
            30,
            json!({ "relativeHumidity": create_measurement("percent", 30) }),
        ),
        create_report(
            45,
            json!({ "relativeHumidity": create_measurement("percent", 45) }),
        ),
    ];

    assert_eq!(get_observation(&reports).await["rh"], 30.0);
}

#[tokio::test]
async fn report_is_used_only_if_it_is_under_90_minutes_old() {
    for (age_minutes, expected_station_id) in [(85, "FIRST"), (90, "SECOND"), (-60, "SECOND")] {
        let observation = get_observation(&[create_report(age_minutes, json!({}))]).await;

        assert_eq!(
            observation["stationId"], expected_station_id,
            "{age_minutes} min"
        );
    }
}

#[tokio::test]
async fn third_station_is_used_after_a_timeout_and_a_404() {
    let weather = WeatherTestApp::spawn().await;
    let delayed_response = ResponseTemplate::new(200).set_delay(Duration::from_secs(60));
    weather
        .mock_response("/stations/FIRST/observations", delayed_response)
        .await;
    weather
        .mock_reports("THIRD", &[create_report(20, json!({}))])
        .await;

    assert_eq!(
        weather.get_success_body("/weather").await["stationId"],
        "THIRD"
    );
}

#[tokio::test]
async fn neither_a_fourth_station_nor_the_forecast_replaces_three_stale_stations() {
    let weather = WeatherTestApp::spawn().await;
    for station_id in ["FIRST", "SECOND", "THIRD"] {
        weather
            .mock_reports(station_id, &[create_report(800, json!({}))])
            .await;
    }
    weather
        .mock_reports("FOURTH", &[create_report(5, json!({}))])
        .await;
    weather.mock_json(GRID_PATH, create_grid(json!({}))).await;

    assert_error(
        &weather.request_route("/weather").await,
        503,
        "weather_unavailable",
    );
}

#[tokio::test]
async fn station_name_satisfies_the_limits_of_a_log_entry() {
    let weather = WeatherTestApp::spawn().await;
    let station = create_station("FIRST", &format!("\0{}", "é".repeat(300)), 39.1);
    weather
        .mock_json(STATIONS_PATH, json!({ "features": [station] }))
        .await;
    weather
        .mock_reports("FIRST", &[create_report(20, json!({}))])
        .await;

    assert_eq!(
        weather.get_success_body("/weather").await["stationName"],
        "é".repeat(200)
    );
}
