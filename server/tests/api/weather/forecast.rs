use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::{
    create_constant_layer, create_grid, create_layer, find_hour, format_timestamp, get_current_hour,
};
use super::{GRID_PATH, WeatherTestApp};
use crate::support::assert_error;

async fn get_forecast(layers: Value) -> Value {
    let weather = WeatherTestApp::spawn().await;
    weather.mock_json(GRID_PATH, create_grid(layers)).await;
    weather.get_success_body("/weather/forecast").await
}

#[tokio::test]
async fn forecast_has_168_hours_with_the_issue_time_and_the_time_zone() {
    let forecast = get_forecast(json!({})).await;

    assert_eq!(forecast["issuedAt"], "2027-01-08T12:05:00.000Z");
    assert_eq!(forecast["timeZone"], "America/Chicago");
    assert_eq!(forecast["hours"].as_array().unwrap().len(), 168);
}

#[tokio::test]
async fn every_layer_is_converted() {
    let time = get_current_hour() + TimeDelta::hours(2);

    let forecast = get_forecast(json!({
        "relativeHumidity": create_constant_layer("percent", 37),
        "windSpeed": create_constant_layer("km_h-1", 16.09344),
        "windGust": create_constant_layer("kt", 20),
        "windDirection": create_constant_layer("degree_(angle)", 0),
        "probabilityOfPrecipitation": create_constant_layer("percent", 5),
        "mixingHeight": create_constant_layer("m", 609.6),
        "transportWindSpeed": create_constant_layer("km_h-1", 32.18688),
        "transportWindDirection": create_constant_layer("degree_(angle)", 330),
        "dispersionIndex": create_constant_layer("", 120),
    }))
    .await;

    let expected = json!({
        "startsAt": format_timestamp(time),
        "tempF": 68.0,
        "rh": 37.0,
        "windMph": 10.0,
        "gustMph": 23.02,
        "windDirDeg": 0.0,
        "rainChance": 5.0,
        "mixingHeightFt": 2000.0,
        "transportWindMph": 20.0,
        "transportWindDirDeg": 330.0,
        "dispersionIndex": 120.0,
    });
    assert_eq!(find_hour(&forecast, time), expected);
}

#[tokio::test]
async fn absent_empty_null_and_out_of_bounds_values_are_null() {
    let forecast = get_forecast(json!({
        "dispersionIndex": { "values": [] },
        "windSpeed": create_constant_layer("km_h-1", Value::Null),
        "mixingHeight": create_constant_layer("m", -9999),
    }))
    .await;

    for field in ["rh", "dispersionIndex", "windMph", "mixingHeightFt"] {
        assert_eq!(
            forecast["hours"][0].get(field),
            Some(&Value::Null),
            "{field}"
        );
    }
}

#[tokio::test]
async fn atmospheric_dispersion_index_replaces_an_empty_dispersion_index() {
    let forecast = get_forecast(json!({
        "dispersionIndex": { "values": [] },
        "atmosphericDispersionIndex": create_constant_layer("", 0),
    }))
    .await;

    assert_eq!(forecast["hours"][0]["dispersionIndex"], 0.0);
}

#[tokio::test]
async fn calm_hour_has_no_wind_direction() {
    let forecast = get_forecast(json!({
        "windSpeed": create_constant_layer("km_h-1", 0),
        "windDirection": create_constant_layer("degree_(angle)", 90),
    }))
    .await;

    assert_eq!(forecast["hours"][0].get("windDirDeg"), Some(&Value::Null));
}

#[tokio::test]
async fn each_interval_form_includes_its_start_and_excludes_its_end() {
    let start = get_current_hour() + TimeDelta::hours(3);
    let start_text = start.to_rfc3339();
    let end_text = (start + TimeDelta::hours(27)).to_rfc3339();
    for interval in [
        format!("{start_text}/PT27H"),
        format!("{start_text}/P1DT3H"),
        format!("{start_text}/{end_text}"),
        format!("P1DT3H/{end_text}"),
    ] {
        let layer = create_layer("percent", &interval, 40);

        let forecast = get_forecast(json!({ "relativeHumidity": layer })).await;

        let values = [-1, 0, 26, 27].map(|hour_offset| {
            find_hour(&forecast, start + TimeDelta::hours(hour_offset))["rh"].as_f64()
        });
        assert_eq!(values, [None, Some(40.0), Some(40.0), None], "{interval}");
    }
}

#[tokio::test]
async fn expired_grid_is_unavailable() {
    let weather = WeatherTestApp::spawn().await;
    let layer = create_layer("degC", "2020-01-01T00:00:00+00:00/P7D", 20);
    weather
        .mock_json(GRID_PATH, create_grid(json!({ "temperature": layer })))
        .await;

    assert_error(
        &weather.request_route("/weather/forecast").await,
        503,
        "weather_unavailable",
    );
}
