import { useDeferredValue, useMemo, useState } from 'react';
import { belongsToClient, getClientNames } from '../../units';
import { createUnitSearch, type UnitSearch } from '../home.rules';
import type { UnitSummary } from '../home.types';

/** Fills the screen below the search field. */
const FIRST_RESULT_COUNT = 5;

interface Criteria {
  searchText: string;
  clientName: string | null;
}

const NO_CRITERIA: Criteria = { searchText: '', clientName: null };

interface FilterResults {
  /** The clients that have a unit matching the search, and the selected client. */
  clientNames: string[];
  selectedClient: string | null;
  matchingUnits: UnitSummary[];
}

export interface UnitFilter extends FilterResults {
  searchText: string;
  setSearchText(text: string): void;
  selectClient(clientName: string | null): void;
  clearFilter(): void;
}

function filterUnits(
  units: UnitSummary[],
  searchUnits: UnitSearch,
  { searchText, clientName }: Criteria,
): FilterResults {
  // The selection lapses when the client's last unit is deleted or reassigned.
  const selectedClient =
    clientName && units.some(unit => belongsToClient(unit, clientName)) ? clientName : null;
  const foundUnits = searchUnits(searchText);
  return {
    clientNames: getClientNames([{ clientName: selectedClient }, ...foundUnits]),
    selectedClient,
    matchingUnits: selectedClient
      ? foundUnits.filter(unit => belongsToClient(unit, selectedClient))
      : foundUnits,
  };
}

export function useUnitFilter(units: UnitSummary[]): UnitFilter {
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const searchUnits = useMemo(() => createUnitSearch(units), [units]);
  const { matchingUnits, ...clients } = useMemo(
    () => filterUnits(units, searchUnits, criteria),
    [units, searchUnits, criteria],
  );
  // The first results render with the keystroke, and the others after it.
  const isCriteriaNew = useDeferredValue(criteria) !== criteria;
  return {
    ...clients,
    matchingUnits: isCriteriaNew ? matchingUnits.slice(0, FIRST_RESULT_COUNT) : matchingUnits,
    searchText: criteria.searchText,
    setSearchText: searchText => setCriteria({ ...criteria, searchText }),
    selectClient: clientName => setCriteria({ ...criteria, clientName }),
    clearFilter: () => setCriteria(NO_CRITERIA),
  };
}
