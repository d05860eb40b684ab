use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::version::{PulledChange, StoredVersion};
use crate::records::ValidationError;

pub enum Outcome {
    Applied,
    /// Holds the winner.
    Superseded(StoredVersion),
    Invalid(ValidationError),
    UnitDeleted,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResult {
    change_id: Uuid,
    status: PushStatus,
    /// The stored version, if `status` is `superseded`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    winning_change: Option<PulledChange>,
    /// The reason, if `status` is `rejected`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    error: Option<Rejection>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum PushStatus {
    Applied,
    Superseded,
    Rejected,
}

#[derive(Serialize, ToSchema)]
struct Rejection {
    code: RejectionCode,
    /// For `invalid_record`, it starts with the path of the field.
    message: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum RejectionCode {
    InvalidRecord,
    UnitDeleted,
}

impl PushResult {
    pub fn new(change_id: Uuid, outcome: Outcome) -> Self {
        let create_rejection = |code, message| {
            (
                PushStatus::Rejected,
                None,
                Some(Rejection { code, message }),
            )
        };
        let (status, winning_change, error) = match outcome {
            Outcome::Applied => (PushStatus::Applied, None, None),
            Outcome::Superseded(winner) => (PushStatus::Superseded, Some(winner.into()), None),
            Outcome::Invalid(error) => {
                create_rejection(RejectionCode::InvalidRecord, error.to_string())
            }
            Outcome::UnitDeleted => create_rejection(
                RejectionCode::UnitDeleted,
                "unitId names a deleted unit".into(),
            ),
        };
        Self {
            change_id,
            status,
            winning_change,
            error,
        }
    }
}
