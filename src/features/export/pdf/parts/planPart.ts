import { i18n } from '../../../../i18n';
import type { Burn, Plan, PlanRow } from '../../../../services/records';
import { formatDateTime } from '../../../../shared/utils/date.utils';
import {
  buildPlanSections,
  formatPlanStatus,
  formatPlanTitle,
  getPlanTemplate,
  listSignatureBlocks,
  type PlanItem,
  type PrescriptionRow,
} from '../../../plans';
import { createFactGrid } from '../blocks/factGrid';
import { createPhotoGrid } from '../blocks/photoBlocks';
import { createSignatureBlock } from '../blocks/signatureBlock';
import {
  createFieldTable,
  createTable,
  FIELD_LABEL_WIDTH,
  type LabeledText,
} from '../blocks/tableBlocks';
import {
  createCaption,
  createNumberedSections,
  createParagraph,
  createTitleBlock,
  SEPARATOR,
  type PdfSection,
} from '../blocks/textBlocks';
import type { PdfBlock } from '../PdfCanvas';
import { TEXT_STYLES } from '../pdfStyles';
import type { PdfPart } from '../renderPdf';
import type { PartContext } from './partContext';
import { createPdfPhoto } from './photos';
import { createFact, listUnitFacts } from './unitFacts';
import { createDigestWarnings, createVerificationSection } from './verification';

const t = i18n.getFixedT(null, 'pdf');

/** NWCG's first element holds the signatures. In other templates they follow the last section. */
const SIGNATURE_SECTION_KEY = 'signature_page';

export function createPrescriptionTable(header: string, rows: PrescriptionRow[]): PdfBlock[] {
  return createTable(
    [{ header, width: FIELD_LABEL_WIDTH }, { header: t('plan.limits') }],
    rows.map(({ label, text }) => [
      { text: label, style: TEXT_STYLES.secondary },
      { text, style: TEXT_STYLES.strong },
    ]),
  );
}

function createListBlocks(item: Extract<PlanItem, { type: 'table' }>): PdfBlock[] {
  const columns = item.columns.map(header => ({ header }));
  const table = item.isOrdered
    ? createTable(
        [{ header: t('number'), width: 32 }, ...columns],
        item.rows.map((row, rowIndex) => [String(rowIndex + 1), ...row]),
      )
    : createTable(columns, item.rows);
  return [createCaption(item.label, TEXT_STYLES.strong), ...table];
}

function createItemBlocks(context: PartContext, item: PlanItem): PdfBlock[] {
  switch (item.type) {
    case 'text':
      return createFieldTable([{ label: item.label, value: item.text }]);
    case 'table':
      return createListBlocks(item);
    case 'prescription':
      return createPrescriptionTable(item.label, item.rows);
    case 'photo':
      return createPhotoGrid([createPdfPhoto(context, item.photoId, item.label)], 1);
  }
}

function createSectionBlocks(context: PartContext, items: PlanItem[]): PdfBlock[] {
  return items.flatMap((item, index) => {
    const previousType = items[index - 1]?.type;
    const needsSeparator =
      item.type === 'text' && (previousType === 'table' || previousType === 'photo');
    return [...(needsSeparator ? [SEPARATOR] : []), ...createItemBlocks(context, item)];
  });
}

function createPlanSections(context: PartContext, plan: Plan): PdfSection[] {
  const signatures = listSignatureBlocks(plan).map(block =>
    createSignatureBlock(block, context.timeZone),
  );
  const planSections = buildPlanSections(plan, context.preferences);
  const sections = planSections.map(({ key, title, items }) => ({
    title,
    blocks: [
      ...createSectionBlocks(context, items),
      ...(key === SIGNATURE_SECTION_KEY ? signatures : []),
    ],
  }));
  // Closing signatures share their page with the verification section that follows them.
  const closingSignatures = signatures.map(block => ({ ...block, isKeptWithNext: true }));
  return planSections.some(({ key }) => key === SIGNATURE_SECTION_KEY)
    ? sections
    : [...sections, { title: t('signatures.title'), blocks: closingSignatures }];
}

function listPlanFacts({ timeZone }: PartContext, plan: Plan, burn?: Burn): LabeledText[] {
  const { finalizedAt } = plan;
  const finalized = finalizedAt ? formatDateTime(finalizedAt, timeZone) : t('plan.notFinalized');
  const burnFacts = burn && [
    createFact(t('plan.permitNumber'), burn.permitNumber),
    createFact(t('plan.managerName'), burn.managerName),
    createFact(t('plan.burnStarted'), formatDateTime(burn.startedAt, timeZone)),
  ];
  return [createFact(t('plan.finalized'), finalized), ...(burnFacts ?? [])];
}

/** With `burn`, also prints the permit, which is issued after the plan has locked. */
export function createPlanPart(context: PartContext, plan: PlanRow, burn?: Burn): PdfPart {
  const lockedUnit = plan.status === 'draft' ? null : plan.unitSnapshot;
  const unit = lockedUnit ?? context.records.unit;
  const { name, basis } = getPlanTemplate(plan);
  return {
    recordLabel: i18n.t('exporting:documents.plan'),
    unitName: unit.name,
    digest: plan.digest,
    watermark: plan.status === 'draft' ? t('plan.watermark') : undefined,
    blocks: [
      createTitleBlock(
        formatPlanTitle(plan),
        t('plan.subtitle', { name }),
        formatPlanStatus(plan.status),
      ),
      ...createDigestWarnings(context, plan),
      ...createFactGrid([...listUnitFacts(unit), ...listPlanFacts(context, plan, burn)]),
      createParagraph(t('plan.basis', { basis }), TEXT_STYLES.caption),
      ...createNumberedSections([
        ...createPlanSections(context, plan),
        createVerificationSection(context, plan),
      ]),
    ],
  };
}
