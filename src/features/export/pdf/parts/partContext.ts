import type { CheckedRecords } from '../../export.types';
import type { ExportOptions } from '../../exportWriter';

export interface PartContext extends ExportOptions {
  records: CheckedRecords;
  /** The zone in which times print. Null is the device's zone. */
  timeZone: string | null;
}
