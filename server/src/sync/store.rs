//! The read and the write of a push.

use std::collections::HashSet;

use futures_util::TryStreamExt;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Cursor;
use super::change::ValidChange;
use super::version::{StoredVersion, VersionRow};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::records::RecordTable;

/// Bounds the memory of a small push that names many large records.
const MAX_STORED_BYTES: usize = 32 * 1024 * 1024;

/// Reads the stored version of each changed record and of its unit. For each unit that a change
/// deletes, it also reads the latest of the remaining children that another session wrote, for
/// each `original_cursor`.
pub async fn read_versions(
    connection: &mut PgConnection,
    session: Session,
    changes: &[&ValidChange],
) -> ApiResult<Vec<StoredVersion>> {
    let mut record_ids: Vec<Uuid> = changes.iter().map(|change| change.record.id).collect();
    record_ids.extend(changes.iter().filter_map(|change| change.record.unit_id));
    record_ids.sort_unstable();
    record_ids.dedup();
    let (deleted_unit_ids, base_cursors): (Vec<Uuid>, Vec<Cursor>) = changes
        .iter()
        .filter(|change| change.is_unit_deletion())
        .map(|change| (change.record.id, change.base_cursor))
        .unzip();

    // LIMIT 1 forces one index lookup per id. The statistics of a new account say that it is
    // empty, so a join or `id = ANY` would scan all of its rows for every batch.
    let mut rows = sqlx::query_as!(
        VersionRow,
        r#"SELECT stored.id, record_table AS "record_table: _", unit_id, deleted, digest,
               content AS "content: _", server_updated_at AS "server_updated_at: _", session_id,
               original_cursor AS "original_cursor: _",
               get_receipt_time(account_id, digest) AS digest_received_at
           FROM (
               SELECT unnest($2::uuid[]) AS id
               UNION ALL (
                   SELECT DISTINCT ON (unit_id, original_cursor) id FROM records
                   WHERE cardinality($3::uuid[]) > 0 AND account_id = $1 AND unit_id = ANY($3)
                       AND server_updated_at > $4 AND session_id IS DISTINCT FROM $5 AND NOT deleted
                       AND id <> ALL($2)
                   ORDER BY unit_id, original_cursor, server_updated_at DESC
               )
           ) AS requested
           CROSS JOIN LATERAL (
               SELECT * FROM records WHERE account_id = $1 AND id = requested.id LIMIT 1
           ) AS stored"#,
        session.account_id,
        &record_ids,
        &deleted_unit_ids,
        base_cursors.into_iter().min() as Option<Cursor>,
        session.id,
    )
    .fetch(connection);

    let mut versions = Vec::new();
    let mut byte_counter = StoredByteCounter::default();
    while let Some(row) = rows.try_next().await? {
        let version = row.into();
        byte_counter.add_version(&version)?;
        versions.push(version);
    }
    Ok(versions)
}

#[derive(Default)]
pub struct StoredByteCounter(usize);

impl StoredByteCounter {
    pub fn add_version(&mut self, version: &StoredVersion) -> ApiResult<()> {
        self.0 += version.record.get_json_length();
        if self.0 > MAX_STORED_BYTES {
            return Err(ApiError::PayloadTooLarge(format!(
                "the stored versions of changes exceed {MAX_STORED_BYTES} bytes; send fewer changes"
            )));
        }
        Ok(())
    }
}

/// Stores `versions` and advances the account's cursor to the last of them.
///
/// Of the versions without a session, only a merged burn replaces stored content. A retry creates
/// the same conflict copy or note again, and the user may have edited or deleted the copy since.
pub async fn write_versions(
    connection: &mut PgConnection,
    account_id: Uuid,
    versions: &[StoredVersion],
    stored_ids: &HashSet<Uuid>,
) -> sqlx::Result<()> {
    // A plain INSERT is faster than ON CONFLICT. The id of a conflict copy or note was not looked up.
    let may_exist = |version: &StoredVersion| {
        version.session_id.is_none() || stored_ids.contains(&version.record.id)
    };
    sqlx::query!(
        "WITH versions AS (
             SELECT unnest($2::uuid[]) AS id, unnest($3::record_table[]) AS record_table,
                 unnest($4::uuid[]) AS unit_id, unnest($5::boolean[]) AS deleted,
                 unnest($6::text[]) AS digest, unnest($7::text[]) AS json_text,
                 unnest($8::timestamptz[]) AS server_updated_at, unnest($9::uuid[]) AS session_id,
                 unnest($10::timestamptz[]) AS original_cursor, unnest($11::boolean[]) AS may_exist
         ), account AS (
             UPDATE accounts SET cursor = $8[cardinality($8)] WHERE id = $1
         ), inserted AS (
             INSERT INTO records (account_id, id, record_table, unit_id, deleted, digest, content,
                 content_length, server_updated_at, session_id, original_cursor)
             SELECT $1, id, record_table, unit_id, deleted, digest, json_text::jsonb,
                 octet_length(json_text), server_updated_at, session_id, original_cursor
             FROM versions WHERE NOT may_exist
         )
         INSERT INTO records (account_id, id, record_table, unit_id, deleted, digest, content,
             content_length, server_updated_at, session_id, original_cursor)
         SELECT $1, id, record_table, unit_id, deleted, digest, json_text::jsonb,
             octet_length(json_text), server_updated_at, session_id, original_cursor
         FROM versions WHERE may_exist
         ON CONFLICT (account_id, id) DO UPDATE
         SET record_table = excluded.record_table, unit_id = excluded.unit_id,
             deleted = excluded.deleted, digest = excluded.digest, content = excluded.content,
             content_length = excluded.content_length,
             server_updated_at = excluded.server_updated_at, session_id = excluded.session_id,
             original_cursor = excluded.original_cursor
         WHERE excluded.session_id IS NOT NULL OR excluded.record_table = 'burns'
             OR records.content IS NULL",
        account_id,
        &collect_column(versions, |version| version.record.id),
        collect_column(versions, |version| version.record.table) as Vec<RecordTable>,
        collect_column(versions, |version| version.record.unit_id) as _,
        &collect_column(versions, |version| version.record.deleted),
        collect_column(versions, |version| version.record.digest.as_deref()) as _,
        collect_column(versions, |version| version.record.get_json_text()) as _,
        collect_column(versions, |version| version.server_updated_at) as _,
        collect_column(versions, |version| version.session_id) as _,
        collect_column(versions, |version| version.original_cursor) as _,
        &collect_column(versions, may_exist),
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn collect_column<'a, T>(
    versions: &'a [StoredVersion],
    get_value: impl Fn(&'a StoredVersion) -> T,
) -> Vec<T> {
    versions.iter().map(get_value).collect()
}
