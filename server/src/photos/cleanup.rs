use uuid::Uuid;

use crate::state::AppState;

/// Completes a row of `pending_directory_deletions`.
pub async fn remove_account_directory(state: &AppState, account_id: Uuid) -> anyhow::Result<()> {
    state.photo_storage.remove_directory(account_id).await?;
    sqlx::query!(
        "DELETE FROM pending_directory_deletions WHERE account_id = $1",
        account_id
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
