import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { i18n } from '../../i18n';
import type { Burn, LogEntry } from '../../services/records';
import { formatDateTime, formatInstant } from '../../shared/utils/date.utils';
import { UserFacingError } from '../../shared/utils/errors';
import { formatNumber } from '../../shared/utils/number.utils';

const t = i18n.getFixedT(null, 'logEntries', 'errors');

/** Allows for a watch that runs ahead of the device's clock. */
const FUTURE_TOLERANCE_MS = 5 * millisecondsInMinute;

/** Longer than the calls and readings before a burn, and shorter than an error of one month. */
const MAX_UNCONFIRMED_LEAD_DAYS = 14;

export type TimedEntry = Pick<LogEntry, 'kind' | 'at'>;

/** The user can override `early_date`, and no other code, by confirming the date. */
export class EntryTimeError extends UserFacingError {
  readonly code: 'future_time' | 'early_date' | 'ignition_order';

  constructor(code: EntryTimeError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

export function assertNotFuture(at: string, now: string): void {
  if (Date.parse(at) - Date.parse(now) > FUTURE_TOLERANCE_MS) {
    throw new EntryTimeError('future_time', t('futureTime'));
  }
}

function countLeadDays(at: string, logStartAt: string): number {
  return Math.round((Date.parse(logStartAt) - Date.parse(at)) / millisecondsInDay);
}

export function isEarlyDate(at: string, logStartAt: string): boolean {
  return countLeadDays(at, logStartAt) > MAX_UNCONFIRMED_LEAD_DAYS;
}

export function assertNotEarly(at: string, logStartAt: string, timeZone: Burn['timeZone']): void {
  if (isEarlyDate(at, logStartAt)) {
    const days = formatNumber(countLeadDays(at, logStartAt));
    const date = formatInstant(logStartAt, 'date', timeZone);
    throw new EntryTimeError('early_date', t('earlyDate', { days, date }));
  }
}

/** Compares whole minutes, because the user can neither see nor pick seconds. */
function isEarlierMinute(entry: TimedEntry, otherEntry: TimedEntry): boolean {
  const getMinute = ({ at }: TimedEntry): number =>
    Math.floor(Date.parse(at) / millisecondsInMinute);
  return getMinute(entry) < getMinute(otherEntry);
}

/**
 * Throws if `entry` would put an ignition end before the first ignition start. Later starts are
 * relights, which may follow an end. `otherEntries` are sorted oldest first.
 */
export function assertIgnitionOrder(
  entry: TimedEntry,
  otherEntries: TimedEntry[],
  timeZone: Burn['timeZone'],
): void {
  const firstStart = otherEntries.find(({ kind }) => kind === 'ignition_start');
  const firstEnd = otherEntries.find(({ kind }) => kind === 'ignition_end');
  if (firstStart && !isEarlierMinute(entry, firstStart)) {
    return;
  }
  if (entry.kind === 'ignition_end' && firstStart) {
    const time = formatDateTime(firstStart.at, timeZone);
    throw new EntryTimeError('ignition_order', t('endBeforeStart', { time }));
  }
  if (entry.kind === 'ignition_start' && firstEnd && isEarlierMinute(firstEnd, entry)) {
    const time = formatDateTime(firstEnd.at, timeZone);
    throw new EntryTimeError('ignition_order', t('startAfterEnd', { time }));
  }
}
