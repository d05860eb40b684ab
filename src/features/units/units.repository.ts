import {
  getCurrentAccount,
  insertRecord,
  selectVisibleUnits,
  type Database,
  type NewRecord,
  type UnitRow,
  type WriteContext,
} from '../../services/records';
import { compareNames } from '../../shared/utils/text.utils';
import { belongsToClient, getClientNames } from './units.rules';

/** Returns null if the unit is missing, deleted or another account's. */
export async function findUnit(database: Database, unitId: string): Promise<UnitRow | null> {
  const unit = await selectVisibleUnits(database)
    .selectAll()
    .where('id', '=', unitId)
    .executeTakeFirst();
  return unit ?? null;
}

export async function listClientNames(database: Database): Promise<string[]> {
  return getClientNames(
    await selectVisibleUnits(database).select('clientName').distinct().execute(),
  );
}

/** Returns the client's units, sorted by name. */
export async function listClientUnits(database: Database, clientName: string): Promise<UnitRow[]> {
  const units = await selectVisibleUnits(database).selectAll().execute();
  return units
    .filter(unit => belongsToClient(unit, clientName))
    .sort((left, right) => compareNames(left.name, right.name));
}

export async function createUnit(
  context: WriteContext,
  content: Omit<NewRecord<'units'>, 'ownerId'>,
): Promise<UnitRow> {
  const account = await getCurrentAccount(context.transaction);
  return insertRecord(context, 'units', { ...content, ownerId: account?.id });
}
