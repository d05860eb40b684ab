//! The time at which the server first received each digest.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::records::{Record, RecordTable};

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
