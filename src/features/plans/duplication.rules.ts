import { MAX_NAME_LENGTH } from '../../config/limits';
import { i18n } from '../../i18n';
import type { Plan, PlanFieldValue, Unit } from '../../services/records';
import { countCodePoints, toComparisonKey } from '../../shared/utils/text.utils';
import { belongsToClient } from '../units';
import { createInitialFields } from './draft.rules';
import { getPhotoId, getTextValue, matchesFieldType } from './fieldValues';
import { getPlanContent, type PlanContent } from './plans.digest';
import { formatPlanTitle } from './plans.format';
import { getPlanTemplate, listTemplateFields, type TemplateField } from './templates';

/** A value of one of these types cannot name anyone. */
const STRUCTURED_FIELD_TYPES: Array<TemplateField['type']> = ['number', 'select', 'directions'];

/** The text fields that identify the burn manager, not the client or the site. */
const MANAGER_FIELD_KEYS = [
  'burn_manager_name',
  'burn_manager_address',
  'burn_manager_phone',
  'certification_number',
  'insurance_policy',
];

function containsAnyName(text: string, names: Array<string | null | undefined>): boolean {
  const searchedText = toComparisonKey(text);
  return names.some(name => name && searchedText.includes(toComparisonKey(name)));
}

/**
 * Units without a client are the user's own land. `plan` may date from an earlier client of
 * `sourceUnit`, so the client in its snapshot must match too.
 */
function hasSameClient(plan: Plan, sourceUnit: Unit, targetUnit: Unit): boolean {
  const clientNames = [
    sourceUnit.clientName,
    plan.unitSnapshot?.clientName ?? sourceUnit.clientName,
  ];
  return clientNames.every(clientName =>
    clientName === null ? targetUnit.clientName === null : belongsToClient(targetUnit, clientName),
  );
}

/** True if a manager field repeats the client's or the landowner's details. */
function isManagedByClient({ fields, unitSnapshot }: Plan, sourceUnit: Unit): boolean {
  const ownerDetails = [fields.owner_name, fields.owner_address, fields.owner_phone].map(
    getTextValue,
  );
  const managerText = MANAGER_FIELD_KEYS.map(key => getTextValue(fields[key])).join(' ');
  return containsAnyName(managerText, [
    sourceUnit.clientName,
    unitSnapshot?.clientName,
    ...ownerDetails,
  ]);
}

/**
 * Any free text or list may name a neighbor, and no search finds every name, so this allows only
 * the values that cannot.
 */
function isClientIndependent(
  field: TemplateField,
  value: PlanFieldValue,
  keepsManager: boolean,
): boolean {
  const isAllowed =
    STRUCTURED_FIELD_TYPES.includes(field.type) ||
    (keepsManager && MANAGER_FIELD_KEYS.includes(field.key));
  return isAllowed && !field.isClientSpecific && matchesFieldType(value, field);
}

/** Omits every photo, because photos are purged with their unit, and every field outside the template. */
function getReusableFields(plan: Plan, sourceUnit: Unit, isSameClient: boolean): Plan['fields'] {
  const keepsManager = !isManagedByClient(plan, sourceUnit);
  const entries = listTemplateFields(getPlanTemplate(plan)).flatMap(field => {
    const value = plan.fields[field.key];
    if (value === undefined || field.isUnitSpecific || getPhotoId(value) !== null) {
      return [];
    }
    return isSameClient || isClientIndependent(field, value, keepsManager)
      ? [[field.key, value]]
      : [];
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
  const isSameClient = hasSameClient(plan, sourceUnit, targetUnit);
  const keepsTitle =
    isSameClient && !containsAnyName(title, [sourceUnit.name, plan.unitSnapshot?.name]);
  return {
    ...content,
    unitId: targetUnit.id,
    title: keepsTitle ? plan.title : null,
    fields: {
      ...createInitialFields(getPlanTemplate(plan), targetUnit),
      ...getReusableFields(plan, sourceUnit, isSameClient),
    },
  };
}
