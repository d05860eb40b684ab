import type { Generated, Kysely } from 'kysely';
import type {
  Audit,
  Burn,
  LogEntry,
  Photo,
  Plan,
  RecordTable,
  SpeciesEntry,
  Tree,
  Unit,
  WaterObservation,
} from '../records/schemas';

// A row is a synced record plus the columns that are never pushed.

interface Owner {
  /** The account's id; null while local-only. */
  ownerId: string | null;
}

interface Receipt {
  /** When the server first received `digest`; null until the record has synced. */
  digestReceivedAt: string | null;
}

interface PhotoFile {
  /** Path relative to the documents directory; null until the file is downloaded. */
  localUri: string | null;
  remoteUrl: string | null;
  /** Null while this device has no file to upload. */
  uploadState: 'pending' | 'uploaded' | 'failed' | null;
}

export type UnitRow = Unit & Owner;
export type PlanRow = Plan & Receipt;
export type AuditRow = Audit & Receipt;
export type BurnRow = Burn & Receipt;
export type PhotoRow = Photo & PhotoFile;

export interface RecordRows {
  units: UnitRow;
  plans: PlanRow;
  audits: AuditRow;
  burns: BurnRow;
  logEntries: LogEntry;
  trees: Tree;
  waterObservations: WaterObservation;
  speciesEntries: SpeciesEntry;
  photos: PhotoRow;
}

export interface SyncQueueTable extends Owner {
  /** Push order. */
  sequenceNumber: Generated<number>;
  /** Sent as `changeId`. */
  id: string;
  recordTable: RecordTable;
  recordId: string;
  unitId: string;
  op: 'upsert' | 'delete';
  /** The account's cursor when the record was first edited; null before the first pull. */
  baseCursor: string | null;
  attempts: Generated<number>;
  lastError: string | null;
}

export interface AccountRow {
  id: string;
  email: string;
  /** At most one account is current. Another's unsynced records stay hidden until it returns. */
  isCurrent: boolean;
  cursor: string | null;
  isRestoring: boolean;
  lastSyncedAt: string | null;
}

export interface Tables extends RecordRows {
  syncQueue: SyncQueueTable;
  accounts: AccountRow;
  lockOverride: { isEnabled: boolean };
  settings: { key: string; json: string };
  weatherCache: { key: string; json: string; fetchedAt: string };
}

export type Database = Kysely<Tables>;
