import { i18n } from '../../../i18n';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { formatIsoDate } from '../export.format';
import type { ExportWriter, WriterContext } from '../exportWriter';
import { createAuditPart } from './parts/auditPart';
import { createBurnFileParts } from './parts/burnPart';
import type { PartContext } from './parts/partContext';
import { createPlanPart } from './parts/planPart';
import { createStewardshipPart } from './parts/stewardshipPart';
import { createUnitFileParts } from './parts/unitPart';
import { renderPdf, type PdfPart } from './renderPdf';

function createParts(context: PartContext): PdfPart[] {
  const { plans, audits, burns } = context.records;
  switch (context.scope.kind) {
    case 'plan':
      return plans.map(plan => createPlanPart(context, plan));
    case 'audit':
      return audits.map(audit => createAuditPart(context, audit));
    case 'burn':
      return burns.flatMap(burnFile => createBurnFileParts(context, burnFile));
    case 'stewardship':
      return [createStewardshipPart(context)];
    case 'unit':
    case 'client':
      return createUnitFileParts(context);
  }
}

/** Returns the date of the scope's record, or of the export if the scope has no dated record. */
function getDocumentDate({ scope, records, exportedAt }: PartContext): string {
  const burn = records.burns[0]?.burn;
  switch (scope.kind) {
    case 'plan':
      return formatIsoDate(records.plans[0]?.finalizedAt ?? exportedAt);
    case 'audit':
      return formatIsoDate(records.audits[0]?.auditedAt ?? exportedAt);
    case 'burn':
      return formatIsoDate(burn?.startedAt ?? exportedAt, burn?.timeZone);
    default:
      return formatIsoDate(exportedAt);
  }
}

/** Writes one document for each unit. */
export function createPdfWriter(writerContext: WriterContext): ExportWriter {
  const { scope, exportedAt, saveFile, reportProgress } = writerContext;
  const title = i18n.t(`exporting:documents.${scope.kind === 'client' ? 'unit' : scope.kind}`);
  return {
    writeUnit(records) {
      const context = { ...writerContext, records, timeZone: null };
      const description = `${title} ${getDocumentDate(context)}`;
      return renderPdf(createParts(context), {
        title,
        exportTime: formatDateTime(exportedAt),
        onProgress: reportProgress,
        onVolume: (base64, number) =>
          saveFile(
            records.unit.name,
            number === null ? description : `${description} ${i18n.t('pdf:volume', { number })}`,
            base64,
          ),
      });
    },
  };
}
