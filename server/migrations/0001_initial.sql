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
CREATE INDEX records_pending_purge ON records (server_updated_at)
    WHERE deleted AND content IS NOT NULL;

CREATE TABLE digest_receipts (
    digest text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    record_table record_table NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (digest, account_id)
);

CREATE INDEX digest_receipts_account_id ON digest_receipts (account_id);

-- STRICT skips the lookup for the many records that have no digest.
CREATE FUNCTION get_receipt_time(receipt_account_id uuid, receipt_digest text) RETURNS timestamptz
LANGUAGE sql STABLE STRICT
RETURN (
    SELECT received_at FROM digest_receipts
    WHERE digest = receipt_digest AND account_id = receipt_account_id
);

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

-- The functions below apply the rules of src/records/locks.rs to every writer of the database.

-- The purge and account deletion run SET LOCAL emberlog.lock_override = 'on'.
CREATE FUNCTION is_lock_overridden() RETURNS boolean
LANGUAGE sql STABLE
RETURN current_setting('emberlog.lock_override', true) IS NOT DISTINCT FROM 'on';

CREATE FUNCTION get_rank(record_table record_table, status text) RETURNS integer
LANGUAGE sql IMMUTABLE
RETURN CASE
    WHEN record_table = 'burns' AND status = 'complete' THEN 2
    WHEN record_table = 'burns' AND status = 'mopup' THEN 1
    WHEN record_table = 'plans' AND status IN ('final', 'archived') THEN 1
    ELSE 0
END;

-- Returns null if the record is not locked.
CREATE FUNCTION get_mutable_members(record_table record_table, status text) RETURNS text[]
LANGUAGE sql IMMUTABLE
RETURN CASE
    WHEN record_table IN ('audits', 'logEntries') THEN ARRAY['updatedAt']
    WHEN record_table = 'burns' AND status = 'complete' THEN ARRAY['updatedAt']
    WHEN record_table = 'burns' THEN ARRAY[
        'updatedAt', 'status', 'completedAt', 'acresBurned', 'entryIds', 'digest',
        'managerName', 'certificationNumber', 'permitNumber'
    ]
    WHEN record_table = 'plans' AND status IN ('final', 'archived') THEN ARRAY['updatedAt', 'status']
    WHEN record_table = 'photos' THEN ARRAY['updatedAt', 'deleted']
END;

CREATE FUNCTION enforce_record_locks() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    mutable_members text[] := get_mutable_members(OLD.record_table, OLD.content->>'status');
    is_allowed boolean;
BEGIN
    IF TG_OP = 'DELETE' THEN
        is_allowed := mutable_members IS NULL;
    ELSIF (NEW.account_id, NEW.id, NEW.record_table, NEW.unit_id)
        IS DISTINCT FROM (OLD.account_id, OLD.id, OLD.record_table, OLD.unit_id) THEN
        is_allowed := false;
    ELSE
        is_allowed := mutable_members IS NULL OR (
            jsonb_strip_nulls(NEW.content) - mutable_members
                = jsonb_strip_nulls(OLD.content) - mutable_members
            AND get_rank(NEW.record_table, NEW.content->>'status')
                >= get_rank(OLD.record_table, OLD.content->>'status')
            AND (NEW.deleted = OLD.deleted OR 'deleted' = ANY (mutable_members))
        );
    END IF;

    IF is_allowed IS NOT TRUE THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = format('%s record %s is locked', OLD.record_table, OLD.id);
    END IF;
    RETURN CASE WHEN TG_OP = 'DELETE' THEN OLD ELSE NEW END;
END;
$$;

CREATE TRIGGER enforce_record_locks BEFORE UPDATE OR DELETE ON records
FOR EACH ROW WHEN (OLD.content IS NOT NULL AND NOT is_lock_overridden())
EXECUTE FUNCTION enforce_record_locks();

CREATE FUNCTION reject_operation() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation
        USING MESSAGE = format('%s is locked against %s', TG_TABLE_NAME, TG_OP);
END;
$$;

CREATE TRIGGER reject_truncation BEFORE TRUNCATE ON records
FOR EACH STATEMENT WHEN (NOT is_lock_overridden())
EXECUTE FUNCTION reject_operation();

CREATE TRIGGER reject_receipt_change BEFORE UPDATE OR DELETE ON digest_receipts
FOR EACH ROW WHEN (NOT is_lock_overridden())
EXECUTE FUNCTION reject_operation();
