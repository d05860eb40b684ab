import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

const CANVAS_SIZE = 640;
const SUMMIT = { x: 590, y: 52 };
const RING_COUNT = 15;
const RING_SPACING = 27;
const POINTS_PER_RING = 120;

/** Returns a closed ring around the summit, distorted so that it reads as terrain. */
function createRingPath(ringNumber: number): string {
  const points = Array.from({ length: POINTS_PER_RING }, (_, pointIndex) => {
    const angle = (pointIndex / POINTS_PER_RING) * 2 * Math.PI;
    const distortion =
      0.11 * Math.sin(3 * angle + ringNumber * 0.22) +
      0.05 * Math.sin(5 * angle - ringNumber * 0.3);
    const distance = ringNumber * RING_SPACING * (1 + distortion);
    const x = SUMMIT.x + 1.15 * distance * Math.cos(angle);
    const y = SUMMIT.y + 0.9 * distance * Math.sin(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOUR_PATH = Array.from({ length: RING_COUNT }, (_, ringIndex) =>
  createRingPath(ringIndex + 1),
).join('');

/** Topographic lines behind a hero's content, anchored to its top right corner. */
export const ContourLines = memo((): ReactElement => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} style={styles.canvas}>
        <Path d={CONTOUR_PATH} fill="none" stroke={colors.heroContour} strokeLinejoin="round" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  canvas: { position: 'absolute', top: 0, right: 0 },
});
