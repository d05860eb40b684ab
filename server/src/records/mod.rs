//! The synced records: their schemas, validation, locks and purge.

mod content;
pub mod locks;
pub mod purge;
mod schemas;
mod tables;
mod validation;

pub use content::Content;
pub use schemas::is_sha256;
pub use tables::{NullableTableRecord, RecordTable, TableRecord};
pub use validation::{ValidationError, validate_record};

use serde_json::Value;
use serde_json::value::{RawValue, to_raw_value};
use uuid::Uuid;

/// One version of a record: the members that are also columns, and the whole record as JSON.
#[derive(Clone)]
pub struct Record {
    pub table: RecordTable,
    pub id: Uuid,
    /// `None` for a unit and for a purged tombstone.
    pub unit_id: Option<Uuid>,
    pub deleted: bool,
    /// Set only for a record that gets a receipt.
    pub digest: Option<String>,
    /// `None` for a purged tombstone.
    pub json: Option<Box<RawValue>>,
}

impl Record {
    pub fn get_json_text(&self) -> Option<&str> {
        self.json.as_deref().map(RawValue::get)
    }

    pub fn get_json_length(&self) -> usize {
        self.get_json_text().map_or(0, str::len)
    }

    pub fn parse_content(&self) -> serde_json::Result<Option<Content>> {
        self.get_json_text().map(Content::parse).transpose()
    }

    /// Returns a copy whose JSON has `members` added or replaced.
    pub fn with_members(&self, members: Vec<(&str, Value)>) -> serde_json::Result<Self> {
        let mut json = serde_json::to_value(&self.json)?;
        for (name, value) in members {
            json[name] = value;
        }
        Ok(Self {
            json: Some(to_raw_value(&json)?),
            ..self.clone()
        })
    }
}
