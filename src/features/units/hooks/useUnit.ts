import type { UseQueryResult } from '@tanstack/react-query';
import { useRecordQuery, type UnitRow, type RecordQuery } from '../../../services/records';
import { findUnit } from '../units.repository';

export function createUnitQuery(unitId: string): RecordQuery<UnitRow | null> {
  return {
    queryKey: ['unit', unitId],
    tables: ['units'],
    read: database => findUnit(database, unitId),
  };
}

/** The data is null if the unit is missing, deleted or another account's. */
export function useUnit(unitId: string): UseQueryResult<UnitRow | null> {
  return useRecordQuery(createUnitQuery(unitId));
}
