//! Photo files. A photo's metadata is a synced record, which may arrive before or after its file.

pub mod cleanup;
pub mod routes;
mod storage;
mod upload;

pub use storage::PhotoStorage;
pub use upload::MAX_UPLOAD_BODY_BYTES;

use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Reads a JPEG of `account_id`. Another account's photo is `NotFound`.
pub async fn read_photo_file(
    state: &AppState,
    account_id: Uuid,
    photo_id: Uuid,
) -> ApiResult<Vec<u8>> {
    let bytes = state.photo_storage.read_file(account_id, photo_id).await?;
    bytes.ok_or(ApiError::NotFound("photo"))
}
