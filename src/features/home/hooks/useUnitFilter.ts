import { useDeferredValue, useMemo, useState } from 'react';
import { belongsToClient, getClientNames } from '../../units';
import { createUnitSearch } from '../home.rules';
import type { UnitSummary } from '../home.types';

/** Fills the screen between the search field and the keyboard. */
const FIRST_RESULT_COUNT = 3;

export interface ClientFilter {
  /** The clients that have a unit matching the search, and the selected client. */
  clientNames: string[];
  selectedClient: string | null;
  selectClient(clientName: string | null): void;
}

interface UnitFilter extends ClientFilter {
  searchText: string;
  setSearchText(text: string): void;
  matchingUnits: UnitSummary[];
  clearFilter(): void;
}

/**
 * Returns the first of `units` at once. Below them, the previous results stay until a later
 * render, so a unit can occur twice and the list must key its cards by index.
 */
function useFirstResults(units: UnitSummary[]): UnitSummary[] {
  const previousUnits = useDeferredValue(units);
  return useMemo(
    () => [
      ...units.slice(0, FIRST_RESULT_COUNT),
      ...previousUnits.slice(FIRST_RESULT_COUNT, units.length),
    ],
    [units, previousUnits],
  );
}

export function useUnitFilter(units: UnitSummary[]): UnitFilter {
  const [searchText, setSearchText] = useState('');
  const [chosenClient, selectClient] = useState<string | null>(null);
  // The selection lapses when the client's last unit is deleted or reassigned.
  const selectedClient =
    chosenClient && units.some(unit => belongsToClient(unit, chosenClient)) ? chosenClient : null;

  const searchUnits = useMemo(() => createUnitSearch(units), [units]);
  const foundUnits = useMemo(() => searchUnits(searchText), [searchUnits, searchText]);
  const matchingUnits = useMemo(
    () =>
      selectedClient
        ? foundUnits.filter(unit => belongsToClient(unit, selectedClient))
        : foundUnits,
    [foundUnits, selectedClient],
  );
  // The chips follow the results.
  const deferredUnits = useDeferredValue(foundUnits);
  const clientNames = useMemo(
    () => getClientNames([{ clientName: selectedClient }, ...deferredUnits]),
    [deferredUnits, selectedClient],
  );

  return {
    clientNames,
    matchingUnits: useFirstResults(matchingUnits),
    searchText,
    setSearchText,
    selectedClient,
    selectClient,
    clearFilter() {
      setSearchText('');
      selectClient(null);
    },
  };
}
