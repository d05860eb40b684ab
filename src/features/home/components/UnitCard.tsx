import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row } from '../../../shared/components';
import { useIsTextLarge } from '../../../shared/hooks/useIsTextLarge';
import { formatInstant } from '../../../shared/utils/date.utils';
import { formatNumber } from '../../../shared/utils/number.utils';
import { spacing } from '../../../theme';
import { RatingPill } from '../../audits';
import { formatUnitLocation } from '../../units';
import type { OpenBurn, UnitSummary } from '../home.types';
import { useUnitLink } from '../hooks/useUnitLink';

interface UnitCardProps {
  unit: UnitSummary;
  openBurnStatus: OpenBurn['status'] | undefined;
}

export const UnitCard = memo(({ unit, openBurnStatus }: UnitCardProps): ReactElement => {
  const { t } = useTranslation(['home', 'units']);
  const link = useUnitLink(unit.id);
  const isStacked = useIsTextLarge();
  const subtitle = formatUnitLocation(unit) || unit.clientName;
  const burnHistory = unit.lastBurnedAt
    ? t('card.lastBurned', { date: formatInstant(unit.lastBurnedAt, 'monthYear') })
    : t('card.neverBurned');
  return (
    <Card {...link}>
      <View style={!isStacked && styles.heading}>
        <View style={!isStacked && styles.names}>
          <AppText variant="subheading">{unit.name}</AppText>
          {subtitle ? (
            <AppText variant="detail" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <AppText variant="heading">
          {formatNumber(unit.acres)}{' '}
          <AppText variant="detail" color="textSecondary">
            {t('units:acresSymbol')}
          </AppText>
        </AppText>
      </View>
      <Row isSpread>
        {unit.lastRating ? (
          <RatingPill rating={unit.lastRating} />
        ) : (
          <AppText variant="detail" color="textSecondary">
            {t('card.notAudited')}
          </AppText>
        )}
        {openBurnStatus ? (
          <AppText variant="detailStrong" color="primary">
            {t(`card.${openBurnStatus}`)}
          </AppText>
        ) : (
          <AppText variant="detail" color="textSecondary">
            {burnHistory}
          </AppText>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  names: { flex: 1, gap: 2 },
});
