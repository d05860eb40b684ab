import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberRange } from '../../../config/limits';
import { clampNumber } from '../../../shared/utils/number.utils';
import { createThemedStyles, radius } from '../../../theme';
import type { NumericRxParameter, RxLimits } from './prescription.rules';

const MARKER_SIZE = 16;
/** The least fraction of the scale that lies beyond each limit. */
const SCALE_MARGIN = 0.1;

const DEFAULT_SCALES: Record<NumericRxParameter, NumberRange> = {
  temperature: { min: 10, max: 105 },
  rh: { min: 0, max: 100 },
  wind: { min: 0, max: 28 },
  gust: { min: 0, max: 40 },
  fuel_moisture: { min: 0, max: 30 },
  mixing_height: { min: 0, max: 6000 },
};

interface RangeBarProps extends RxLimits {
  parameter: NumericRxParameter;
  /** The position of the marker, in the stored unit. */
  value?: number | null;
  isOutOfRange?: boolean;
}

/** Extends the default scale where a limit is near or beyond one of its ends. */
function getScale(parameter: NumericRxParameter, { min, max }: RxLimits): NumberRange {
  const scale = DEFAULT_SCALES[parameter];
  const margin = (scale.max - scale.min) * SCALE_MARGIN;
  const limits = [min, max].filter(limit => limit !== null);
  return {
    min: Math.min(scale.min, ...limits.map(limit => limit - margin)),
    max: Math.max(scale.max, ...limits.map(limit => limit + margin)),
  };
}

/** The prescribed band with an optional marker. Decorative: show the numbers as text beside it. */
export function RangeBar({
  parameter,
  min,
  max,
  value = null,
  isOutOfRange,
}: RangeBarProps): ReactElement {
  const styles = useStyles();
  const scale = getScale(parameter, { min, max });
  const toPercent = (position: number): number =>
    clampNumber((position - scale.min) / (scale.max - scale.min), 0, 1) * 100;
  const startPercent = toPercent(min ?? scale.min);
  const endPercent = toPercent(max ?? scale.max);
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.band, { left: `${startPercent}%`, width: `${endPercent - startPercent}%` }]}
      />
      {value !== null && (
        <View
          style={[
            styles.marker,
            isOutOfRange && styles.outOfRangeMarker,
            { left: `${toPercent(value)}%` },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      height: 6,
      marginVertical: 5,
      borderRadius: radius.round,
      backgroundColor: colors.track,
    },
    band: {
      position: 'absolute',
      minWidth: 6,
      height: 6,
      borderRadius: radius.round,
      backgroundColor: tones.green.solid,
    },
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginLeft: -MARKER_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radius.round,
      backgroundColor: colors.text,
    },
    outOfRangeMarker: { backgroundColor: tones.red.solid },
  }),
);
