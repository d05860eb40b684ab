import { z } from 'zod';
import { MAX_ACRES } from '../../config/limits';
import { i18n } from '../../i18n';
import type { Unit } from '../../services/records';
import {
  createNameInput,
  createNumberInput,
  createTextInput,
  pointInput,
  requireInput,
} from '../../shared/forms';
import { formatCoordinates } from '../../shared/utils/coordinates.utils';
import { formatNumberInput } from '../../shared/utils/number.utils';
import { findStateCode, getStateName } from './units.rules';

const t = i18n.getFixedT(null, 'units');

const stateInput = createNameInput(t('state'))
  .refine(text => text === null || findStateCode(text) !== null, {
    error: issue => t('unknownState', { text: String(issue.input) }),
  })
  .transform(text => text && findStateCode(text));

export const unitFormSchema = z.object({
  name: requireInput(t('name'), createNameInput(t('name'))),
  acres: requireInput(
    t('acres'),
    createNumberInput({ label: t('acres'), min: 0, isMinExclusive: true, max: MAX_ACRES }),
  ),
  state: stateInput,
  county: createNameInput(t('county')),
  clientName: createNameInput(t('client')),
  notes: createTextInput(t('notes')),
  point: pointInput,
});

export type UnitFormInput = z.input<typeof unitFormSchema>;
export type UnitFormOutput = z.output<typeof unitFormSchema>;

export function getUnitFormInput(unit: Unit | null): UnitFormInput {
  return {
    name: unit?.name ?? '',
    acres: formatNumberInput(unit?.acres ?? null),
    state: unit?.state ? getStateName(unit.state) : '',
    county: unit?.county ?? '',
    clientName: unit?.clientName ?? '',
    notes: unit?.notes ?? '',
    point: unit ? formatCoordinates(unit) : '',
  };
}
