import { i18n } from '../../i18n';
import {
  calculateDigest,
  getRecord,
  insertRecord,
  selectVisibleUnits,
  updateRecord,
  type Burn,
  type BurnRow,
  type Database,
  type WriteContext,
} from '../../services/records';
import { UserFacingError } from '../../shared/utils/errors';
import { formatAcres } from '../../shared/utils/format.utils';
import { getPrescription } from '../plans';
import { createUnitSnapshot } from '../units';
import { getBurnDigestContent } from './burns.digest';
import { formatBurnStatus } from './burns.format';
import { getTransitionError, hasAnyAnswer } from './burns.rules';
import type { BurnDetails, BurnStatus, ChecklistItem, DetailsOfKind } from './burns.types';
import { addLogEntry } from './logEntries.repository';
import { getBurnProgress, getPhotoSha256ById, listLogEntries } from './timeline.repository';

const t = i18n.getFixedT(null, 'burns');

interface BurnInput extends Partial<BurnDetails> {
  unitId: string;
  timeZone: string;
  planId?: string | null;
  /** Stored as a log entry if any item has an answer. */
  checklist?: ChecklistItem[];
  forecast?: DetailsOfKind<'forecast'> | null;
}

/** Returns the unit's burns, newest first. */
export function listBurns(database: Database, unitId: string): Promise<BurnRow[]> {
  return database
    .selectFrom('burns')
    .selectAll()
    .where('unitId', '=', unitId)
    .orderBy('startedAt', 'desc')
    .execute();
}

/** Returns the person in charge of the most recent burn that names one, on any visible unit. */
export async function findLatestManager(
  database: Database,
): Promise<Omit<BurnDetails, 'permitNumber'> | null> {
  const manager = await selectVisibleUnits(database)
    .innerJoin('burns', 'burns.unitId', 'units.id')
    .select(['managerName', 'certificationNumber'])
    .where('managerName', 'is not', null)
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return manager ?? null;
}

async function getPlanLink(
  transaction: Database,
  unitId: string,
  planId: string,
): Promise<Pick<Burn, 'planId' | 'planDigest' | 'prescriptionSnapshot'>> {
  const plan = await getRecord(transaction, 'plans', planId);
  if (plan.unitId !== unitId) {
    throw new Error(`plan ${planId} has unitId ${plan.unitId}; expected ${unitId}`);
  }
  if (plan.status !== 'final') {
    throw new UserFacingError(t('errors.planNotFinal'));
  }
  return { planId, planDigest: plan.digest, prescriptionSnapshot: getPrescription(plan) };
}

/** Stores an Active burn with snapshots of its unit and its plan's prescription. */
export async function startBurn(context: WriteContext, input: BurnInput): Promise<BurnRow> {
  const { planId, checklist = [], forecast, ...content } = input;
  const unit = await getRecord(context.transaction, 'units', input.unitId);
  const burn = await insertRecord(context, 'burns', {
    ...content,
    ...(planId ? await getPlanLink(context.transaction, unit.id, planId) : null),
    status: 'active',
    startedAt: context.now,
    unitSnapshot: createUnitSnapshot(unit),
  });
  if (forecast) {
    await addLogEntry(context, burn.id, { kind: 'forecast', kindDetails: forecast });
  }
  if (hasAnyAnswer(checklist)) {
    const kindDetails = { kind: 'checklist', items: checklist } as const;
    await addLogEntry(context, burn.id, { kind: 'checklist', kindDetails });
  }
  return burn;
}

export async function updateBurnDetails(
  context: WriteContext,
  burnId: string,
  changes: Partial<BurnDetails>,
): Promise<BurnRow> {
  const burn = await getRecord(context.transaction, 'burns', burnId);
  if (burn.status === 'complete') {
    throw new UserFacingError(t('errors.locked'));
  }
  // An empty update would still outrank another device's edit.
  return Object.keys(changes).length > 0 ? updateRecord(context, 'burns', burnId, changes) : burn;
}

async function assertTransition(
  transaction: Database,
  burn: Burn,
  nextStatus: BurnStatus,
): Promise<void> {
  const progress = await getBurnProgress(transaction, burn.id);
  const error = getTransitionError(burn.status, nextStatus, progress);
  if (error) {
    throw new UserFacingError(
      t(`errors.${error}`, {
        status: formatBurnStatus(burn.status),
        nextStatus: formatBurnStatus(nextStatus),
      }),
    );
  }
}

/** Moves the burn to Mop-up, cancels it or reopens it. */
export async function changeBurnStatus(
  context: WriteContext,
  burnId: string,
  status: Exclude<BurnStatus, 'complete'>,
): Promise<BurnRow> {
  const burn = await getRecord(context.transaction, 'burns', burnId);
  await assertTransition(context.transaction, burn, status);
  return updateRecord(context, 'burns', burnId, { status });
}

/** Locks the burn under a digest of its content and of every entry that it has now. */
export async function completeBurn(
  context: WriteContext,
  burnId: string,
  acresBurned: number | null,
): Promise<BurnRow> {
  const { transaction, now } = context;
  const burn = await getRecord(transaction, 'burns', burnId);
  await assertTransition(transaction, burn, 'complete');
  // The limit is the unit's current size, because a mistake in the snapshot cannot be corrected.
  const unit = await getRecord(transaction, 'units', burn.unitId);
  if (acresBurned !== null && acresBurned > unit.acres) {
    throw new UserFacingError(t('errors.tooManyAcres', { acres: formatAcres(unit.acres) }));
  }

  const entries = await listLogEntries(transaction, burnId);
  const entryIds = entries.map(entry => entry.id);
  const changes = { status: 'complete', completedAt: now, acresBurned, entryIds } as const;
  const photoSha256ById = await getPhotoSha256ById(transaction, burnId);
  const result = getBurnDigestContent({ ...burn, ...changes }, entries, photoSha256ById);
  if (result.status === 'missing_records') {
    throw new UserFacingError(t('errors.missingRecords'));
  }
  return updateRecord(context, 'burns', burnId, {
    ...changes,
    digest: calculateDigest(result.content),
  });
}
