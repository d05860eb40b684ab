import type { Audit } from '../../services/records';

type AuditContent = Omit<Audit, 'id' | 'updatedAt' | 'deleted' | 'digest'>;

/** Lists the fields that an audit's digest covers. Removing or renaming one breaks stored digests. */
export function getAuditDigestContent(audit: AuditContent): AuditContent {
  const { unitId, unitSnapshot, factors, score, rating, auditedAt, assessorName, notes } = audit;
  return { unitId, unitSnapshot, factors, score, rating, auditedAt, assessorName, notes };
}
