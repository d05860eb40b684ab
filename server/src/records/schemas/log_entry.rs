use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RecordSchema;
use super::kind_details::{KindDetails, LogEntryKind};
use super::scalars::{
    Degrees, Id, MAX_LIST_LENGTH, Name, Percent, TemperatureF, Text, Timestamp, WindMph,
    check_item_count, check_range, define_checked_types,
};
use crate::records::ValidationError;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LogEntry {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    unit_id: Id,
    burn_id: Id,
    kind: LogEntryKind,
    /// When the event happened.
    at: Timestamp,
    /// When the entry was written.
    recorded_at: Option<Timestamp>,
    text: Text,
    photo_id: Option<Id>,
    kind_details: Option<KindDetails>,
    corrects_entry_id: Option<Id>,
    correction_reason: Option<Text>,
    temp_f: Option<TemperatureF>,
    rh: Option<Percent>,
    wind_mph: Option<WindMph>,
    adjusted_wind_mph: Option<WindMph>,
    gust_mph: Option<WindMph>,
    wind_dir_deg: Option<Degrees>,
    fuel_moisture: Option<Percent>,
    weather_source: Option<WeatherSource>,
    /// Null if no check ran, and empty if every measured value was in range.
    rx_violations: Option<RxViolations>,
    station_id: Option<Name>,
    station_name: Option<Name>,
    station_distance_mi: Option<DistanceMi>,
    observed_at: Option<Timestamp>,
}

impl RecordSchema for LogEntry {
    fn check_consistency(&self) -> Result<(), ValidationError> {
        match &self.kind_details {
            Some(details) if details.get_kind() != self.kind => Err(ValidationError::new(
                "kindDetails",
                "kindDetails.kind differs from kind",
            )),
            _ => Ok(()),
        }
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WeatherSource {
    Live,
    Manual,
}

/// `value` and `limit` are in °F, percent, mph, feet or degrees.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RxViolation {
    parameter: RxParameter,
    value: f64,
    /// The exceeded minimum or maximum. Null for `wind_direction`.
    limit: Option<f64>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RxParameter {
    Temperature,
    Rh,
    Wind,
    Gust,
    WindDirection,
    FuelMoisture,
    MixingHeight,
}

define_checked_types! {
    /// 0 or greater.
    DistanceMi(f64): |number| check_range(number, 0.0..=f64::MAX);
    /// At most 200 items.
    RxViolations(Vec<RxViolation>): |items| check_item_count(&items, MAX_LIST_LENGTH);
}
