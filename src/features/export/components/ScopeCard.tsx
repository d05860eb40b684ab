import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemSummary, Pill, RadioCard, Row, type IconName } from '../../../shared/components';
import type { ExportScope } from '../../../shared/navigation/routes';
import { formatRowCount } from '../export.format';
import type { ExportSummary } from '../scope.repository';

const SCOPE_ICONS: Record<ExportScope['kind'], IconName> = {
  plan: 'document-text',
  audit: 'shield-half',
  burn: 'flame',
  stewardship: 'leaf',
  unit: 'map',
  client: 'people',
};

interface ScopeCardProps {
  summary: ExportSummary;
  isSelected: boolean;
  onPress(): void;
}

/** One choice of what to export. While it is selected, it lists the records that it covers. */
export function ScopeCard({ summary, isSelected, onPress }: ScopeCardProps): ReactElement {
  const { t } = useTranslation('exporting');
  const { scope, units, rowCounts } = summary;
  const title = t(`scopes.${scope.kind}.title`);
  const subtitle =
    scope.kind === 'client' ? scope.clientName : t(`scopes.${scope.kind}.description`);
  const countLabels = [
    ...(scope.kind === 'client' ? [formatRowCount('units', units.length)] : []),
    ...rowCounts.map(({ table, rowCount }) => formatRowCount(table, rowCount)),
  ];
  const isSingleRecord = scope.kind === 'plan' || scope.kind === 'audit';
  const visibleLabels = isSelected && !isSingleRecord ? countLabels : [];
  return (
    <RadioCard
      accessibilityLabel={[title, subtitle, ...visibleLabels].join(', ')}
      isSelected={isSelected}
      onPress={onPress}
      heading={<ItemSummary icon={SCOPE_ICONS[scope.kind]} title={title} subtitle={subtitle} />}
    >
      {visibleLabels.length > 0 && (
        <Row>
          {visibleLabels.map(label => (
            <Pill key={label} label={label} tone="brand" />
          ))}
        </Row>
      )}
    </RadioCard>
  );
}
