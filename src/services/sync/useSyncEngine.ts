import { notifyManager, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { createRequiredContext } from '../../shared/utils/context';
import { getCurrentAccount, useRecordQuery } from '../records';
import type { Account } from './accounts.repository';
import type { SyncEngine } from './syncEngine';
import type { SyncActivity } from './syncSession';
import { getSyncSummary, type SyncSummary } from './syncSummary';

export const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncEngineContext');

export function useSyncActivity(): SyncActivity {
  const engine = useSyncEngine();
  // Renders in the same batch as the query results that the sync changed.
  const subscribe = useCallback(
    (listener: () => void) => engine.subscribe(notifyManager.batchCalls(listener)),
    [engine],
  );
  return useSyncExternalStore(subscribe, () => engine.getActivity());
}

/** The data keeps its identity while the account syncs, so it causes no render. */
export function useAccountQuery(): UseQueryResult<Account | null> {
  return useRecordQuery({
    queryKey: ['currentAccount'],
    tables: ['accounts'],
    async read(database) {
      const account = await getCurrentAccount(database);
      return account && { id: account.id, email: account.email };
    },
  });
}

export function useSyncSummaryQuery(): UseQueryResult<SyncSummary | null> {
  return useRecordQuery({
    queryKey: ['syncSummary'],
    tables: ['accounts', 'syncQueue', 'photos'],
    read: getSyncSummary,
  });
}
