import { states } from '../../i18n/locales/en';
import type { Unit, UnitSnapshot } from '../../services/records';
import { collapseWhitespace, compareNames, toComparisonKey } from '../../shared/utils/text.utils';

const STATE_NAMES: Record<string, string> = states;

/** Returns the postal code for a state's name or code in any case, or null if there is none. */
export function findStateCode(text: string): string | null {
  const key = toComparisonKey(text.replaceAll('.', ''));
  const match = Object.entries(STATE_NAMES).find(
    ([code, name]) => key === code.toLowerCase() || key === name.toLowerCase(),
  );
  return match?.[0] ?? null;
}

export function getStateName(code: string): string {
  return STATE_NAMES[code] ?? code;
}

/** Returns the names that start with `text`; none if it is empty or already names a state. */
export function suggestStateNames(text: string): string[] {
  const key = toComparisonKey(text);
  if (key === '' || findStateCode(text)) {
    return [];
  }
  return Object.values(STATE_NAMES).filter(name => name.toLowerCase().startsWith(key));
}

/** Names with equal keys are one client. Accents count: "Peña" and "Pena" may be two clients. */
function getClientKey(clientName: string): string {
  return collapseWhitespace(clientName).normalize('NFC').replace(/[‘’]/g, "'").toLowerCase();
}

export function belongsToClient(unit: Pick<Unit, 'clientName'>, clientName: string): boolean {
  return unit.clientName !== null && getClientKey(unit.clientName) === getClientKey(clientName);
}

/** Returns each client once, in its first spelling, sorted by name. */
export function getClientNames(units: Array<Pick<Unit, 'clientName'>>): string[] {
  const namesByKey = new Map<string, string>();
  for (const clientName of new Set(units.map(unit => unit.clientName))) {
    if (clientName !== null && !namesByKey.has(getClientKey(clientName))) {
      namesByKey.set(getClientKey(clientName), clientName);
    }
  }
  return [...namesByKey.values()].sort(compareNames);
}

export function createUnitSnapshot(unit: Unit): UnitSnapshot {
  const { name, state, county, acres, clientName, lat, lon } = unit;
  return { name, state, county, acres, clientName, lat, lon };
}
