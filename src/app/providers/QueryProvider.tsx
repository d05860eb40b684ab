import {
  focusManager,
  notifyManager,
  QueryClient,
  QueryClientProvider,
  type Query,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useRecordStore, type TableName } from '../../services/records';

// The default, a zero timeout, delays each result by a frame on the phone.
notifyManager.setScheduler(notify => Promise.resolve().then(notify));

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause database queries while the phone is offline.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

async function refreshQueries(
  queryClient: QueryClient,
  changedTables: ReadonlySet<TableName>,
): Promise<void> {
  function readsChangedTable(query: Query): boolean {
    const tables = (query.meta?.tables ?? []) as TableName[];
    return tables.some(table => changedTables.has(table));
  }

  // Invalidation alone does not restart a first load, which may have read before this write.
  await queryClient.cancelQueries({ predicate: readsChangedTable });
  // A form reads its initial values once, so it must never mount with an outdated cached result.
  queryClient.removeQueries({ predicate: readsChangedTable, type: 'inactive' });
  // Reads share one connection, and the newest queries belong to the screen on top.
  const queries = queryClient.getQueryCache().findAll({ predicate: readsChangedTable }).reverse();
  for (const query of queries) {
    queryClient.invalidateQueries({ predicate: candidate => candidate === query });
  }
}

/** Caches query results, and runs a query again after each write to a table that it reads. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useRecordStore();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = store.subscribe(changedTables =>
      refreshQueries(queryClient, changedTables),
    );
    const appStateSubscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      queryClient.clear();
    };
  }, [store, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
