use anyhow::Context;
use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::batch::Batch;
use super::change::{PushChange, RawChange, ValidChange, validate_changes};
use super::checkpoint::{Checkpoint, renew_checkpoint};
use super::push_result::{Outcome, PushResult};
use super::store::{StoredByteCounter, read_versions, write_versions};
use super::version::{PulledChange, StoredVersion};
use super::{lock_account, notify_change};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorResponse};
use crate::extract::Json;
use crate::receipts::insert_receipts;
use crate::records::ValidationError;
use crate::state::AppState;

const MAX_CHANGE_COUNT: usize = 1000;
pub const MAX_PUSH_BODY_BYTES: usize = 8 * 1024 * 1024;

#[derive(Deserialize, ToSchema)]
pub struct PushRequest {
    #[schema(value_type = Vec<PushChange>, max_items = 1000)]
    changes: Vec<RawChange>,
    /// The `checkpoint` of the device's latest push or pull.
    #[schema(value_type = Option<String>)]
    checkpoint: Option<Checkpoint>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResponse {
    /// One result per change, in the same order.
    results: Vec<PushResult>,
    /// The conflict copies, merged burns and notes that preserve the losing versions.
    #[serde(skip_serializing_if = "Vec::is_empty")]
    generated_changes: Vec<PulledChange>,
    /// An opaque token. Store it with this response, and send it with the next push or pull.
    #[schema(value_type = String)]
    checkpoint: Checkpoint,
}

/// Applies a device's changes in order, in one transaction.
#[utoipa::path(
    post,
    path = "/sync/push",
    tag = "sync",
    security(("bearer" = [])),
    request_body = PushRequest,
    responses(
        (status = 200, description = "The results, which are committed.", body = PushResponse),
        (status = 400, description = "`invalid_request`", body = ErrorResponse),
        (status = 401, description = "`unauthorized`", body = ErrorResponse),
        (status = 409, description = "`history_lost`", body = ErrorResponse),
        (status = 413, description = "`payload_too_large`", body = ErrorResponse),
    ),
)]
pub async fn push_changes(
    State(state): State<AppState>,
    session: Session,
    Json(PushRequest {
        changes,
        checkpoint,
    }): Json<PushRequest>,
) -> ApiResult<Json<PushResponse>> {
    if changes.len() > MAX_CHANGE_COUNT {
        return Err(ApiError::PayloadTooLarge(format!(
            "changes has {} items; the maximum is {MAX_CHANGE_COUNT}",
            changes.len()
        )));
    }
    let change_ids: Vec<Uuid> = changes.iter().map(|change| change.change_id).collect();
    let changes = validate_changes(changes).await?;

    let mut transaction = state.pool.begin().await?;
    let (outcomes, new_versions) = apply_changes(&mut transaction, session, changes).await?;
    let checkpoint = renew_checkpoint(&mut transaction, session, checkpoint).await?;
    transaction.commit().await?;
    notify_change(state.pool, session.account_id);

    let results = change_ids
        .into_iter()
        .zip(outcomes)
        .map(|(change_id, outcome)| PushResult::new(change_id, outcome))
        .collect();
    let generated_changes = new_versions
        .into_iter()
        .filter(|version| version.session_id.is_none())
        .map(PulledChange::from)
        .collect();
    Ok(Json(PushResponse {
        results,
        generated_changes,
        checkpoint,
    }))
}

/// Returns the outcome of each change, and the new versions.
async fn apply_changes(
    connection: &mut PgConnection,
    session: Session,
    changes: Vec<Result<ValidChange, ValidationError>>,
) -> ApiResult<(Vec<Outcome>, Vec<StoredVersion>)> {
    let account_id = session.account_id;
    let cursor = lock_account(connection, account_id)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    let valid_changes: Vec<&ValidChange> = changes.iter().flatten().collect();
    let records: Vec<_> = valid_changes.iter().map(|change| &change.record).collect();
    insert_receipts(connection, account_id, &records).await?;
    let stored_versions = read_versions(connection, session, &valid_changes).await?;
    let stored_ids = stored_versions
        .iter()
        .map(|version| version.record.id)
        .collect();

    let mut batch = Batch::new(session.id, cursor, stored_versions);
    let mut outcomes = Vec::with_capacity(changes.len());
    let mut winner_byte_counter = StoredByteCounter::default();
    for change in changes {
        let outcome = match change {
            Ok(change) => batch
                .apply_change(change)
                .context("cannot parse a stored record")?,
            Err(error) => Outcome::Invalid(error),
        };
        if let Outcome::Superseded(winner) = &outcome {
            winner_byte_counter.add_version(winner)?;
        }
        outcomes.push(outcome);
    }

    let new_versions = batch.into_new_versions();
    if !new_versions.is_empty() {
        write_versions(connection, account_id, &new_versions, &stored_ids).await?;
    }
    Ok((outcomes, new_versions))
}
