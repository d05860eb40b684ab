import { i18n } from '../../i18n';
import type { Plan } from '../../services/records';
import { getListRows } from './fieldValues';
import { hasFieldValue, listSectionIssues, type PlanIssue } from './finalization.rules';
import type { TemplateField, TemplateSection } from './templates';

const t = i18n.getFixedT(null, 'plans');

export interface SectionSummary {
  /** `optional` is an empty section without a required field. */
  state: 'complete' | 'incomplete' | 'inverted' | 'optional';
  text: string;
}

function summarizeIssues(issues: PlanIssue[]): SectionSummary {
  const [inversion, secondInversion] = issues.filter(issue => issue.kind === 'inverted');
  if (!inversion) {
    return { state: 'incomplete', text: t('sections.fieldsLeft', { count: issues.length }) };
  }
  if (secondInversion || inversion.field.type !== 'rx_range') {
    return { state: 'inverted', text: t('sections.checkRanges') };
  }
  const parameter = i18n.t(`prescription:parameters.${inversion.field.parameter}.short`);
  return { state: 'inverted', text: t('sections.checkRange', { parameter }) };
}

/** Formats as "4 steps, map photo", or as "Complete" if no list is filled. */
function formatContents(plan: Plan, filledFields: TemplateField[]): string {
  const listTexts = filledFields.flatMap(field =>
    field.type === 'list'
      ? t(`sections.lists.${field.kind}`, { count: getListRows(plan.fields[field.key]).length })
      : [],
  );
  if (listTexts.length === 0) {
    return t('sections.complete');
  }
  const hasPhoto = filledFields.some(field => field.type === 'photo');
  return (hasPhoto ? [...listTexts, t('sections.photo')] : listTexts).join(', ');
}

export function summarizeSection(plan: Plan, section: TemplateSection): SectionSummary {
  const issues = listSectionIssues(plan, section);
  if (issues.length > 0) {
    return summarizeIssues(issues);
  }
  const filledFields = section.fields.filter(field => hasFieldValue(plan, field));
  return filledFields.length > 0
    ? { state: 'complete', text: formatContents(plan, filledFields) }
    : { state: 'optional', text: i18n.t('optional') };
}
