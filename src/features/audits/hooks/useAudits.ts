import type { UseQueryResult } from '@tanstack/react-query';
import {
  findRecord,
  useRecordQuery,
  type AuditRow,
  type RecordQuery,
} from '../../../services/records';
import { listAudits } from '../audits.repository';

export function createAuditListQuery(unitId: string): RecordQuery<AuditRow[]> {
  return {
    queryKey: ['audits', unitId],
    tables: ['audits'],
    read: database => listAudits(database, unitId),
  };
}

/** Returns the unit's audits, newest first. */
export function useAudits(unitId: string): UseQueryResult<AuditRow[]> {
  return useRecordQuery(createAuditListQuery(unitId));
}

export function useAudit(auditId: string): UseQueryResult<AuditRow | null> {
  return useRecordQuery({
    queryKey: ['audit', auditId],
    tables: ['audits'],
    read: database => findRecord(database, 'audits', auditId),
  });
}
