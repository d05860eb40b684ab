import { useRecordPrefetch, useRecordQuery } from '../../../services/records';
import { useAppNavigation, type ScreenLink } from '../../../shared/navigation/routes';
import { createBurnQuery } from './useBurns';
import { createProgressQuery, createTimelineQuery } from './useTimeline';

export function useBurnLink(burnId: string): ScreenLink {
  const navigation = useAppNavigation();
  const prefetchQuery = useRecordPrefetch();
  return {
    onPressIn() {
      prefetchQuery(createBurnQuery(burnId));
      prefetchQuery(createProgressQuery(burnId));
      prefetchQuery(createTimelineQuery(burnId));
    },
    onPress: () => navigation.navigate('BurnLog', { burnId }),
  };
}

/** Keeps the data of the log's header cached, so that the log opens without waiting for a read. */
export function useBurnPreload(burnId: string): void {
  useRecordQuery(createBurnQuery(burnId));
  useRecordQuery(createProgressQuery(burnId));
}
