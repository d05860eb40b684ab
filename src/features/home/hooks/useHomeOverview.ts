import type { UseQueryResult } from '@tanstack/react-query';
import { useRecordQuery } from '../../../services/records';
import { useClock } from '../../../shared/utils/clock';
import { listOpenBurns, listUnitSummaries, sumAcresBurned } from '../home.repository';
import type { HomeOverview } from '../home.types';

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const year = useClock().now().getFullYear();
  return useRecordQuery({
    queryKey: ['homeOverview', year],
    tables: ['units', 'audits', 'burns'],
    read: async database => ({
      units: await listUnitSummaries(database),
      openBurns: await listOpenBurns(database),
      acresBurnedThisYear: await sumAcresBurned(database, new Date(year, 0, 1)),
    }),
  });
}
