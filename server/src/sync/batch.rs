use std::collections::HashMap;

use uuid::Uuid;

use super::Cursor;
use super::burn_details::merge_burn_details;
use super::change::ValidChange;
use super::conflict::{ParsedRecord, check_identity, create_conflict_copy};
use super::push_result::Outcome;
use super::version::StoredVersion;
use crate::records::{Record, RecordTable, ValidationError};

/// The stored versions that a push depends on. Its changes are applied here, in order, and the
/// result is written with one statement.
pub struct Batch {
    session_id: Uuid,
    initial_cursor: Cursor,
    cursor: Cursor,
    versions: HashMap<Uuid, StoredVersion>,
}

impl Batch {
    pub fn new(session_id: Uuid, cursor: Cursor, versions: Vec<StoredVersion>) -> Self {
        Self {
            session_id,
            initial_cursor: cursor,
            cursor,
            versions: versions
                .into_iter()
                .map(|version| (version.record.id, version))
                .collect(),
        }
    }

    /// Returns the versions that the changes created, in cursor order.
    pub fn into_new_versions(self) -> Vec<StoredVersion> {
        let mut versions: Vec<_> = self.versions.into_values().collect();
        versions.retain(|version| version.server_updated_at > self.initial_cursor);
        versions.sort_unstable_by_key(|version| version.server_updated_at);
        versions
    }

    pub fn apply_change(&mut self, change: ValidChange) -> serde_json::Result<Outcome> {
        let stored_version = self.versions.get(&change.record.id).cloned();
        if let Some(version) = &stored_version
            && let Some(stored) = ParsedRecord::parse(&version.record)?
            && let Some(incoming) = ParsedRecord::parse(&change.record)?
        {
            return self.apply_update(&change, &incoming, version, &stored);
        }
        self.apply_insert(change)
    }

    /// Applies a record that is not stored, or is stored only as a purged tombstone.
    fn apply_insert(&mut self, change: ValidChange) -> serde_json::Result<Outcome> {
        let record = change.record;
        if self.is_unit_deleted(&record) {
            return Ok(Outcome::UnitDeleted);
        }
        if record.deleted
            && ParsedRecord::parse(&record)?.is_some_and(|record| record.is_locked_deletion())
        {
            let error = ValidationError::new("deleted", "a locked record cannot be deleted");
            return Ok(Outcome::Invalid(error));
        }
        self.store_version(record, Some(self.session_id), change.original_cursor);
        Ok(Outcome::Applied)
    }

    fn apply_update(
        &mut self,
        change: &ValidChange,
        incoming: &ParsedRecord,
        stored_version: &StoredVersion,
        stored: &ParsedRecord,
    ) -> serde_json::Result<Outcome> {
        if let Err(error) = check_identity(&stored_version.record, &change.record) {
            return Ok(Outcome::Invalid(error));
        }
        if incoming.content == stored.content {
            return Ok(Outcome::Applied);
        }
        let is_applied = incoming.can_replace(stored);
        // `UnitDeleted` makes the device restore the unit, which an outdated copy must not cause.
        let is_outdated_copy = change.is_resent() && !is_applied;
        if self.is_unit_deleted(&change.record) && !is_outdated_copy {
            return Ok(Outcome::UnitDeleted);
        }
        if change.is_unit_deletion() && self.has_concurrent_child(change) {
            return Ok(Outcome::Superseded(stored_version.clone()));
        }

        let (winner, loser) = if is_applied {
            self.store_version(
                change.record.clone(),
                Some(self.session_id),
                change.original_cursor,
            );
            (incoming, stored)
        } else {
            (stored, incoming)
        };
        if self.is_concurrent(stored_version, change) {
            self.preserve_losing_edits(change.record.table, loser, winner)?;
        }
        if is_applied {
            return Ok(Outcome::Applied);
        }
        let winning_version = self.versions[&change.record.id].clone();
        Ok(Outcome::Superseded(winning_version))
    }

    fn preserve_losing_edits(
        &mut self,
        table: RecordTable,
        loser: &ParsedRecord,
        winner: &ParsedRecord,
    ) -> serde_json::Result<()> {
        let records = match table {
            RecordTable::Plans => Vec::from_iter(create_conflict_copy(loser, winner)?),
            RecordTable::Burns => merge_burn_details(loser, winner)?,
            _ => Vec::new(),
        };
        for record in records {
            // Only a merged burn replaces a stored version. `write_versions` applies the same rule.
            if record.table == RecordTable::Burns || !self.versions.contains_key(&record.id) {
                self.store_version(record, None, None);
            }
        }
        Ok(())
    }

    /// Whether another session wrote `version` after the device's last pull before `change`.
    ///
    /// A resent version is not concurrent with another resent one, because the lost history had
    /// ordered them, nor with an edit by a device that had pulled that history to the same cursor. A
    /// later `base_cursor` proves nothing, since it may belong to the history after the restore.
    fn is_concurrent(&self, version: &StoredVersion, change: &ValidChange) -> bool {
        let shares_lost_history = version
            .original_cursor
            .is_some_and(|cursor| change.is_resent() || cursor == change.base_cursor);
        version.session_id != Some(self.session_id)
            && version.server_updated_at > change.base_cursor
            && !shares_lost_history
    }

    fn has_concurrent_child(&self, unit_change: &ValidChange) -> bool {
        self.versions.values().any(|version| {
            version.record.unit_id == Some(unit_change.record.id)
                && !version.record.deleted
                && self.is_concurrent(version, unit_change)
        })
    }

    fn is_unit_deleted(&self, child: &Record) -> bool {
        let unit = child.unit_id.and_then(|id| self.versions.get(&id));
        unit.is_some_and(|unit| unit.record.table == RecordTable::Units && unit.record.deleted)
    }

    fn store_version(
        &mut self,
        record: Record,
        session_id: Option<Uuid>,
        original_cursor: Option<Cursor>,
    ) {
        self.cursor.increment();
        let version = StoredVersion {
            record,
            server_updated_at: self.cursor,
            session_id,
            original_cursor,
            digest_received_at: None,
        };
        self.versions.insert(version.record.id, version);
    }
}
