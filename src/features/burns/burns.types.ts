import type { ImportedPhoto } from '../../services/photos/importPhoto';
import type { Burn, KindDetails, LogEntry, LogEntryKind } from '../../services/records';

export type BurnStatus = Burn['status'];
export type BurnDetails = Pick<Burn, 'managerName' | 'certificationNumber' | 'permitNumber'>;

export type DetailsOfKind<Kind extends KindDetails['kind']> = Extract<KindDetails, { kind: Kind }>;
export type ChecklistItem = DetailsOfKind<'checklist'>['items'][number];

/** A null value was not measured. */
export type ReadingValues = Pick<
  LogEntry,
  'tempF' | 'rh' | 'windMph' | 'gustMph' | 'windDirDeg' | 'fuelMoisture'
>;
export type ReadingStation = Pick<
  LogEntry,
  'stationId' | 'stationName' | 'stationDistanceMi' | 'observedAt'
>;
export type LiveReading = Omit<ReadingValues, 'fuelMoisture'> & ReadingStation;

export interface LogEntryInput {
  /** Defaults to a new id. A form passes its draft's id, so that no draft is logged twice. */
  id?: string;
  kind: LogEntryKind;
  /** Defaults to the time of the write. */
  at?: string;
  /** Allows an `at` long before the start of the log, as when a paper log is transcribed. */
  isDateConfirmed?: boolean;
  text?: string;
  /** A new photo, or the id of a stored one. */
  photo?: ImportedPhoto | { id: string } | null;
  kindDetails?: KindDetails | null;
  /** Manual values. Used only if `kind` is `weather`. */
  reading?: Partial<ReadingValues>;
}

/** Derived from the burn's entries that have not been corrected. */
export interface BurnProgress {
  ignitedAt: string | null;
  /** True for any entry of `FIRE_KINDS`, even while `ignitedAt` is null. */
  hasFireEntry: boolean;
  hasSmokeReport: boolean;
  lastReadingAt: string | null;
  lastNoteAt: string | null;
}
