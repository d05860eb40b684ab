import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { i18n } from '../../i18n';

/** A `Date` or an ISO 8601 string with an offset. */
export type Instant = Date | string;

const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

const DATE_STYLES = {
  /** Jan 6, 2027 */
  date: DATE_OPTIONS,
  /** Jan 6 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 2027 */
  monthYear: { month: 'short', year: 'numeric' },
  /** Wed */
  weekday: { weekday: 'short' },
  /** 4 PM */
  hour: { hour: 'numeric' },
  /** 4:12 PM */
  time: TIME_OPTIONS,
  /** 4:12 PM EST */
  timeWithZone: { ...TIME_OPTIONS, timeZoneName: 'short' },
  /** 01/06/2027, 16:12:00 */
  numeric: {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a format is far slower than using one.
const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Formats `instant` in `timeZone`, or in the device's zone if that is null or omitted. */
export function formatInstant(
  instant: Instant,
  style: DateStyle,
  timeZone?: string | null,
): string {
  // The offset in the key replaces the device's formats when the phone crosses into another zone.
  const cacheKey = `${style} ${timeZone ?? new Date(instant).getTimezoneOffset()}`;
  let format = formatCache.get(cacheKey);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      ...DATE_STYLES[style],
      timeZone: timeZone ?? undefined,
    });
    formatCache.set(cacheKey, format);
  }
  // Some ICU versions put U+202F before AM and PM.
  return format.format(new Date(instant)).replace(/\s/g, ' ');
}

/** Formats as "Jan 6, 2027, 4:12 PM EST". */
export function formatDateTime(instant: Instant, timeZone?: string | null): string {
  const date = formatInstant(instant, 'date', timeZone);
  return `${date}, ${formatInstant(instant, 'timeWithZone', timeZone)}`;
}

/** Returns the local date and time in `timeZone` without an offset: "2027-01-06T16:12:00". */
export function formatLocalIso(instant: Instant, timeZone?: string | null): string {
  const numbers = formatInstant(instant, 'numeric', timeZone).split(/\D+/);
  const [month, day, year, hour, minute, second] = numbers;
  return `${year}-${month}-${day}T${hour}:${minute}:${second}`;
}

/** Formats as "14 min", "2 h 14 min" or "3 d 2 h". A negative duration is "0 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / millisecondsInMinute));
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (days > 0) {
    return i18n.t('duration.days', { days, hours });
  }
  return hours > 0
    ? i18n.t('duration.hours', { hours, minutes })
    : i18n.t('duration.minutes', { minutes });
}

/** Returns an IANA name, such as America/Chicago. */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
