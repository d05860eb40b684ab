import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../../i18n';
import type { Plan, UnitSnapshot } from '../../services/records';
import {
  FEET,
  PERCENT,
  type DisplayUnit,
  type UnitPreferences,
} from '../../shared/preferences/unitPreferences';
import { formatInstant } from '../../shared/utils/date.utils';
import { formatAcres } from '../../shared/utils/format.utils';
import { joinDetails } from '../../shared/utils/text.utils';
import { formatUnitLocation } from '../units';
import type { FieldIssue } from './finalization.rules';
import { formatDistinctValues, getRxUnit } from './prescription/prescription.format';
import type { RxLimits } from './prescription/prescription.rules';
import type {
  NumberTemplateField,
  PlanTemplate,
  RxRangeTemplateField,
  SignatureRole,
} from './templates';

const t = i18n.getFixedT(null, 'plans');

export function formatPlanTitle({ title }: Pick<Plan, 'title'>): string {
  return title || t('defaultTitle');
}

export function formatPlanStatus(status: Plan['status']): string {
  return t(`statuses.${status}`);
}

export function formatSectionTitle(template: PlanTemplate, number: number, title: string): string {
  return template.hasNumberedSections ? t('sections.numberedTitle', { number, title }) : title;
}

function formatRecentDate(instant: string, now: Date): string {
  switch (differenceInCalendarDays(now, instant)) {
    case 0:
      return t('card.today');
    case 1:
      return t('card.yesterday');
    default:
      return formatInstant(instant, isSameYear(now, instant) ? 'monthDay' : 'monthYear');
  }
}

/** Formats as "edited yesterday", "finalized Jan 6" or "used for 1 burn". */
export function formatPlanActivity(plan: Plan, burnCount: number, now: Date): string {
  if (plan.status === 'archived' && burnCount > 0) {
    return t('card.burnCount', { count: burnCount });
  }
  return plan.finalizedAt
    ? t('card.finalized', { date: formatRecentDate(plan.finalizedAt, now) })
    : t('card.edited', { date: formatRecentDate(plan.updatedAt, now) });
}

/** Formats as "215 acres · Thomas County, GA · Gum Creek". */
export function formatUnitDetails(unit: UnitSnapshot): string {
  return joinDetails([formatAcres(unit.acres), formatUnitLocation(unit), unit.clientName]);
}

export function formatSignatureRole(role: SignatureRole): string {
  return t(`signatures.roles.${role}`);
}

/** Returns undefined for a count or an index, which has no unit. */
export function getFieldUnit(
  field: NumberTemplateField | RxRangeTemplateField,
  preferences: UnitPreferences,
): DisplayUnit | undefined {
  if (field.type === 'rx_range') {
    return getRxUnit(field.parameter, preferences);
  }
  switch (field.unit) {
    case undefined:
      return undefined;
    case 'mph':
      return preferences.speed;
    case 'feet':
      return FEET;
    case 'percent':
      return PERCENT;
    default:
      return { symbol: t(`unitSymbols.${field.unit}`), toDisplay: Number, toStored: Number };
  }
}

/** Formats as "Minimum RH". */
export function formatBoundLabel(
  { parameter }: RxRangeTemplateField,
  bound: keyof RxLimits,
): string {
  return i18n.t(`prescription:bounds.${bound}.label`, {
    parameter: i18n.t(`prescription:parameters.${parameter}.short`),
  });
}

/** Formats as "Objectives is empty" or "Minimum RH 60% is above maximum 55%". */
export function formatIssue(issue: FieldIssue, preferences: UnitPreferences): string {
  switch (issue.kind) {
    case 'empty':
      return t('issues.empty', { label: issue.field.label });
    case 'empty_bound':
      return t('issues.empty', { label: formatBoundLabel(issue.field, issue.bound) });
    case 'inverted': {
      const { field } = issue;
      const unit = getFieldUnit(field, preferences);
      const [min, max] = unit
        ? formatDistinctValues(issue.min, issue.max, unit)
        : [issue.min, issue.max];
      const label = field.type === 'rx_range' ? formatBoundLabel(field, 'min') : field.label;
      return t('issues.inverted', { label, min, max });
    }
  }
}
