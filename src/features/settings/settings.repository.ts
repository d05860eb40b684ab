import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../services/database/tables';
import {
  selectOwnedUnits,
  updateRecord,
  type Database,
  type RecordTable,
  type WriteContext,
} from '../../services/records';
import { DELETABLE_TABLES, getUnitIdColumn, restoreUnit } from '../../services/sync';

/** What a list needs to name a record of any table. */
export interface RecordLabel {
  id: string;
  recordTable: RecordTable;
  name: string | null;
  unitName: string;
}

export interface DeletedRecord extends RecordLabel {
  deletedAt: string;
}

interface RejectedRecord extends RecordLabel {
  /** The server's message. Null for a photo whose file failed to upload. */
  reason: string | null;
}

const MAX_LABEL_LENGTH = 80;
const MAX_REJECTIONS_PER_TABLE = 20;

const NAME_COLUMNS: Partial<Record<RecordTable, string>> = {
  units: 'name',
  plans: 'title',
  logEntries: 'text',
  trees: 'species',
  waterObservations: 'condition',
  speciesEntries: 'commonName',
};

function selectName(table: RecordTable): RawBuilder<string | null> {
  const column = NAME_COLUMNS[table];
  return column ? sql`substr(${sql.ref(`record.${column}`)}, 1, ${MAX_LABEL_LENGTH})` : sql`NULL`;
}

type LabelQuery = SelectQueryBuilder<
  Tables & { record: Tables[RecordTable] },
  'record' | 'units',
  RecordLabel
>;

function selectLabels(database: Database, table: RecordTable): LabelQuery {
  return selectOwnedUnits(database)
    .innerJoin(sql.table(table).$castTo<Tables[RecordTable]>().as('record'), join =>
      join.onRef('units.id', '=', sql.ref(`record.${getUnitIdColumn(table)}`)),
    )
    .select([
      'record.id',
      sql.val(table).as('recordTable'),
      selectName(table).as('name'),
      'units.name as unitName',
    ]);
}

/** Returns the latest deletion first. The records of a deleted unit are not listed by themselves. */
export async function listDeletedRecords(database: Database): Promise<DeletedRecord[]> {
  const recordsByTable = await Promise.all(
    DELETABLE_TABLES.map(table =>
      selectLabels(database, table)
        .leftJoin('serverDeletions', 'serverDeletions.recordId', 'record.id')
        .select(({ fn }) => fn.coalesce('receivedAt', 'record.updatedAt').as('deletedAt'))
        .where('record.deleted', '=', true)
        .where('units.deleted', '=', table === 'units')
        .execute(),
    ),
  );
  return recordsByTable
    .flat()
    .sort((left, right) => Date.parse(right.deletedAt) - Date.parse(left.deletedAt));
}

export async function restoreRecord(
  context: WriteContext,
  { recordTable, id }: Pick<RecordLabel, 'recordTable' | 'id'>,
): Promise<void> {
  await (recordTable === 'units'
    ? restoreUnit(context, id)
    : updateRecord(context, recordTable, id, { deleted: false }));
}

export async function listRejectedRecords(database: Database): Promise<RejectedRecord[]> {
  const tables = await database
    .selectFrom('syncQueue')
    .select('recordTable')
    .distinct()
    .where('lastError', 'is not', null)
    .execute();
  const rejectedRecords = tables.map(({ recordTable }) =>
    selectLabels(database, recordTable)
      .innerJoin('syncQueue', 'syncQueue.recordId', 'record.id')
      .select('lastError as reason')
      .where('lastError', 'is not', null)
      .limit(MAX_REJECTIONS_PER_TABLE)
      .execute(),
  );
  const failedPhotos = selectLabels(database, 'photos')
    .select(sql<null>`NULL`.as('reason'))
    .where(sql.ref('record.uploadState'), '=', 'failed')
    .limit(MAX_REJECTIONS_PER_TABLE)
    .execute();
  return (await Promise.all([...rejectedRecords, failedPhotos])).flat();
}
