use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RecordSchema;
use super::scalars::{
    Id, Latitude, Longitude, Name, RequiredName, Text, Timestamp, check_item_count, check_positive,
    check_range, define_checked_types,
};
use crate::records::ValidationError;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tree {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    unit_id: Id,
    lat: Option<Latitude>,
    lon: Option<Longitude>,
    species: RequiredName,
    dbh_in: DbhInches,
    count: StemCount,
    condition: TreeCondition,
    observed_at: Option<Timestamp>,
}

impl RecordSchema for Tree {}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TreeCondition {
    Good,
    Fair,
    Poor,
    Dead,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WaterObservation {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    unit_id: Id,
    r#type: WaterType,
    condition: Name,
    notes: Text,
    observed_at: Timestamp,
}

impl RecordSchema for WaterObservation {}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WaterType {
    Pond,
    Stream,
    Spring,
    Wetland,
    Other,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpeciesEntry {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    unit_id: Id,
    lat: Option<Latitude>,
    lon: Option<Longitude>,
    photo_id: Option<Id>,
    category: Option<SpeciesEntryCategory>,
    common_name: Option<RequiredName>,
    scientific_name: Option<Name>,
    name_source: Option<NameSource>,
    /// Null until identification has run on the current photo and category.
    ai_suggestions: Option<AiSuggestions>,
    confirmed: bool,
    observed_at: Timestamp,
}

impl RecordSchema for SpeciesEntry {
    fn check_consistency(&self) -> Result<(), ValidationError> {
        if self.confirmed && self.common_name.is_none() {
            return Err(ValidationError::new(
                "commonName",
                "is required when confirmed is true",
            ));
        }
        Ok(())
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SpeciesEntryCategory {
    Plant,
    Bird,
    Insect,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NameSource {
    Suggested,
    Typed,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AiSuggestion {
    name: RequiredName,
    scientific_name: Option<Name>,
    confidence: Confidence,
}

define_checked_types! {
    /// Greater than 0 and at most 400.
    DbhInches(f64): |number| check_positive(number, 400.0);
    /// 1 to 1,000,000.
    StemCount(u32): |count| check_range(count, 1..=1_000_000);
    /// 0 to 1.
    Confidence(f64): |number| check_range(number, 0.0..=1.0);
    /// At most 3 items.
    AiSuggestions(Vec<AiSuggestion>): |items| check_item_count(&items, 3);
}
