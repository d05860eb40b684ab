use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::scalars::{
    CompassDirection, Degrees, MAX_LIST_LENGTH, MixingHeightFt, Name, Percent, TemperatureF, Text,
    Timestamp, WindMph, check_item_count, check_range, define_checked_types,
};

#[derive(PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LogEntryKind {
    IgnitionStart,
    IgnitionEnd,
    Weather,
    Behavior,
    Spot,
    Mopup,
    Smoke,
    Note,
    Checklist,
    Notification,
    Forecast,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum KindDetails {
    Weather(WeatherDetails),
    Behavior(BehaviorDetails),
    Smoke(SmokeDetails),
    Checklist(ChecklistDetails),
    Notification(NotificationDetails),
    Forecast(ForecastDetails),
}

impl KindDetails {
    pub fn get_kind(&self) -> LogEntryKind {
        match self {
            Self::Weather(_) => LogEntryKind::Weather,
            Self::Behavior(_) => LogEntryKind::Behavior,
            Self::Smoke(_) => LogEntryKind::Smoke,
            Self::Checklist(_) => LogEntryKind::Checklist,
            Self::Notification(_) => LogEntryKind::Notification,
            Self::Forecast(_) => LogEntryKind::Forecast,
        }
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeatherDetails {
    wet_bulb_f: TemperatureF,
    elevation_ft: ElevationFt,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BehaviorDetails {
    fire_type: Option<FireType>,
    flame_length: Option<FlameLength>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FireType {
    Backing,
    Flanking,
    Head,
    Smoldering,
    Torching,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub enum FlameLength {
    #[serde(rename = "under_1_ft")]
    Under1,
    #[serde(rename = "1_to_2_ft")]
    From1To2,
    #[serde(rename = "2_to_4_ft")]
    From2To4,
    #[serde(rename = "4_to_8_ft")]
    From4To8,
    #[serde(rename = "over_8_ft")]
    Over8,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SmokeDetails {
    /// The sector that the smoke moves toward.
    direction: Option<CompassDirection>,
    road_visibility: Option<RoadVisibility>,
    has_complaints: Option<bool>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RoadVisibility {
    Clear,
    Reduced,
    Hazardous,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistDetails {
    items: ChecklistItems,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistItem {
    question: Text,
    /// Null if the question was skipped.
    answer: Option<ChecklistAnswer>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ChecklistAnswer {
    Yes,
    No,
    NotApplicable,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationDetails {
    contact_name: Name,
    contact_role: Option<Name>,
    phone: Option<Name>,
    outcome: NotificationOutcome,
    person_reached: Option<Name>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NotificationOutcome {
    Reached,
    LeftMessage,
    NoAnswer,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForecastDetails {
    issued_at: Timestamp,
    time_zone: Name,
    hours: LoggedForecastHours,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoggedForecastHour {
    starts_at: Timestamp,
    temp_f: Option<TemperatureF>,
    rh: Option<Percent>,
    wind_mph: Option<WindMph>,
    gust_mph: Option<WindMph>,
    wind_dir_deg: Option<Degrees>,
    rain_chance: Option<Percent>,
    mixing_height_ft: Option<MixingHeightFt>,
    transport_wind_mph: Option<WindMph>,
    transport_wind_dir_deg: Option<Degrees>,
    dispersion_index: Option<f64>,
}

define_checked_types! {
    /// -300 to 15,000.
    ElevationFt(f64): |number| check_range(number, -300.0..=15_000.0);
    /// At most 200 items.
    ChecklistItems(Vec<ChecklistItem>): |items| check_item_count(&items, MAX_LIST_LENGTH);
    /// At most 200 items.
    LoggedForecastHours(Vec<LoggedForecastHour>): |items| check_item_count(&items, MAX_LIST_LENGTH);
}
