import type { KyselyPlugin, UnknownRow } from 'kysely';
import type { SqlValue } from '../../shared/platform/platformServices';

// SQLite has no JSON or boolean type. These columns are converted by name, so a query that
// selects one must not rename it.
const JSON_COLUMNS = [
  'aiSuggestions',
  'entryIds',
  'factors',
  'fields',
  'kindDetails',
  'prescriptionSnapshot',
  'rxViolations',
  'rxWindDirs',
  'signatures',
  'unitSnapshot',
];
const BOOLEAN_COLUMNS = [
  'confirmed',
  'deleted',
  'isConflictCopy',
  'isCurrent',
  'isEnabled',
  'isPurged',
  'isRestoring',
  'needsResend',
];

export function encodeParameter(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

function decodeRowInPlace(row: UnknownRow): void {
  for (const column of JSON_COLUMNS) {
    const value = row[column];
    if (typeof value === 'string') {
      row[column] = JSON.parse(value);
    }
  }
  for (const column of BOOLEAN_COLUMNS) {
    const value = row[column];
    if (typeof value === 'number') {
      row[column] = value === 1;
    }
  }
}

/** Decodes the JSON and boolean columns of each result. Runs after `CamelCasePlugin`. */
export const columnTypesPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    result.rows.forEach(decodeRowInPlace);
    return result;
  },
};
