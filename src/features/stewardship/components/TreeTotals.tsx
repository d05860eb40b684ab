import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tree } from '../../../services/records';
import {
  AppText,
  Button,
  Card,
  ProgressBar,
  Row,
  SectionCaption,
} from '../../../shared/components';
import { formatNumber } from '../../../shared/utils/number.utils';
import { createThemedStyles, spacing } from '../../../theme';
import { formatBasalArea, formatStemCount } from '../stewardship.format';
import { calculateSpeciesTotals, calculateTreeTotal, type SpeciesTotal } from '../trees.rules';

const COLLAPSED_SPECIES_COUNT = 3;

function TotalValue({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.totalValue}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function SpeciesTotalRow({
  total,
  unitBasalAreaSqFt,
}: {
  total: SpeciesTotal;
  unitBasalAreaSqFt: number;
}): ReactElement {
  const { t } = useTranslation('stewardship', { keyPrefix: 'trees' });
  const styles = useStyles();
  const { species, stemCount, deadStemCount, basalAreaSqFt } = total;
  const deadStems =
    deadStemCount > 0 ? [t('deadStemCount', { value: formatNumber(deadStemCount) })] : [];
  return (
    <View style={styles.speciesRow}>
      <Row isSpread>
        <AppText variant="detailStrong" style={styles.speciesName}>
          {species}
        </AppText>
        <AppText variant="detailStrong">{formatBasalArea(basalAreaSqFt)}</AppText>
      </Row>
      <ProgressBar
        accessibilityLabel={t('basalAreaShare', { species })}
        tone="green"
        value={Math.round((100 * basalAreaSqFt) / unitBasalAreaSqFt)}
        total={100}
      />
      <AppText variant="caption" color="textSecondary">
        {[formatStemCount(stemCount), ...deadStems].join(', ')}
      </AppText>
    </View>
  );
}

export function TreeTotals({ records }: { records: Tree[] }): ReactElement {
  const { t } = useTranslation('stewardship', { keyPrefix: 'trees' });
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const speciesTotals = useMemo(() => calculateSpeciesTotals(records), [records]);
  const { stemCount, basalAreaSqFt } = calculateTreeTotal(records);
  const visibleTotals = isExpanded
    ? speciesTotals
    : speciesTotals.slice(0, COLLAPSED_SPECIES_COUNT);
  return (
    <>
      <Card>
        <Row style={styles.totals}>
          <TotalValue label={t('species')} value={formatNumber(speciesTotals.length)} />
          <TotalValue label={t('stems')} value={formatNumber(stemCount)} />
          <TotalValue label={t('basalArea')} value={formatBasalArea(basalAreaSqFt)} />
        </Row>
        {visibleTotals.map(total => (
          <SpeciesTotalRow key={total.species} total={total} unitBasalAreaSqFt={basalAreaSqFt} />
        ))}
        {speciesTotals.length > COLLAPSED_SPECIES_COUNT && (
          <Button
            variant="link"
            isCompact
            label={
              isExpanded
                ? t('showFewerSpecies')
                : t('showAllSpecies', { count: speciesTotals.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          />
        )}
      </Card>
      <SectionCaption title={t('records')} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    totals: { paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
    totalValue: { flexGrow: 1, flexShrink: 1 },
    speciesRow: { gap: spacing.xs },
    speciesName: { flex: 1 },
    expandButton: { marginVertical: -spacing.md },
  }),
);
