import type { UseQueryResult } from '@tanstack/react-query';
import { useRecordQuery, type UnitRow } from '../../../services/records';
import { findUnit } from '../units.repository';

/** The data is null if the unit is missing, deleted or another account's. */
export function useUnit(unitId: string): UseQueryResult<UnitRow | null> {
  return useRecordQuery({
    queryKey: ['unit', unitId],
    tables: ['units'],
    read: database => findUnit(database, unitId),
  });
}
