import { i18n } from '../../i18n';
import type { UnitSnapshot } from '../../services/records';
import { getStateName } from './units.rules';

const COUNTY_DESIGNATOR = /\b(county|counties|co|parish|borough|city of|municipio|census area)\b/i;

function formatCounty(county: string, state: string | null): string {
  if (COUNTY_DESIGNATOR.test(county) || state === 'AK') {
    return county;
  }
  return i18n.t(state === 'LA' ? 'units:parishName' : 'units:countyName', { name: county });
}

/** Formats as "Boone County, MO". Returns "" if neither county nor state is set. */
export function formatUnitLocation({
  county,
  state,
}: Pick<UnitSnapshot, 'county' | 'state'>): string {
  if (!county) {
    return state ? getStateName(state) : '';
  }
  return [formatCounty(county, state), state].filter(Boolean).join(', ');
}
