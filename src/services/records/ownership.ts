import type { SelectQueryBuilder } from 'kysely';
import type { AccountRow, Database, Tables } from '../database/tables';

/** Returns the signed-in account, or null while the user is local-only. */
export async function getCurrentAccount(database: Database): Promise<AccountRow | null> {
  const account = await database
    .selectFrom('accounts')
    .selectAll()
    .where('isCurrent', '=', true)
    .executeTakeFirst();
  return account ?? null;
}

/** Selects the current account's units, or the local-only units, including deleted ones. */
export function selectOwnedUnits(database: Database): SelectQueryBuilder<Tables, 'units', {}> {
  const currentAccountId = database
    .selectFrom('accounts')
    .select('accounts.id')
    .where('isCurrent', '=', true);
  return database.selectFrom('units').where('units.ownerId', 'is', currentAccountId);
}

/**
 * Selects the units that the user may see. Every query that spans units must filter by this,
 * because the database also holds deleted units and other accounts' unsynced records.
 */
export function selectVisibleUnits(database: Database): SelectQueryBuilder<Tables, 'units', {}> {
  return selectOwnedUnits(database).where('units.deleted', '=', false);
}
