import { sql, type Migration } from 'kysely';
import { DEVICE_TABLE_STATEMENTS } from './0001_initial/deviceTables';
import { LOCK_TRIGGER_STATEMENTS } from './0001_initial/lockTriggers';
import { RECORD_TABLE_STATEMENTS } from './0001_initial/recordTables';
import { ENTRY_DRAFT_STATEMENTS } from './0002_entry_drafts';
import { CHECKPOINT_STATEMENTS } from './0003_checkpoints';
import { COVERING_INDEX_STATEMENTS } from './0004_covering_indexes';

/** Each string holds one statement: the phone's driver ignores any that follow the first. */
function createMigration(statements: string[]): Migration {
  return {
    async up(database) {
      for (const statement of statements) {
        await sql.raw(statement).execute(database);
      }
    },
  };
}

/** Applied in name order. A released migration never changes; add a new one. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001_initial': createMigration([
    ...RECORD_TABLE_STATEMENTS,
    ...DEVICE_TABLE_STATEMENTS,
    ...LOCK_TRIGGER_STATEMENTS,
  ]),
  '0002_entry_drafts': createMigration(ENTRY_DRAFT_STATEMENTS),
  '0003_checkpoints': createMigration(CHECKPOINT_STATEMENTS),
  '0004_covering_indexes': createMigration(COVERING_INDEX_STATEMENTS),
};
