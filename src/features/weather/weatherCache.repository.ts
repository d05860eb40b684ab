import type { Database, WriteContext } from '../../services/records';

/** An observation, a forecast and alerts for 50 locations: about 2 MB. */
export const MAX_CACHE_ENTRY_COUNT = 150;

export interface CacheEntry<Data> {
  data: Data;
  fetchedAt: string;
}

export async function findCacheEntry<Data>(
  database: Database,
  key: string,
): Promise<CacheEntry<Data> | null> {
  const row = await database
    .selectFrom('weatherCache')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? { data: JSON.parse(row.json), fetchedAt: row.fetchedAt } : null;
}

/** Stores `entry`, and evicts the least recently fetched entries beyond the maximum count. */
export async function saveCacheEntry(
  { transaction, changedTables }: WriteContext,
  key: string,
  { data, fetchedAt }: CacheEntry<unknown>,
): Promise<void> {
  const values = { json: JSON.stringify(data), fetchedAt };
  await transaction
    .insertInto('weatherCache')
    .values({ key, ...values })
    .onConflict(conflict => conflict.column('key').doUpdateSet(values))
    .execute();
  const retainedKeys = transaction
    .selectFrom('weatherCache')
    .select('key')
    .orderBy('fetchedAt', 'desc')
    .limit(MAX_CACHE_ENTRY_COUNT);
  await transaction.deleteFrom('weatherCache').where('key', 'not in', retainedKeys).execute();
  changedTables.add('weatherCache');
}
