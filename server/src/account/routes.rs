use axum::extract::State;
use axum::http::StatusCode;

use crate::auth::Session;
use crate::database::override_record_locks;
use crate::error::{ApiResult, ErrorResponse};
use crate::photos::cleanup::remove_account_directory;
use crate::state::AppState;
use crate::sync::notify_change;

/// Deletes the account with its sessions, records, receipts and photos.
#[utoipa::path(
    delete,
    path = "/account",
    tag = "account",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The account was deleted."),
        (status = 401, description = "`unauthorized`", body = ErrorResponse),
    ),
)]
pub async fn delete_account(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    override_record_locks(&mut transaction).await?;
    sqlx::query!(
        "WITH account AS (DELETE FROM accounts WHERE id = $1 RETURNING id, email),
              code AS (DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM account)),
              counters AS (DELETE FROM rate_limits WHERE key LIKE '%:' || $1::uuid)
         INSERT INTO pending_directory_deletions (account_id) SELECT id FROM account",
        session.account_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    notify_change(state.pool.clone(), session.account_id);

    if let Err(error) = remove_account_directory(&state, session.account_id).await {
        tracing::warn!("cannot remove a photo directory; the cleanup job will retry: {error:#}");
    }
    Ok(StatusCode::NO_CONTENT)
}
