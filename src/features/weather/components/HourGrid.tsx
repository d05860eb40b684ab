import { memo, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row, SegmentedControl } from '../../../shared/components';
import { spacing } from '../../../theme';
import { formatColumnLabels } from '../burnWindows.format';
import type { HourStatus } from '../burnWindows.rules';
import type { HourSelection } from '../hooks/useHourSelection';
import type { GridRow } from '../hourGrid.rules';
import { DAY_LABEL_WIDTH, GRID_TEXT_PROPS, HOUR_COUNT_WIDTH, HourGridRow } from './HourGridRow';
import { StatusSwatch } from './StatusSwatch';

const COLUMNS_PER_LABEL = 3;
/** The legend lists any other status only if a row contains it. */
const COMMON_STATUSES: HourStatus[] = ['in_rx', 'one_out', 'more_out'];

const Legend = memo(({ rows }: { rows: GridRow[] }): ReactElement => {
  const { t } = useTranslation('weather');
  const rowStatuses = rows.flatMap(row => row.columns.flat()).map(hour => hour.status);
  return (
    <Row style={styles.legend}>
      {[...new Set([...COMMON_STATUSES, ...rowStatuses])].map(status => (
        <View key={status} style={styles.legendItem}>
          <StatusSwatch status={status} style={styles.legendSwatch} />
          <AppText variant="caption" color="textSecondary">
            {t(`windows.statuses.${status}`)}
          </AppText>
        </View>
      ))}
    </Row>
  );
});

interface HourGridProps {
  selection: HourSelection;
  selectedRowRef: Ref<View>;
}

/** The week's day or night hours, one row per date. */
export function HourGrid({ selection, selectedRowRef }: HourGridProps): ReactElement {
  const { t } = useTranslation('weather');
  const { period, rows, selectedRow, selectedHour } = selection;
  const columnLabels = useMemo(() => formatColumnLabels(period), [period]);
  return (
    <Card style={styles.card}>
      <SegmentedControl
        accessibilityLabel={t('windows.period')}
        options={[
          { value: 'day', label: t('windows.periods.day'), icon: 'sunny' },
          { value: 'night', label: t('windows.periods.night'), icon: 'moon' },
        ]}
        value={period}
        onChange={selection.selectPeriod}
      />
      <View>
        <View aria-hidden style={styles.axis}>
          {columnLabels
            .filter((_, columnIndex) => columnIndex % COLUMNS_PER_LABEL === 0)
            .map(label => (
              <AppText
                key={label}
                variant="caption"
                color="textSecondary"
                style={styles.axisLabel}
                {...GRID_TEXT_PROPS}
              >
                {label}
              </AppText>
            ))}
        </View>
        {rows.map(row => (
          <HourGridRow
            key={row.date}
            ref={row === selectedRow ? selectedRowRef : undefined}
            row={row}
            columnLabels={columnLabels}
            selectedStartsAt={row === selectedRow ? selectedHour?.startsAt : undefined}
            onSelectHour={selection.selectHour}
          />
        ))}
      </View>
      <Legend rows={rows} />
      <AppText variant="caption" color="textSecondary">
        {t('windows.gridHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  axis: { flexDirection: 'row', marginLeft: DAY_LABEL_WIDTH, marginRight: HOUR_COUNT_WIDTH },
  axisLabel: { flex: 1, marginLeft: 1.5, marginRight: spacing.xs },
  legend: { columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendSwatch: { width: 16, height: 16 },
});
