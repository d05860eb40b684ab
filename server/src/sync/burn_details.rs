//! Preserves the typed details of a burn version that loses a conflict.

use serde_json::value::to_raw_value;
use serde_json::{Value, json};
use uuid::Uuid;

use super::conflict::ParsedRecord;
use crate::records::{Record, RecordTable};

/// The member name and the label of each detail.
const DETAIL_MEMBERS: [(&str, &str); 3] = [
    ("managerName", "Person in charge"),
    ("certificationNumber", "Certification number"),
    ("permitNumber", "Permit number"),
];
const NOTE_HEADING: &str = "Added by Emberlog: another device had different details for this burn.";

/// Returns the records to store: `winner` with the details that only `loser` has, unless it is
/// Complete, and a note with the other details in which `loser` differs.
pub fn merge_burn_details(
    loser: &ParsedRecord,
    winner: &ParsedRecord,
) -> serde_json::Result<Vec<Record>> {
    let is_complete = winner.content.get_text("status") == Some("complete");
    let mut added_members = Vec::new();
    let mut note_lines = Vec::new();
    for (name, label) in DETAIL_MEMBERS {
        match (loser.content.get_text(name), winner.content.get_text(name)) {
            (Some(text), None) if !is_complete => added_members.push((name, Value::from(text))),
            (Some(text), winner_text) if winner_text != Some(text) => {
                note_lines.push(format!("{label}: {text}"));
            }
            _ => {}
        }
    }

    let mut records = Vec::new();
    if !added_members.is_empty() {
        records.push(winner.record.with_members(added_members)?);
    }
    if !note_lines.is_empty() {
        let text = format!("{NOTE_HEADING}\n{}", note_lines.join("\n"));
        records.push(create_note(loser, &text)?);
    }
    Ok(records)
}

/// The id depends only on the burn's id and `text`, so a retry creates no second note.
fn create_note(burn: &ParsedRecord, text: &str) -> serde_json::Result<Record> {
    let id = Uuid::new_v5(&burn.record.id, text.as_bytes());
    let unit_id = burn.record.unit_id;
    let updated_at = burn.content.get_text("updatedAt");
    let entry = json!({
        "id": id, "updatedAt": updated_at, "deleted": false, "unitId": unit_id,
        "burnId": burn.record.id, "kind": "note", "at": updated_at, "recordedAt": updated_at,
        "text": text,
    });
    Ok(Record {
        table: RecordTable::LogEntries,
        id,
        unit_id,
        deleted: false,
        digest: None,
        json: Some(to_raw_value(&entry)?),
    })
}
