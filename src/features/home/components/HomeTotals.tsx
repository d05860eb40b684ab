import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../shared/components';
import { useClock } from '../../../shared/utils/clock';
import { formatNumber, sumNumbers } from '../../../shared/utils/number.utils';
import { createThemedStyles, maxFontScale, radius, spacing } from '../../../theme';
import type { HomeOverview } from '../home.types';

function Total({ label, value }: { label: string; value: number | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.total}>
      <AppText variant="heading" color="onHero" maxFontSizeMultiplier={maxFontScale.chrome}>
        {value === undefined ? '–' : formatNumber(value, value < 100 ? 1 : 0)}
      </AppText>
      <AppText
        variant="caption"
        color="onHeroSecondary"
        maxFontSizeMultiplier={maxFontScale.chrome}
      >
        {label}
      </AppText>
    </View>
  );
}

export function HomeTotals({ overview }: { overview: HomeOverview | undefined }): ReactElement {
  const { t } = useTranslation('home');
  const clock = useClock();
  const unitCount = overview?.units.length;
  const totalAcres = overview && sumNumbers(overview.units.map(unit => unit.acres));
  return (
    <Row>
      <Total label={t('totals.units', { count: unitCount ?? 0 })} value={unitCount} />
      <Total label={t('totals.acres')} value={totalAcres} />
      <Total
        label={t('totals.burned', { year: clock.now().getFullYear() })}
        value={overview?.acresBurnedThisYear}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    total: {
      flexGrow: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
      backgroundColor: colors.heroInset,
    },
  }),
);
