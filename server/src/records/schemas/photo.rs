use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RecordSchema;
use super::scalars::{Id, Sha256, Timestamp};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    id: Id,
    updated_at: Timestamp,
    deleted: bool,
    unit_id: Id,
    /// Of the compressed file.
    sha256: Option<Sha256>,
    captured_at: Option<Timestamp>,
    capture_source: Option<CaptureSource>,
}

impl RecordSchema for Photo {}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CaptureSource {
    Camera,
    Library,
}
