import { i18n } from '../../../../i18n';
import type { Burn } from '../../../../services/records';
import { formatDateTime, formatInstant } from '../../../../shared/utils/date.utils';
import { formatAcres } from '../../../../shared/utils/format.utils';
import { joinDetails } from '../../../../shared/utils/text.utils';
import { formatBurnStatus, formatEntryTitle } from '../../../burns';
import type { BurnFile } from '../../export.types';
import { createFactGrid } from '../blocks/factGrid';
import { createTable, type LabeledText } from '../blocks/tableBlocks';
import {
  createBulletList,
  createNumberedSections,
  createParagraph,
  createTitleBlock,
  type PdfSection,
} from '../blocks/textBlocks';
import type { PdfPart } from '../renderPdf';
import { createAuditPart } from './auditPart';
import {
  createChecklistBlocks,
  createForecastBlocks,
  createNotificationBlocks,
  createWeatherBlocks,
} from './burnDay';
import { listBurnOmissions } from './burnOmissions';
import { createSummaryBlocks } from './burnSummary';
import { createTimelineBlocks, numberBurnEntries, type NumberedBurn } from './burnTimeline';
import type { PartContext } from './partContext';
import { createPhotoSections } from './photos';
import { createPlanPart } from './planPart';
import { createFact, listUnitFacts } from './unitFacts';
import { createDigestWarnings, createVerificationSection } from './verification';

const t = i18n.getFixedT(null, 'pdf');

function listBurnFacts(burn: Burn): LabeledText[] {
  const { startedAt, completedAt, acresBurned, timeZone } = burn;
  return [
    createFact(t('burn.acresBurned'), acresBurned === null ? null : formatAcres(acresBurned)),
    createFact(t('burn.managerName'), burn.managerName),
    createFact(t('burn.certificationNumber'), burn.certificationNumber),
    createFact(t('burn.permitNumber'), burn.permitNumber),
    createFact(t('burn.started'), formatDateTime(startedAt, timeZone)),
    createFact(t('burn.completed'), completedAt && formatDateTime(completedAt, timeZone)),
    createFact(t('burn.timeZone'), timeZone),
  ];
}

function createBurnSections(context: PartContext, numberedBurn: NumberedBurn): PdfSection[] {
  const { preferences } = context;
  const omissions = listBurnOmissions(context, numberedBurn);
  const photoItems = numberedBurn.timeline.map(({ entry, isCorrected }, index) => ({
    photoId: entry.photoId,
    title: joinDetails([
      t('photos.entry', { number: index + 1, title: formatEntryTitle(entry) }),
      isCorrected && i18n.t('logEntries:labels.corrected'),
    ]),
  }));
  return [
    { title: t('burn.summary.title'), blocks: createSummaryBlocks(numberedBurn) },
    {
      title: t('burn.omissions.title'),
      blocks:
        omissions.length > 0
          ? createBulletList(omissions)
          : [createParagraph(t('burn.omissions.none'))],
    },
    createVerificationSection(context, numberedBurn.burn),
    { title: t('burn.checklist.title'), blocks: createChecklistBlocks(numberedBurn) },
    { title: t('burn.summary.notifications'), blocks: createNotificationBlocks(numberedBurn) },
    { title: t('burn.forecast.title'), blocks: createForecastBlocks(numberedBurn, preferences) },
    { title: t('burn.chart.title'), blocks: createWeatherBlocks(numberedBurn, preferences) },
    { title: t('burn.timeline.title'), blocks: createTimelineBlocks(numberedBurn, preferences) },
    ...createPhotoSections(context, photoItems),
  ];
}

function createAttachmentSections(attachments: PdfPart[]): PdfSection[] {
  const blocks = createTable(
    [{ header: t('contents.record') }, { header: t('contents.page'), width: 60, align: 'right' }],
    attachments.map(part => [part.recordLabel, { text: '', pageTarget: part }]),
  );
  return attachments.length > 0 ? [{ title: t('burn.attachments.title'), blocks }] : [];
}

export function createBurnPart(
  unitContext: PartContext,
  burnFile: BurnFile,
  attachments: PdfPart[] = [],
): PdfPart {
  const { burn } = burnFile;
  const context = { ...unitContext, timeZone: burn.timeZone };
  const unit = burn.unitSnapshot ?? context.records.unit;
  const subtitle = joinDetails([unit.name, formatInstant(burn.startedAt, 'date', burn.timeZone)]);
  return {
    recordLabel: i18n.t('exporting:documents.burn'),
    unitName: unit.name,
    digest: burn.digest,
    blocks: [
      createTitleBlock(t('burn.title'), subtitle, formatBurnStatus(burn.status)),
      ...createDigestWarnings(context, burn),
      ...createDigestWarnings(context, burnFile.plan, t('burn.attachments.plan')),
      ...createDigestWarnings(context, burnFile.audit, t('burn.attachments.audit')),
      ...createFactGrid([...listUnitFacts(unit), ...listBurnFacts(burn)]),
      ...createNumberedSections([
        ...createBurnSections(context, numberBurnEntries(burnFile)),
        ...createAttachmentSections(attachments),
      ]),
    ],
  };
}

/** The burn, then its plan as finalized and the last audit before it. */
export function createBurnFileParts(unitContext: PartContext, burnFile: BurnFile): PdfPart[] {
  const { burn, plan, audit } = burnFile;
  const context = { ...unitContext, timeZone: burn.timeZone };
  const attachments = [
    plan && { ...createPlanPart(context, plan, burn), recordLabel: t('burn.attachments.plan') },
    audit && { ...createAuditPart(context, audit), recordLabel: t('burn.attachments.audit') },
  ].filter(part => part !== null);
  return [createBurnPart(context, burnFile, attachments), ...attachments];
}
