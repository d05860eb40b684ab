import type { UseQueryResult } from '@tanstack/react-query';
import { useRecordQuery, type Unit } from '../../../services/records';
import { compareNames, toComparisonKey } from '../../../shared/utils/text.utils';
import { formatUnitDetails } from '../plans.format';
import { listOtherUnits } from '../plans.repository';

export interface UnitChoice extends Pick<Unit, 'id' | 'name'> {
  details: string;
  searchKey: string;
}

function createUnitChoice(unit: Unit): UnitChoice {
  const details = formatUnitDetails(unit);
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
