use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RecordSchema;
use super::scalars::{
    CompassDirection, MixingHeightFt, Percent, TemperatureF, WindMph, check_item_count,
    define_checked_types,
};
use crate::records::ValidationError;

const SECTOR_COUNT: usize = 8;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Prescription {
    rx_temp_min_f: Option<TemperatureF>,
    rx_temp_max_f: Option<TemperatureF>,
    rx_rh_min: Option<Percent>,
    rx_rh_max: Option<Percent>,
    rx_wind_min_mph: Option<WindMph>,
    rx_wind_max_mph: Option<WindMph>,
    rx_wind_dirs: WindDirections,
    rx_fuel_moisture_min: Option<Percent>,
    rx_fuel_moisture_max: Option<Percent>,
    rx_gust_max_mph: Option<WindMph>,
    rx_mixing_height_min_ft: Option<MixingHeightFt>,
    /// Null means `as_reported`.
    rx_wind_height: Option<WindHeight>,
}

impl RecordSchema for Prescription {}

impl Prescription {
    /// Checks that no minimum exceeds its maximum. A Draft is exempt.
    pub fn check_range_order(&self) -> Result<(), ValidationError> {
        check_order(
            ("rxTempMinF", &self.rx_temp_min_f),
            ("rxTempMaxF", &self.rx_temp_max_f),
        )?;
        check_order(("rxRhMin", &self.rx_rh_min), ("rxRhMax", &self.rx_rh_max))?;
        check_order(
            ("rxWindMinMph", &self.rx_wind_min_mph),
            ("rxWindMaxMph", &self.rx_wind_max_mph),
        )?;
        check_order(
            ("rxFuelMoistureMin", &self.rx_fuel_moisture_min),
            ("rxFuelMoistureMax", &self.rx_fuel_moisture_max),
        )
    }
}

fn check_order<T: PartialOrd>(
    (min_field, min): (&str, &Option<T>),
    (max_field, max): (&str, &Option<T>),
) -> Result<(), ValidationError> {
    match (min, max) {
        (Some(min), Some(max)) if min > max => Err(ValidationError::new(
            min_field,
            format!("is greater than {max_field}"),
        )),
        _ => Ok(()),
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WindHeight {
    AsReported,
    TwentyFoot,
    EyeLevelOpen,
    EyeLevelSheltered,
}

define_checked_types! {
    /// At most 8 sectors that the wind may come from.
    WindDirections(Vec<CompassDirection>): |items| check_item_count(&items, SECTOR_COUNT);
}
