import {
  calculateDigest,
  getRecord,
  insertRecord,
  type Audit,
  type AuditRow,
  type Database,
  type WriteContext,
} from '../../services/records';
import { createUnitSnapshot } from '../units';
import { getAuditDigestContent } from './audits.digest';
import { calculateAuditScore, getAuditRating } from './audits.rules';

type AuditInput = Pick<Audit, 'unitId' | 'factors' | 'assessorName' | 'notes'>;

/** Returns the unit's audits, newest first. */
export function listAudits(database: Database, unitId: string): Promise<AuditRow[]> {
  return database
    .selectFrom('audits')
    .selectAll()
    .where('unitId', '=', unitId)
    .orderBy('auditedAt', 'desc')
    .execute();
}

/** Scores and stores a new audit, which can never change afterwards. */
export async function createAudit(context: WriteContext, input: AuditInput): Promise<AuditRow> {
  const unit = await getRecord(context.transaction, 'units', input.unitId);
  const content = getAuditDigestContent({
    ...input,
    unitSnapshot: createUnitSnapshot(unit),
    score: calculateAuditScore(input.factors),
    rating: getAuditRating(input.factors),
    auditedAt: context.now,
  });
  return insertRecord(context, 'audits', { ...content, digest: calculateDigest(content) });
}
