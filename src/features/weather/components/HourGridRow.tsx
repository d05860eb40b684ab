import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { createThemedStyles, maxFontScale, touchTarget } from '../../../theme';
import { formatHourFindings, formatRowDate } from '../burnWindows.format';
import type { GridRow } from '../hourGrid.rules';
import { StatusSwatch } from './StatusSwatch';

export const DAY_LABEL_WIDTH = 38;
export const HOUR_COUNT_WIDTH = 30;

/** The columns have fixed widths, so their text shrinks instead of wrapping. */
export const GRID_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: maxFontScale.chrome,
};

interface HourGridRowProps {
  ref?: Ref<View>;
  row: GridRow;
  columnLabels: string[];
  /** Undefined if the selected hour is in another row. */
  selectedStartsAt?: string;
  onSelectHour(startsAt: string): void;
}

export const HourGridRow = memo(
  ({ ref, row, columnLabels, selectedStartsAt, onSelectHour }: HourGridRowProps): ReactElement => {
    const { t } = useTranslation('weather');
    const styles = useStyles();
    const units = useUnitPreferences();
    const weekday = formatRowDate(row.date, 'weekday');
    const day = `${weekday}, ${formatRowDate(row.date, 'monthDay')}`;
    const count = row.columns.flat().filter(hour => hour.status === 'in_rx').length;
    return (
      <View ref={ref} style={styles.row}>
        <View
          accessible
          role="heading"
          aria-label={t('windows.rowLabel', { day, count })}
          style={styles.dayLabel}
        >
          <AppText variant="detailStrong" {...GRID_TEXT_PROPS}>
            {weekday}
          </AppText>
          <AppText variant="caption" color="textSecondary" {...GRID_TEXT_PROPS}>
            {Number(row.date.slice(-2))}
          </AppText>
        </View>
        {columnLabels.map((time, columnIndex) => (
          <View key={time} style={styles.column}>
            {row.columns[columnIndex]?.map(hour => (
              <Touchable
                key={hour.startsAt}
                role="radio"
                aria-checked={hour.startsAt === selectedStartsAt}
                aria-label={t(`windows.cellLabels.${row.period}`, {
                  weekday,
                  time,
                  findings: formatHourFindings(hour, units).join(', '),
                })}
                onPress={() => onSelectHour(hour.startsAt)}
                style={styles.cell}
              >
                <StatusSwatch status={hour.status} style={styles.swatch} />
                {hour.startsAt === selectedStartsAt && <View style={styles.selectionRing} />}
              </Touchable>
            ))}
          </View>
        ))}
        <AppText
          aria-hidden
          variant="caption"
          color="textSecondary"
          style={styles.hourCount}
          {...GRID_TEXT_PROPS}
        >
          {count > 0 ? t('windows.hourCount', { count }) : ''}
        </AppText>
      </View>
    );
  },
);

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    dayLabel: { width: DAY_LABEL_WIDTH },
    column: { flex: 1, flexDirection: 'row' },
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
    hourCount: { width: HOUR_COUNT_WIDTH, textAlign: 'right' },
  }),
);
