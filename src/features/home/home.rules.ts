import { toComparisonKey } from '../../shared/utils/text.utils';
import { formatUnitLocation, getStateName } from '../units';
import type { UnitSummary } from './home.types';

// Built on the first search and reused for each keystroke.
const searchKeyCache = new WeakMap<UnitSummary, string>();

function getSearchKey(unit: UnitSummary): string {
  let searchKey = searchKeyCache.get(unit);
  if (searchKey === undefined) {
    const stateName = unit.state && getStateName(unit.state);
    searchKey = toComparisonKey(
      [unit.name, formatUnitLocation(unit), stateName, unit.clientName].join(' '),
    );
    searchKeyCache.set(unit, searchKey);
  }
  return searchKey;
}

/** Returns the units whose name, county, state or client contains each word of `searchText`. */
export function searchUnits(units: UnitSummary[], searchText: string): UnitSummary[] {
  const words = toComparisonKey(searchText).split(/[ ,]/).filter(Boolean);
  return units.filter(unit => words.every(word => getSearchKey(unit).includes(word)));
}
