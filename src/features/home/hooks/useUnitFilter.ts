import { useDeferredValue, useMemo, useState } from 'react';
import { belongsToClient, getClientNames } from '../../units';
import { searchUnits } from '../home.rules';
import type { UnitSummary } from '../home.types';

export interface UnitFilter {
  searchText: string;
  setSearchText(text: string): void;
  /** The clients that have a unit matching the search, and the selected client. */
  clientNames: string[];
  selectedClient: string | null;
  selectClient(clientName: string | null): void;
  matchingUnits: UnitSummary[];
  clearFilter(): void;
}

export function useUnitFilter(units: UnitSummary[]): UnitFilter {
  const [searchText, setSearchText] = useState('');
  const [chosenClient, selectClient] = useState<string | null>(null);
  // The selection lapses when the client's last unit is deleted or reassigned.
  const selectedClient =
    chosenClient && units.some(unit => belongsToClient(unit, chosenClient)) ? chosenClient : null;

  // The field shows each keystroke at once, and the list follows.
  const deferredText = useDeferredValue(searchText);
  const results = useMemo(() => {
    const foundUnits = searchUnits(units, deferredText);
    return {
      clientNames: getClientNames([{ clientName: selectedClient }, ...foundUnits]),
      matchingUnits: selectedClient
        ? foundUnits.filter(unit => belongsToClient(unit, selectedClient))
        : foundUnits,
    };
  }, [units, deferredText, selectedClient]);

  return {
    ...results,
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
