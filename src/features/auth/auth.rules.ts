import type { SyncActivity, SyncSummary } from '../../services/sync';

export type SyncState = 'localOnly' | 'pending' | 'paused' | 'offline' | 'restoring' | 'synced';

export function getSyncState(
  summary: SyncSummary | null,
  activity: SyncActivity,
  isOnline: boolean,
): SyncState {
  if (!summary) {
    return 'localOnly';
  }
  if (summary.pendingCount > 0) {
    return 'pending';
  }
  if (activity === 'unauthorized') {
    return 'paused';
  }
  if (!isOnline || activity === 'failed') {
    return 'offline';
  }
  return summary.account.isRestoring ? 'restoring' : 'synced';
}
