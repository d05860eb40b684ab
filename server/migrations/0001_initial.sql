CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    display_name text,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- The latest server_updated_at assigned to a record of the account.
    cursor timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_account_id ON sessions (account_id);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hmac bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Unlogged: counting a request needs no disk flush, and a database crash only resets the counts.
CREATE UNLOGGED TABLE rate_limits (
    key text PRIMARY KEY,
    request_count bigint NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TYPE record_table AS ENUM (
    'units', 'plans', 'audits', 'burns', 'logEntries',
    'trees', 'waterObservations', 'speciesEntries', 'photos'
);

CREATE TABLE records (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    server_updated_at timestamptz NOT NULL,
    record_table record_table NOT NULL,
    -- Length of the content as JSON text, in bytes. It bounds the size of a pulled page.
    content_length integer NOT NULL,
    deleted boolean NOT NULL,
    -- Null for a unit and for a purged tombstone.
    unit_id uuid,
    -- The session that wrote this version. Null for a conflict copy and for a purged tombstone.
    session_id uuid,
    digest text,
    -- Null for a purged tombstone.
    content jsonb,
    PRIMARY KEY (account_id, id)
);

CREATE INDEX records_cursor ON records (account_id, server_updated_at);

CREATE TABLE digest_receipts (
    digest text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    record_table record_table NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (digest, account_id)
);

CREATE INDEX digest_receipts_account_id ON digest_receipts (account_id);

CREATE TABLE photo_files (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    sha256 text NOT NULL,
    -- The time of the latest upload, a repeated one included.
    uploaded_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, id)
);

-- Deleted accounts whose photo directory has not been removed yet.
CREATE TABLE pending_directory_deletions (
    account_id uuid PRIMARY KEY
);
