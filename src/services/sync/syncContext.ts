import type { PlatformServices } from '../../shared/platform/platformServices';
import type { Clock } from '../../shared/utils/clock';
import type { ApiClient } from '../api/client';
import type { RecordStore, WriteContext } from '../records';

export interface SyncDependencies {
  store: RecordStore;
  apiClient: ApiClient;
  clock: Clock;
  services: Pick<PlatformServices, 'createWebSocket' | 'files' | 'keychain' | 'network'>;
}

/** The dependencies of work that belongs to one signed-in account. */
export interface SyncContext extends SyncDependencies {
  accountId: string;
  /** Aborted before the account or the token changes. Pass it to every request. */
  signal: AbortSignal;
}

/** Like `RecordStore.write`, but rejects if the session has ended, which drops a late response. */
export function writeInSession<Result>(
  { store, signal, accountId }: SyncContext,
  operation: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return store.write(context => {
    if (signal.aborted) {
      throw new Error(`the session of account ${accountId} has ended`);
    }
    return operation(context);
  });
}
