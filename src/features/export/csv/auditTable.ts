import { i18n } from '../../../i18n';
import type { Audit } from '../../../services/records';
import { AUDIT_FACTORS } from '../../audits';
import { formatHighFactorNames } from '../export.format';
import { createDigestColumns, formatCsvTime } from './commonColumns';
import { createCsvTable, type CsvColumns, type CsvContext, type CsvTable } from './csvTable';

export function createAuditTable({ records }: CsvContext): CsvTable {
  const factorColumns: CsvColumns<Audit> = Object.fromEntries(
    AUDIT_FACTORS.map(factor => [factor, (audit: Audit) => audit.factors[factor]]),
  );
  return createCsvTable('audits', records.audits, {
    auditedAt: audit => formatCsvTime(audit.auditedAt),
    score: audit => audit.score,
    rating: audit => i18n.t(`audits:ratings.${audit.rating}`),
    highFactors: formatHighFactorNames,
    ...factorColumns,
    assessorName: audit => audit.assessorName,
    notes: audit => audit.notes,
    ...createDigestColumns(records),
    auditId: audit => audit.id,
  });
}
