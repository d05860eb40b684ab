use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RecordSchema;
use super::scalars::{Id, Name, Sha256, Text, Timestamp, check_range, define_checked_types};
use super::unit::UnitSnapshot;
use crate::records::ValidationError;

const MIN_YELLOW_SCORE: f64 = 15.0;
const MIN_RED_SCORE: f64 = 21.0;
const HIGH_LEVEL: u8 = 3;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Audit {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    unit_id: Id,
    factors: AuditFactors,
    score: f64,
    rating: AuditRating,
    audited_at: Timestamp,
    assessor_name: Option<Name>,
    notes: Option<Text>,
    unit_snapshot: Option<UnitSnapshot>,
    digest: Option<Sha256>,
}

impl RecordSchema for Audit {
    fn check_consistency(&self) -> Result<(), ValidationError> {
        let expected_score = self.factors.calculate_score();
        if self.score != expected_score {
            let reason = format!("is {}, but factors give {expected_score}", self.score);
            return Err(ValidationError::new("score", reason));
        }
        if self.rating != self.factors.get_rating() {
            return Err(ValidationError::new("rating", "does not match factors"));
        }
        Ok(())
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditFactors {
    slope: FactorLevel,
    fuel_group: FactorLevel,
    ignition: FactorLevel,
    containment: FactorLevel,
    structures: FactorLevel,
    neighbors: FactorLevel,
    crew: FactorLevel,
}

impl AuditFactors {
    fn calculate_score(&self) -> f64 {
        let weighted_levels = [
            (1.0, &self.slope),
            (1.5, &self.fuel_group),
            (1.0, &self.ignition),
            (1.5, &self.containment),
            (2.0, &self.structures),
            (1.0, &self.neighbors),
            (1.0, &self.crew),
        ];
        weighted_levels
            .iter()
            .map(|(weight, level)| weight * f64::from(level.0))
            .sum()
    }

    fn get_rating(&self) -> AuditRating {
        let score = self.calculate_score();
        if score >= MIN_RED_SCORE {
            AuditRating::Red
        } else if score >= MIN_YELLOW_SCORE || self.structures.0 == HIGH_LEVEL {
            AuditRating::Yellow
        } else {
            AuditRating::Green
        }
    }
}

#[derive(PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AuditRating {
    Green,
    Yellow,
    Red,
}

define_checked_types! {
    /// 1 is low, 2 moderate and 3 high.
    FactorLevel(u8): |level| check_range(level, 1..=HIGH_LEVEL);
}
