import { MAX_NAME_LENGTH } from '../../config/limits';
import { i18n } from '../../i18n';
import {
  serializeDigestContent,
  type Plan,
  type PlanFieldValue,
  type Prescription,
  type Unit,
} from '../../services/records';
import { formatCoordinates } from '../../shared/utils/coordinates.utils';
import { countCodePoints, toComparisonKey } from '../../shared/utils/text.utils';
import { belongsToClient, formatUnitLocation } from '../units';
import { getListRows, getPhotoId, getTextValue, isValueFilled } from './fieldValues';
import { getPlanContent, type PlanContent } from './plans.digest';
import { formatPlanTitle } from './plans.format';
import {
  getPlanTemplate,
  listTemplateFields,
  type PlanTemplate,
  type PrefillSource,
} from './templates';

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

function containsAnyName(value: PlanFieldValue, names: Array<string | null | undefined>): boolean {
  const texts = [getTextValue(value), ...getListRows(value).flatMap(row => Object.values(row))];
  const searchedText = toComparisonKey(texts.join(' '));
  return names.some(name => name && searchedText.includes(toComparisonKey(name)));
}

/** Units without a client are the user's own land. */
function hasSameClient({ clientName }: Unit, otherUnit: Unit): boolean {
  return clientName === null
    ? otherUnit.clientName === null
    : belongsToClient(otherUnit, clientName);
}

/** Omits every photo, because photos are purged with their unit, and every field outside the template. */
function getReusableFields(plan: Plan, sourceUnit: Unit, targetUnit: Unit): Plan['fields'] {
  const isSameClient = hasSameClient(sourceUnit, targetUnit);
  const clientNames = [sourceUnit.clientName, plan.unitSnapshot?.clientName];
  const entries = listTemplateFields(getPlanTemplate(plan)).flatMap(field => {
    const value = plan.fields[field.key];
    if (value === undefined || field.isUnitSpecific || getPhotoId(value) !== null) {
      return [];
    }
    const isPrivate = field.isClientSpecific || containsAnyName(value, clientNames);
    return isPrivate && !isSameClient ? [] : [[field.key, value]];
  });
  return Object.fromEntries(entries);
}

/** Returns the content of a duplicate of `plan`, without the values that do not apply to `targetUnit`. */
export function createDuplicateContent(
  plan: Plan,
  sourceUnit: Unit,
  targetUnit: Unit,
): PlanContent {
  const content = getPlanContent(plan);
  const title = formatPlanTitle(plan);
  if (targetUnit.id === sourceUnit.id) {
    const copyTitle = i18n.t('plans:copyTitle', { title });
    return { ...content, title: countCodePoints(copyTitle) > MAX_NAME_LENGTH ? title : copyTitle };
  }
  const keepsTitle =
    hasSameClient(sourceUnit, targetUnit) &&
    !containsAnyName(title, [sourceUnit.name, plan.unitSnapshot?.name]);
  return {
    ...content,
    unitId: targetUnit.id,
    title: keepsTitle ? plan.title : null,
    fields: {
      ...getReusableFields(plan, sourceUnit, targetUnit),
      ...getPrefilledFields(getPlanTemplate(plan), targetUnit),
    },
  };
}
