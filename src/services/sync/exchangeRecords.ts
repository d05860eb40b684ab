import { getApiErrorCode } from '../api/client';
import { getCurrentAccount } from '../records';
import { clearServerHistory, startResend } from './accounts.repository';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { writeInSession, type SyncContext } from './syncContext';
import { applyTombstones } from './tombstones';

interface ExchangeOptions {
  includesRejected: boolean;
  onHistoryLost?(): void;
}

/** Pushes and then pulls. If the server has lost records that it acknowledged, it resends them all. */
export async function exchangeRecords(
  sync: SyncContext,
  { includesRejected, onHistoryLost }: ExchangeOptions,
): Promise<void> {
  async function syncChanges(): Promise<void> {
    await pushChanges(sync, includesRejected);
    await pullChanges(sync);
    await applyTombstones(sync);
  }

  try {
    await syncChanges();
  } catch (error) {
    if (getApiErrorCode(error) !== 'history_lost') {
      throw error;
    }
    onHistoryLost?.();
    await writeInSession(sync, async context => {
      await startResend(context, sync.accountId);
      await clearServerHistory(context, sync.accountId);
    });
    await syncChanges();
  }

  // The device is up to date here, so this resend changes only what the server has lost.
  const account = await getCurrentAccount(sync.store.database);
  if (account?.needsResend && account.checkpoint) {
    await writeInSession(sync, context => startResend(context, sync.accountId));
    await syncChanges();
  }
}
