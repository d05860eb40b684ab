import type { UseQueryResult } from '@tanstack/react-query';
import { useRecordQuery, type Unit } from '../../../services/records';
import { formatAcres } from '../../../shared/utils/format.utils';
import { compareNames, joinDetails, toComparisonKey } from '../../../shared/utils/text.utils';
import { formatUnitLocation } from '../../units';
import { listOtherUnits } from '../plans.repository';

export interface UnitChoice extends Pick<Unit, 'id' | 'name'> {
  details: string;
  searchKey: string;
}

function createUnitChoice(unit: Unit): UnitChoice {
  const details = joinDetails([formatAcres(unit.acres), formatUnitLocation(unit), unit.clientName]);
  return {
    id: unit.id,
    name: unit.name,
    details,
    searchKey: toComparisonKey(`${unit.name} ${details}`),
  };
}

/** Returns every unit except `excludedUnitId`, sorted by name. */
export function useUnitChoices(excludedUnitId: string): UseQueryResult<UnitChoice[]> {
  return useRecordQuery({
    queryKey: ['planUnitChoices', excludedUnitId],
    tables: ['units'],
    async read(database) {
      const units = await listOtherUnits(database, excludedUnitId);
      return units.map(createUnitChoice).sort((left, right) => compareNames(left.name, right.name));
    },
  });
}
