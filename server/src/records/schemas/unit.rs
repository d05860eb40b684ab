use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RecordSchema;
use super::scalars::{
    Id, Latitude, Longitude, MAX_ACRES, Name, RequiredName, Text, Timestamp, check_condition,
    check_positive, define_checked_types,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Unit {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    name: RequiredName,
    state: Option<StateCode>,
    county: Option<Name>,
    acres: Acres,
    client_name: Option<Name>,
    lat: Option<Latitude>,
    lon: Option<Longitude>,
    notes: Text,
}

impl RecordSchema for Unit {}

/// The unit as it was when a record locked.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnitSnapshot {
    name: RequiredName,
    state: Option<StateCode>,
    county: Option<Name>,
    acres: Acres,
    client_name: Option<Name>,
    lat: Option<Latitude>,
    lon: Option<Longitude>,
}

define_checked_types! {
    /// Greater than 0 and at most 100,000.
    Acres(f64): |number| check_positive(number, MAX_ACRES);
    /// Two uppercase letters.
    StateCode(String): |text| check_condition(
        matches!(text.as_bytes(), [b'A'..=b'Z', b'A'..=b'Z']),
        "must be two uppercase letters",
    );
}
