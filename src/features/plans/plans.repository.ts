import type { SelectQueryBuilder } from 'kysely';
import { i18n } from '../../i18n';
import type { Tables } from '../../services/database/tables';
import {
  calculateDigest,
  findRecord,
  getRecord,
  insertRecord,
  selectVisibleUnits,
  updateRecord,
  type Database,
  type Plan,
  type PlanRow,
  type Signature,
  type Unit,
  type WriteContext,
} from '../../services/records';
import { UserFacingError } from '../../shared/utils/errors';
import { createUnitSnapshot } from '../units';
import { applyDraftChanges, createInitialFields, type DraftChanges } from './draft.rules';
import { createDuplicateContent } from './duplication.rules';
import { getPlanPhotoIds } from './fieldValues';
import { getPlanContent, getPlanDigestContent } from './plans.digest';
import { assertDraft, assertFinalizable } from './plans.rules';
import { CURRENT_TEMPLATES } from './templates';

export type SignatureInput = Omit<Signature, 'signedAt'>;

const STATUS_ORDER: Array<Plan['status']> = ['final', 'draft', 'archived'];

function selectUnitPlans(
  database: Database,
  unitId: string,
): SelectQueryBuilder<Tables, 'plans', PlanRow> {
  return database
    .selectFrom('plans')
    .selectAll()
    .where('unitId', '=', unitId)
    .where('deleted', '=', false)
    .orderBy('finalizedAt', 'desc')
    .orderBy('updatedAt', 'desc');
}

/** Returns null if the plan is missing or deleted. */
export async function findPlan(database: Database, planId: string): Promise<PlanRow | null> {
  const plan = await findRecord(database, 'plans', planId);
  return plan?.deleted ? null : plan;
}

export function listOtherUnits(database: Database, excludedUnitId: string): Promise<Unit[]> {
  return selectVisibleUnits(database).selectAll().where('id', '!=', excludedUnitId).execute();
}

/** Returns the unit's Final plans, then its Drafts, then its Archived plans, each newest first. */
export async function listPlans(database: Database, unitId: string): Promise<PlanRow[]> {
  const plans = await selectUnitPlans(database, unitId).execute();
  return STATUS_ORDER.flatMap(status => plans.filter(plan => plan.status === status));
}

/** Returns the plans that a new burn may use, newest first. */
export function listFinalPlans(database: Database, unitId: string): Promise<PlanRow[]> {
  return selectUnitPlans(database, unitId).where('status', '=', 'final').execute();
}

/** The result may be an Archived plan or a conflict copy. */
export async function findPlanByDigest(
  database: Database,
  unitId: string,
  digest: string,
): Promise<PlanRow | null> {
  const plan = await selectUnitPlans(database, unitId)
    .where('digest', '=', digest)
    .executeTakeFirst();
  return plan ?? null;
}

/** Returns the number of the unit's burns, except cancelled ones, for each plan digest. */
export async function countBurnsByPlanDigest(
  database: Database,
  unitId: string,
): Promise<Map<string | null, number>> {
  const rows = await database
    .selectFrom('burns')
    .select(({ fn }) => ['planDigest', fn.countAll<number>().as('burnCount')])
    .where('unitId', '=', unitId)
    .where('planDigest', 'is not', null)
    .where('status', '!=', 'cancelled')
    .groupBy('planDigest')
    .execute();
  return new Map(rows.map(row => [row.planDigest, row.burnCount]));
}

/** Returns the burn manager's signature on the user's most recently finalized plan that has any. */
export async function findLastManagerSignature(database: Database): Promise<Signature | null> {
  const plan = await database
    .selectFrom('plans')
    .select('signatures')
    .where('signatures', 'is not', null)
    .where('unitId', 'in', selectVisibleUnits(database).select('units.id'))
    .orderBy('finalizedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return plan?.signatures?.find(signature => signature.role === 'burn_manager') ?? null;
}

export async function createDraft(
  context: WriteContext,
  input: Pick<Plan, 'unitId' | 'templateId' | 'title'>,
): Promise<PlanRow> {
  const template = CURRENT_TEMPLATES[input.templateId];
  const unit = await getRecord(context.transaction, 'units', input.unitId);
  return insertRecord(context, 'plans', {
    ...input,
    templateVersion: template.version,
    status: 'draft',
    fields: createInitialFields(template, unit),
    rxWindDirs: [],
    unitSnapshot: createUnitSnapshot(unit),
  });
}

/** Merges `changes` into the stored Draft. An edit restores a Draft that another device deleted. */
export async function updateDraft(
  context: WriteContext,
  planId: string,
  changes: DraftChanges,
): Promise<PlanRow> {
  const plan = await getRecord(context.transaction, 'plans', planId);
  assertDraft(plan);
  const { fields } = applyDraftChanges(plan, changes);
  return updateRecord(context, 'plans', planId, { ...changes, fields, deleted: false });
}

/** Stores `plan` with `changes` as a new Draft, for edits that `plan` can no longer accept. */
export function createConflictCopy(
  context: WriteContext,
  plan: Plan,
  changes: DraftChanges,
): Promise<PlanRow> {
  return insertRecord(context, 'plans', {
    ...getPlanContent(applyDraftChanges(plan, changes)),
    status: 'draft',
    sourcePlanId: plan.id,
    isConflictCopy: true,
    unitSnapshot: plan.unitSnapshot,
  });
}

export async function duplicatePlan(
  context: WriteContext,
  planId: string,
  targetUnitId: string,
): Promise<PlanRow> {
  const plan = await getRecord(context.transaction, 'plans', planId);
  const sourceUnit = await getRecord(context.transaction, 'units', plan.unitId);
  const targetUnit = await getRecord(context.transaction, 'units', targetUnitId);
  return insertRecord(context, 'plans', {
    ...createDuplicateContent(plan, sourceUnit, targetUnit),
    status: 'draft',
    sourcePlanId: planId,
    unitSnapshot: targetUnitId === plan.unitId ? plan.unitSnapshot : createUnitSnapshot(targetUnit),
  });
}

async function getPhotoSha256ById(
  database: Database,
  plan: Plan,
): Promise<Map<string, string | null>> {
  const photoSha256ById = new Map<string, string | null>();
  for (const photoId of getPlanPhotoIds(plan)) {
    const photo = await findRecord(database, 'photos', photoId);
    if (!photo) {
      throw new UserFacingError(i18n.t('plans:errors.photoMissing'));
    }
    photoSha256ById.set(photoId, photo.sha256);
  }
  return photoSha256ById;
}

/** Locks the stored Draft, provided that it is complete and has the content of `reviewedPlan`. */
export async function finalizePlan(
  context: WriteContext,
  reviewedPlan: Plan,
  signatureInputs: SignatureInput[],
): Promise<PlanRow> {
  const { transaction, now } = context;
  const plan = await getRecord(transaction, 'plans', reviewedPlan.id);
  assertFinalizable(plan, reviewedPlan);
  const signatures = signatureInputs.map(input => ({ ...input, signedAt: now }));
  const finalization = {
    finalizedAt: now,
    unitSnapshot: createUnitSnapshot(await getRecord(transaction, 'units', plan.unitId)),
    signatures: signatures.length > 0 ? signatures : null,
  };
  const photoSha256ById = await getPhotoSha256ById(transaction, plan);
  const digest = calculateDigest(
    getPlanDigestContent({ ...plan, ...finalization }, photoSha256ById),
  );
  return updateRecord(context, 'plans', plan.id, { ...finalization, digest, status: 'final' });
}

export async function setPlanArchived(
  context: WriteContext,
  planId: string,
  isArchived: boolean,
): Promise<PlanRow> {
  const plan = await getRecord(context.transaction, 'plans', planId);
  if (plan.status === 'draft') {
    throw new Error(`plan ${planId} has status draft; expected final or archived`);
  }
  return updateRecord(context, 'plans', planId, { status: isArchived ? 'archived' : 'final' });
}

export async function setDraftDeleted(
  context: WriteContext,
  planId: string,
  deleted: boolean,
): Promise<PlanRow> {
  assertDraft(await getRecord(context.transaction, 'plans', planId));
  return updateRecord(context, 'plans', planId, { deleted });
}
