import { i18n } from '../../../../i18n';
import { formatDateTime, formatInstant } from '../../../../shared/utils/date.utils';
import { joinDetails } from '../../../../shared/utils/text.utils';
import { formatBurnStatus } from '../../../burns';
import { formatPlanStatus, formatPlanTitle } from '../../../plans';
import { formatAuditResult, formatRowCount } from '../../export.format';
import { createFactGrid } from '../blocks/factGrid';
import { createTable } from '../blocks/tableBlocks';
import { createNumberedSections, createTitleBlock } from '../blocks/textBlocks';
import type { PdfBlock } from '../PdfCanvas';
import { TEXT_STYLES } from '../pdfStyles';
import type { PdfPart } from '../renderPdf';
import { createAuditPart } from './auditPart';
import { createBurnPart } from './burnPart';
import type { PartContext } from './partContext';
import { createPlanPart } from './planPart';
import { createStewardshipPart, formatStewardshipCounts } from './stewardshipPart';
import { createFact, listUnitFacts } from './unitFacts';

const t = i18n.getFixedT(null, ['pdf', 'exporting']);

interface ContentsItem {
  part: PdfPart;
  description: string;
  recordId?: string;
  date?: string;
}

function listContentsItems(context: PartContext): ContentsItem[] {
  const { plans, audits, burns } = context.records;
  const stewardshipCounts = formatStewardshipCounts(context.records);
  return [
    ...plans.map(plan => ({
      part: createPlanPart(context, plan),
      recordId: plan.id,
      date: formatInstant(plan.finalizedAt ?? plan.updatedAt, 'date'),
      description: joinDetails([formatPlanStatus(plan.status), formatPlanTitle(plan)]),
    })),
    ...audits.map(audit => ({
      part: createAuditPart(context, audit),
      recordId: audit.id,
      date: formatInstant(audit.auditedAt, 'date'),
      description: formatAuditResult(audit),
    })),
    ...burns.map(burnFile => {
      const { id, startedAt, status, timeZone } = burnFile.burn;
      const entryCount = formatRowCount('logEntries', burnFile.entries.length);
      return {
        part: createBurnPart(context, burnFile),
        recordId: id,
        date: formatInstant(startedAt, 'date', timeZone),
        description: joinDetails([formatBurnStatus(status), entryCount]),
      };
    }),
    ...(stewardshipCounts
      ? [{ part: createStewardshipPart(context), description: stewardshipCounts }]
      : []),
  ];
}

function createContentsTable({ records }: PartContext, items: ContentsItem[]): PdfBlock[] {
  return createTable(
    [
      { header: t('contents.record'), width: 76 },
      { header: t('contents.date'), width: 74 },
      { header: t('contents.description') },
      { header: t('contents.check'), width: 106 },
      { header: t('contents.page'), width: 52, align: 'right' },
    ],
    items.map(({ part, description, recordId = '', date = '' }) => {
      const status = records.digestChecks.get(recordId)?.status ?? 'none';
      const hasFailed = status === 'mismatch' || status === 'incomplete';
      return [
        { text: part.recordLabel, style: TEXT_STYLES.strong },
        date,
        description,
        {
          text: t(`exporting:digestStatuses.${status}`),
          style: hasFailed ? TEXT_STYLES.alert : TEXT_STYLES.secondary,
        },
        { text: '', pageTarget: part },
      ];
    }),
  );
}

/** A cover with the unit and a table of contents, then each record once. */
export function createUnitFileParts(context: PartContext): PdfPart[] {
  const { unit, excludedRecordCount } = context.records;
  const subtitle =
    excludedRecordCount > 0
      ? t('unit.partialSubtitle', { count: excludedRecordCount })
      : t('unit.subtitle');
  const items = listContentsItems(context);
  const notesSection = { title: t('unit.notes'), blocks: createTable([{}], [[unit.notes]]) };
  const cover = {
    recordLabel: t('exporting:documents.unit'),
    unitName: unit.name,
    digest: null,
    blocks: [
      createTitleBlock(unit.name, subtitle),
      ...createFactGrid([
        ...listUnitFacts(unit),
        createFact(t('recordsAsOf'), formatDateTime(context.exportedAt)),
      ]),
      ...createNumberedSections([
        ...(unit.notes ? [notesSection] : []),
        { title: t('contents.title'), blocks: createContentsTable(context, items) },
      ]),
    ],
  };
  return [cover, ...items.map(item => item.part)];
}
