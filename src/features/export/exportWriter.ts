import type { ExportScope } from '../../shared/navigation/routes';
import type { FileStorage } from '../../shared/platform/platformServices';
import type { UnitPreferences } from '../../shared/preferences/unitPreferences';
import type { CheckedRecords } from './export.types';

export interface ExportOptions {
  scope: ExportScope;
  files: FileStorage;
  preferences: UnitPreferences;
  /** The address of the server that answers `/verify/{digest}`. */
  apiUrl: string;
  exportedAt: Date;
}

export interface WriterContext extends ExportOptions {
  /** Stores a finished file, named after a unit or client (`subject`) and its content. */
  saveFile(subject: string, description: string, content: string): Promise<void>;
  /** Takes the finished fraction of the current unit, and lets the screen render. */
  reportProgress(fraction: number): Promise<void>;
}

/** Writes one format. It receives one unit at a time, so the others need not be in memory. */
export interface ExportWriter {
  writeUnit(records: CheckedRecords): Promise<void>;
  /** Saves the files that span all units. */
  finishExport?(): Promise<void>;
}
