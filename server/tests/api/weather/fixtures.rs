//! Minimal responses in the shape of the NWS API. Times are relative to the current time.

use chrono::{DateTime, DurationRound, SecondsFormat, TimeDelta, Utc};
use serde_json::{Value, json};

pub fn merge_objects(mut base: Value, overrides: Value) -> Value {
    for (key, value) in overrides.as_object().unwrap() {
        base[key] = value.clone();
    }
    base
}

pub fn get_current_hour() -> DateTime<Utc> {
    Utc::now().duration_trunc(TimeDelta::hours(1)).unwrap()
}

pub fn format_timestamp(time: DateTime<Utc>) -> String {
    time.to_rfc3339_opts(SecondsFormat::Millis, true)
}

pub fn find_hour(forecast: &Value, time: DateTime<Utc>) -> Value {
    let mut hours = forecast["hours"].as_array().unwrap().iter();
    let hour = hours.find(|hour| hour["startsAt"] == format_timestamp(time));
    hour.unwrap().clone()
}

pub fn create_collection(items: &[Value]) -> Value {
    let features: Vec<_> = items
        .iter()
        .map(|item| json!({ "properties": item }))
        .collect();
    json!({ "features": features })
}

pub fn create_problem(name: &str) -> Value {
    json!({ "type": format!("http://127.0.0.1:0/problems/{name}") })
}

/// The absolute URLs use port 0, so a call that followed one would fail.
pub fn create_point() -> Value {
    json!({ "properties": {
        "gridId": "TST",
        "gridX": 10,
        "gridY": 20,
        "timeZone": "America/Chicago",
        "forecastGridData": "http://127.0.0.1:0/gridpoints/TST/10,20",
        "observationStations": "http://127.0.0.1:0/gridpoints/TST/10,20/stations",
        "fireWeatherZone": "http://127.0.0.1:0/zones/fire/MOZ041",
    } })
}

pub fn create_station(id: &str, name: &str, lat: f64) -> Value {
    json!({
        "geometry": { "coordinates": [-92.5, lat] },
        "properties": { "stationIdentifier": id, "name": name },
    })
}

/// Each id is the station's rank by distance. The list is deliberately unsorted.
pub fn create_stations() -> Value {
    json!({ "features": [
        create_station("FOURTH", "Fourth Airport", 39.4),
        create_station("SECOND", "Second Airport", 38.8),
        create_station("FIRST", "First Airport", 39.1),
        create_station("THIRD", "Third Airport", 39.3),
    ] })
}

pub fn create_measurement(unit: &str, value: impl Into<Value>) -> Value {
    json!({ "unitCode": format!("wmoUnit:{unit}"), "value": value.into(), "qualityControl": "V" })
}

/// 59 °F, RH 34% and 10 mph from 220°, gusting to 20 mph.
pub fn create_report(age_minutes: i64, overrides: Value) -> Value {
    let report = json!({
        "timestamp": Utc::now() - TimeDelta::minutes(age_minutes),
        "temperature": create_measurement("degC", 15),
        "relativeHumidity": create_measurement("percent", 34),
        "windSpeed": create_measurement("km_h-1", 16.09344),
        "windGust": create_measurement("km_h-1", 32.18688),
        "windDirection": create_measurement("degree_(angle)", 220),
    });
    merge_objects(report, overrides)
}

pub fn create_layer(unit: &str, valid_time: &str, value: impl Into<Value>) -> Value {
    json!({
        "uom": format!("wmoUnit:{unit}"),
        "values": [{ "validTime": valid_time, "value": value.into() }],
    })
}

/// A layer with one value for nine days from the current hour.
pub fn create_constant_layer(unit: &str, value: impl Into<Value>) -> Value {
    create_layer(
        unit,
        &format!("{}/P9D", get_current_hour().to_rfc3339()),
        value,
    )
}

/// A grid with a constant temperature of 68 °F and the given further layers.
pub fn create_grid(layers: Value) -> Value {
    let properties = json!({
        "updateTime": "2027-01-08T06:05:00-06:00",
        "temperature": create_constant_layer("degC", 20),
        "hazards": { "values": [{ "validTime": "2027-01-08T12:00:00+00:00/PT1H", "value": [] }] },
    });
    json!({ "properties": merge_objects(properties, layers) })
}

/// A Red Flag Warning in effect.
pub fn create_alert(overrides: Value) -> Value {
    let alert = json!({
        "id": "urn:oid:1",
        "event": "Red Flag Warning",
        "status": "Actual",
        "messageType": "Alert",
        "effective": "2020-01-01T03:00:00-06:00",
        "onset": "2020-01-01T10:00:00-06:00",
        "expires": "2099-01-01T12:00:00-06:00",
        "ends": "2099-01-01T18:00:00-06:00",
        "description": null,
    });
    merge_objects(alert, overrides)
}
