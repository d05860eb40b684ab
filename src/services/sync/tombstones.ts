import { selectIds } from '../database/bulkQueries';
import type { ServerDeletionRow } from '../database/tables';
import { deletePhotoFiles } from '../photos/photoFiles';
import { listReferencedPhotoIds, markPhotosPending } from '../photos/photos.repository';
import {
  getRecord,
  RECORD_TABLES,
  selectOwnedUnits,
  type Database,
  type RecordTable,
  type WriteContext,
} from '../records';
import { saveNotice } from './notices.repository';
import { enqueueChange } from './queue';
import { removeRecords, removeUnits } from './removeRecords';
import { enqueueWholeUnits, restoreUnit } from './restoreUnit';
import { writeInSession, type SyncContext } from './syncContext';

const ALWAYS_LOCKED_TABLES: RecordTable[] = ['audits', 'burns', 'logEntries'];

function getRecordIds(tombstones: ServerDeletionRow[], table: RecordTable): string[] {
  return tombstones.filter(row => row.recordTable === table).map(row => row.recordId);
}

async function includesLockedRecord(
  database: Database,
  tombstones: ServerDeletionRow[],
): Promise<boolean> {
  const lockedPlans = await database
    .selectFrom('plans')
    .select('id')
    .where('id', 'in', selectIds(getRecordIds(tombstones, 'plans')))
    .where('status', '!=', 'draft')
    .execute();
  return (
    lockedPlans.length > 0 || tombstones.some(row => ALWAYS_LOCKED_TABLES.includes(row.recordTable))
  );
}

/** Uploads a photo again if a remaining record shows it. Returns the ids of the removed photos. */
async function removeChildRecords(
  context: WriteContext,
  unitId: string,
  tombstones: ServerDeletionRow[],
): Promise<string[]> {
  const { transaction, changedTables } = context;
  for (const table of RECORD_TABLES.filter(name => name !== 'photos')) {
    await removeRecords(context, table, getRecordIds(tombstones, table));
  }
  const referencedIds = await listReferencedPhotoIds(transaction, unitId);
  const photoIds = getRecordIds(tombstones, 'photos');
  for (const photoId of photoIds.filter(id => referencedIds.has(id))) {
    await enqueueChange(transaction, 'photos', await getRecord(transaction, 'photos', photoId));
    await markPhotosPending(context, 'id', [photoId]);
    changedTables.add('syncQueue');
  }
  const unreferencedIds = photoIds.filter(id => !referencedIds.has(id));
  await removeRecords(context, 'photos', unreferencedIds);
  return unreferencedIds;
}

/** Returns the ids of the removed photos. */
async function applyUnitTombstones(context: WriteContext, unitId: string): Promise<string[]> {
  const { transaction } = context;
  const unit = await getRecord(transaction, 'units', unitId);
  const queueItems = await transaction
    .selectFrom('syncQueue')
    .select('recordId')
    .where('unitId', '=', unitId)
    .execute();
  const queuedIds = new Set(queueItems.map(item => item.recordId));
  const allTombstones = await transaction
    .deleteFrom('serverDeletions')
    .where('unitId', '=', unitId)
    .where('isPurged', '=', true)
    .returningAll()
    .execute();
  const tombstones = allTombstones.filter(row => !queuedIds.has(row.recordId));

  if (tombstones.some(row => row.recordId === unitId)) {
    if (queuedIds.size === 0) {
      return removeUnits(context, [unitId]);
    }
    await restoreUnit(context, unitId);
    await saveNotice(context, { kind: 'unit_restored', recordId: unitId, unitId });
    return [];
  }
  // A locked record is purged only with its unit, so a later edit has recreated this unit.
  if (!unit.deleted && (await includesLockedRecord(transaction, tombstones))) {
    await enqueueWholeUnits(context, [unitId]);
    return [];
  }
  return removeChildRecords(context, unitId, tombstones);
}

/**
 * Erases the records that the server has purged, unless later work depends on them. Call it after
 * a complete pull, because the tombstones of one unit can span pages.
 */
export async function applyTombstones(sync: SyncContext): Promise<void> {
  const units = await selectOwnedUnits(sync.store.database)
    .innerJoin('serverDeletions', 'serverDeletions.unitId', 'units.id')
    .select('units.id')
    .distinct()
    .where('isPurged', '=', true)
    .execute();
  for (const unit of units) {
    const photoIds = await writeInSession(sync, context => applyUnitTombstones(context, unit.id));
    await deletePhotoFiles(sync.services.files, photoIds);
  }
}
