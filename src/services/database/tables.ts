import type { Generated, Kysely, Selectable } from 'kysely';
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
  /** Null for an edit. For a resent record, the account's checkpoint when the resend started. */
  originalCheckpoint: string | null;
  /** How often the server has rejected this item, and its latest reason. */
  attempts: Generated<number>;
  lastError: string | null;
}

interface AccountTable {
  id: string;
  email: string;
  /** At most one account is current. Another's unsynced records stay hidden until it returns. */
  isCurrent: boolean;
  cursor: string | null;
  /** From the latest stored push or pull response. It covers every record without a queue item. */
  checkpoint: string | null;
  /** True if records synced without a checkpoint, so that the server may have lost them unnoticed. */
  needsResend: Generated<boolean>;
  isRestoring: boolean;
  /** How many records an unfinished pull has stored so far. */
  pulledCount: Generated<number>;
  lastSyncedAt: string | null;
}

export type AccountRow = Selectable<AccountTable>;

/** An outcome of a sync that is shown until the user dismisses it. */
export interface SyncNoticeRow {
  recordId: string;
  unitId: string;
  kind: 'completion_superseded' | 'deletion_cancelled' | 'unit_restored';
}

/** A record on this device that the server holds as deleted. */
export interface ServerDeletionRow {
  recordId: string;
  recordTable: RecordTable;
  unitId: string;
  /** Server time. The retention period starts here. */
  receivedAt: string;
  /** True for a tombstone, which is applied at the end of the pull. */
  isPurged: boolean;
}

/** A log entry form that was neither saved nor discarded. */
export interface EntryDraftRow {
  /** Becomes the id of the log entry. */
  id: string;
  unitId: string;
  burnId: string;
  correctsEntryId: string | null;
  /** A new photo has a file, but no record until the entry is saved. */
  photoId: string | null;
  json: string;
}

export interface Tables extends RecordRows {
  syncQueue: SyncQueueTable;
  accounts: AccountTable;
  syncNotices: SyncNoticeRow;
  serverDeletions: ServerDeletionRow;
  entryDrafts: EntryDraftRow;
  orphanedPhotos: { photoId: string; foundAt: string };
  lockOverride: { isEnabled: boolean };
  settings: { key: string; json: string };
  weatherCache: { key: string; json: string; fetchedAt: string };
}

export type Database = Kysely<Tables>;
