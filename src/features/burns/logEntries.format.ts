import { i18n } from '../../i18n';
import {
  CHECKLIST_ANSWERS,
  type Burn,
  type KindDetails,
  type LogEntry,
} from '../../services/records';
import {
  FEET,
  formatMeasurement,
  type UnitPreferences,
} from '../../shared/preferences/unitPreferences';
import { formatDateTime, formatInstant } from '../../shared/utils/date.utils';
import { joinDetails } from '../../shared/utils/text.utils';
import { countAnswers } from './burns.rules';
import type { ChecklistItem } from './burns.types';
import { formatReadingDetails, formatReadingSummary, type OptionalDetail } from './readings.format';
import type { TimelineItem } from './timeline.rules';

const t = i18n.getFixedT(null, 'logEntries');

export interface EntryDetail {
  label: string;
  value: string;
}

export function formatEntryTitle({ kind }: Pick<LogEntry, 'kind'>): string {
  return t(`kinds.${kind}`);
}

function formatComplaints(hasComplaints: boolean | null): string | null {
  return hasComplaints === null ? null : t(`smoke.complaints.${hasComplaints}`);
}

function formatChecklistSummary(items: ChecklistItem[]): string {
  return joinDetails(
    [...CHECKLIST_ANSWERS, null].map(answer => {
      const itemCount = countAnswers(items, answer);
      return itemCount > 0 && t(`checklist.counts.${answer ?? 'skipped'}`, { itemCount });
    }),
  );
}

function formatKindSummary(details: KindDetails): string {
  switch (details.kind) {
    case 'weather':
      return '';
    case 'behavior':
      return joinDetails([
        details.fireType && t(`behavior.fireTypes.${details.fireType}`),
        details.flameLength &&
          t('behavior.flames', { length: t(`behavior.flameLengths.${details.flameLength}`) }),
      ]);
    case 'smoke':
      return joinDetails([
        details.direction && t('smoke.moving', { direction: details.direction }),
        details.roadVisibility && t(`smoke.roads.${details.roadVisibility}`),
        formatComplaints(details.hasComplaints),
      ]);
    case 'checklist':
      return formatChecklistSummary(details.items);
    case 'notification':
      return joinDetails([
        details.contactName,
        t(`notification.outcomes.${details.outcome}`),
        details.personReached,
      ]);
    case 'forecast':
      return t('forecast.summary', { time: formatDateTime(details.issuedAt, details.timeZone) });
  }
}

/** Formats the entry's structured values as one line, without `entry.text`. It may be "". */
export function formatEntrySummary(entry: LogEntry, units: UnitPreferences): string {
  if (entry.kind === 'weather') {
    return formatReadingSummary(entry, units);
  }
  return entry.kindDetails ? formatKindSummary(entry.kindDetails) : '';
}

function formatKindDetails(details: KindDetails, units: UnitPreferences): OptionalDetail[] {
  switch (details.kind) {
    case 'weather':
      return [
        [t('reading.wetBulb'), formatMeasurement(details.wetBulbF, units.temperature)],
        [t('reading.elevation'), formatMeasurement(details.elevationFt, FEET)],
      ];
    case 'behavior': {
      const { fireType, flameLength } = details;
      return [
        [t('behavior.fireType'), fireType && t(`behavior.fireTypes.${fireType}`)],
        [t('behavior.flameLength'), flameLength && t(`behavior.flameLengths.${flameLength}`)],
      ];
    }
    case 'smoke': {
      const { direction, roadVisibility, hasComplaints } = details;
      return [
        [t('smoke.direction'), direction],
        [t('smoke.roadVisibility'), roadVisibility && t(`smoke.visibilities.${roadVisibility}`)],
        [t('smoke.complaintsLabel'), formatComplaints(hasComplaints)],
      ];
    }
    case 'checklist':
      return details.items.map(({ question, answer }) => [
        question,
        t(`checklist.answers.${answer ?? 'skipped'}`),
      ]);
    case 'notification':
      return [
        [t('notification.contact'), details.contactName],
        [t('notification.role'), details.contactRole],
        [t('notification.phone'), details.phone],
        [t('notification.outcome'), t(`notification.outcomes.${details.outcome}`)],
        [t('notification.personReached'), details.personReached],
      ];
    case 'forecast':
      return [[t('forecast.issued'), formatDateTime(details.issuedAt, details.timeZone)]];
  }
}

/** Lists each structured value that the entry has, except a forecast's hours. */
export function formatEntryDetails(
  entry: LogEntry,
  burn: Pick<Burn, 'prescriptionSnapshot' | 'timeZone'>,
  units: UnitPreferences,
): EntryDetail[] {
  return [
    ...(entry.kind === 'weather' ? formatReadingDetails(entry, burn, units) : []),
    ...(entry.kindDetails ? formatKindDetails(entry.kindDetails, units) : []),
  ].flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** Includes the date only if it differs from the date of the event. */
function formatRecordedAt(at: string, recordedAt: string, timeZone: string | null): string {
  const isSameDate =
    formatInstant(at, 'date', timeZone) === formatInstant(recordedAt, 'date', timeZone);
  const time = isSameDate
    ? formatInstant(recordedAt, 'time', timeZone)
    : formatDateTime(recordedAt, timeZone);
  return t('labels.written', { time });
}

/** Lists what a reviewer must know about how and when the entry was written. */
export function formatTimelineLabels(
  item: Omit<TimelineItem, 'replacementIds'>,
  timeZone: string | null,
): string[] {
  const { at, recordedAt, correctsEntryId, correctionReason } = item.entry;
  const isCorrection = correctsEntryId !== null;
  return [
    item.isCorrected && t('labels.corrected'),
    isCorrection && t('labels.correction', { reason: correctionReason ?? t('labels.noReason') }),
    item.hasCompetingCorrection && t('labels.competingCorrection'),
    (item.isLate || isCorrection) && recordedAt && formatRecordedAt(at, recordedAt, timeZone),
    item.afterCompletion && t(`labels.afterCompletion.${item.afterCompletion}`),
  ].flatMap(label => label || []);
}
