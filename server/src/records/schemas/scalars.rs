//! Field types that check their bounds as they deserialize. The bounds are those of the app's
//! `src/config/limits.ts`.

use std::fmt::Display;
use std::ops::RangeInclusive;

use chrono::{DateTime, SecondsFormat, Timelike};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

const MAX_NAME_LENGTH: usize = 200;
const MAX_TEXT_LENGTH: usize = 20_000;
pub const MAX_LIST_LENGTH: usize = 200;
pub const MAX_ACRES: f64 = 100_000.0;

pub type CheckResult = Result<(), String>;

/// Defines newtypes that deserialize only if their check passes.
macro_rules! define_checked_types {
    ($(
        $(#[$attribute:meta])*
        $name:ident($($inner:tt)+): |$value:ident| $check:expr;
    )+) => {$(
        $(#[$attribute])*
        #[derive(serde::Serialize, utoipa::ToSchema)]
        pub struct $name(pub $($inner)+);

        impl<'de> serde::Deserialize<'de> for $name {
            fn deserialize<D: serde::Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                let $value = <$($inner)+>::deserialize(deserializer)?;
                $check.map_err(serde::de::Error::custom)?;
                Ok(Self($value))
            }
        }
    )+};
}
pub(super) use define_checked_types;

define_checked_types! {
    /// A lowercase UUID.
    Id(String): |text| check_id(&text);
    /// UTC with milliseconds, such as `2026-03-01T15:04:05.000Z`.
    Timestamp(String): |text| check_timestamp(&text);
    /// 64 lowercase hexadecimal digits.
    Sha256(String): |text| check_sha256(&text);
    /// At most 200 characters.
    #[derive(PartialEq, Eq, PartialOrd, Ord)]
    Name(String): |text| check_text_length(&text, 0..=MAX_NAME_LENGTH);
    /// 1 to 200 characters.
    RequiredName(String): |text| check_text_length(&text, 1..=MAX_NAME_LENGTH);
    /// At most 20,000 characters.
    Text(String): |text| check_text_length(&text, 0..=MAX_TEXT_LENGTH);
    /// -90 to 90.
    Latitude(f64): |number| check_range(number, -90.0..=90.0);
    /// -180 to 180.
    Longitude(f64): |number| check_range(number, -180.0..=180.0);
    /// -58 to 140.
    #[derive(PartialEq, PartialOrd)]
    TemperatureF(f64): |number| check_range(number, -58.0..=140.0);
    /// 0 to 100.
    #[derive(PartialEq, PartialOrd)]
    Percent(f64): |number| check_range(number, 0.0..=100.0);
    /// 0 to 200.
    #[derive(PartialEq, PartialOrd)]
    WindMph(f64): |number| check_range(number, 0.0..=200.0);
    /// 0 to 360.
    Degrees(f64): |number| check_range(number, 0.0..=360.0);
    /// 0 to 60,000.
    MixingHeightFt(f64): |number| check_range(number, 0.0..=60_000.0);
}

#[derive(Serialize, Deserialize, ToSchema)]
pub enum CompassDirection {
    N,
    NE,
    E,
    SE,
    S,
    SW,
    W,
    NW,
}

pub fn check_range<T: PartialOrd + Display>(number: T, range: RangeInclusive<T>) -> CheckResult {
    if number < *range.start() {
        return Err(format!("is {number}; the minimum is {}", range.start()));
    }
    if number > *range.end() {
        return Err(format!("is {number}; the maximum is {}", range.end()));
    }
    Ok(())
}

pub fn check_positive(number: f64, max: f64) -> CheckResult {
    check_condition(number > 0.0, "must be greater than 0")?;
    check_range(number, 0.0..=max)
}

pub fn check_item_count<T>(items: &[T], max_count: usize) -> CheckResult {
    if items.len() > max_count {
        return Err(format!(
            "has {} items; the maximum is {max_count}",
            items.len()
        ));
    }
    Ok(())
}

pub fn check_condition(is_valid: bool, reason: &str) -> CheckResult {
    if is_valid { Ok(()) } else { Err(reason.into()) }
}

fn check_text_length(text: &str, range: RangeInclusive<usize>) -> CheckResult {
    check_range(text.chars().count(), range).map_err(|reason| format!("length {reason}"))
}

fn check_id(text: &str) -> CheckResult {
    let is_canonical = Uuid::parse_str(text)
        .is_ok_and(|id| id.hyphenated().encode_lower(&mut Uuid::encode_buffer()) == text);
    check_condition(is_canonical, "must be a lowercase UUID")
}

/// Accepts one spelling of each instant, so that text order equals time order.
fn check_timestamp(text: &str) -> CheckResult {
    let is_canonical = DateTime::parse_from_rfc3339(text).is_ok_and(|time| {
        let is_leap_second = time.nanosecond() >= 1_000_000_000;
        !is_leap_second && time.to_utc().to_rfc3339_opts(SecondsFormat::Millis, true) == text
    });
    check_condition(is_canonical, "must have the form 2026-03-01T15:04:05.000Z")
}

fn check_sha256(text: &str) -> CheckResult {
    check_condition(is_sha256(text), "must be 64 lowercase hexadecimal digits")
}

pub fn is_sha256(text: &str) -> bool {
    text.len() == 64
        && text
            .bytes()
            .all(|byte| matches!(byte, b'0'..=b'9' | b'a'..=b'f'))
}
