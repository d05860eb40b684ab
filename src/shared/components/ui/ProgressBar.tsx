import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme, type Tone } from '../../../theme';
import { clampNumber } from '../../utils/number.utils';

interface ProgressBarProps {
  accessibilityLabel: string;
  value: number;
  total: number;
  tone?: Tone;
  /** Draws `total` separate segments. */
  isSegmented?: boolean;
}

export function ProgressBar({
  accessibilityLabel,
  value,
  total,
  tone = 'brand',
  isSegmented,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  const fractions = isSegmented
    ? Array.from({ length: total }, (_, segmentIndex) => value - segmentIndex)
    : [value / Math.max(total, 1)];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.bar}
    >
      {fractions.map((fraction, segmentIndex) => (
        <View key={segmentIndex} style={styles.track}>
          <View style={[styles.fill, { backgroundColor, flex: clampNumber(fraction, 0, 1) }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: spacing.xs },
    track: {
      flex: 1,
      flexDirection: 'row',
      height: 6,
      borderRadius: radius.round,
      backgroundColor: colors.track,
    },
    fill: { borderRadius: radius.round },
  }),
);
