import type { PulledChange } from '../api/endpoints/sync.api';
import { selectIds, upsertRows } from '../database/bulkQueries';
import { runWithLockOverride } from '../database/lockOverride';
import { toGenericDatabase, type Database, type RecordTable, type WriteContext } from '../records';
import { selectQueueItems } from './queue';
import { getUnitIdColumn } from './removeRecords';
import { isDigestTable, SYNCED_FIELDS } from './wireRecord';

const DELETION_COLUMNS = ['recordId', 'recordTable', 'unitId', 'receivedAt', 'isPurged'];

/** Log entries never change, and after an upload most of a pull is the device's own entries. */
async function omitStoredEntries(
  transaction: Database,
  changes: PulledChange[],
): Promise<PulledChange[]> {
  const storedEntries = await transaction
    .selectFrom('logEntries')
    .select('id')
    .where('id', 'in', selectIds(changes.map(change => change.recordId)))
    .execute();
  const storedIds = new Set(storedEntries.map(entry => entry.id));
  return changes.filter(change => !storedIds.has(change.recordId));
}

async function storeRecords(
  { transaction, changedTables }: WriteContext,
  ownerId: string,
  table: RecordTable,
  changes: PulledChange[],
): Promise<void> {
  const deviceColumns = [
    ...(table === 'units' ? ['ownerId'] : []),
    ...(isDigestTable(table) ? ['digestReceivedAt'] : []),
  ];
  const rows =
    table === 'logEntries'
      ? (await omitStoredEntries(transaction, changes)).flatMap(({ record }) => record ?? [])
      : changes.flatMap(({ record, digestReceivedAt }) =>
          record ? { ...record, ownerId, digestReceivedAt } : [],
        );
  if (await upsertRows(transaction, table, [...SYNCED_FIELDS[table], ...deviceColumns], rows)) {
    changedTables.add(table);
  }
}

/** Notes each deletion and tombstone of a record that this device holds. */
async function storeDeletions(
  { transaction, changedTables }: WriteContext,
  recordTable: RecordTable,
  changes: PulledChange[],
): Promise<void> {
  const deletions = new Map(
    changes.filter(change => change.op === 'delete').map(change => [change.recordId, change]),
  );
  if (deletions.size === 0) {
    return;
  }
  const records = await toGenericDatabase(transaction)
    .selectFrom(recordTable)
    .select(['id as recordId', `${getUnitIdColumn(recordTable)} as unitId`])
    .where('id', 'in', selectIds([...deletions.keys()]))
    .$castTo<{ recordId: string; unitId: string }>()
    .execute();
  const rows = records.map(record => {
    const change = deletions.get(record.recordId);
    return {
      ...record,
      recordTable,
      receivedAt: change?.serverUpdatedAt,
      isPurged: !change?.record,
    };
  });
  await upsertRows(transaction, 'serverDeletions', DELETION_COLUMNS, rows);
  changedTables.add('serverDeletions');
}

/** Pushing an unchanged record creates no version, so a skipped receipt would never be sent again. */
async function storeReceipt(
  { transaction, changedTables }: WriteContext,
  { table, record, digestReceivedAt }: PulledChange,
): Promise<void> {
  if (isDigestTable(table) && digestReceivedAt && record && 'digest' in record && record.digest) {
    await transaction
      .updateTable(table)
      .set({ digestReceivedAt })
      .where('id', '=', record.id)
      .where('digest', '=', record.digest)
      .execute();
    changedTables.add(table);
  }
}

/** Stores versions from the server. A record that has a queue item keeps its local content. */
export async function storeServerVersions(
  context: WriteContext,
  accountId: string,
  changes: PulledChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const { transaction } = context;
  const recordIds = selectIds(changes.map(change => change.recordId));
  const queueItems = await selectQueueItems(transaction, accountId)
    .select('recordId')
    .where('recordId', 'in', recordIds)
    .execute();
  const queuedIds = new Set(queueItems.map(item => item.recordId));

  await transaction.deleteFrom('serverDeletions').where('recordId', 'in', recordIds).execute();
  await runWithLockOverride(transaction, async () => {
    for (const table of new Set(changes.map(change => change.table))) {
      const tableChanges = changes.filter(
        change => change.table === table && !queuedIds.has(change.recordId),
      );
      await storeRecords(context, accountId, table, tableChanges);
      await storeDeletions(context, table, tableChanges);
    }
    for (const change of changes.filter(({ recordId }) => queuedIds.has(recordId))) {
      await storeReceipt(context, change);
    }
  });
}
