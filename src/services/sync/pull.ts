import { fetchChanges, type PullPage } from '../api/endpoints/sync.api';
import type { TableName, WriteContext } from '../records';
import { attachQueueItems, getAccount } from './accounts.repository';
import { enqueueLostLocks } from './lostLocks';
import { storeServerVersions } from './serverVersions';
import { writeInSession, type SyncContext } from './syncContext';

/** During a pull of many pages, the screens query again at most this often. */
const REFRESH_INTERVAL_MS = 2_000;

async function saveProgress(
  { transaction, now, changedTables }: WriteContext,
  accountId: string,
  { changes, cursor, checkpoint, hasMore }: PullPage,
): Promise<void> {
  await transaction
    .updateTable('accounts')
    .set(builder =>
      hasMore
        ? { cursor, checkpoint, pulledCount: builder('pulledCount', '+', changes.length) }
        : { cursor, checkpoint, pulledCount: 0, isRestoring: false, lastSyncedAt: now },
    )
    .where('id', '=', accountId)
    .execute();
  changedTables.add('accounts');
}

/** Stores `page` with its cursor. `deferredTables` collects the changes in place of the listeners. */
function storePage(
  sync: SyncContext,
  page: PullPage,
  deferredTables?: Set<TableName>,
): Promise<void> {
  return writeInSession(sync, async context => {
    const changedTables = deferredTables ?? context.changedTables;
    await enqueueLostLocks(context, page.changes);
    await storeServerVersions({ ...context, changedTables }, sync.accountId, page.changes);
    await saveProgress(context, sync.accountId, page);
    if (page.changes.some(change => change.table === 'units')) {
      // A write that finished after sign-out removed its unit has a queue item without an owner.
      await attachQueueItems(context, sync.accountId);
    }
  });
}

/** Stores every version after the account's cursor. The next page downloads while one is stored. */
export async function pullChanges(sync: SyncContext): Promise<void> {
  const { store, apiClient, clock, signal } = sync;
  const deferredTables = new Set<TableName>();
  let refreshedAtMs = -Infinity;

  async function refreshScreens(): Promise<void> {
    if (deferredTables.size > 0) {
      await writeInSession(sync, async context =>
        deferredTables.forEach(table => context.changedTables.add(table)),
      );
      deferredTables.clear();
      refreshedAtMs = clock.now().getTime();
    }
  }

  const account = await getAccount(store.database, sync.accountId);
  let page = await fetchChanges(apiClient, account, signal);
  try {
    while (page.hasMore) {
      const nextPage = fetchChanges(apiClient, page, signal);
      // The failure is thrown below, after the current page is stored.
      nextPage.catch(() => {});
      await storePage(sync, page, deferredTables);
      if (clock.now().getTime() - refreshedAtMs >= REFRESH_INTERVAL_MS) {
        await refreshScreens();
      }
      page = await nextPage;
    }
  } finally {
    await refreshScreens();
  }
  await storePage(sync, page);
}
