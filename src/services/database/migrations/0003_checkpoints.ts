export const CHECKPOINT_STATEMENTS = [
  'ALTER TABLE accounts ADD COLUMN checkpoint TEXT',
  'ALTER TABLE accounts ADD COLUMN needs_resend INTEGER NOT NULL DEFAULT FALSE',
  'UPDATE accounts SET needs_resend = TRUE',
  'ALTER TABLE sync_queue ADD COLUMN original_checkpoint TEXT',
];
