import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { Plan, PlanFieldValue } from '../../services/records';
import { COMPASS_DIRECTIONS, type CompassDirection } from '../../shared/utils/compass.utils';
import type { ListRowValue, TemplateField } from './templates';

type OptionalFieldValue = PlanFieldValue | undefined;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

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

/** Returns null unless `text` is a calendar date such as "2027-03-01". */
export function parseDate(text: string): Date | null {
  const date = parseISO(text);
  return DATE_PATTERN.test(text) && isValid(date) ? date : null;
}

/** Parses the output of `formatDirections`, such as "N, NW". */
export function parseDirections(text: string): CompassDirection[] {
  return COMPASS_DIRECTIONS.filter(direction => text.split(', ').includes(direction));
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

/** The server does not know the templates, so a synced value may have any `PlanFieldValue` type. */
export function matchesFieldType(value: PlanFieldValue, field: TemplateField): boolean {
  switch (field.type) {
    case 'text':
      return typeof value === 'string';
    case 'number':
      return typeof value === 'number';
    case 'select':
      return field.options.some(option => option === value);
    case 'date':
      return typeof value === 'string' && parseDate(value) !== null;
    case 'directions':
      return (
        typeof value === 'string' && parseDirections(value).length === value.split(', ').length
      );
    case 'photo':
      return getPhotoId(value) !== null;
    case 'list':
      return (
        Array.isArray(value) &&
        value.filter(isRowFilled).every(row => field.columns.some(({ key }) => key in row))
      );
    default:
      // The other types are stored outside `Plan.fields`.
      return false;
  }
}

export function getPlanPhotoIds({ fields }: Pick<Plan, 'fields'>): string[] {
  return Object.values(fields).flatMap(value => getPhotoId(value) ?? []);
}
