import type { SelectQueryBuilder } from 'kysely';
import { v4 as createUuid } from 'uuid';
import type { Database, Tables } from '../database/tables';
import type { RecordTable, SyncedRecord } from '../records/schemas';

async function applyOldestBaseCursor(transaction: Database, unitId: string): Promise<void> {
  // Null, which precedes the first pull, sorts first.
  const baseCursor = transaction
    .selectFrom('syncQueue')
    .select('baseCursor')
    .where('unitId', '=', unitId)
    .orderBy('baseCursor')
    .limit(1);
  await transaction
    .updateTable('syncQueue')
    .set({ baseCursor })
    .where('recordId', '=', unitId)
    .execute();
}

/**
 * Moves `record` to the end of the sync queue under a new id. It keeps the `baseCursor` of the item
 * that it replaces. A unit's deletion takes the oldest one among that unit's pending records.
 */
export async function enqueueChange(
  transaction: Database,
  recordTable: RecordTable,
  record: SyncedRecord,
): Promise<void> {
  const unitId = 'unitId' in record ? record.unitId : record.id;
  // The unit's owner, not the current account: an autosave can finish after a sign-out.
  const ownerQuery = transaction
    .selectFrom('units')
    .innerJoin('accounts', 'accounts.id', 'units.ownerId')
    .where('units.id', '=', unitId);
  const replacedItem = await transaction
    .deleteFrom('syncQueue')
    .where('recordId', '=', record.id)
    .returning('baseCursor')
    .executeTakeFirst();
  await transaction
    .insertInto('syncQueue')
    .values({
      id: createUuid(),
      ownerId: ownerQuery.select('accounts.id'),
      recordTable,
      recordId: record.id,
      unitId,
      op: record.deleted ? 'delete' : 'upsert',
      baseCursor: replacedItem ? replacedItem.baseCursor : ownerQuery.select('accounts.cursor'),
    })
    .execute();
  if (recordTable === 'units' && record.deleted) {
    await applyOldestBaseCursor(transaction, unitId);
  }
}

/**
 * Call after an edit that overwrites a pulled version which the user has not seen. The server then
 * treats the two as concurrent, and keeps the pulled version of a plan as a conflict copy.
 */
export async function markChangeConcurrent(transaction: Database, recordId: string): Promise<void> {
  await transaction
    .updateTable('syncQueue')
    .set({ baseCursor: null })
    .where('recordId', '=', recordId)
    .execute();
}

export async function isRecordQueued(database: Database, recordId: string): Promise<boolean> {
  const item = await database
    .selectFrom('syncQueue')
    .select('id')
    .where('recordId', '=', recordId)
    .executeTakeFirst();
  return item !== undefined;
}

export function selectQueueItems(
  database: Database,
  accountId: string,
): SelectQueryBuilder<Tables, 'syncQueue', {}> {
  return database.selectFrom('syncQueue').where('syncQueue.ownerId', '=', accountId);
}

/** Whether the account has a queue item that the server has not rejected. */
export async function hasUnsentChanges(database: Database, accountId: string): Promise<boolean> {
  const item = await selectQueueItems(database, accountId)
    .select('id')
    .where('lastError', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return item !== undefined;
}
