import type { Plan } from '../../services/records';
import { getNumberValue, isValueFilled, matchesFieldType } from './fieldValues';
import { getRxLimits, type RxLimits } from './prescription/prescription.rules';
import {
  getPlanTemplate,
  listTemplateFields,
  type NumberTemplateField,
  type RxRangeTemplateField,
  type TemplateField,
  type TemplateSection,
} from './templates';

export type FieldIssue =
  | { kind: 'empty'; field: TemplateField }
  | { kind: 'empty_bound'; field: RxRangeTemplateField; bound: keyof RxLimits }
  | {
      kind: 'inverted';
      field: RxRangeTemplateField | NumberTemplateField;
      min: number;
      max: number;
    };

/** A reason that a Draft cannot be finalized. */
export type PlanIssue = FieldIssue & { section: TemplateSection };

export interface PlanProgress {
  filledCount: number;
  requiredCount: number;
}

export function hasFieldValue(plan: Plan, field: TemplateField): boolean {
  switch (field.type) {
    case 'rx_range':
      return Object.values(getRxLimits(plan, field.parameter)).some(bound => bound !== null);
    case 'rx_directions':
      return plan.rxWindDirs.length > 0;
    case 'rx_wind_height':
      return plan.rxWindHeight !== null;
    default: {
      const value = plan.fields[field.key];
      return isValueFilled(value) && matchesFieldType(value, field);
    }
  }
}

function findInversion(
  field: RxRangeTemplateField | NumberTemplateField,
  { min, max }: RxLimits,
): FieldIssue | null {
  return min !== null && max !== null && min > max ? { kind: 'inverted', field, min, max } : null;
}

export function findFieldIssue(plan: Plan, field: TemplateField): FieldIssue | null {
  if (!hasFieldValue(plan, field)) {
    return field.isOptional ? null : { kind: 'empty', field };
  }
  if (field.type === 'rx_range') {
    const limits = getRxLimits(plan, field.parameter);
    const bound = field.requiredBounds.find(requiredBound => limits[requiredBound] === null);
    return bound ? { kind: 'empty_bound', field, bound } : findInversion(field, limits);
  }
  if (field.type === 'number' && field.upperBoundKey) {
    return findInversion(field, {
      min: getNumberValue(plan.fields[field.key]),
      max: getNumberValue(plan.fields[field.upperBoundKey]),
    });
  }
  return null;
}

export function listSectionIssues(plan: Plan, section: TemplateSection): PlanIssue[] {
  return section.fields.flatMap(field => {
    const issue = findFieldIssue(plan, field);
    return issue ? { ...issue, section } : [];
  });
}

/** Lists every empty required field and inverted range, in the template's order. */
export function listPlanIssues(plan: Plan): PlanIssue[] {
  return getPlanTemplate(plan).sections.flatMap(section => listSectionIssues(plan, section));
}

export function calculatePlanProgress(plan: Plan): PlanProgress {
  const requiredFields = listTemplateFields(getPlanTemplate(plan)).filter(
    field => !field.isOptional,
  );
  return {
    filledCount: requiredFields.filter(field => !findFieldIssue(plan, field)).length,
    requiredCount: requiredFields.length,
  };
}
