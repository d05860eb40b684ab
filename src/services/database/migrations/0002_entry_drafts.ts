/** Unsaved log entry forms. They are never synced, and are erased with their burn. */
export const ENTRY_DRAFT_STATEMENTS = [
  `CREATE TABLE entry_drafts (
    id TEXT PRIMARY KEY,
    unit_id TEXT NOT NULL,
    burn_id TEXT NOT NULL,
    corrects_entry_id TEXT,
    photo_id TEXT,
    json TEXT NOT NULL
  ) STRICT`,

  `CREATE TRIGGER delete_entry_drafts AFTER DELETE ON burns
    BEGIN DELETE FROM entry_drafts WHERE burn_id = OLD.id; END`,
];
