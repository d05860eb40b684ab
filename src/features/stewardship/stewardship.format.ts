import { i18n } from '../../i18n';
import type { SpeciesEntry, Tree, WaterObservation } from '../../services/records';
import { formatNumber } from '../../shared/utils/number.utils';
import { getSpeciesCategory, getSpeciesStatus } from './species.rules';

const t = i18n.getFixedT(null, 'stewardship');

export function formatTreeCondition(condition: Tree['condition']): string {
  return t(`trees.conditions.${condition}`);
}

/** Formats as "1,200 stems". */
export function formatStemCount(count: number): string {
  return t('trees.stemCount', { count, value: formatNumber(count) });
}

/** Formats as "12.83 sq ft". */
export function formatBasalArea(basalAreaSqFt: number): string {
  return t('trees.basalAreaValue', { value: formatNumber(basalAreaSqFt) });
}

export function formatWaterType(type: WaterObservation['type']): string {
  return t(`waterObservations.types.${type}`);
}

/** Returns the saved name, or a label such as "Unnamed plant". Never an unconfirmed suggestion. */
export function formatSpeciesName(entry: SpeciesEntry): string {
  return entry.commonName ?? t(`speciesEntries.unnamed.${getSpeciesCategory(entry)}`);
}

export function formatSpeciesCategory(entry: SpeciesEntry): string {
  return t(`speciesEntries.categories.${getSpeciesCategory(entry)}`);
}

export function formatSpeciesStatus(entry: SpeciesEntry): string {
  return t(`speciesEntries.statuses.${getSpeciesStatus(entry)}`);
}

/** Returns "Suggested" or "Typed", or "" for an entry without a name. */
export function formatNameSource({ nameSource }: SpeciesEntry): string {
  return nameSource ? t(`speciesEntries.nameSources.${nameSource}`) : '';
}

/** Formats 0.87 as "87%". */
export function formatConfidence(confidence: number): string {
  return `${formatNumber(confidence * 100, 0)}%`;
}

/** Formats 0.87 as "87% match". */
export function formatMatch(confidence: number): string {
  return t('speciesEntries.match', { confidence: formatConfidence(confidence) });
}
