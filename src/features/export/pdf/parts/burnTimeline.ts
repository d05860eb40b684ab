import { i18n } from '../../../../i18n';
import type { Burn, LogEntry } from '../../../../services/records';
import type { UnitPreferences } from '../../../../shared/preferences/unitPreferences';
import { formatInstant } from '../../../../shared/utils/date.utils';
import { pdfColors } from '../../../../theme/pdfColors';
import {
  buildTimeline,
  formatEntryDetails,
  formatEntrySummary,
  formatEntryTitle,
  formatReadingCheck,
  formatTimelineLabels,
  getReadingStatus,
  type TimelineItem,
} from '../../../burns';
import { joinLines } from '../../export.format';
import type { BurnFile } from '../../export.types';
import { createCompactTable, type TableCell } from '../blocks/tableBlocks';
import { createCaption } from '../blocks/textBlocks';
import type { PdfBlock } from '../PdfCanvas';
import { TEXT_STYLES } from '../pdfStyles';

const t = i18n.getFixedT(null, ['pdf', 'logEntries']);

/** A burn with the entry numbers by which the sections of its PDF refer to each other. */
export interface NumberedBurn extends BurnFile {
  timeline: TimelineItem[];
  entryNumbers: Map<string, number>;
  /** The entries that were not corrected, oldest first. */
  currentEntries: LogEntry[];
}

export function numberBurnEntries(burnFile: BurnFile): NumberedBurn {
  const timeline = buildTimeline(burnFile.burn, burnFile.entries);
  return {
    ...burnFile,
    timeline,
    entryNumbers: new Map(timeline.map(({ entry }, index) => [entry.id, index + 1])),
    currentEntries: timeline.filter(item => !item.isCorrected).map(item => item.entry),
  };
}

/** Formats as "entry 4" or "entries 4, 9". Returns "" if none of the entries is on this device. */
export function formatEntryNumbers({ entryNumbers }: NumberedBurn, entryIds: string[]): string {
  const numbers = entryIds.flatMap(entryId => entryNumbers.get(entryId) ?? []);
  const count = numbers.length;
  return count > 0 ? t('burn.entryNumbers', { count, numbers: numbers.join(', ') }) : '';
}

export function formatEntryTime({ at }: LogEntry, { timeZone }: Burn): string {
  return joinLines([
    formatInstant(at, 'timeWithZone', timeZone),
    formatInstant(at, 'date', timeZone),
  ]);
}

/** Returns the details that say where a reading came from, which its summary omits. */
function formatReadingSource(entry: LogEntry, burn: Burn, preferences: UnitPreferences): string[] {
  if (entry.weatherSource !== 'live' && entry.kindDetails?.kind !== 'weather') {
    return [];
  }
  const sourceKeys = ['station', 'observedAt', 'wetBulb', 'elevation'] as const;
  const sourceLabels: string[] = sourceKeys.map(key => t(`logEntries:reading.${key}`));
  return formatEntryDetails(entry, burn, preferences)
    .filter(({ label }) => sourceLabels.includes(label))
    .map(({ label, value }) => `${label}: ${value}`);
}

function formatCorrectionLinks(numberedBurn: NumberedBurn, item: TimelineItem): string {
  const { correctsEntryId } = item.entry;
  const original = correctsEntryId && formatEntryNumbers(numberedBurn, [correctsEntryId]);
  const replacements = formatEntryNumbers(numberedBurn, item.replacementIds);
  return joinLines([
    replacements && t('burn.timeline.replacedBy', { entries: replacements }),
    original && t('burn.timeline.replaces', { entries: original }),
  ]);
}

function createTimelineRow(
  numberedBurn: NumberedBurn,
  item: TimelineItem,
  preferences: UnitPreferences,
): TableCell[] {
  const { burn, entryNumbers } = numberedBurn;
  const { entry, isCorrected: isStruckThrough } = item;
  const status = getReadingStatus(entry, burn.prescriptionSnapshot);
  const isHighlighted = status === 'out' && !item.isCorrected;
  const details = joinLines([
    formatEntrySummary(entry, preferences),
    ...formatReadingSource(entry, burn, preferences),
    entry.text,
  ]);
  const remarks = joinLines([
    status !== 'unchecked' && t(`logEntries:reading.statuses.${status}`),
    ...formatReadingCheck(entry, burn.prescriptionSnapshot, preferences),
    ...formatTimelineLabels(item, burn.timeZone),
    formatCorrectionLinks(numberedBurn, item),
    entry.photoId && t('burn.timeline.hasPhoto'),
  ]);
  return [
    { text: String(entryNumbers.get(entry.id)), style: TEXT_STYLES.secondary },
    { text: formatEntryTime(entry, burn), isStruckThrough },
    { text: formatEntryTitle(entry), style: TEXT_STYLES.strong, isStruckThrough },
    { text: details, isStruckThrough },
    { text: remarks, style: isHighlighted ? TEXT_STYLES.alert : TEXT_STYLES.secondary },
  ].map(cell => (isHighlighted ? { ...cell, fillColor: pdfColors.alertFill } : cell));
}

export function createTimelineBlocks(
  numberedBurn: NumberedBurn,
  preferences: UnitPreferences,
): PdfBlock[] {
  const table = createCompactTable(
    [
      { header: t('number'), width: 32, align: 'right' },
      { header: t('burn.time'), width: 76 },
      { header: t('burn.timeline.entry'), width: 68 },
      { header: t('burn.timeline.details') },
      { header: t('burn.timeline.remarks'), width: 124 },
    ],
    numberedBurn.timeline.map(item => () => createTimelineRow(numberedBurn, item, preferences)),
  );
  return table.length > 0 ? [createCaption(t('burn.timeline.legend')), ...table] : [];
}
