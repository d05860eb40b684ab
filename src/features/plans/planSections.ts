import { i18n } from '../../i18n';
import type { Plan, PlanFieldValue } from '../../services/records';
import { formatMeasurement, type UnitPreferences } from '../../shared/preferences/unitPreferences';
import { formatInstant } from '../../shared/utils/date.utils';
import { formatNumber } from '../../shared/utils/number.utils';
import { isRowFilled, isValueFilled, parseDate } from './fieldValues';
import { getFieldUnit } from './plans.format';
import { formatPrescriptionRows, type PrescriptionRow } from './prescription/prescription.format';
import {
  getPlanTemplate,
  listTemplateFields,
  type ListRowValue,
  type TemplateField,
  type TemplateSection,
} from './templates';

type ItemContent =
  | { type: 'text'; text: string }
  | { type: 'table'; columns: string[]; rows: string[][]; isOrdered: boolean }
  | { type: 'photo'; photoId: string };

type FieldItem = ItemContent & { key: string; label: string };
export type PlanItem =
  | FieldItem
  | { type: 'prescription'; key: string; label: string; rows: PrescriptionRow[] };

export interface PlanSection {
  key: string;
  /** Counts from 1. In an NWCG plan it is the element number. */
  number: number;
  title: string;
  items: PlanItem[];
}

const STORED_DECIMALS = 4;
const CONVERTED_DECIMALS = 1;

/** Formats "holding_plan" as "Holding plan". */
function formatKeyAsLabel(key: string): string {
  return key.charAt(0).toUpperCase() + key.slice(1).replaceAll('_', ' ');
}

function buildTable(rows: ListRowValue[], field: TemplateField | undefined): ItemContent {
  const listField = field?.type === 'list' ? field : undefined;
  const labelsByKey = new Map(listField?.columns.map(({ key, label }) => [key, label]));
  const columnKeys = [
    ...new Set([...labelsByKey.keys(), ...rows.flatMap(row => Object.keys(row)).sort()]),
  ];
  return {
    type: 'table',
    columns: columnKeys.map(key => labelsByKey.get(key) ?? formatKeyAsLabel(key)),
    rows: rows
      .filter(isRowFilled)
      .map(row => new Map(Object.entries(row)))
      .map(cells => columnKeys.map(key => cells.get(key) ?? '')),
    isOrdered: listField?.kind === 'steps',
  };
}

function formatScalar(
  value: string | number,
  field: TemplateField | undefined,
  preferences: UnitPreferences,
): string {
  if (typeof value === 'string') {
    const date = field?.type === 'date' && parseDate(value);
    return date ? formatInstant(date, 'date') : value;
  }
  const unit = field?.type === 'number' ? getFieldUnit(field, preferences) : undefined;
  const decimals = unit === preferences.speed ? CONVERTED_DECIMALS : STORED_DECIMALS;
  return unit ? formatMeasurement(value, unit, decimals) : formatNumber(value, decimals);
}

/** The stored value selects the item type, so a value that does not match `field` is still shown. */
function buildContent(
  value: PlanFieldValue,
  field: TemplateField | undefined,
  preferences: UnitPreferences,
): ItemContent {
  if (Array.isArray(value)) {
    return buildTable(value, field);
  }
  return typeof value === 'object'
    ? { type: 'photo', photoId: value.photoId }
    : { type: 'text', text: formatScalar(value, field, preferences) };
}

/** Returns one item, or none if the field is empty. */
export function buildFieldItems(
  plan: Plan,
  key: string,
  preferences: UnitPreferences,
  field?: TemplateField,
): FieldItem[] {
  const value = plan.fields[key];
  const label = field?.label ?? formatKeyAsLabel(key);
  return isValueFilled(value) ? [{ key, label, ...buildContent(value, field, preferences) }] : [];
}

function buildSectionItems(
  plan: Plan,
  section: TemplateSection,
  preferences: UnitPreferences,
): PlanItem[] {
  const firstRxField = section.fields.find(field => field.type === 'rx_range');
  return section.fields.flatMap((field): PlanItem[] => {
    const fieldItems = buildFieldItems(plan, field.key, preferences, field);
    const rows = field === firstRxField ? formatPrescriptionRows(plan, preferences) : [];
    return rows.length > 0
      ? [
          { type: 'prescription', key: 'prescription', label: i18n.t('prescription:title'), rows },
          ...fieldItems,
        ]
      : fieldItems;
  });
}

/**
 * Returns every section of the plan's template with its filled fields, ready to display. Stored
 * fields that the template lacks follow in one more section.
 */
export function buildPlanSections(plan: Plan, preferences: UnitPreferences): PlanSection[] {
  const template = getPlanTemplate(plan);
  const sections = template.sections.map(section => ({
    key: section.key,
    title: section.title,
    items: buildSectionItems(plan, section, preferences),
  }));
  const templateKeys = new Set(listTemplateFields(template).map(field => field.key));
  const otherItems = Object.keys(plan.fields)
    .filter(key => !templateKeys.has(key))
    .sort()
    .flatMap(key => buildFieldItems(plan, key, preferences));
  if (otherItems.length > 0) {
    sections.push({ key: 'other', title: i18n.t('plans:otherDetails'), items: otherItems });
  }
  return sections.map((section, sectionIndex) => ({ ...section, number: sectionIndex + 1 }));
}
