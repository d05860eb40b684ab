import type { z } from 'zod';
import { auditSchema } from './audit.schema';
import { burnSchema } from './burn.schema';
import { logEntrySchema } from './logEntry.schema';
import { photoSchema } from './photo.schema';
import { planSchema } from './plan.schema';
import { speciesEntrySchema, treeSchema, waterObservationSchema } from './stewardship.schema';
import { unitSchema } from './unit.schema';

/** The synced fields of each table, keyed by the table's name on the wire. */
export const RECORD_SCHEMAS = {
  units: unitSchema,
  plans: planSchema,
  audits: auditSchema,
  burns: burnSchema,
  logEntries: logEntrySchema,
  trees: treeSchema,
  waterObservations: waterObservationSchema,
  speciesEntries: speciesEntrySchema,
  photos: photoSchema,
};

export type RecordTable = keyof typeof RECORD_SCHEMAS;
export type RecordsByTable = { [Table in RecordTable]: z.infer<(typeof RECORD_SCHEMAS)[Table]> };
export type SyncedRecord = RecordsByTable[RecordTable];

export const RECORD_TABLES = Object.keys(RECORD_SCHEMAS) as RecordTable[];
