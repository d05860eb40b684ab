interface LockTrigger {
  name: string;
  event: string;
  condition?: string;
  message: string;
}

const LOCK_TRIGGERS: LockTrigger[] = [
  {
    name: 'lock_plan_content',
    event: `UPDATE OF id, deleted, unit_id, template_id, template_version, title, fields,
      rx_temp_min_f, rx_temp_max_f, rx_rh_min, rx_rh_max, rx_wind_min_mph, rx_wind_max_mph,
      rx_wind_dirs, rx_fuel_moisture_min, rx_fuel_moisture_max, rx_gust_max_mph,
      rx_mixing_height_min_ft, rx_wind_height, finalized_at, unit_snapshot, signatures, digest,
      source_plan_id, is_conflict_copy ON plans`,
    condition: "OLD.status != 'draft'",
    message: 'the content of a final or archived plan cannot change',
  },
  {
    name: 'lock_plan_status',
    event: 'UPDATE OF status ON plans',
    condition: "OLD.status != 'draft' AND NEW.status NOT IN ('final', 'archived')",
    message: 'a final or archived plan cannot return to draft',
  },
  {
    name: 'lock_plan_deletion',
    event: 'DELETE ON plans',
    condition: "OLD.status != 'draft'",
    message: 'a final or archived plan cannot be deleted',
  },
  { name: 'lock_audit_content', event: 'UPDATE ON audits', message: 'an audit cannot change' },
  { name: 'lock_audit_deletion', event: 'DELETE ON audits', message: 'an audit cannot be deleted' },
  {
    name: 'lock_log_entry_content',
    event: 'UPDATE ON log_entries',
    message: 'a log entry cannot change',
  },
  {
    name: 'lock_log_entry_deletion',
    event: 'DELETE ON log_entries',
    message: 'a log entry cannot be deleted',
  },
  {
    name: 'lock_burn_start',
    event: `UPDATE OF id, deleted, unit_id, plan_id, plan_digest, started_at, time_zone,
      unit_snapshot, prescription_snapshot ON burns`,
    message: 'the fields set at the start of a burn cannot change',
  },
  {
    name: 'lock_complete_burn',
    event: 'UPDATE ON burns',
    condition: "OLD.status = 'complete'",
    message: 'a complete burn cannot change',
  },
  {
    name: 'lock_burn_status',
    event: 'UPDATE OF status ON burns',
    condition: `OLD.status != NEW.status AND (OLD.status, NEW.status) NOT IN (VALUES
      ('active', 'mopup'), ('mopup', 'complete'), ('active', 'cancelled'), ('cancelled', 'active'))`,
    message: 'this burn status transition is not allowed',
  },
  {
    name: 'lock_ignited_burn_cancellation',
    event: 'UPDATE OF status ON burns',
    condition: `NEW.status = 'cancelled' AND EXISTS (SELECT 1 FROM log_entries AS entry
      WHERE entry.burn_id = OLD.id
        AND entry.kind IN ('ignition_start', 'ignition_end', 'behavior', 'spot', 'mopup')
        AND NOT EXISTS (SELECT 1 FROM log_entries
          WHERE burn_id = OLD.id AND corrects_entry_id = entry.id))`,
    message: 'a burn with a fire entry cannot be cancelled',
  },
  { name: 'lock_burn_deletion', event: 'DELETE ON burns', message: 'a burn cannot be deleted' },
  {
    name: 'lock_photo_content',
    event: 'UPDATE OF id, unit_id, sha256, captured_at, capture_source ON photos',
    message: 'the content of a photo record cannot change',
  },
];

function createTriggerStatement({ name, event, condition = 'TRUE', message }: LockTrigger): string {
  return `CREATE TRIGGER ${name} BEFORE ${event}
    WHEN NOT (SELECT is_enabled FROM lock_override) AND (${condition})
    BEGIN SELECT RAISE(ABORT, 'locked record: ${message}'); END`;
}

export const LOCK_TRIGGER_STATEMENTS = [
  'CREATE TABLE lock_override (is_enabled INTEGER NOT NULL) STRICT',
  'INSERT INTO lock_override (is_enabled) VALUES (FALSE)',
  ...LOCK_TRIGGERS.map(createTriggerStatement),
];
