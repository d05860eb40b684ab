import { i18n } from '../../i18n';
import { formatNumber } from './number.utils';

const SHORT_FINGERPRINT_LENGTH = 16;
const METERS_PER_FOOT = 0.3048;

/** Formats the start of `digest` as "7F3A 91C2 0B6E D418". */
export function formatShortFingerprint(digest: string): string {
  return digest
    .slice(0, SHORT_FINGERPRINT_LENGTH)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1 ');
}

export function formatAcres(acres: number): string {
  return i18n.t('acres', { count: acres, value: formatNumber(acres, 4) });
}

export function formatLocationAccuracy(accuracyMeters: number): string {
  return i18n.t('location.accuracy', { feet: formatNumber(accuracyMeters / METERS_PER_FOOT, 0) });
}
