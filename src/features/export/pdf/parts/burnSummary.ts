import { i18n } from '../../../../i18n';
import type { LogEntry, LogEntryKind } from '../../../../services/records';
import { formatDateTime } from '../../../../shared/utils/date.utils';
import { formatNumber } from '../../../../shared/utils/number.utils';
import { joinDetails } from '../../../../shared/utils/text.utils';
import { formatEntryTitle, isOutOfRx } from '../../../burns';
import { formatPlanTitle } from '../../../plans';
import { formatAuditResult, joinLines } from '../../export.format';
import { createFactGrid } from '../blocks/factGrid';
import { createFieldTable, type LabeledText } from '../blocks/tableBlocks';
import { SEPARATOR } from '../blocks/textBlocks';
import type { PdfBlock } from '../PdfCanvas';
import { formatEntryNumbers, type NumberedBurn } from './burnTimeline';
import { createFact } from './unitFacts';

const t = i18n.getFixedT(null, 'pdf', 'burn.summary');

/** More entry numbers than this are no longer a summary. */
const MAX_LISTED_ENTRY_COUNT = 6;
/** Leaves room for a 64-digit fingerprint on one line. */
const LABEL_WIDTH = 124;

/** Formats as "2 (entries 4, 9)", or "None". */
export function formatEntryCount(numberedBurn: NumberedBurn, entries: LogEntry[]): string {
  if (entries.length === 0) {
    return i18n.t('pdf:none');
  }
  const entryIds = entries.map(entry => entry.id);
  return entries.length > MAX_LISTED_ENTRY_COUNT
    ? formatNumber(entries.length)
    : `${entries.length} (${formatEntryNumbers(numberedBurn, entryIds)})`;
}

function formatPlanSummary({ burn, plan, isPlanExcluded }: NumberedBurn): string {
  if (isPlanExcluded) {
    return t('excluded');
  }
  if (!burn.planDigest) {
    return i18n.t('pdf:none');
  }
  const signerNames = plan?.signatures
    ?.filter(signature => signature.path)
    .map(signature => signature.name)
    .join(', ');
  return joinLines([
    plan ? formatPlanTitle(plan) : t('planNotRestored'),
    joinDetails([
      plan?.finalizedAt &&
        t('finalized', { time: formatDateTime(plan.finalizedAt, burn.timeZone) }),
      signerNames && t('signedBy', { names: signerNames }),
    ]),
  ]);
}

function formatAuditSummary({ burn, audit, isAuditExcluded }: NumberedBurn): string {
  if (!audit) {
    return isAuditExcluded ? t('excluded') : i18n.t('pdf:none');
  }
  return joinLines([formatAuditResult(audit), formatDateTime(audit.auditedAt, burn.timeZone)]);
}

/** Also counts corrected readings, so that a correction cannot hide one from the summary. */
function formatOutOfRxCount(numberedBurn: NumberedBurn): string {
  const { burn, timeline, currentEntries } = numberedBurn;
  if (!burn.prescriptionSnapshot) {
    return t('notChecked');
  }
  const correctedReadings = timeline
    .filter(item => item.isCorrected)
    .map(item => item.entry)
    .filter(isOutOfRx);
  return joinLines([
    formatEntryCount(numberedBurn, currentEntries.filter(isOutOfRx)),
    correctedReadings.length > 0 &&
      t('correctedOutOfRx', { entries: formatEntryCount(numberedBurn, correctedReadings) }),
  ]);
}

/** Also counts the corrections after completion, which the burn's digest does not cover. */
function formatCorrectionCount(numberedBurn: NumberedBurn): string {
  const items = numberedBurn.timeline.filter(item => item.entry.correctsEntryId);
  const corrections = items.map(item => item.entry);
  const laterCorrections = items.filter(item => item.afterCompletion).map(item => item.entry);
  return joinLines([
    formatEntryCount(numberedBurn, corrections),
    laterCorrections.length > 0 &&
      t('laterCorrections', { entries: formatEntryCount(numberedBurn, laterCorrections) }),
  ]);
}

function listLogFacts(numberedBurn: NumberedBurn): LabeledText[] {
  const { burn, timeline, currentEntries } = numberedBurn;
  const listKind = (kind: LogEntryKind): LogEntry[] =>
    currentEntries.filter(entry => entry.kind === kind);
  const createTimeFact = (kind: LogEntryKind, index: number): LabeledText => {
    const at = listKind(kind).at(index)?.at;
    return createFact(formatEntryTitle({ kind }), at && formatDateTime(at, burn.timeZone));
  };
  const formatCount = (matchingEntries: LogEntry[]): string =>
    formatEntryCount(numberedBurn, matchingEntries);
  const laterEntries = timeline.filter(item => item.afterCompletion).map(item => item.entry);
  return [
    createTimeFact('ignition_start', 0),
    createTimeFact('ignition_end', -1),
    createFact(t('notifications'), formatCount(listKind('notification'))),
    createFact(t('readings'), formatCount(listKind('weather'))),
    createFact(t('outOfRx'), formatOutOfRxCount(numberedBurn)),
    createFact(t('spotFires'), formatCount(listKind('spot'))),
    createFact(t('smokeReports'), formatCount(listKind('smoke'))),
    createFact(t('corrections'), formatCorrectionCount(numberedBurn)),
    createFact(t('afterCompletion'), formatCount(laterEntries)),
  ];
}

export function createSummaryBlocks(numberedBurn: NumberedBurn): PdfBlock[] {
  const { burn } = numberedBurn;
  const fields = [
    createFact(t('plan'), formatPlanSummary(numberedBurn)),
    ...(burn.planDigest ? [createFact(t('planFingerprint'), burn.planDigest)] : []),
    createFact(t('audit'), formatAuditSummary(numberedBurn)),
  ];
  return [
    ...createFieldTable(fields, LABEL_WIDTH),
    SEPARATOR,
    ...createFactGrid(listLogFacts(numberedBurn)),
  ];
}
