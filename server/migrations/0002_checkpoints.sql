-- The newest checkpoint issued to each session. A row outlives its session, because a device that
-- signs in again presents the checkpoint of its previous one.
CREATE TABLE checkpoints (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    session_id uuid NOT NULL,
    cursor timestamptz NOT NULL,
    PRIMARY KEY (account_id, session_id)
);

-- Null unless the version was resent: the cursor of the lost checkpoint that covered it.
ALTER TABLE records ADD COLUMN original_cursor timestamptz;
