import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { createThemedStyles, touchTarget } from '../../../theme';
import { formatCellLabel, type CellPosition } from '../burnWindows.format';
import type { CheckedHour } from '../burnWindows.rules';
import { StatusSwatch } from './StatusSwatch';

interface HourCellProps extends CellPosition {
  hour: CheckedHour;
  isSelected: boolean;
  onSelect(startsAt: string): void;
}

export const HourCell = memo(
  ({ hour, isSelected, onSelect, ...position }: HourCellProps): ReactElement => {
    const styles = useStyles();
    const units = useUnitPreferences();
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={formatCellLabel(position, hour, units)}
        onPress={() => onSelect(hour.startsAt)}
        style={styles.cell}
      >
        <StatusSwatch status={hour.status} style={styles.swatch} />
        {isSelected && <View style={styles.selectionRing} />}
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    // Padding instead of a gap: every point of the grid selects an hour.
    cell: { flex: 1, height: touchTarget.standard, paddingHorizontal: 1.5, paddingVertical: 6 },
    swatch: { flex: 1 },
    selectionRing: {
      position: 'absolute',
      top: 2,
      bottom: 2,
      left: -1.5,
      right: -1.5,
      borderWidth: 2,
      borderColor: colors.text,
      borderRadius: 7,
    },
  }),
);
