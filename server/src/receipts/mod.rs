//! The time at which the server first received each digest.

pub mod routes;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::records::{Record, RecordTable};

struct Receipt {
    record_table: RecordTable,
    received_at: DateTime<Utc>,
}

/// A record that loses a conflict gets a receipt too, because its digest may already be on paper.
pub async fn insert_receipts(
    connection: &mut PgConnection,
    account_id: Uuid,
    records: &[&Record],
) -> sqlx::Result<()> {
    let (digests, tables): (Vec<String>, Vec<RecordTable>) = records
        .iter()
        .filter_map(|record| Some((record.digest.clone()?, record.table)))
        .unzip();
    if digests.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO digest_receipts (account_id, digest, record_table)
         SELECT $1, unnest($2::text[]), unnest($3::record_table[])
         ON CONFLICT DO NOTHING",
        account_id,
        &digests,
        tables as Vec<RecordTable>,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the earliest receipt, because several accounts may have sent one digest.
async fn find_receipt(pool: &PgPool, digest: &str) -> sqlx::Result<Option<Receipt>> {
    sqlx::query_as!(
        Receipt,
        r#"SELECT record_table AS "record_table: _", received_at FROM digest_receipts
           WHERE digest = $1 ORDER BY received_at LIMIT 1"#,
        digest,
    )
    .fetch_optional(pool)
    .await
}
