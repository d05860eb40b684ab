import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { i18n } from '../../i18n';
import type { Audit, SpeciesEntry } from '../../services/records';
import { formatLocalIso, type Instant } from '../../shared/utils/date.utils';
import { formatNumber } from '../../shared/utils/number.utils';
import { joinDetails } from '../../shared/utils/text.utils';
import { formatHighFactors, getHighFactors } from '../audits';
import { formatConfidence } from '../stewardship';
import type { ExportTable } from './export.types';

export function joinLines(lines: Array<string | null | undefined | false>): string {
  return lines.filter(Boolean).join('\n');
}

/** Formats as "2027-01-09". */
export function formatIsoDate(instant: Instant, timeZone?: string | null): string {
  return formatLocalIso(instant, timeZone).slice(0, 'YYYY-MM-DD'.length);
}

/** Formats as "2027-01-09T10:00:00-06:00". */
export function formatIsoWithOffset(instant: string, timeZone?: string | null): string {
  const localIso = formatLocalIso(instant, timeZone);
  const offsetMs = Date.parse(`${localIso}Z`) - Date.parse(instant);
  const offsetMinutes = Math.round(offsetMs / millisecondsInMinute);
  const magnitude = Math.abs(offsetMinutes);
  const offset = [Math.floor(magnitude / minutesInHour), magnitude % minutesInHour]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return `${localIso}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** Formats as "1,200 log entries". */
export function formatRowCount(table: ExportTable | 'units', count: number): string {
  return i18n.t(`exporting:rowCounts.${table}`, { count, value: formatNumber(count) });
}

/** Formats as "Slope, Containment". Returns "" if no factor is High. */
export function formatHighFactorNames({ factors }: Audit): string {
  return getHighFactors(factors)
    .map(factor => i18n.t(`audits:factors.${factor}.name`))
    .join(', ');
}

/** Formats as "Yellow · Score 13 · Rated High: Structural exposure". */
export function formatAuditResult({ rating, score, factors }: Audit): string {
  return joinDetails([
    i18n.t(`audits:ratings.${rating}`),
    i18n.t('audits:score', { score }),
    formatHighFactors(factors),
  ]);
}

/** Formats as "Purple coneflower (87%); Pale coneflower (6%)". */
export function formatSuggestions({ aiSuggestions }: SpeciesEntry): string {
  return (aiSuggestions ?? [])
    .map(({ name, confidence }) => `${name} (${formatConfidence(confidence)})`)
    .join('; ');
}
