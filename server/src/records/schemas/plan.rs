use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RecordSchema;
use super::prescription::Prescription;
use super::scalars::{
    Id, MAX_LIST_LENGTH, Name, RequiredName, Sha256, Text, Timestamp, check_item_count,
    check_range, define_checked_types,
};
use super::unit::UnitSnapshot;
use crate::records::ValidationError;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Plan {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    unit_id: Id,
    #[serde(flatten)]
    prescription: Prescription,
    template_id: TemplateId,
    template_version: Option<TemplateVersion>,
    title: Option<Name>,
    status: PlanStatus,
    /// An empty field has no key.
    fields: BTreeMap<Name, PlanFieldValue>,
    finalized_at: Option<Timestamp>,
    unit_snapshot: Option<UnitSnapshot>,
    signatures: Option<Signatures>,
    digest: Option<Sha256>,
    source_plan_id: Option<Id>,
    is_conflict_copy: Option<bool>,
}

impl RecordSchema for Plan {
    fn check_consistency(&self) -> Result<(), ValidationError> {
        match self.status {
            PlanStatus::Draft => Ok(()),
            PlanStatus::Final | PlanStatus::Archived => self.prescription.check_range_order(),
        }
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
pub enum TemplateId {
    MoMdc,
    Tx,
    FlFfs,
    AlAfc,
    Ga,
    Nwcg,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PlanStatus {
    Draft,
    Final,
    Archived,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(untagged)]
#[serde(
    expecting = "must be text, a number, a list of rows or {photoId}, within the length limits"
)]
pub enum PlanFieldValue {
    Text(Text),
    Number(f64),
    List(PlanListRows),
    Photo(PhotoReference),
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoReference {
    photo_id: Id,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Signature {
    role: SignatureRole,
    name: RequiredName,
    certification_number: Option<Name>,
    /// SVG path data in a 600 × 200 box. Null if nothing was drawn.
    path: Option<Text>,
    signed_at: Timestamp,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SignatureRole {
    BurnManager,
    Witness,
    TechnicalReviewer,
    AgencyAdministrator,
}

define_checked_types! {
    /// 1 or greater.
    TemplateVersion(i32): |version| check_range(version, 1..=i32::MAX);
    /// At most 200 rows, each keyed by column.
    PlanListRows(Vec<BTreeMap<Name, Text>>): |rows| check_item_count(&rows, MAX_LIST_LENGTH);
    /// At most 200 items.
    Signatures(Vec<Signature>): |items| check_item_count(&items, MAX_LIST_LENGTH);
}
