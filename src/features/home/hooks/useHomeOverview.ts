import type { UseQueryResult } from '@tanstack/react-query';
import { useRecordQuery } from '../../../services/records';
import { useClock } from '../../../shared/utils/clock';
import { listOpenBurns, listUnitSummaries, sumAcresBurned } from '../home.repository';
import type { HomeOverview, OpenBurn } from '../home.types';

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const year = useClock().now().getFullYear();
  return useRecordQuery({
    queryKey: ['homeOverview', year],
    tables: ['units', 'audits', 'burns'],
    async read(database) {
      const [acresBurnedThisYear, units] = await Promise.all([
        sumAcresBurned(database, new Date(year, 0, 1)),
        listUnitSummaries(database),
      ]);
      return { units, acresBurnedThisYear };
    },
  });
}

/** Separate from the overview, so that a new log entry does not read every unit again. */
export function useOpenBurns(): OpenBurn[] {
  const { data } = useRecordQuery({
    queryKey: ['openBurns'],
    tables: ['units', 'burns', 'logEntries'],
    read: listOpenBurns,
  });
  return data ?? [];
}
