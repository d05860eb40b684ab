import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { selectIds } from '../database/bulkQueries';
import type { AccountRow } from '../database/tables';
import { trackOrphanedPhotos } from '../photos/orphanedPhotos';
import { deletePhotoFiles } from '../photos/photoFiles';
import {
  getCurrentAccount,
  selectOwnedUnits,
  selectVisibleUnits,
  toGenericDatabase,
  updateRecord,
  type WriteContext,
} from '../records';
import { getUnitIdColumn, removeRecords, removeUnits } from './removeRecords';
import type { SyncDependencies } from './syncContext';

/** How long a deleted record stays restorable. The server uses the same period. */
export const RETENTION_DAYS = 30;

/** The tables whose records can be deleted by themselves. */
export const DELETABLE_TABLES = [
  'units',
  'plans',
  'trees',
  'waterObservations',
  'speciesEntries',
] as const;

function getCutoffTime(now: string): string {
  return new Date(Date.parse(now) - RETENTION_DAYS * millisecondsInDay).toISOString();
}

/** Returns the ids of the removed photos. */
async function removeExpiredLocalRecords(context: WriteContext): Promise<string[]> {
  const removedPhotoIds: string[] = [];
  const units = await selectOwnedUnits(context.transaction).select('id').execute();
  for (const table of DELETABLE_TABLES) {
    const records = await toGenericDatabase(context.transaction)
      .selectFrom(table)
      .select('id')
      .where('deleted', '=', true)
      .where('updatedAt', '<=', getCutoffTime(context.now))
      .where(getUnitIdColumn(table), 'in', selectIds(units.map(unit => unit.id)))
      .$castTo<{ id: string }>()
      .execute();
    const recordIds = records.map(record => record.id);
    if (table === 'units') {
      removedPhotoIds.push(...(await removeUnits(context, recordIds)));
    } else {
      await removeRecords(context, table, recordIds);
    }
  }
  return removedPhotoIds;
}

/**
 * An account's orphaned photo is only soft-deleted: the server keeps it for its own retention
 * period, and for as long as a record shows it. Returns the ids of the photos without a record.
 */
async function removeOrphanedPhotos(
  context: WriteContext,
  account: AccountRow | null,
  fileIds: string[],
): Promise<string[]> {
  const { transaction, now } = context;
  // The cursor is server time, so a device clock that is ahead expires nothing.
  const trustedNow = account?.cursor && account.cursor < now ? account.cursor : now;
  const orphanIds = await trackOrphanedPhotos(context, fileIds, getCutoffTime(trustedNow));
  const orphanRecords = transaction
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', selectIds(orphanIds));

  const visiblePhotos = await orphanRecords
    .where('unitId', 'in', selectVisibleUnits(transaction).select('units.id'))
    .$if(account !== null, query => query.where('deleted', '=', false))
    .execute();
  for (const { id } of visiblePhotos) {
    await (account
      ? updateRecord(context, 'photos', id, { deleted: true })
      : removeRecords(context, 'photos', [id]));
  }
  const remainingIds = new Set((await orphanRecords.execute()).map(photo => photo.id));
  return orphanIds.filter(id => !remainingIds.has(id));
}

function hasRecentSync({ lastSyncedAt }: AccountRow, now: string): boolean {
  return (
    lastSyncedAt !== null &&
    Math.abs(Date.parse(now) - Date.parse(lastSyncedAt)) < millisecondsInMinute
  );
}

/**
 * Erases expired local-only deletions and orphaned photos. An account's deletions are erased by the
 * server's tombstones instead. Of the files without a record, only those in `fileIds` are considered.
 */
export async function purgeExpiredData(
  { store, services }: Pick<SyncDependencies, 'store' | 'services'>,
  fileIds: string[],
): Promise<void> {
  const removedPhotoIds = await store.write(async context => {
    const account = await getCurrentAccount(context.transaction);
    if (account) {
      // A device that is behind may lack the record that shows a photo.
      return hasRecentSync(account, context.now)
        ? removeOrphanedPhotos(context, account, fileIds)
        : [];
    }
    return [
      ...(await removeExpiredLocalRecords(context)),
      ...(await removeOrphanedPhotos(context, null, fileIds)),
    ];
  });
  await deletePhotoFiles(services.files, removedPhotoIds);
}
