import { i18n } from '../../i18n';
import type { AuditFactors } from '../../services/records';
import { getHighFactors } from './audits.rules';

/** Formats as "Rated High: Slope, Containment". Returns null if no factor is High. */
export function formatHighFactors(factors: AuditFactors): string | null {
  const names = getHighFactors(factors).map(factor => i18n.t(`audits:factors.${factor}.name`));
  return names.length > 0 ? i18n.t('audits:highFactors', { factors: names.join(', ') }) : null;
}
