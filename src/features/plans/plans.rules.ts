import { i18n } from '../../i18n';
import type { Plan, Signature } from '../../services/records';
import { UserFacingError } from '../../shared/utils/errors';
import { getListRows, getTextValue, isRowFilled } from './fieldValues';
import { listPlanIssues } from './finalization.rules';
import { hasSameContent } from './plans.digest';
import {
  getPlanTemplate,
  isTemplateKnown,
  listTemplateFields,
  type ListRowValue,
  type SignatureRole,
} from './templates';

export interface PlanContact {
  name: string;
  role: string | null;
  phone: string | null;
}

export interface SignatureBlock {
  role: SignatureRole;
  /** Null if nobody is named. A signature without a `path` is a printed name that is not signed. */
  signature: Signature | null;
}

export function assertDraft(plan: Plan): void {
  if (plan.status !== 'draft') {
    throw new UserFacingError(i18n.t('plans:errors.locked'));
  }
}

/** Throws unless `plan` is a complete Draft with the same content as `reviewedPlan`. */
export function assertFinalizable(plan: Plan, reviewedPlan: Plan): void {
  assertDraft(plan);
  if (plan.deleted) {
    throw new UserFacingError(i18n.t('plans:errors.deleted'));
  }
  if (!isTemplateKnown(plan)) {
    throw new UserFacingError(i18n.t('plans:unknownVersion.draftMessage'));
  }
  if (!hasSameContent(plan, reviewedPlan)) {
    throw new UserFacingError(i18n.t('plans:errors.changedSinceReview'));
  }
  const issueCount = listPlanIssues(plan).length;
  if (issueCount > 0) {
    throw new UserFacingError(i18n.t('plans:issues.title', { count: issueCount }));
  }
}

/** A list outside the template is a contact list if it has a `phone` column. */
function listContactRows(plan: Plan): ListRowValue[] {
  const templateFields = listTemplateFields(getPlanTemplate(plan));
  const templateLists = templateFields
    .filter(field => field.type === 'list' && field.kind === 'contacts')
    .map(field => getListRows(plan.fields[field.key]));
  const otherLists = Object.keys(plan.fields)
    .filter(key => !templateFields.some(field => field.key === key))
    .map(key => getListRows(plan.fields[key]))
    .filter(rows => rows.some(row => row.phone));
  return [...templateLists, ...otherLists].flat().filter(isRowFilled);
}

/** Returns the contacts of every contact list. A contact that is in two lists appears once. */
export function getPlanContacts(plan: Plan): PlanContact[] {
  const contacts = listContactRows(plan).map(({ name, role, phone }) => ({
    name: name || role || phone || '',
    role: (name && role) || null,
    phone: phone || null,
  }));
  return [...new Map(contacts.map(contact => [JSON.stringify(contact), contact])).values()];
}

/**
 * Returns the go/no-go questions for a burn under `plan`: its written checklist, or
 * `standardQuestions` if it has none, then its added conditions.
 */
export function listGoNoGoQuestions({ fields }: Plan, standardQuestions: string[]): string[] {
  const writtenQuestions = getListRows(fields.go_no_go_checklist).flatMap(row => row.item || []);
  const questions = writtenQuestions.length > 0 ? writtenQuestions : standardQuestions;
  return [...new Set(questions.concat(getTextValue(fields.go_no_go_additions) || []))];
}

/** Returns a block for each role of the template, then one for each other stored signature. */
export function listSignatureBlocks(plan: Plan): SignatureBlock[] {
  const signatures = plan.signatures ?? [];
  const templateBlocks = getPlanTemplate(plan).signatureRoles.map(role => ({
    role,
    signature: signatures.find(signature => signature.role === role) ?? null,
  }));
  const otherBlocks = signatures
    .filter(signature => !templateBlocks.some(block => block.signature === signature))
    .map(signature => ({ role: signature.role, signature }));
  return [...templateBlocks, ...otherBlocks];
}
