import { utf8ToBytes } from '@noble/hashes/utils.js';
import { MAX_RECORD_BYTES } from '../../config/limits';
import { i18n } from '../../i18n';
import { UserFacingError } from '../../shared/utils/errors';
import { RECORD_SCHEMAS, type RecordTable } from './schemas';

/** Throws if the server would reject `record`. */
export function validateRecord(table: RecordTable, record: object): void {
  const issue = RECORD_SCHEMAS[table].safeParse(record).error?.issues[0];
  if (issue) {
    throw new Error(`invalid ${table} record: ${issue.path.join('.')}: ${issue.message}`);
  }
  // Forms check each field, but none checks the total size.
  if (utf8ToBytes(JSON.stringify(record)).length > MAX_RECORD_BYTES) {
    throw new UserFacingError(i18n.t('errors.recordTooLarge'));
  }
}
