//! What may change in a stored record. The trigger `enforce_record_locks` applies the same rules.

use super::{Content, RecordTable};

const MUTABLE_BURN_MEMBERS: &[&str] = &[
    "updatedAt",
    "status",
    "completedAt",
    "acresBurned",
    "entryIds",
    "digest",
    "managerName",
    "certificationNumber",
    "permitNumber",
];

/// A version never replaces one of higher rank, whatever its `updatedAt`.
pub fn get_rank(table: RecordTable, content: &Content) -> u8 {
    match (table, content.get_text("status")) {
        (RecordTable::Burns, Some("complete")) => 2,
        (RecordTable::Burns, Some("mopup")) | (RecordTable::Plans, Some("final" | "archived")) => 1,
        _ => 0,
    }
}

/// Whether a record can be deleted by itself. The others are deleted only with their unit.
pub fn is_deletable(table: RecordTable, content: &Content) -> bool {
    get_mutable_members(table, content).is_none_or(|names| names.contains(&"deleted"))
}

pub fn is_change_allowed(table: RecordTable, stored: &Content, incoming: &Content) -> bool {
    get_mutable_members(table, stored).is_none_or(|names| stored.is_equal_except(incoming, names))
}

/// Returns `None` if the record is not locked.
fn get_mutable_members(table: RecordTable, content: &Content) -> Option<&'static [&'static str]> {
    match (table, content.get_text("status")) {
        (RecordTable::Audits | RecordTable::LogEntries, _)
        | (RecordTable::Burns, Some("complete")) => Some(&["updatedAt"]),
        (RecordTable::Burns, _) => Some(MUTABLE_BURN_MEMBERS),
        (RecordTable::Plans, Some("final" | "archived")) => Some(&["updatedAt", "status"]),
        (RecordTable::Photos, _) => Some(&["updatedAt", "deleted"]),
        _ => None,
    }
}
