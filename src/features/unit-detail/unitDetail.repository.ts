import type { Database } from '../../services/records';

const COUNTED_TABLES = [
  'plans',
  'audits',
  'burns',
  'trees',
  'waterObservations',
  'speciesEntries',
  'photos',
] as const;

interface TableCount {
  table: (typeof COUNTED_TABLES)[number];
  rowCount: number;
}

/** Counts the unit's records by table, and leaves out the tables that have none. */
export async function countUnitRecords(database: Database, unitId: string): Promise<TableCount[]> {
  const counts = await Promise.all(
    COUNTED_TABLES.map(async table => {
      const { rowCount } = await database
        .selectFrom(table)
        .select(({ fn }) => fn.countAll<number>().as('rowCount'))
        .where('unitId', '=', unitId)
        .where('deleted', '=', false)
        .executeTakeFirstOrThrow();
      return { table, rowCount };
    }),
  );
  return counts.filter(({ rowCount }) => rowCount > 0);
}
