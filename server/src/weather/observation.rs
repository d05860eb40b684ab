use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::location::Point;
use super::values::{Quantity, format_timestamp, round_to_hundredths, sanitize_name};
use super::{Feature, FeatureCollection};

const MAX_STATION_COUNT: usize = 3;
const MAX_REPORT_AGE: TimeDelta = TimeDelta::minutes(90);
/// A report dated further in the future than this comes from a faulty station clock.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);
/// Failed the first check, failed a later check, and rejected manually.
const REJECTED_QUALITY_FLAGS: [&str; 3] = ["X", "Q", "B"];

/// One report of one station.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeatherObservation {
    temp_f: f64,
    rh: f64,
    wind_mph: f64,
    /// Null if the station reported no gust.
    #[schema(required)]
    gust_mph: Option<f64>,
    /// Where the wind comes from; north is 360. Null for calm or variable wind.
    #[schema(required)]
    wind_dir_deg: Option<f64>,
    #[schema(format = DateTime)]
    observed_at: String,
    station_id: String,
    station_name: String,
    station_distance_mi: f64,
}

pub type StationList = FeatureCollection<Station>;
pub type ReportList = FeatureCollection<Feature<Report>>;

#[derive(Deserialize)]
pub struct Station {
    geometry: StationGeometry,
    properties: StationProperties,
}

#[derive(Deserialize)]
struct StationGeometry {
    /// Longitude, then latitude.
    coordinates: (f64, f64),
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct StationProperties {
    station_identifier: String,
    name: Option<String>,
}

impl Station {
    pub fn get_id(&self) -> &str {
        &self.properties.station_identifier
    }

    fn get_name(&self) -> &str {
        self.properties.name.as_deref().unwrap_or(self.get_id())
    }

    fn calculate_distance_mi(&self, point: Point) -> f64 {
        let (lon, lat) = self.geometry.coordinates;
        point.calculate_distance_mi(Point { lat, lon })
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    timestamp: DateTime<Utc>,
    temperature: Option<Measurement>,
    relative_humidity: Option<Measurement>,
    wind_speed: Option<Measurement>,
    wind_gust: Option<Measurement>,
    wind_direction: Option<Measurement>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Measurement {
    value: Option<f64>,
    unit_code: Option<String>,
    quality_control: Option<String>,
}

fn read_measurement(measurement: &Option<Measurement>, quantity: Quantity) -> Option<f64> {
    let measurement = measurement.as_ref()?;
    let quality_flag = measurement.quality_control.as_deref().unwrap_or_default();
    if REJECTED_QUALITY_FLAGS.contains(&quality_flag.trim_start_matches("qc:")) {
        return None;
    }
    quantity.convert_value(measurement.value?, measurement.unit_code.as_deref()?)
}

/// Returns `None` unless `report` has a usable temperature, humidity and wind speed.
fn convert_report(report: &Report, station: &Station, point: Point) -> Option<WeatherObservation> {
    let wind_mph = read_measurement(&report.wind_speed, Quantity::SpeedMph)?;
    Some(WeatherObservation {
        temp_f: read_measurement(&report.temperature, Quantity::TemperatureF)?,
        rh: read_measurement(&report.relative_humidity, Quantity::Percent)?,
        wind_mph,
        gust_mph: read_measurement(&report.wind_gust, Quantity::SpeedMph),
        // Stations send 0 for "no direction", and some keep the last direction during a calm.
        wind_dir_deg: read_measurement(&report.wind_direction, Quantity::Degrees)
            .filter(|&degrees| degrees > 0.0 && wind_mph > 0.0),
        observed_at: format_timestamp(report.timestamp),
        station_id: sanitize_name(station.get_id()),
        station_name: sanitize_name(station.get_name()),
        station_distance_mi: round_to_hundredths(station.calculate_distance_mi(point)),
    })
}

/// Returns at most `MAX_STATION_COUNT` stations, nearest first.
pub fn find_nearest_stations(stations: &StationList, point: Point) -> Vec<&Station> {
    let mut nearest_stations: Vec<_> = stations.features.iter().collect();
    nearest_stations.sort_by(|left, right| {
        left.calculate_distance_mi(point)
            .total_cmp(&right.calculate_distance_mi(point))
    });
    nearest_stations.truncate(MAX_STATION_COUNT);
    nearest_stations
}

/// Returns the newest complete report that is under `MAX_REPORT_AGE` old. Reports are never merged.
pub fn select_observation(
    reports: &ReportList,
    station: &Station,
    point: Point,
    now: DateTime<Utc>,
) -> Option<WeatherObservation> {
    reports
        .features
        .iter()
        .map(|feature| &feature.properties)
        .filter(|report| (-MAX_CLOCK_SKEW..MAX_REPORT_AGE).contains(&(now - report.timestamp)))
        .filter_map(|report| convert_report(report, station, point))
        .max_by(|left, right| left.observed_at.cmp(&right.observed_at))
}
