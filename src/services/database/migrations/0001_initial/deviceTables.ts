/** Tables that are never synced. */
export const DEVICE_TABLE_STATEMENTS = [
  `CREATE TABLE sync_queue (
    sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    owner_id TEXT,
    record_table TEXT NOT NULL,
    record_id TEXT NOT NULL UNIQUE,
    unit_id TEXT NOT NULL,
    op TEXT NOT NULL,
    base_cursor TEXT,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT
  ) STRICT`,

  `CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    is_current INTEGER NOT NULL,
    cursor TEXT,
    is_restoring INTEGER NOT NULL,
    pulled_count INTEGER NOT NULL DEFAULT 0,
    last_synced_at TEXT
  ) STRICT`,
  'CREATE UNIQUE INDEX one_current_account ON accounts (is_current) WHERE is_current',

  `CREATE TABLE sync_notices (
    record_id TEXT PRIMARY KEY,
    unit_id TEXT NOT NULL,
    kind TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE server_deletions (
    record_id TEXT PRIMARY KEY,
    record_table TEXT NOT NULL,
    unit_id TEXT NOT NULL,
    received_at TEXT NOT NULL,
    is_purged INTEGER NOT NULL
  ) STRICT`,

  'CREATE TABLE orphaned_photos (photo_id TEXT PRIMARY KEY, found_at TEXT NOT NULL) STRICT',

  'CREATE TABLE settings (key TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT',

  `CREATE TABLE weather_cache (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL,
    fetched_at TEXT NOT NULL
  ) STRICT`,
];
