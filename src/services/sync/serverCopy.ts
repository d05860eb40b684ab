import { verifyCheckpoint } from '../api/endpoints/sync.api';
import { enqueueLostPhotos } from '../photos/photoQueue';
import { getCurrentAccount } from '../records';
import type { SyncContext } from './syncContext';

/**
 * Resolves to whether the server confirms that it has every record and photo of this device that is
 * not pending. A photo whose file the server has lost becomes pending.
 */
export async function confirmServerCopy(sync: SyncContext): Promise<boolean> {
  const account = await getCurrentAccount(sync.store.database);
  if (!account?.checkpoint || account.needsResend) {
    return false;
  }
  try {
    await verifyCheckpoint(sync.apiClient, account.checkpoint);
    await enqueueLostPhotos(sync);
    return true;
  } catch {
    return false;
  }
}
