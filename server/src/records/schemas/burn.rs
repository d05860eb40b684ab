use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RecordSchema;
use super::prescription::Prescription;
use super::scalars::{Id, MAX_ACRES, Name, Sha256, Timestamp, check_range, define_checked_types};
use super::unit::UnitSnapshot;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Burn {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    unit_id: Id,
    plan_id: Option<Id>,
    /// Identifies the plan. After a conflict, `planId` may name a different version.
    plan_digest: Option<Sha256>,
    status: BurnStatus,
    started_at: Timestamp,
    completed_at: Option<Timestamp>,
    acres_burned: Option<AcresBurned>,
    manager_name: Option<Name>,
    certification_number: Option<Name>,
    permit_number: Option<Name>,
    time_zone: Option<Name>,
    unit_snapshot: Option<UnitSnapshot>,
    prescription_snapshot: Option<Prescription>,
    /// The entries that existed at completion, in the order in which `digest` covers them.
    entry_ids: Option<Vec<Id>>,
    digest: Option<Sha256>,
}

impl RecordSchema for Burn {}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BurnStatus {
    Active,
    Mopup,
    Complete,
    Cancelled,
}

define_checked_types! {
    /// 0 to 100,000.
    AcresBurned(f64): |number| check_range(number, 0.0..=MAX_ACRES);
}
