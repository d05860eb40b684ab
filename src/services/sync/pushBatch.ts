import type { PushChange } from '../api/endpoints/sync.api';
import { selectIds } from '../database/bulkQueries';
import { toGenericDatabase, type Database, type RecordTable } from '../records';
import { selectQueueItems } from './queue';
import { toWireRecord } from './wireRecord';

const MAX_BATCH_CHANGE_COUNT = 1_000;
/**
 * A batch ends with the record that reaches this many UTF-16 code units. Each takes at most 3 bytes
 * and a record at most 1 MB, so a batch stays below the server's 8 MB.
 */
const MAX_BATCH_TEXT_LENGTH = 750_000;

export interface BatchItem {
  sequenceNumber: number;
  unitId: string;
  change: PushChange;
}

interface BatchOptions {
  afterSequenceNumber: number;
  includesRejected: boolean;
}

async function readWireRecords(
  transaction: Database,
  items: Array<{ recordTable: RecordTable; recordId: string }>,
): Promise<Map<unknown, object>> {
  const recordsById = new Map<unknown, object>();
  for (const table of new Set(items.map(item => item.recordTable))) {
    const recordIds = items.filter(item => item.recordTable === table).map(item => item.recordId);
    const rows = await toGenericDatabase(transaction)
      .selectFrom(table)
      .selectAll()
      .where('id', 'in', selectIds(recordIds))
      .execute();
    rows.forEach(row => recordsById.set(row.id, toWireRecord(table, row)));
  }
  return recordsById;
}

/** Reads the account's next queue items with their records. */
export async function readBatch(
  transaction: Database,
  accountId: string,
  { afterSequenceNumber, includesRejected }: BatchOptions,
): Promise<BatchItem[]> {
  const items = await selectQueueItems(transaction, accountId)
    .select(['sequenceNumber', 'id', 'recordTable', 'recordId', 'unitId', 'op'])
    .select(['baseCursor', 'originalCheckpoint'])
    .where('sequenceNumber', '>', afterSequenceNumber)
    .$if(!includesRejected, query => query.where('lastError', 'is', null))
    .orderBy('sequenceNumber')
    .limit(MAX_BATCH_CHANGE_COUNT)
    .execute();
  const recordsById = await readWireRecords(transaction, items);

  const batch: BatchItem[] = [];
  let textLength = 0;
  for (const { sequenceNumber, id, recordTable, recordId, unitId, ...members } of items) {
    const record = recordsById.get(recordId);
    const change = { changeId: id, table: recordTable, ...members, record } as PushChange;
    batch.push({ sequenceNumber, unitId, change });
    textLength += JSON.stringify(change).length;
    if (textLength >= MAX_BATCH_TEXT_LENGTH) {
      break;
    }
  }
  return batch;
}
