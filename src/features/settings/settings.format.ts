import { i18n } from '../../i18n';
import type { RecordTable } from '../../services/records';
import type { IconName } from '../../shared/components';
import type { RecordLabel } from './settings.repository';

const TABLE_ICONS: Record<RecordTable, IconName> = {
  units: 'map',
  plans: 'create',
  audits: 'shield-checkmark',
  burns: 'flame',
  logEntries: 'time',
  trees: 'leaf',
  waterObservations: 'water',
  speciesEntries: 'paw',
  photos: 'image',
};

export function describeRecord({ recordTable, name, unitName }: RecordLabel): {
  icon: IconName;
  title: string;
  subtitle: string;
} {
  const kind = i18n.t(`settings:kinds.${recordTable}`);
  const subtitle = [name && kind, recordTable !== 'units' && unitName].filter(Boolean).join(' · ');
  return { icon: TABLE_ICONS[recordTable], title: name || kind, subtitle };
}
