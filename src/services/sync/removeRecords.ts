import { selectIds } from '../database/bulkQueries';
import { runWithLockOverride } from '../database/lockOverride';
import {
  RECORD_TABLES,
  toGenericDatabase,
  type RecordTable,
  type TableName,
  type WriteContext,
} from '../records';

/** The device tables whose rows describe one record of one unit. */
const METADATA_TABLES = ['syncQueue', 'syncNotices', 'serverDeletions'] as const;

export function getUnitIdColumn(table: TableName): 'id' | 'unitId' {
  return table === 'units' ? 'id' : 'unitId';
}

async function deleteRows(
  { transaction, changedTables }: WriteContext,
  table: TableName,
  column: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  await runWithLockOverride(transaction, () =>
    toGenericDatabase(transaction).deleteFrom(table).where(column, 'in', selectIds(ids)).execute(),
  );
  changedTables.add(table);
}

/** Erases records from this device, without telling the server. */
export async function removeRecords(
  context: WriteContext,
  table: RecordTable,
  recordIds: string[],
): Promise<void> {
  await deleteRows(context, table, 'id', recordIds);
  for (const metadataTable of METADATA_TABLES) {
    await deleteRows(context, metadataTable, 'recordId', recordIds);
  }
}

/**
 * Erases units with all of their records from this device, without telling the server. Returns the
 * ids of their photos, whose files the caller deletes after the commit.
 */
export async function removeUnits(context: WriteContext, unitIds: string[]): Promise<string[]> {
  const draftPhotos = context.transaction
    .selectFrom('entryDrafts')
    .select('photoId as id')
    .where('unitId', 'in', selectIds(unitIds))
    .where('photoId', 'is not', null)
    .$narrowType<{ id: string }>();
  const photos = await context.transaction
    .selectFrom('photos')
    .select('id')
    .where('unitId', 'in', selectIds(unitIds))
    .union(draftPhotos)
    .execute();
  for (const table of [...RECORD_TABLES, ...METADATA_TABLES]) {
    await deleteRows(context, table, getUnitIdColumn(table), unitIds);
  }
  return photos.map(photo => photo.id);
}
