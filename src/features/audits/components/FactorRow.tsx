import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AuditFactors } from '../../../services/records';
import { AppText, ProgressBar } from '../../../shared/components';
import { useIsTextLarge } from '../../../shared/hooks/useIsTextLarge';
import { spacing } from '../../../theme';
import { calculateFactorPoints, FACTOR_LEVELS, type AuditFactor } from '../audits.rules';
import { LEVEL_TONES } from './ratingAppearance';

interface FactorRowProps {
  factors: AuditFactors;
  factor: AuditFactor;
}

export function FactorRow({ factors, factor }: FactorRowProps): ReactElement {
  const { t } = useTranslation('audits');
  const isStacked = useIsTextLarge();
  const level = factors[factor];
  const factorName = t(`factors.${factor}.name`);
  const levelName = t(`levels.level${level}`);
  const points = calculateFactorPoints(factors, factor);
  return (
    <View
      accessible
      role="group"
      aria-label={t('factorSummary', { factor: factorName, level: levelName, points })}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <AppText style={isStacked ? styles.stackedName : styles.name}>{factorName}</AppText>
      <View aria-hidden style={isStacked ? styles.stackedMeter : styles.meter}>
        <ProgressBar
          accessibilityLabel={levelName}
          value={level}
          total={FACTOR_LEVELS.length}
          tone={LEVEL_TONES[level]}
          isSegmented
        />
      </View>
      <AppText
        variant="detail"
        color="textSecondary"
        style={isStacked ? styles.stackedLevel : styles.level}
      >
        {levelName}
      </AppText>
      <AppText variant="bodyStrong" style={styles.points}>
        {points}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 3 },
  meter: { flex: 1 },
  level: { minWidth: 66 },
  points: { minWidth: 28, textAlign: 'right' },
  stackedRow: { flexWrap: 'wrap', rowGap: 0 },
  stackedName: { width: '100%' },
  stackedMeter: { width: 48 },
  stackedLevel: { flex: 1 },
});
