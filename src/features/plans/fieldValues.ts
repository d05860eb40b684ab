import type { Plan, PlanFieldValue } from '../../services/records';
import type { ListRowValue } from './templates';

type OptionalFieldValue = PlanFieldValue | undefined;

export function getTextValue(value: OptionalFieldValue): string | null {
  return typeof value === 'string' ? value : null;
}

export function getNumberValue(value: OptionalFieldValue): number | null {
  return typeof value === 'number' ? value : null;
}

export function getListRows(value: OptionalFieldValue): ListRowValue[] {
  return Array.isArray(value) ? value : [];
}

export function getPhotoId(value: OptionalFieldValue): string | null {
  return typeof value === 'object' && !Array.isArray(value) ? value.photoId : null;
}

export function isRowFilled(row: ListRowValue): boolean {
  return Object.values(row).some(isValueFilled);
}

/** Zero is filled. Blank text and a list of blank rows are not. */
export function isValueFilled(value: OptionalFieldValue): value is PlanFieldValue {
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  return Array.isArray(value) ? value.some(isRowFilled) : value !== undefined;
}

export function getPlanPhotoIds({ fields }: Pick<Plan, 'fields'>): string[] {
  return Object.values(fields).flatMap(value => getPhotoId(value) ?? []);
}
