import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentAccount, useRecordQuery } from '../../../services/records';
import {
  useAccountQuery,
  useSyncActivity,
  useSyncEngine,
  useSyncSummaryQuery,
  type Account,
} from '../../../services/sync';
import type { IconName } from '../../../shared/components';
import { useIsOnline } from '../../../shared/platform/usePlatform';
import { UserFacingError } from '../../../shared/utils/errors';
import { formatNumber } from '../../../shared/utils/number.utils';
import type { Tone } from '../../../theme';
import { getSyncState, type SyncState } from '../auth.rules';

interface SyncStatus {
  state: SyncState;
  label: string;
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<SyncState, Pick<SyncStatus, 'icon' | 'tone'>> = {
  localOnly: { icon: 'phone-portrait', tone: 'neutral' },
  pending: { icon: 'cloud-upload', tone: 'yellow' },
  paused: { icon: 'pause-circle', tone: 'yellow' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  restoring: { icon: 'cloud-download', tone: 'blue' },
  synced: { icon: 'cloud-done', tone: 'green' },
};

/** Returns null while the user is local-only. */
export function useCurrentAccount(): Account | null {
  return useAccountQuery().data ?? null;
}

export function useIsRestoring(): boolean {
  const { data: isRestoring = false } = useRecordQuery(
    {
      queryKey: ['isRestoring'],
      tables: ['accounts'],
      read: async database => (await getCurrentAccount(database))?.isRestoring ?? false,
    },
    // The usual result then causes no second render of the unit list.
    { placeholderData: false },
  );
  return isRestoring;
}

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation('auth');
  const { data: summary = null } = useSyncSummaryQuery();
  const state = getSyncState(summary, useSyncActivity(), useIsOnline());
  const label = t(`status.${state}`, { value: formatNumber(summary?.pendingCount ?? 0, 0) });
  return { state, label, ...APPEARANCES[state] };
}

/** Returns a function that syncs, and rejects with the reason in the user's words if it cannot. */
export function useSyncNow(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const engine = useSyncEngine();
  return useCallback(async () => {
    if (!(await engine.syncNow())) {
      const isUnauthorized = engine.getActivity() === 'unauthorized';
      throw new UserFacingError(t(isUnauthorized ? 'errors.signInRequired' : 'errors.unreachable'));
    }
  }, [engine, t]);
}
