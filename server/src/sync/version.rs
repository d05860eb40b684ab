use chrono::{DateTime, SecondsFormat, Utc};
use serde::Serialize;
use serde_json::value::RawValue;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Cursor;
use super::change::Operation;
use crate::records::{NullableTableRecord, Record, RecordTable};

pub type RawJson = Json<Box<RawValue>>;

/// The stored version of a record.
#[derive(Clone)]
pub struct StoredVersion {
    pub record: Record,
    pub server_updated_at: Cursor,
    /// `None` if the server wrote the version.
    pub session_id: Option<Uuid>,
    /// The `original_cursor` of the change that resent the version.
    pub original_cursor: Option<Cursor>,
    pub digest_received_at: Option<DateTime<Utc>>,
}

/// A row of `records` with the time of its receipt.
pub struct VersionRow {
    pub id: Uuid,
    pub record_table: RecordTable,
    pub unit_id: Option<Uuid>,
    pub deleted: bool,
    pub digest: Option<String>,
    pub content: Option<RawJson>,
    pub server_updated_at: Cursor,
    pub session_id: Option<Uuid>,
    pub original_cursor: Option<Cursor>,
    pub digest_received_at: Option<DateTime<Utc>>,
}

impl From<VersionRow> for StoredVersion {
    fn from(row: VersionRow) -> Self {
        Self {
            record: Record {
                table: row.record_table,
                id: row.id,
                unit_id: row.unit_id,
                deleted: row.deleted,
                digest: row.digest,
                json: row.content.map(|Json(json)| json),
            },
            server_updated_at: row.server_updated_at,
            session_id: row.session_id,
            original_cursor: row.original_cursor,
            digest_received_at: row.digest_received_at,
        }
    }
}

/// A stored version as a device receives it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PulledChange {
    op: Operation,
    record_id: Uuid,
    server_updated_at: Cursor,
    /// When the server first received the record's `digest`, in UTC with milliseconds.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    digest_received_at: Option<String>,
    #[serde(flatten)]
    #[schema(value_type = NullableTableRecord)]
    table_record: RawTableRecord,
}

#[derive(Serialize)]
struct RawTableRecord {
    table: RecordTable,
    record: Option<Box<RawValue>>,
}

impl From<StoredVersion> for PulledChange {
    fn from(version: StoredVersion) -> Self {
        let record = version.record;
        Self {
            op: Operation::for_record(&record),
            record_id: record.id,
            server_updated_at: version.server_updated_at,
            digest_received_at: version
                .digest_received_at
                .map(|time| time.to_rfc3339_opts(SecondsFormat::Millis, true)),
            table_record: RawTableRecord {
                table: record.table,
                record: record.json,
            },
        }
    }
}
