//! Valid records with random ids.

use serde_json::{Value, json};
use uuid::Uuid;

pub const TIME_10: &str = "2026-03-01T10:00:00.000Z";
pub const TIME_11: &str = "2026-03-01T11:00:00.000Z";
pub const TIME_12: &str = "2026-03-01T12:00:00.000Z";
pub const TIME_13: &str = "2026-03-01T13:00:00.000Z";

pub fn merge_members(record: &Value, members: Value) -> Value {
    let mut merged = record.as_object().unwrap().clone();
    merged.extend(members.as_object().unwrap().clone());
    merged.into()
}

pub fn edit_record(record: &Value, updated_at: &str, mut members: Value) -> Value {
    members["updatedAt"] = updated_at.into();
    merge_members(record, members)
}

pub fn delete_record(record: &Value, updated_at: &str) -> Value {
    edit_record(record, updated_at, json!({ "deleted": true }))
}

pub fn edit_title(plan: &Value, updated_at: &str, title: &str) -> Value {
    edit_record(plan, updated_at, json!({ "title": title }))
}

pub fn edit_status(record: &Value, updated_at: &str, status: &str) -> Value {
    edit_record(record, updated_at, json!({ "status": status }))
}

pub fn finalize_plan(plan: &Value, time: &str) -> Value {
    let members = json!({ "status": "final", "finalizedAt": time, "digest": create_digest() });
    edit_record(plan, time, members)
}

pub fn complete_burn(burn: &Value, time: &str) -> Value {
    let members = json!({ "status": "complete", "completedAt": time, "digest": create_digest() });
    edit_record(burn, time, members)
}

pub fn create_digest() -> String {
    Uuid::new_v4().simple().to_string().repeat(2)
}

fn create_record(members: Value) -> Value {
    let envelope = json!({ "id": Uuid::new_v4(), "updatedAt": TIME_10, "deleted": false });
    merge_members(&envelope, members)
}

pub fn create_unit() -> Value {
    create_record(json!({ "name": "North Pasture", "acres": 40, "notes": "" }))
}

pub fn create_draft(unit: &Value) -> Value {
    create_record(json!({
        "unitId": unit["id"], "templateId": "NWCG", "status": "draft", "rxWindDirs": ["N"],
        "fields": { "objectives": "Reduce fuel" },
    }))
}

pub fn create_audit(unit: &Value) -> Value {
    create_record(json!({
        "unitId": unit["id"], "score": 9, "rating": "green", "auditedAt": TIME_10,
        "digest": create_digest(),
        "factors": {
            "slope": 1, "fuelGroup": 1, "ignition": 1, "containment": 1, "structures": 1,
            "neighbors": 1, "crew": 1,
        },
    }))
}

pub fn create_burn(unit: &Value) -> Value {
    create_record(json!({ "unitId": unit["id"], "status": "active", "startedAt": TIME_10 }))
}

pub fn create_log_entry(burn: &Value) -> Value {
    create_record(json!({
        "unitId": burn["unitId"], "burnId": burn["id"], "kind": "note", "at": TIME_10,
        "text": "Test fire lit",
    }))
}

pub fn create_tree(unit: &Value) -> Value {
    create_record(json!({
        "unitId": unit["id"], "species": "Post oak", "dbhIn": 14, "count": 1, "condition": "good",
    }))
}

pub fn create_photo(unit: &Value) -> Value {
    create_record(json!({ "unitId": unit["id"], "captureSource": "camera" }))
}
