import type { SyncNoticeRow } from '../database/tables';
import { selectVisibleUnits, type Database, type WriteContext } from '../records';

export interface SyncNotice extends SyncNoticeRow {
  unitName: string;
}

export function listNotices(database: Database): Promise<SyncNotice[]> {
  return selectVisibleUnits(database)
    .innerJoin('syncNotices', 'syncNotices.unitId', 'units.id')
    .selectAll('syncNotices')
    .select('units.name as unitName')
    .execute();
}

/** Replaces an earlier notice about the same record. */
export async function saveNotice(
  { transaction, changedTables }: WriteContext,
  notice: SyncNoticeRow,
): Promise<void> {
  await transaction
    .insertInto('syncNotices')
    .values(notice)
    .onConflict(conflict => conflict.doUpdateSet({ kind: notice.kind }))
    .execute();
  changedTables.add('syncNotices');
}

export async function dismissNotice(
  { transaction, changedTables }: WriteContext,
  recordId: string,
): Promise<void> {
  await transaction.deleteFrom('syncNotices').where('recordId', '=', recordId).execute();
  changedTables.add('syncNotices');
}
