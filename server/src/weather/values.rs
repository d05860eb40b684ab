//! Converts NWS values to the units, bounds and formats of a log entry. The app stores them in
//! immutable records, which a push would reject if a value were out of bounds.

use std::ops::RangeInclusive;

use chrono::{DateTime, SecondsFormat, Utc};

const KILOMETERS_PER_MILE: f64 = 1.609_344;
const KILOMETERS_PER_NAUTICAL_MILE: f64 = 1.852;
const METERS_PER_FOOT: f64 = 0.3048;
const MAX_NAME_LENGTH: usize = 200;

#[derive(Clone, Copy)]
pub enum Quantity {
    TemperatureF,
    Percent,
    SpeedMph,
    Degrees,
    HeightFt,
    Index,
}

impl Quantity {
    /// Returns `None` if `unit_code` is not a unit of this quantity or the result is out of bounds.
    pub fn convert_value(self, value: f64, unit_code: &str) -> Option<f64> {
        // The namespace varies: `wmoUnit:degC`, `unit:degC`.
        let unit = unit_code.rsplit(':').next()?;
        let converted = match (self, unit) {
            (Self::TemperatureF, "degC") => value * 1.8 + 32.0,
            (Self::SpeedMph, "km_h-1") => value / KILOMETERS_PER_MILE,
            (Self::SpeedMph, "m_s-1") => value * 3.6 / KILOMETERS_PER_MILE,
            (Self::SpeedMph, "kt") => value * KILOMETERS_PER_NAUTICAL_MILE / KILOMETERS_PER_MILE,
            (Self::HeightFt, "m") => value / METERS_PER_FOOT,
            (Self::TemperatureF, "degF")
            | (Self::Percent, "percent")
            | (Self::Degrees, "degree_(angle)")
            | (Self::HeightFt, "ft")
            | (Self::Index, _) => value,
            _ => return None,
        };
        Some(round_to_hundredths(converted)).filter(|value| self.get_bounds().contains(value))
    }

    fn get_bounds(self) -> RangeInclusive<f64> {
        match self {
            Self::TemperatureF => -58.0..=140.0,
            Self::Percent => 0.0..=100.0,
            Self::SpeedMph => 0.0..=200.0,
            Self::Degrees => 0.0..=360.0,
            Self::HeightFt => 0.0..=60_000.0,
            Self::Index => 0.0..=f64::MAX,
        }
    }
}

pub fn round_to_hundredths(value: f64) -> f64 {
    // Adding 0.0 converts -0.0 to 0.0.
    (value * 100.0).round() / 100.0 + 0.0
}

pub fn format_timestamp(time: DateTime<Utc>) -> String {
    time.to_rfc3339_opts(SecondsFormat::Millis, true)
}

/// Removes control characters and truncates to `MAX_NAME_LENGTH` characters.
pub fn sanitize_name(name: &str) -> String {
    name.trim()
        .chars()
        .filter(|character| !character.is_control())
        .take(MAX_NAME_LENGTH)
        .collect()
}
