import { LATITUDE_RANGE, LONGITUDE_RANGE } from '../../config/limits';
import type { Coordinates } from '../platform/platformServices';
import { roundNumber } from './number.utils';

export interface OptionalPoint {
  lat: number | null;
  lon: number | null;
}

export type ParsedCoordinates =
  | { status: 'valid'; coordinates: Coordinates }
  | { status: 'empty' }
  | { status: 'invalid' | 'out_of_range' | 'unsigned_longitude' };

/** About 11 cm. */
const COORDINATE_DECIMALS = 6;
const MAX_INPUT_LENGTH = 100;
/** A point in Antarctica is a US longitude that was entered first. */
const MIN_PLAUSIBLE_LATITUDE = -60;

interface Angle {
  degrees: number;
  /** One of + - N S E W, or empty. */
  marker: string;
}

/** Rewrites the common notations as upper-case tokens with decimal points and no unit marks. */
function normalizeNotation(input: string): string {
  const text = input
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/\b(LATITUDE|LONGITUDE|LAT|LONG|LON|LNG)\b:?|[()°º'"′″’”]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text;
}

/** Patterns that split a pair: by separator, leading letters, trailing letters, or one space. */
const PAIR_PATTERNS = [
  /^([^,;/]+)[,;/]([^,;/]+)$/,
  /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/,
  /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/,
  /^([-+\d.]+) ([-+\d.]+)$/,
];
/** Degrees, then optional minutes and seconds. Only the last number may have decimals. */
const ANGLE_PATTERN = /^([-+NSEW]?) ?((?:\d+ ){0,2}\d*\.?\d+) ?([NSEW]?)$/;

function parseAngle(text: string): Angle | null {
  const [, prefix = '', numbers, suffix = ''] = ANGLE_PATTERN.exec(text.trim()) ?? [];
  const isRedundantMinus = prefix === '-' && /[SW]/.test(suffix);
  if (!numbers || (prefix && suffix && !isRedundantMinus)) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.split(' ').map(Number);
  if (minutes >= 60 || seconds >= 60) {
    return null;
  }
  const marker = suffix || prefix;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const signedDegrees = /[-SW]/.test(marker) ? -magnitude : magnitude;
  return { degrees: roundNumber(signedDegrees, COORDINATE_DECIMALS), marker };
}

/** Reads a pair in decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinates(input: string): ParsedCoordinates {
  if (input.trim() === '') {
    return { status: 'empty' };
  }
  if (input.length > MAX_INPUT_LENGTH) {
    return { status: 'invalid' };
  }
  const text = normalizeNotation(input);
  const pair = PAIR_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  const [first, second] = pair?.slice(1).map(parseAngle) ?? [];
  if (!first || !second) {
    return { status: 'invalid' };
  }
  const isLongitudeFirst = /[EW]/.test(first.marker) || /^\W*(lon|lng)/i.test(input);
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  if (/[EW]/.test(latitude.marker) || /[NS]/.test(longitude.marker)) {
    return { status: 'invalid' };
  }
  const { degrees: lat } = latitude;
  const { degrees: lon } = longitude;
  if (
    lat < MIN_PLAUSIBLE_LATITUDE ||
    lat > LATITUDE_RANGE.max ||
    Math.abs(lon) > LONGITUDE_RANGE.max
  ) {
    return { status: 'out_of_range' };
  }
  // Users in the United States often omit the minus sign, which would put the point in Asia.
  if (longitude.marker === '' && lon > 0) {
    return { status: 'unsigned_longitude' };
  }
  return { status: 'valid', coordinates: { lat, lon } };
}

export function toCoordinates({ lat, lon }: OptionalPoint): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Formats as "38.9517, -92.3341", which `parseCoordinates` reads back. No point is "". */
export function formatCoordinates(point: OptionalPoint, decimals = COORDINATE_DECIMALS): string {
  const coordinates = toCoordinates(point);
  if (!coordinates) {
    return '';
  }
  const lon = roundNumber(coordinates.lon, decimals);
  return `${roundNumber(coordinates.lat, decimals)}, ${lon > 0 ? '+' : ''}${lon}`;
}
