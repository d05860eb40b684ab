import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText, Touchable } from '../../../shared/components';
import {
  COMPASS_DIRECTIONS,
  getCompassDegrees,
  SECTOR_DEGREES,
  type CompassDirection,
} from '../../../shared/utils/compass.utils';
import { touchTarget, useTheme } from '../../../theme';

/** Lengths in points. Each radius is measured from the center of a square of side `size`. */
interface RoseGeometry {
  size: number;
  innerRadius: number;
  outerRadius: number;
  labelRadius: number;
  labelSize: number;
}

const DISPLAY_GEOMETRY: RoseGeometry = {
  size: 112,
  innerRadius: 13,
  outerRadius: 39,
  labelRadius: 48,
  labelSize: 16,
};
/** At this `labelRadius`, the touch targets of adjacent sectors do not overlap. */
const INPUT_GEOMETRY: RoseGeometry = {
  size: 232,
  innerRadius: 42,
  outerRadius: 115,
  labelRadius: 80,
  labelSize: touchTarget.large,
};
const CARDINAL_DIRECTIONS = ['N', 'E', 'S', 'W'] as const;

function getPoint(size: number, distance: number, degrees: number): [number, number] {
  const radians = (degrees * Math.PI) / 180;
  return [size / 2 + distance * Math.sin(radians), size / 2 - distance * Math.cos(radians)];
}

function createSectorPath(geometry: RoseGeometry, direction: CompassDirection): string {
  const { size, innerRadius, outerRadius } = geometry;
  const startDegrees = getCompassDegrees(direction) - SECTOR_DEGREES / 2;
  const endDegrees = startDegrees + SECTOR_DEGREES;
  return [
    `M${getPoint(size, outerRadius, startDegrees)}`,
    `A${outerRadius},${outerRadius} 0 0 1 ${getPoint(size, outerRadius, endDegrees)}`,
    `L${getPoint(size, innerRadius, endDegrees)}`,
    `A${innerRadius},${innerRadius} 0 0 0 ${getPoint(size, innerRadius, startDegrees)}Z`,
  ].join('');
}

function getLabelFrame(geometry: RoseGeometry, direction: CompassDirection): ViewStyle {
  const { size, labelRadius, labelSize } = geometry;
  const [x, y] = getPoint(size, labelRadius, getCompassDegrees(direction));
  return { left: x - labelSize / 2, top: y - labelSize / 2, width: labelSize, height: labelSize };
}

interface SectorsProps {
  geometry: RoseGeometry;
  directions: readonly CompassDirection[];
  selectedColor: string;
}

function Sectors({ geometry, directions, selectedColor }: SectorsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={geometry.size} height={geometry.size}>
      {COMPASS_DIRECTIONS.map(direction => (
        <Path
          key={direction}
          d={createSectorPath(geometry, direction)}
          fill={directions.includes(direction) ? selectedColor : colors.track}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

/** Highlights `directions`. Decorative: show the directions as text beside it. */
export function WindRose({ directions }: Pick<SectorsProps, 'directions'>): ReactElement {
  const selectedColor = useTheme().tones.green.solid;
  return (
    <View aria-hidden>
      <Sectors geometry={DISPLAY_GEOMETRY} directions={directions} selectedColor={selectedColor} />
      {CARDINAL_DIRECTIONS.map(direction => (
        <View key={direction} style={[styles.label, getLabelFrame(DISPLAY_GEOMETRY, direction)]}>
          <AppText variant="captionStrong" color="textSecondary" allowFontScaling={false}>
            {direction}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface WindRoseInputProps {
  accessibilityLabel: string;
  directions: readonly CompassDirection[];
  /** Without it, `onChange` receives one direction, or none if the selected one is tapped. */
  isMultiSelect?: boolean;
  onChange(directions: CompassDirection[]): void;
}

export function WindRoseInput({
  accessibilityLabel,
  directions,
  isMultiSelect,
  onChange,
}: WindRoseInputProps): ReactElement {
  const { t } = useTranslation('prescription');
  const { colors } = useTheme();

  function toggleDirection(toggled: CompassDirection): void {
    onChange(
      COMPASS_DIRECTIONS.filter(direction => {
        const isSelected = directions.includes(direction);
        return direction === toggled ? !isSelected : isSelected && isMultiSelect;
      }),
    );
  }

  return (
    <View
      role={isMultiSelect ? 'group' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={styles.input}
    >
      <Sectors geometry={INPUT_GEOMETRY} directions={directions} selectedColor={colors.primary} />
      {COMPASS_DIRECTIONS.map(direction => (
        <Touchable
          key={direction}
          role={isMultiSelect ? 'checkbox' : 'radio'}
          aria-label={t(`directions.${direction}`)}
          aria-checked={directions.includes(direction)}
          onPress={() => toggleDirection(direction)}
          style={[styles.label, getLabelFrame(INPUT_GEOMETRY, direction)]}
        >
          <AppText
            variant="subheading"
            color={directions.includes(direction) ? 'onPrimary' : 'text'}
            allowFontScaling={false}
          >
            {direction}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'center' },
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
