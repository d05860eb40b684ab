import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { useSyncNow } from '../../features/auth';
import { useApiClient } from '../../services/api/client';
import { useRecordStore } from '../../services/records';
import {
  createPurgeScheduler,
  SyncEngine,
  SyncEngineContext,
  useAccountQuery,
  useSyncSummaryQuery,
} from '../../services/sync';
import { RefreshContext } from '../../shared/components';
import { usePlatform } from '../../shared/platform/usePlatform';
import { useClock } from '../../shared/utils/clock';
import { LaunchScreen } from '../LaunchScreen';

function useRunningEngine(): SyncEngine {
  const store = useRecordStore();
  const apiClient = useApiClient();
  const clock = useClock();
  const services = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const dependencies = useMemo(
    () => ({ store, apiClient, clock, services }),
    [store, apiClient, clock, services],
  );
  const engine = useMemo(() => new SyncEngine(dependencies), [dependencies]);

  useEffect(() => {
    const abortController = new AbortController();
    const schedulePurge = createPurgeScheduler(dependencies, abortController.signal);
    engine.start().catch(showBoundary);
    schedulePurge();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        engine.syncNow();
        schedulePurge();
      } else if (appState === 'background') {
        // Timers stop in the background, so the last entry would wait until the app is opened again.
        engine.flushChanges();
      }
    });
    return () => {
      subscription.remove();
      abortController.abort();
      engine.stop();
    };
  }, [dependencies, engine, showBoundary]);

  return engine;
}

function AccountLoader({ children }: { children: ReactNode }): ReactElement {
  const { data: account, isPending: isAccountPending } = useAccountQuery();
  const { isPending: isSummaryPending } = useSyncSummaryQuery();
  const syncNow = useSyncNow();
  if (isAccountPending || isSummaryPending) {
    return <LaunchScreen />;
  }
  return <RefreshContext value={account ? syncNow : null}>{children}</RefreshContext>;
}

/** Runs sync and the purge, and renders `children` once it is known who is signed in. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <SyncEngineContext value={useRunningEngine()}>
      <AccountLoader>{children}</AccountLoader>
    </SyncEngineContext>
  );
}
