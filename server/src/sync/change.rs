use anyhow::Context;
use futures_util::{StreamExt, TryStreamExt, stream};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use tokio::task::spawn_blocking;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Cursor;
use super::checkpoint::Checkpoint;
use crate::records::{Record, RecordTable, TableRecord, ValidationError, validate_record};

const CHANGES_PER_TASK: usize = 125;
const MAX_PARALLEL_TASKS: usize = 4;

/// `delete` if the record's `deleted` is true.
#[derive(PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Operation {
    Upsert,
    Delete,
}

impl Operation {
    pub fn for_record(record: &Record) -> Self {
        if record.deleted {
            Self::Delete
        } else {
            Self::Upsert
        }
    }
}

/// A device's version of a record. `record` is always whole.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushChange {
    change_id: Uuid,
    op: Operation,
    /// The device's cursor when it first changed the record. Null before its first pull.
    base_cursor: Option<Cursor>,
    /// Set on an unedited record that is resent after `history_lost`: the refused checkpoint.
    #[schema(value_type = Option<String>)]
    original_checkpoint: Option<Checkpoint>,
    #[serde(flatten)]
    table_record: TableRecord,
}

/// A `PushChange` whose members are parsed later, so that one invalid change cannot fail the batch.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct RawChange {
    pub change_id: Uuid,
    table: RawMember,
    op: RawMember,
    base_cursor: RawMember,
    original_checkpoint: RawMember,
    record: RawMember,
}

type RawMember = Option<Box<RawValue>>;

pub struct ValidChange {
    pub base_cursor: Cursor,
    /// The cursor of `originalCheckpoint`, if the device had pulled up to it. Otherwise the device
    /// may lack a lost conflict copy, so the change counts as an edit, which creates that copy again.
    pub original_cursor: Option<Cursor>,
    pub record: Record,
}

impl ValidChange {
    pub fn is_resent(&self) -> bool {
        self.original_cursor.is_some()
    }

    pub fn is_unit_deletion(&self) -> bool {
        self.record.table == RecordTable::Units && self.record.deleted
    }
}

/// Validates the chunks of a large batch in parallel, off the async runtime, and keeps their order.
pub async fn validate_changes(
    changes: Vec<RawChange>,
) -> anyhow::Result<Vec<Result<ValidChange, ValidationError>>> {
    stream::iter(changes)
        .chunks(CHANGES_PER_TASK)
        .map(|chunk| spawn_blocking(|| chunk.into_iter().map(validate_change).collect::<Vec<_>>()))
        .buffered(MAX_PARALLEL_TASKS)
        .try_concat()
        .await
        .context("a validation task panicked")
}

fn validate_change(change: RawChange) -> Result<ValidChange, ValidationError> {
    let table = parse_member("table", &change.table)?;
    let operation: Operation = parse_member("op", &change.op)?;
    let base_cursor: Option<Cursor> = parse_member("baseCursor", &change.base_cursor)?;
    let original_checkpoint: Option<Checkpoint> =
        parse_member("originalCheckpoint", &change.original_checkpoint)?;
    let base_cursor = base_cursor.unwrap_or(Cursor::START);
    let original_cursor = original_checkpoint
        .map(|checkpoint| checkpoint.cursor)
        .filter(|&cursor| cursor == base_cursor);
    let record = validate_record(table, get_json_text(&change.record))?;
    if operation != Operation::for_record(&record) {
        return Err(ValidationError::new("op", "contradicts record.deleted"));
    }
    Ok(ValidChange {
        base_cursor,
        original_cursor,
        record,
    })
}

fn parse_member<T: DeserializeOwned>(name: &str, member: &RawMember) -> Result<T, ValidationError> {
    serde_json::from_str(get_json_text(member)).map_err(|error| ValidationError::new(name, error))
}

fn get_json_text(member: &RawMember) -> &str {
    member.as_deref().unwrap_or(RawValue::NULL).get()
}
