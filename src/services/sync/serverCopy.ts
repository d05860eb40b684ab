import { SIGN_OUT_TIMEOUT_MS } from '../api/endpoints/auth.api';
import { verifyCheckpoint } from '../api/endpoints/sync.api';
import { listLostPhotoIds } from '../photos/photoQueue';
import { getCurrentAccount } from '../records';
import type { SyncContext } from './syncContext';

/** Resolves to whether the server confirms that it has every record and photo that is not pending. */
export async function confirmServerCopy(sync: SyncContext): Promise<boolean> {
  const account = await getCurrentAccount(sync.store.database);
  if (!account?.checkpoint || account.needsResend) {
    return false;
  }
  try {
    await verifyCheckpoint(sync.apiClient, account.checkpoint);
    return (await listLostPhotoIds(sync, SIGN_OUT_TIMEOUT_MS)).length === 0;
  } catch {
    return false;
  }
}
