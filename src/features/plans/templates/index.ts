import type { Plan, TemplateId } from '../../../services/records';
import type { PlanTemplate, TemplateField } from './template.types';
import { ALABAMA_V1 } from './v1/alabama';
import { FLORIDA_V1 } from './v1/florida';
import { GEORGIA_V1 } from './v1/georgia';
import { MISSOURI_V1 } from './v1/missouri';
import { NWCG_V1 } from './v1/nwcg';
import { TEXAS_V1 } from './v1/texas';

export * from './template.types';

type TemplateReference = Pick<Plan, 'templateId' | 'templateVersion'>;

/** The version of each template that a new plan uses. */
export const CURRENT_TEMPLATES: Record<TemplateId, PlanTemplate> = {
  MO_MDC: MISSOURI_V1,
  TX: TEXAS_V1,
  FL_FFS: FLORIDA_V1,
  AL_AFC: ALABAMA_V1,
  GA: GEORGIA_V1,
  NWCG: NWCG_V1,
};

/** Stored plans refer to these, so an entry is never changed or removed. */
export const RELEASED_TEMPLATES = [
  MISSOURI_V1,
  TEXAS_V1,
  FLORIDA_V1,
  ALABAMA_V1,
  GEORGIA_V1,
  NWCG_V1,
];

function findReleasedTemplate({
  templateId,
  templateVersion,
}: TemplateReference): PlanTemplate | undefined {
  return RELEASED_TEMPLATES.find(
    ({ id, version }) => id === templateId && version === (templateVersion ?? 1),
  );
}

/** False for a plan written by a newer app, which this app can show but not edit or finalize. */
export function isTemplateKnown(plan: TemplateReference): boolean {
  return findReleasedTemplate(plan) !== undefined;
}

/** Returns the plan's template version, or the current version if that one is unknown. */
export function getPlanTemplate(plan: TemplateReference): PlanTemplate {
  return findReleasedTemplate(plan) ?? CURRENT_TEMPLATES[plan.templateId];
}

/** Returns the template for the postal code `state`, or NWCG if that state has none. */
export function suggestTemplate(state: string | null): PlanTemplate {
  return (
    Object.values(CURRENT_TEMPLATES).find(template => template.state === state) ??
    CURRENT_TEMPLATES.NWCG
  );
}

export function listTemplateFields(template: PlanTemplate): TemplateField[] {
  return template.sections.flatMap(section => section.fields);
}
