use std::cell::LazyCell;
use std::fmt::Display;

use serde_json::value::to_raw_value;
use serde_json::{Map, Value};
use uuid::Uuid;

use super::schemas::{Prescription, RecordSchema};
use super::{Record, RecordTable};

const MAX_RECORD_BYTES: usize = 1_000_000;
/// The schemas need four levels. The rest is for members that a later app version adds.
const MAX_NESTING_DEPTH: usize = 16;
/// A parser's message may quote the invalid value.
const MAX_MESSAGE_LENGTH: usize = 400;

/// Displays as `field: reason`.
#[derive(Debug, thiserror::Error)]
#[error("{0}")]
pub struct ValidationError(String);

impl ValidationError {
    pub fn new(field: impl Display, reason: impl Display) -> Self {
        Self(
            format!("{field}: {reason}")
                .chars()
                .take(MAX_MESSAGE_LENGTH)
                .collect(),
        )
    }
}

/// Checks what the record itself shows. Members that the schema does not name are kept.
pub fn validate_record(table: RecordTable, json: &str) -> Result<Record, ValidationError> {
    let create_error = |error| ValidationError::new("record", error);
    check_size(json.len())?;
    let members: Map<String, Value> = serde_json::from_str(json).map_err(create_error)?;
    for (name, member) in &members {
        check_storable(name, member, 1).map_err(|reason| ValidationError::new(name, reason))?;
    }
    let value = Value::Object(members);
    check_size(json.len() + count_exponent_digits(&value))?;
    if table == RecordTable::Plans {
        // An error inside a flattened struct has no path, so these fields are checked first.
        check_schema::<Prescription>(&value)?;
    }
    table.check_record(&value)?;

    let parse_id = |name| value[name].as_str().and_then(|id| Uuid::parse_str(id).ok());
    Ok(Record {
        table,
        id: parse_id("id").expect("every schema requires id"),
        unit_id: parse_id("unitId").filter(|_| table != RecordTable::Units),
        deleted: value["deleted"] == true,
        digest: get_receipt_digest(table, &value).map(str::to_owned),
        json: Some(to_raw_value(&value).map_err(create_error)?),
    })
}

pub(super) fn check_schema<Schema: RecordSchema>(value: &Value) -> Result<(), ValidationError> {
    // Tracking the path allocates for every member, so only an invalid record is read that way.
    let result = Schema::deserialize(value).or_else(|_| serde_path_to_error::deserialize(value));
    let record = result.map_err(|error| match error.path().iter().next() {
        Some(_) => ValidationError::new(error.path(), error.inner()),
        None => ValidationError::new("record", error.inner()),
    })?;
    record.check_consistency()?;
    check_container_types(&record, value)
}

/// Serde also reads a struct from an array and an enum from an object. The app reads neither.
fn check_container_types(record: &impl RecordSchema, value: &Value) -> Result<(), ValidationError> {
    let typed_value =
        LazyCell::new(|| serde_json::to_value(record).expect("every schema has string keys"));
    let members = value.as_object().into_iter().flatten();
    let mut containers = members.filter(|(_, member)| match member {
        Value::Array(items) => !items.is_empty(),
        _ => member.is_object(),
    });
    match containers.find(|(name, member)| !has_same_types(&typed_value[name], member)) {
        Some((name, _)) => Err(ValidationError::new(name, "has the wrong JSON type")),
        None => Ok(()),
    }
}

/// Ignores the members of `actual` that `expected` lacks.
fn has_same_types(expected: &Value, actual: &Value) -> bool {
    match (expected, actual) {
        (Value::Null, _) => true,
        (Value::Object(members), Value::Object(_)) => members
            .iter()
            .all(|(name, member)| has_same_types(member, &actual[name])),
        (Value::Array(items), Value::Array(actual_items)) => items
            .iter()
            .zip(actual_items)
            .all(|(item, actual)| has_same_types(item, actual)),
        _ => std::mem::discriminant(expected) == std::mem::discriminant(actual),
    }
}

fn get_receipt_digest(table: RecordTable, record: &Value) -> Option<&str> {
    match (table, record["status"].as_str()) {
        (RecordTable::Audits, _)
        | (RecordTable::Plans, Some("final" | "archived"))
        | (RecordTable::Burns, Some("complete")) => record["digest"].as_str(),
        _ => None,
    }
}

fn check_size(byte_count: usize) -> Result<(), ValidationError> {
    if byte_count > MAX_RECORD_BYTES {
        let reason = format!("has {byte_count} bytes; the maximum is {MAX_RECORD_BYTES}");
        return Err(ValidationError::new("record", reason));
    }
    Ok(())
}

/// `jsonb` writes a number without an exponent, so `1e300` grows by 300 digits.
fn count_exponent_digits(value: &Value) -> usize {
    const MAX_PLAIN_DIGITS: usize = 21;
    match value {
        Value::Object(members) => members.values().map(count_exponent_digits).sum(),
        Value::Array(items) => items.iter().map(count_exponent_digits).sum(),
        _ => value
            .as_f64()
            .filter(|number| *number != 0.0)
            .map_or(0, |number| number.abs().log10().abs() as usize)
            .saturating_sub(MAX_PLAIN_DIGITS),
    }
}

/// Refuses deep nesting, and U+0000, which `jsonb` cannot hold.
fn check_storable(name: &str, value: &Value, depth: usize) -> Result<(), String> {
    if name.contains('\0') || value.as_str().is_some_and(|text| text.contains('\0')) {
        return Err("contains U+0000".into());
    }
    if depth > MAX_NESTING_DEPTH {
        return Err(format!("is nested deeper than {MAX_NESTING_DEPTH} levels"));
    }
    match value {
        Value::Object(members) => members
            .iter()
            .try_for_each(|(name, member)| check_storable(name, member, depth + 1)),
        Value::Array(items) => items
            .iter()
            .try_for_each(|item| check_storable("", item, depth + 1)),
        _ => Ok(()),
    }
}
