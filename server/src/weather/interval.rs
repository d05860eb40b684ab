use std::ops::Range;

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;

/// An ISO 8601 interval: `start/duration`, `start/end` or `duration/end`. The end is exclusive.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct Interval(pub Range<DateTime<Utc>>);

impl TryFrom<String> for Interval {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        parse_range(&text)
            .map(Self)
            .ok_or_else(|| format!("{text:?} is not an ISO 8601 interval"))
    }
}

fn parse_range(text: &str) -> Option<Range<DateTime<Utc>>> {
    let (start_text, end_text) = text.split_once('/')?;
    let parse_time = |text: &str| text.parse::<DateTime<Utc>>().ok();
    match (parse_time(start_text), parse_time(end_text)) {
        (Some(start), Some(end)) => Some(start..end),
        (Some(start), None) => Some(start..start.checked_add_signed(parse_duration(end_text)?)?),
        (None, Some(end)) => Some(end.checked_sub_signed(parse_duration(start_text)?)?..end),
        (None, None) => None,
    }
}

fn parse_duration(text: &str) -> Option<TimeDelta> {
    TimeDelta::from_std(iso8601::duration(text).ok()?.into()).ok()
}
