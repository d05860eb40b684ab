use uuid::Uuid;

use crate::records::purge::RETENTION_DAYS;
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

/// Removes the files of deleted accounts and of interrupted uploads, and orphaned files.
pub async fn remove_unused_photo_files(state: AppState) -> anyhow::Result<()> {
    let account_ids = sqlx::query_scalar!("SELECT account_id FROM pending_directory_deletions")
        .fetch_all(&state.pool)
        .await?;
    for account_id in account_ids {
        remove_account_directory(&state, account_id).await?;
    }
    remove_orphaned_files(&state).await?;
    Ok(state.photo_storage.remove_stale_temporary_files().await?)
}

/// Removes each file whose record was purged or never arrived, `RETENTION_DAYS` after its last
/// upload. A device that sends the record later uploads the file again.
async fn remove_orphaned_files(state: &AppState) -> anyhow::Result<()> {
    // A concurrent upload waits for the row lock, and stores its file after the commit.
    let mut transaction = state.pool.begin().await?;
    let files = sqlx::query!(
        "DELETE FROM photo_files AS file
         WHERE uploaded_at < now() - make_interval(days => $1) AND NOT EXISTS (
             SELECT FROM records
             WHERE account_id = file.account_id AND id = file.id AND content IS NOT NULL
         )
         RETURNING file.account_id, file.id",
        RETENTION_DAYS,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for file in files {
        state
            .photo_storage
            .remove_file(file.account_id, file.id)
            .await?;
    }
    Ok(transaction.commit().await?)
}
