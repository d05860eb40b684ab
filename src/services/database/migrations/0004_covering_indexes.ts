export const COVERING_INDEX_STATEMENTS = [
  // For the purge, which lists every referenced photo.
  'CREATE INDEX log_entry_photos ON log_entries (photo_id) WHERE photo_id IS NOT NULL',
  // For the home screen. A Complete burn's row holds the ids of all of its entries.
  'CREATE INDEX burn_totals ON burns (status, unit_id, started_at, acres_burned)',
];
