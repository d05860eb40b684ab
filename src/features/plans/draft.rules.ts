import {
  serializeDigestContent,
  type Plan,
  type PlanFieldValue,
  type Prescription,
  type Unit,
} from '../../services/records';
import { formatCoordinates } from '../../shared/utils/coordinates.utils';
import { formatUnitLocation } from '../units';
import { isValueFilled } from './fieldValues';
import { listTemplateFields, type PlanTemplate, type PrefillSource } from './templates';

/** A null value clears the field. */
export type FieldChanges = Record<string, PlanFieldValue | null>;

/** The edited parts of a Draft. */
export interface DraftChanges extends Partial<Prescription> {
  title?: string | null;
  fields?: FieldChanges;
}

function omitEmptyFields(fields: FieldChanges): Plan['fields'] {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([key, value]) =>
      value !== null && isValueFilled(value) ? [[key, value]] : [],
    ),
  );
}

export function mergeDraftChanges(earlier: DraftChanges, later: DraftChanges): DraftChanges {
  return { ...earlier, ...later, fields: { ...earlier.fields, ...later.fields } };
}

export function applyDraftChanges(plan: Plan, changes: DraftChanges): Plan {
  return { ...plan, ...changes, fields: omitEmptyFields({ ...plan.fields, ...changes.fields }) };
}

function serializeValue(plan: Plan, key: string): string {
  return serializeDigestContent({ value: plan.fields[key] ?? plan[key as keyof Plan] });
}

export function listEditedKeys({ fields, ...columns }: DraftChanges): string[] {
  return Object.keys({ ...columns, ...fields });
}

/** Lists the columns and field keys of `savedChanges` whose value `plan` no longer has. */
export function listOverwrittenKeys(plan: Plan, savedChanges: DraftChanges): string[] {
  const expectedPlan = applyDraftChanges(plan, savedChanges);
  return listEditedKeys(savedChanges).filter(
    key => serializeValue(plan, key) !== serializeValue(expectedPlan, key),
  );
}

function getPrefilledFields(template: PlanTemplate, unit: Unit): Plan['fields'] {
  const values: Record<PrefillSource, PlanFieldValue | null> = {
    owner: unit.clientName,
    county: unit.county,
    location: [formatUnitLocation(unit), formatCoordinates(unit)].filter(Boolean).join('\n'),
    acres: unit.acres,
  };
  const entries = listTemplateFields(template).flatMap(({ key, prefill }) =>
    prefill ? [[key, values[prefill]]] : [],
  );
  return omitEmptyFields(Object.fromEntries(entries));
}

/** Returns the template's default lists and the values known from `unit`. */
export function createInitialFields(template: PlanTemplate, unit: Unit): Plan['fields'] {
  const defaultEntries = listTemplateFields(template).flatMap(field =>
    field.type === 'list' && field.defaultRows ? [[field.key, field.defaultRows]] : [],
  );
  return { ...Object.fromEntries(defaultEntries), ...getPrefilledFields(template, unit) };
}
