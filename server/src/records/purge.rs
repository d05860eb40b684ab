use sqlx::PgConnection;
use uuid::Uuid;

use crate::database::override_record_locks;
use crate::state::AppState;
use crate::sync::{Cursor, lock_account, store_cursor};

/// How long a deleted record stays restorable after the server received its deletion.
pub const RETENTION_DAYS: i32 = 30;

/// Replaces each expired deletion, its child records and its photo records with tombstones.
pub async fn purge_deleted_records(state: AppState) -> anyhow::Result<()> {
    let account_ids = sqlx::query_scalar!(
        "SELECT DISTINCT account_id FROM records
         WHERE deleted AND content IS NOT NULL
             AND server_updated_at < now() - make_interval(days => $1)",
        RETENTION_DAYS,
    )
    .fetch_all(&state.pool)
    .await?;

    for account_id in account_ids {
        let mut transaction = state.pool.begin().await?;
        // The records are selected under the lock, so a concurrent restore is never overwritten.
        if let Some(cursor) = lock_account(&mut transaction, account_id).await?
            && let Some(cursor) = write_tombstones(&mut transaction, account_id, cursor).await?
        {
            store_cursor(&mut transaction, account_id, cursor).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

/// A photo that records refer to is purged with the last of them, whatever its own state.
/// Returns the cursor of the last tombstone.
async fn write_tombstones(
    connection: &mut PgConnection,
    account_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Option<Cursor>> {
    override_record_locks(connection).await?;
    sqlx::query_scalar!(
        r#"WITH expired_units AS (
               SELECT id FROM records
               WHERE account_id = $1 AND record_table = 'units' AND deleted
                   AND (content IS NULL OR server_updated_at < now() - make_interval(days => $2))
           ), candidates AS (
               SELECT id, record_table,
                   jsonb_path_query_array(content, 'strict $.**.photoId') AS photo_ids,
                   (deleted AND server_updated_at < now() - make_interval(days => $2))
                       OR (unit_id IN (SELECT id FROM expired_units)) IS TRUE AS is_expired
               FROM records WHERE account_id = $1 AND content IS NOT NULL
           ), photo_references AS (
               SELECT photo_id, bool_and(is_expired) AS are_all_expired
               FROM candidates, jsonb_array_elements_text(photo_ids) AS photo_id
               GROUP BY photo_id
           ), purged AS (
               SELECT id, row_number() OVER () AS row_number
               FROM candidates
               LEFT JOIN photo_references ON record_table = 'photos' AND photo_id = id::text
               WHERE coalesce(are_all_expired, is_expired)
           ), tombstones AS (
               UPDATE records
               SET content = NULL, content_length = 0, deleted = true, unit_id = NULL,
                   session_id = NULL, digest = NULL,
                   server_updated_at = $3::timestamptz + row_number * interval '1 microsecond'
               FROM purged WHERE account_id = $1 AND records.id = purged.id
               RETURNING server_updated_at
           )
           SELECT max(server_updated_at) AS "cursor: Cursor" FROM tombstones"#,
        account_id,
        RETENTION_DAYS,
        cursor as Cursor,
    )
    .fetch_one(connection)
    .await
}
