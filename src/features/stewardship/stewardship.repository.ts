import {
  selectVisibleUnits,
  type Database,
  type RecordRows,
  type SpeciesEntry,
  type Tree,
  type WaterObservation,
} from '../../services/records';
import { groupBySpecies } from './trees.rules';

export const STEWARDSHIP_TABLES = ['trees', 'waterObservations', 'speciesEntries'] as const;
export type StewardshipTable = (typeof STEWARDSHIP_TABLES)[number];

/** Returns the unit's records that are not deleted, most recently observed first. */
export async function listStewardshipRecords<Table extends StewardshipTable>(
  database: Database,
  table: Table,
  unitId: string,
): Promise<Array<RecordRows[Table]>> {
  const rows: unknown[] = await database
    .selectFrom<StewardshipTable>(table)
    .selectAll()
    .where('unitId', '=', unitId)
    .where('deleted', '=', false)
    .orderBy('observedAt', 'desc')
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows as Array<RecordRows[Table]>;
}

export function listTrees(database: Database, unitId: string): Promise<Tree[]> {
  return listStewardshipRecords(database, 'trees', unitId);
}

export function listWaterObservations(
  database: Database,
  unitId: string,
): Promise<WaterObservation[]> {
  return listStewardshipRecords(database, 'waterObservations', unitId);
}

export function listSpeciesEntries(database: Database, unitId: string): Promise<SpeciesEntry[]> {
  return listStewardshipRecords(database, 'speciesEntries', unitId);
}

/** Returns each tree species of the visible units once, most recently used first. */
export async function listTreeSpecies(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('trees')
    .select('species')
    .where('deleted', '=', false)
    .where('unitId', 'in', selectVisibleUnits(database).select('units.id'))
    .groupBy('species')
    .orderBy(({ fn }) => fn.max('updatedAt'), 'desc')
    .execute();
  return groupBySpecies(rows).map(({ species }) => species);
}
