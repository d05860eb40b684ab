import { selectVisibleUnits, type Database } from '../../services/records';
import { compareNames } from '../../shared/utils/text.utils';
import { FIRE_KINDS, hasCurrentEntry } from '../burns';
import type { OpenBurn, UnitSummary } from './home.types';

const OPEN_STATUSES = ['active', 'mopup'] as const;

/** Returns every visible unit with its latest audit and burn, sorted by name. */
export async function listUnitSummaries(database: Database): Promise<UnitSummary[]> {
  const units = await selectVisibleUnits(database)
    .select(['id', 'name', 'state', 'county', 'acres', 'clientName'])
    .select(({ selectFrom }) => [
      selectFrom('audits')
        .select('rating')
        .whereRef('audits.unitId', '=', 'units.id')
        .orderBy('auditedAt', 'desc')
        .limit(1)
        .as('lastRating'),
      selectFrom('burns')
        .select('startedAt')
        .whereRef('burns.unitId', '=', 'units.id')
        .where('status', '=', 'complete')
        .orderBy('startedAt', 'desc')
        .limit(1)
        .as('lastBurnedAt'),
    ])
    .execute();
  return units.sort((left, right) => compareNames(left.name, right.name));
}

/** Returns the burns that are Active or in Mop-up, newest first. */
export async function listOpenBurns(database: Database): Promise<OpenBurn[]> {
  const burns = await selectVisibleUnits(database)
    .innerJoin('burns', 'burns.unitId', 'units.id')
    .select(['burns.id', 'burns.unitId', 'units.name as unitName', 'status', 'startedAt'])
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('startedAt', 'desc')
    .$narrowType<{ status: (typeof OPEN_STATUSES)[number] }>()
    .execute();
  return Promise.all(
    burns.map(async (burn): Promise<OpenBurn> => {
      const isLit =
        burn.status === 'mopup' || (await hasCurrentEntry(database, burn.id, FIRE_KINDS));
      return isLit ? burn : { ...burn, status: 'unlit' };
    }),
  );
}

/** Sums the acres of the Complete burns that started at or after `since`. */
export async function sumAcresBurned(database: Database, since: Date): Promise<number> {
  const { totalAcres } = await selectVisibleUnits(database)
    .innerJoin('burns', 'burns.unitId', 'units.id')
    .select(({ fn }) => fn.sum<number | null>('acresBurned').as('totalAcres'))
    .where('status', '=', 'complete')
    .where('startedAt', '>=', since.toISOString())
    .executeTakeFirstOrThrow();
  return totalAcres ?? 0;
}
