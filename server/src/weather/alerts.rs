use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::values::format_timestamp;
use super::{Feature, FeatureCollection};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FireAlerts {
    /// The IANA time zone of the location.
    time_zone: &'static str,
    /// Alerts that are in effect or begin later, ordered by `startsAt`.
    alerts: BTreeSet<FireAlert>,
}

// The derived order compares `starts_at` first.
#[derive(PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FireAlert {
    #[schema(format = DateTime)]
    starts_at: String,
    #[schema(format = DateTime)]
    ends_at: String,
    kind: FireAlertKind,
    id: String,
}

#[derive(PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FireAlertKind {
    RedFlagWarning,
    FireWeatherWatch,
}

pub type MessageList = FeatureCollection<Feature<AlertMessage>>;

/// `onset` and `ends` bound the hazard; `effective` and `expires` bound only the message.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct AlertMessage {
    id: String,
    event: String,
    status: String,
    message_type: String,
    effective: DateTime<Utc>,
    expires: DateTime<Utc>,
    onset: Option<DateTime<Utc>>,
    ends: Option<DateTime<Utc>>,
    #[serde(default)]
    parameters: AlertParameters,
}

#[derive(Default, Deserialize)]
struct AlertParameters {
    #[serde(default, rename = "VTEC")]
    vtec_codes: Vec<String>,
}

fn convert_message(message: &AlertMessage, now: DateTime<Utc>) -> Option<FireAlert> {
    // A watch that was upgraded stays in the list beside the warning that replaced it.
    let vtec_codes = &message.parameters.vtec_codes;
    let is_upgraded = vtec_codes.iter().any(|code| code.contains(".UPG."));
    let kind = match message.event.as_str() {
        "Red Flag Warning" => FireAlertKind::RedFlagWarning,
        "Fire Weather Watch" if !is_upgraded => FireAlertKind::FireWeatherWatch,
        _ => return None,
    };
    let ends_at = message.ends.unwrap_or(message.expires);
    let is_valid = message.status == "Actual" && message.message_type != "Cancel" && ends_at > now;
    is_valid.then(|| FireAlert {
        starts_at: format_timestamp(message.onset.unwrap_or(message.effective)),
        ends_at: format_timestamp(ends_at),
        kind,
        id: message.id.clone(),
    })
}

impl FireAlerts {
    pub fn new(time_zone: Tz) -> Self {
        Self {
            time_zone: time_zone.name(),
            alerts: BTreeSet::new(),
        }
    }

    /// Adds the fire alerts of `messages` that have not ended, without duplicates.
    pub fn add_messages(&mut self, messages: &MessageList, now: DateTime<Utc>) {
        let features = messages.features.iter();
        self.alerts
            .extend(features.filter_map(|feature| convert_message(&feature.properties, now)));
    }

    pub fn has_warning(&self) -> bool {
        let mut alerts = self.alerts.iter();
        alerts.any(|alert| alert.kind == FireAlertKind::RedFlagWarning)
    }
}
