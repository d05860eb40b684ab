import { RECORD_SCHEMAS, RECORD_TABLES, type RecordTable } from '../records';

export const SYNCED_FIELDS = Object.fromEntries(
  RECORD_TABLES.map(table => [table, Object.keys(RECORD_SCHEMAS[table].shape)]),
) as Record<RecordTable, string[]>;

/** The tables with `digest` and `digestReceivedAt` columns. */
export const DIGEST_TABLES = ['plans', 'audits', 'burns'] as const;

export function isDigestTable(table: RecordTable): table is (typeof DIGEST_TABLES)[number] {
  return DIGEST_TABLES.some(digestTable => digestTable === table);
}

/** Returns the synced fields of `row` that are not null. Nested values are unchanged. */
export function toWireRecord(table: RecordTable, row: Record<string, unknown>): object {
  const record: Record<string, unknown> = {};
  for (const field of SYNCED_FIELDS[table]) {
    if (row[field] !== null) {
      record[field] = row[field];
    }
  }
  return record;
}
