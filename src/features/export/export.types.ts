import type {
  AuditRow,
  BurnRow,
  LogEntry,
  PhotoRow,
  PlanRow,
  RecordTable,
  SpeciesEntry,
  Tree,
  UnitRow,
  WaterObservation,
} from '../../services/records';

export type ExportFormat = 'pdf' | 'csv' | 'json';
export type ExportTable = Exclude<RecordTable, 'units' | 'photos'>;

/** The records that a scope covers. */
export interface ExportSelection {
  units: UnitRow[];
  tables: readonly ExportTable[];
  /** Limits plans, audits and burns to these ids. Null selects all of them. */
  recordIds: string[] | null;
  /** The plans, audits and burns of `units` that were made for another client. */
  excludedRecords: Array<{ id: string; unitId: string }>;
}

export interface BurnFile {
  burn: BurnRow;
  entries: LogEntry[];
  /** The plan whose digest is `burn.planDigest`. */
  plan: PlanRow | null;
  /** The last audit before the burn started. */
  audit: AuditRow | null;
  /** Whether `plan` is null because it was made for another client. */
  isPlanExcluded: boolean;
  /** Whether `audit` is null because it was made for another client. */
  isAuditExcluded: boolean;
}

/** The selected records of one unit. */
export interface UnitRecords {
  unit: UnitRow;
  plans: PlanRow[];
  audits: AuditRow[];
  burns: BurnFile[];
  trees: Tree[];
  waterObservations: WaterObservation[];
  speciesEntries: SpeciesEntry[];
  excludedRecordCount: number;
  /** Has each photo id that the records refer to. Null is a photo record that has not arrived. */
  photosById: Map<string, PhotoRow | null>;
}

export type LockableRecord = Pick<PlanRow, 'id' | 'digest' | 'digestReceivedAt'>;

/** `incomplete`: a record that the digest covers is not on this device. */
export type DigestStatus = 'match' | 'mismatch' | 'incomplete';
/** `unchecked`: the file exists, but its record has no `sha256`. */
export type PhotoStatus = 'match' | 'mismatch' | 'missing' | 'unchecked';

export interface DigestCheck {
  status: DigestStatus;
  /** The content that was hashed at export. Null if `status` is `incomplete`. */
  content: object | null;
}

export interface CheckedRecords extends UnitRecords {
  /** Keyed by record id. A record without a digest has no entry. */
  digestChecks: Map<string, DigestCheck>;
  photoStatuses: Map<string, PhotoStatus>;
}

export type ProblemKind = 'digestMismatch' | 'digestIncomplete' | 'photoMismatch' | 'photoMissing';
