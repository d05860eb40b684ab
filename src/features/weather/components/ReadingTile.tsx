import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components';
import { appendSymbol, useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { formatShortRange, getRxUnit, RangeBar, type RxCheck } from '../../plans';
import { formatCheckedNumber } from '../reading.format';

/** At the default text size. With larger text the tiles wrap. */
const MIN_TILE_WIDTH = 80;

interface ReadingTileProps {
  parameter: 'temperature' | 'rh' | 'wind';
  reportedValue: number;
  check: RxCheck | null;
  isStale: boolean;
}

/** One value of a reading against its prescribed range. */
export function ReadingTile({
  parameter,
  reportedValue,
  check,
  isStale,
}: ReadingTileProps): ReactElement {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const unit = getRxUnit(parameter, useUnitPreferences());
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const result = check?.parameters[parameter];
  const isOutOfRange = result?.state === 'out_of_range';
  const textProps = { color: 'textSecondary', tone: isOutOfRange ? 'red' : undefined } as const;

  const label = t(`panel.labels.${parameter}`);
  const number = formatCheckedNumber(parameter, reportedValue, check, unit);
  const range = result && t('panel.range', { range: formatShortRange(result, unit) });
  const statusLabels = result ? [t(`panel.states.${result.state}`), range] : [];
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label} ${appendSymbol(number, unit)}`, ...statusLabels].join(', ')}
      style={[
        styles.tile,
        { flexBasis },
        isStale && styles.stale,
        isOutOfRange && styles.outOfRange,
      ]}
    >
      <AppText variant={isOutOfRange ? 'detailStrong' : 'detail'} {...textProps}>
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="display" {...textProps} color={isStale ? 'textSecondary' : 'text'}>
          {number}
        </AppText>
        <AppText variant="detail" {...textProps}>
          {unit.symbol}
        </AppText>
      </View>
      {result && (
        <>
          <View style={isStale && !isOutOfRange && styles.staleBar}>
            <RangeBar parameter={parameter} {...result} isOutOfRange={isOutOfRange} />
          </View>
          <AppText variant="caption" {...textProps}>
            {range}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) =>
  StyleSheet.create({
    tile: { flexGrow: 1, padding: spacing.sm, borderRadius: radius.tile },
    stale: { backgroundColor: tones.neutral.fill },
    staleBar: { opacity: 0.5 },
    outOfRange: { backgroundColor: tones.red.fill },
    value: {
      flexGrow: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: 3,
    },
  }),
);
