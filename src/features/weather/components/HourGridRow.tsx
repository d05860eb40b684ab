import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components';
import { maxFontScale } from '../../../theme';
import { formatRowDate } from '../burnWindows.format';
import type { GridRow } from '../hourGrid.rules';
import { HourCell } from './HourCell';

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
              <HourCell
                key={hour.startsAt}
                hour={hour}
                period={row.period}
                weekday={weekday}
                time={time}
                isSelected={hour.startsAt === selectedStartsAt}
                onSelect={onSelectHour}
              />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  column: { flex: 1, flexDirection: 'row' },
  hourCount: { width: HOUR_COUNT_WIDTH, textAlign: 'right' },
});
