//! Rules for two different versions of one record.

use uuid::Uuid;

use crate::records::locks::{get_rank, is_change_allowed, is_deletable};
use crate::records::{Content, Record, ValidationError};

/// A record with its parsed content.
pub struct ParsedRecord<'a> {
    pub record: &'a Record,
    pub content: Content,
}

impl<'a> ParsedRecord<'a> {
    /// Returns `None` for a purged tombstone.
    pub fn parse(record: &'a Record) -> serde_json::Result<Option<Self>> {
        Ok(record
            .parse_content()?
            .map(|content| Self { record, content }))
    }

    pub fn is_locked_deletion(&self) -> bool {
        self.record.deleted && !is_deletable(self.record.table, &self.content)
    }

    /// The higher `(rank, updatedAt)` wins, and `stored` wins a tie. A change that breaks a lock
    /// always loses.
    pub fn can_replace(&self, stored: &Self) -> bool {
        !self.is_locked_deletion()
            && is_change_allowed(self.record.table, &stored.content, &self.content)
            && (self.get_rank(), self.get_updated_at())
                > (stored.get_rank(), stored.get_updated_at())
    }

    fn get_rank(&self) -> u8 {
        get_rank(self.record.table, &self.content)
    }

    fn get_updated_at(&self) -> Option<&str> {
        self.content.get_text("updatedAt")
    }
}

/// A record never changes its table or its unit.
pub fn check_identity(stored: &Record, incoming: &Record) -> Result<(), ValidationError> {
    const REASON: &str = "differs from that of the stored record";
    if stored.table != incoming.table {
        return Err(ValidationError::new("table", REASON));
    }
    if stored.unit_id != incoming.unit_id {
        return Err(ValidationError::new("unitId", REASON));
    }
    Ok(())
}

/// Copies the loser of two concurrent versions of a plan, if it has an edit that the winner lacks.
/// The id depends only on the loser, so a retry creates no second copy.
pub fn create_conflict_copy(
    loser: &ParsedRecord,
    winner: &ParsedRecord,
) -> serde_json::Result<Option<Record>> {
    let plan = loser.record;
    let has_same_edits = loser
        .content
        .is_equal_except(&winner.content, &["updatedAt", "deleted", "status"]);
    if plan.deleted || has_same_edits {
        return Ok(None);
    }

    let id = Uuid::new_v5(&plan.id, &serde_json::to_vec(&loser.content)?);
    let copy = plan.with_members(vec![
        ("id", id.to_string().into()),
        ("sourcePlanId", plan.id.to_string().into()),
        ("isConflictCopy", true.into()),
    ])?;
    Ok(Some(Record { id, ..copy }))
}
