import { v4 as createUuid } from 'uuid';
import type { Database } from '../database/tables';
import { getCurrentAccount } from '../records/ownership';
import type { RecordTable, SyncedRecord } from '../records/schemas';

/**
 * Moves `record` to the end of the sync queue under a new id. It keeps the `baseCursor` of the item
 * that it replaces. A unit's deletion takes the oldest one among that unit's pending records.
 */
export async function enqueueChange(
  transaction: Database,
  recordTable: RecordTable,
  record: SyncedRecord,
): Promise<void> {
  const account = await getCurrentAccount(transaction);
  const isUnitDeletion = recordTable === 'units' && record.deleted;
  const oldestItem = await transaction
    .selectFrom('syncQueue')
    .select('baseCursor')
    .where(isUnitDeletion ? 'unitId' : 'recordId', '=', record.id)
    .orderBy('baseCursor')
    .limit(1)
    .executeTakeFirst();

  await transaction.deleteFrom('syncQueue').where('recordId', '=', record.id).execute();
  await transaction
    .insertInto('syncQueue')
    .values({
      id: createUuid(),
      ownerId: account?.id,
      recordTable,
      recordId: record.id,
      unitId: 'unitId' in record ? record.unitId : record.id,
      op: record.deleted ? 'delete' : 'upsert',
      baseCursor: oldestItem ? oldestItem.baseCursor : account?.cursor,
    })
    .execute();
}
