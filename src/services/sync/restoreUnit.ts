import { v4 as createUuid } from 'uuid';
import { selectIds, upsertRows } from '../database/bulkQueries';
import { markPhotosPending } from '../photos/photos.repository';
import { RECORD_TABLES, updateRecord, type RecordTable, type WriteContext } from '../records';
import { getUnitIdColumn } from './removeRecords';

const QUEUE_COLUMNS = [
  'id',
  'ownerId',
  'recordTable',
  'recordId',
  'unitId',
  'op',
  'baseCursor',
  'originalCheckpoint',
];

async function enqueueTable(
  { transaction }: WriteContext,
  recordTable: RecordTable,
  unitIds: string[],
  originalCheckpoint: string | null,
): Promise<void> {
  const rows = await transaction
    .selectFrom(transaction.dynamic.table(recordTable).as('record'))
    .innerJoin('units', join =>
      join.onRef(
        'units.id',
        '=',
        transaction.dynamic.ref(`record.${getUnitIdColumn(recordTable)}`),
      ),
    )
    .leftJoin('accounts', 'accounts.id', 'units.ownerId')
    .leftJoin('syncQueue', 'syncQueue.recordId', 'record.id')
    .select(['record.id as recordId', 'record.deleted', 'units.id as unitId', 'units.ownerId'])
    .select(['accounts.cursor', 'syncQueue.id as itemId'])
    .select(['syncQueue.baseCursor', 'syncQueue.originalCheckpoint'])
    .where('units.id', 'in', selectIds(unitIds))
    .execute();
  const items = rows.map(row => ({
    ...row,
    id: createUuid(),
    recordTable,
    op: row.deleted ? 'delete' : 'upsert',
    baseCursor: row.itemId ? row.baseCursor : row.cursor,
    originalCheckpoint: row.itemId ? row.originalCheckpoint : originalCheckpoint,
  }));
  const recordIds = selectIds(rows.map(row => row.recordId));
  await transaction.deleteFrom('syncQueue').where('recordId', 'in', recordIds).execute();
  await upsertRows(transaction, 'syncQueue', QUEUE_COLUMNS, items);
}

/** Enqueues the units, then their records. Those that were not queued get `originalCheckpoint`. */
export async function enqueueUnitRecords(
  context: WriteContext,
  unitIds: string[],
  originalCheckpoint: string | null,
): Promise<void> {
  for (const table of RECORD_TABLES) {
    await enqueueTable(context, table, unitIds, originalCheckpoint);
  }
  // The server refuses the records of a deleted unit, so a deletion goes last.
  const deletedUnits = await context.transaction
    .selectFrom('units')
    .select('id')
    .where('id', 'in', selectIds(unitIds))
    .where('deleted', '=', true)
    .execute();
  await enqueueTable(
    context,
    'units',
    deletedUnits.map(unit => unit.id),
    originalCheckpoint,
  );
  context.changedTables.add('syncQueue');
}

/** Enqueues the units with all of their records and photo files, for a server that may lack them. */
export async function enqueueWholeUnits(context: WriteContext, unitIds: string[]): Promise<void> {
  await enqueueUnitRecords(context, unitIds, null);
  await markPhotosPending(context, 'unitId', unitIds);
}

/** Reverses a unit's deletion, even if the server has purged the unit meanwhile. */
export async function restoreUnit(context: WriteContext, unitId: string): Promise<void> {
  await updateRecord(context, 'units', unitId, { deleted: false });
  await enqueueWholeUnits(context, [unitId]);
}
