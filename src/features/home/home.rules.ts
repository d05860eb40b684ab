import { toComparisonKey } from '../../shared/utils/text.utils';
import { formatUnitLocation, getStateName } from '../units';
import type { UnitSummary } from './home.types';

export type UnitSearch = (searchText: string) => UnitSummary[];

function createSearchKeys(units: UnitSummary[]): string[] {
  // Many units share a county, and formatting one is most of the cost of a key.
  const locationTexts = new Map<string, string>();
  return units.map(({ name, county, state, clientName }) => {
    const locationId = `${state} ${county}`;
    const locationText =
      locationTexts.get(locationId) ??
      [formatUnitLocation({ county, state }), state && getStateName(state)].join(' ');
    locationTexts.set(locationId, locationText);
    return toComparisonKey([name, locationText, clientName].join(' '));
  });
}

/** Returns a function that finds the units whose name, county, state or client has each word. */
export function createUnitSearch(units: UnitSummary[]): UnitSearch {
  const searchKeys = createSearchKeys(units);
  return searchText => {
    const words = toComparisonKey(searchText).split(/[ ,]/).filter(Boolean);
    return units.filter((_, index) => words.every(word => searchKeys[index]?.includes(word)));
  };
}
