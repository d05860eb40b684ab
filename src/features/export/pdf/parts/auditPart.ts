import { i18n } from '../../../../i18n';
import type { Audit, AuditRow } from '../../../../services/records';
import { formatDateTime } from '../../../../shared/utils/date.utils';
import { joinDetails } from '../../../../shared/utils/text.utils';
import {
  AUDIT_FACTORS,
  calculateFactorPoints,
  FACTOR_WEIGHTS,
  getHighFactors,
  isRaisedByStructures,
  RATING_MIN_SCORES,
} from '../../../audits';
import { formatHighFactorNames } from '../../export.format';
import { createFactGrid } from '../blocks/factGrid';
import { createScoreBlock } from '../blocks/scoreBlock';
import { createCompactTable, createFieldTable, createTotalRow } from '../blocks/tableBlocks';
import { createCaption, createNumberedSections, createTitleBlock } from '../blocks/textBlocks';
import type { PdfBlock } from '../PdfCanvas';
import { TEXT_STYLES } from '../pdfStyles';
import type { PdfPart } from '../renderPdf';
import type { PartContext } from './partContext';
import { createFact, listUnitFacts } from './unitFacts';
import { createDigestWarnings, createVerificationSection } from './verification';

const t = i18n.getFixedT(null, ['pdf', 'audits']);

function createResultBlocks(audit: Audit): PdfBlock[] {
  const { factors, notes } = audit;
  return [
    createScoreBlock(audit),
    ...createFieldTable([
      createFact(t('audit.highFactors'), formatHighFactorNames(audit) || t('none')),
      ...(isRaisedByStructures(factors) ? [createFact(t('audit.raised'), t('audits:raised'))] : []),
      createFact(t('audits:notes'), notes),
    ]),
  ];
}

function createFactorBlocks({ factors, score }: Audit): PdfBlock[] {
  const highFactors = getHighFactors(factors);
  const rows = AUDIT_FACTORS.map(factor => {
    const level = `level${factors[factor]}` as const;
    const style = highFactors.includes(factor) ? TEXT_STYLES.strong : TEXT_STYLES.body;
    return [
      { text: t(`audits:factors.${factor}.name`), style },
      { text: t(`audits:levels.${level}`), style },
      t(`audits:factors.${factor}.${level}`),
      String(FACTOR_WEIGHTS[factor]),
      String(calculateFactorPoints(factors, factor)),
    ];
  });
  return [
    createCaption(t('audit.method', RATING_MIN_SCORES)),
    ...createCompactTable(
      [
        { header: t('audit.factor'), width: 94 },
        { header: t('audit.level'), width: 52 },
        { header: t('audit.description') },
        { header: t('audit.weight'), width: 40, align: 'right' },
        { header: t('audit.points'), width: 38, align: 'right' },
      ],
      [...rows, createTotalRow([t('total'), '', '', '', String(score)])],
    ),
  ];
}

export function createAuditPart(context: PartContext, audit: AuditRow): PdfPart {
  const unit = audit.unitSnapshot ?? context.records.unit;
  const auditTime = formatDateTime(audit.auditedAt, context.timeZone);
  return {
    recordLabel: i18n.t('exporting:documents.audit'),
    unitName: unit.name,
    digest: audit.digest,
    blocks: [
      createTitleBlock(t('audit.title'), joinDetails([auditTime, t('audits:method')])),
      ...createDigestWarnings(context, audit),
      ...createFactGrid([
        ...listUnitFacts(unit),
        createFact(t('audits:assessor'), audit.assessorName),
      ]),
      ...createNumberedSections([
        { title: t('audit.result'), blocks: createResultBlocks(audit) },
        { title: t('audit.factors'), blocks: createFactorBlocks(audit) },
        createVerificationSection(context, audit),
      ]),
    ],
  };
}
