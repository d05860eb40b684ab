//! Serves the captured NWS responses in `$REFERENCE_DATA_DIR/nws`, shifted to the current time.

use std::fs;
use std::path::PathBuf;

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use serde_json::{Value, json};

use super::fixtures::{create_grid, create_report, find_hour, get_current_hour, merge_objects};
use super::{
    ALERTS_PATH, GRID_PATH, POINT_PATH, STATIONS_PATH, WeatherTestApp, create_json_response,
};
use crate::support::assert_error;

/// Returns the captures whose file name starts with `prefix`, with `date:now` tokens resolved.
fn read_captures(prefix: &str) -> Vec<Value> {
    let root_directory = PathBuf::from(std::env::var("REFERENCE_DATA_DIR").unwrap()).join("nws");
    let captures: Vec<Value> = ["", "derived", "relative_times"]
        .iter()
        .flat_map(|directory| fs::read_dir(root_directory.join(directory)).unwrap())
        .map(Result::unwrap)
        .filter(|entry| entry.file_name().to_str().unwrap().starts_with(prefix))
        .map(|entry| serde_json::from_slice(&fs::read(entry.path()).unwrap()).unwrap())
        .map(|capture| replace_strings(capture, &resolve_time_token))
        .collect();
    assert!(!captures.is_empty(), "no capture starts with {prefix}");
    captures
}

fn read_capture(prefix: &str) -> Value {
    read_captures(prefix).remove(0)
}

fn replace_strings(value: Value, replace: &impl Fn(&str) -> Option<String>) -> Value {
    match value {
        Value::String(text) => replace(&text).unwrap_or(text).into(),
        Value::Array(items) => items
            .into_iter()
            .map(|item| replace_strings(item, replace))
            .collect(),
        Value::Object(members) => members
            .into_iter()
            .map(|(key, member)| (key, replace_strings(member, replace)))
            .collect(),
        scalar => scalar,
    }
}

/// Converts a token such as `date:now -623 seconds` to a timestamp.
fn resolve_time_token(text: &str) -> Option<String> {
    let seconds = text.strip_prefix("date:now ")?.strip_suffix(" seconds")?;
    Some((Utc::now() + TimeDelta::seconds(seconds.parse().ok()?)).to_rfc3339())
}

/// Adds `offset` to every timestamp and interval start.
fn shift_times(capture: Value, offset: TimeDelta) -> Value {
    replace_strings(capture, &|text| {
        let (start, duration) = text.split_at(text.find('/').unwrap_or(text.len()));
        let time = DateTime::parse_from_rfc3339(start).ok()? + offset;
        Some(format!("{}{duration}", time.to_rfc3339()))
    })
}

fn parse_time(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}

async fn serve_capture(upstream_path: &str, capture: Value, route: &str) -> Value {
    let weather = WeatherTestApp::spawn().await;
    weather.mock_json(upstream_path, capture).await;
    weather.request_route(route).await.json()
}

#[tokio::test]
#[ignore = "needs REFERENCE_DATA_DIR"]
async fn latest_observations_match_the_expected_conversions() {
    for (name, expected) in [
        ("normal_kslc", json!([71.6, 49.67, 14.97, null, 160.0])),
        ("normal_kfll", json!([73.04, 75.77, 4.7, null, 20.0])),
        ("calm_pamr", json!([15.8, 92.45, 0.0, null, null])),
        ("north_wind_klom", json!([30.02, 98.55, 4.7, null, 360.0])),
        ("null_humidity", json!([19.04, 50.0, 9.17, 25.28, 280.0])),
    ] {
        let mut report = read_capture(&format!("observation_latest_{name}"))["properties"].take();
        // The route skips a report without RH, so a substitute exposes the other conversions.
        if report["relativeHumidity"]["value"].is_null() {
            report["relativeHumidity"]["value"] = json!(50);
        }
        let weather = WeatherTestApp::spawn().await;
        weather
            .mock_reports(
                "FIRST",
                &[merge_objects(report, json!({ "timestamp": Utc::now() }))],
            )
            .await;

        let observation = weather.get_success_body("/weather").await;

        let values =
            ["tempF", "rh", "windMph", "gustMph", "windDirDeg"].map(|field| &observation[field]);
        assert_eq!(json!(values), expected, "{name}");
    }
}

#[tokio::test]
#[ignore = "needs REFERENCE_DATA_DIR"]
async fn observation_lists_parse_and_yield_only_complete_reports() {
    for (name, is_complete) in [
        ("limit5_kslc", true),
        ("null_gust_kmsp", true),
        ("null_wind_ktcl", false),
        ("all_null_phnl", false),
        ("stale_oamc1", false),
    ] {
        let capture = read_capture(&format!("observations_{name}"));
        let offset = Utc::now() - parse_time(&capture["features"][0]["properties"]["timestamp"]);
        let mut capture = shift_times(capture, offset);
        // This older report is selected only if the list parses and has no complete report.
        let older_report = json!({ "properties": create_report(80, json!({})) });
        capture["features"]
            .as_array_mut()
            .unwrap()
            .push(older_report);

        let observation = serve_capture("/stations/FIRST/observations", capture, "/weather").await;

        let age = Utc::now() - parse_time(&observation["observedAt"]);
        assert_eq!(age < TimeDelta::minutes(80), is_complete, "{name}");
    }
}

#[tokio::test]
#[ignore = "needs REFERENCE_DATA_DIR"]
async fn tuscaloosa_grid_matches_the_expected_hour() {
    let time = get_current_hour() + TimeDelta::hours(2);
    let offset = time - parse_time(&json!("2024-02-23T20:00:00Z"));
    let capture = shift_times(read_capture("gridpoint_tuscaloosa"), offset);

    let hour = find_hour(
        &serve_capture(GRID_PATH, capture, "/weather/forecast").await,
        time,
    );

    assert_eq!(hour["tempF"], 68.0);
    assert_eq!(hour["rh"], 37.0);
    assert_eq!(hour["mixingHeightFt"], 5801.0);
    assert_eq!(hour["transportWindMph"], 18.41);
    assert_eq!(hour["transportWindDirDeg"], 330.0);
    assert_eq!(hour["dispersionIndex"], 91.0);
}

#[tokio::test]
#[ignore = "needs REFERENCE_DATA_DIR"]
async fn every_grid_has_the_layers_that_its_office_issues() {
    for capture in read_captures("gridpoint_") {
        let office_id = capture["properties"]["gridId"].clone();
        let issue_hour =
            parse_time(&capture["properties"]["updateTime"]).duration_trunc(TimeDelta::hours(1));
        let capture = shift_times(capture, get_current_hour() - issue_hour.unwrap());

        let forecast = serve_capture(GRID_PATH, capture, "/weather/forecast").await;

        let hours = forecast["hours"].as_array().unwrap();
        let count_values = |field| hours.iter().filter(|hour| hour[field].is_number()).count();
        for field in ["tempF", "rh", "windMph"] {
            assert!(count_values(field) >= 150, "{office_id} {field}");
        }
        assert!(count_values("mixingHeightFt") >= 60, "{office_id}");
        let issues_no_dispersion = office_id == "HGX" || office_id == "TOP";
        assert_eq!(
            count_values("dispersionIndex") == 0,
            issues_no_dispersion,
            "{office_id}"
        );
    }
}

#[tokio::test]
#[ignore = "needs REFERENCE_DATA_DIR"]
async fn every_point_resolves_to_its_grid_and_time_zone() {
    for capture in read_captures("points_") {
        let point = &capture["properties"];
        let office_id = point["gridId"].as_str().unwrap();
        let grid_path = format!(
            "/gridpoints/{office_id}/{},{}",
            point["gridX"], point["gridY"]
        );
        let weather = WeatherTestApp::spawn().await;
        weather.mock_json(POINT_PATH, capture.clone()).await;
        weather.mock_json(&grid_path, create_grid(json!({}))).await;

        let forecast = weather.get_success_body("/weather/forecast").await;

        assert_eq!(forecast["timeZone"], point["timeZone"]);
    }
}

#[tokio::test]
#[ignore = "needs REFERENCE_DATA_DIR"]
async fn every_station_list_yields_three_stations_to_query() {
    for capture in read_captures("stations_") {
        let weather = WeatherTestApp::spawn().await;
        weather.mock_json(STATIONS_PATH, capture).await;

        weather.request_route("/weather").await;

        let requests = weather.upstream.received_requests().await.unwrap();
        let paths = requests.iter().map(|request| request.url.path());
        assert_eq!(
            paths.filter(|path| path.ends_with("/observations")).count(),
            3
        );
    }
}

#[tokio::test]
#[ignore = "needs REFERENCE_DATA_DIR"]
async fn alert_captures_yield_the_expected_warnings_and_watches() {
    let capture_age = Utc::now() - parse_time(&json!("2026-05-14T16:35:00Z"));
    for (name, offset, expected_counts) in [
        ("point_empty", TimeDelta::zero(), [0, 0]),
        ("point_null_description", TimeDelta::zero(), [0, 0]),
        ("red_flag_amarillo", capture_age, [1, 0]),
        ("red_flag_past_expires", capture_age, [1, 0]),
        ("national_red_flag", TimeDelta::zero(), [30, 9]),
    ] {
        let capture = shift_times(read_capture(&format!("alerts_{name}")), offset);

        let body = serve_capture(ALERTS_PATH, capture, "/weather/alerts").await;

        let alerts = body["alerts"].as_array().unwrap();
        let counts = ["red_flag_warning", "fire_weather_watch"]
            .map(|kind| alerts.iter().filter(|alert| alert["kind"] == kind).count());
        assert_eq!(counts, expected_counts, "{name}");
    }
}

#[tokio::test]
#[ignore = "needs REFERENCE_DATA_DIR"]
async fn only_the_404_error_capture_is_outside_coverage() {
    for capture in read_captures("error_") {
        let status = capture["status"].as_u64().unwrap().try_into().unwrap();
        let weather = WeatherTestApp::spawn().await;
        weather
            .mock_response(POINT_PATH, create_json_response(status, capture))
            .await;

        let response = weather.request_route("/weather/alerts").await;

        match status {
            404 => assert_error(&response, 404, "outside_coverage"),
            _ => assert_error(&response, 503, "weather_unavailable"),
        };
    }
}
