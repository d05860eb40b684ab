import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Burn, LogEntry } from '../../../services/records';
import { AppText, Card, Footnote, QueryView, Row } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { spacing, useTheme } from '../../../theme';
import { useCurrentEntries } from '../hooks/useTimeline';
import { buildWeatherChart, type ChartPanel } from '../weatherChart';

const PLOT_HEIGHT = 84;
const VALUE_LABEL_WIDTH = 32;
const LABEL_LINE_HEIGHT = 16;
/** Leaves room for a marker on the edge of the plot, and centers each value label on its line. */
const PLOT_PADDING = LABEL_LINE_HEIGHT / 2;
/** The screen's margins, and the card's padding and border. */
const HORIZONTAL_INSET = 4 * spacing.lg + 2;

const CIRCLE_MARKER = 'm-3.5,0a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0';
const DIAMOND_MARKER = 'm0,-7l7,7l-7,7l-7,-7z';

/** One path for all markers keeps the view count constant for any number of readings. */
function createMarkerPath(points: ChartPanel['points'], marker: string): string {
  return points.map(({ x, y }) => `M${x},${y}${marker}`).join('');
}

function TickLabels({ ticks }: { ticks: Array<{ label: string }> }): ReactElement[] {
  return ticks.map(({ label }, tickIndex) => (
    <AppText
      key={tickIndex}
      variant="caption"
      color="textSecondary"
      allowFontScaling={false}
      style={styles.tickLabel}
    >
      {label}
    </AppText>
  ));
}

function Panel({ panel, width }: { panel: ChartPanel; width: number }): ReactElement {
  const { t } = useTranslation(['burns', 'logEntries']);
  const { colors, tones } = useTheme();
  const { title, rangeLabel, band, points, yTicks } = panel;
  const outPoints = points.filter(point => point.isOutOfRange);
  const inPoints = points.filter(point => !point.isOutOfRange);
  const summary = t(band ? 'chart.summary' : 'chart.uncheckedSummary', {
    title,
    count: points.length,
    outCount: outPoints.length,
  });
  return (
    <View accessible role="img" aria-label={summary}>
      <Row isSpread style={styles.titleRow}>
        <AppText variant="detailStrong">{title}</AppText>
        {rangeLabel ? (
          <AppText variant="caption" color="textSecondary">
            {t('logEntries:reading.range', { range: rangeLabel })}
          </AppText>
        ) : null}
      </Row>
      <View style={styles.plot}>
        <View style={styles.valueLabels}>
          <TickLabels ticks={yTicks} />
        </View>
        <Svg
          width={width}
          height={PLOT_HEIGHT + 2 * PLOT_PADDING}
          viewBox={`0 ${-PLOT_PADDING} ${width} ${PLOT_HEIGHT + 2 * PLOT_PADDING}`}
        >
          {band && <Rect x={0} width={width} {...band} fill={tones.green.solid} opacity={0.2} />}
          <Path d={yTicks.map(({ y }) => `M0,${y}H${width}`).join('')} stroke={colors.border} />
          <Path
            d={`M${points.map(({ x, y }) => `${x},${y}`).join('L')}`}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Path d={createMarkerPath(inPoints, CIRCLE_MARKER)} fill={colors.text} />
          <Path
            d={createMarkerPath(outPoints, DIAMOND_MARKER)}
            fill={tones.red.solid}
            stroke={colors.surface}
          />
        </Svg>
      </View>
    </View>
  );
}

function ChartCard({ burn, entries }: { burn: Burn; entries: LogEntry[] }): ReactElement {
  const { t } = useTranslation('burns');
  const units = useUnitPreferences();
  const width = useWindowDimensions().width - HORIZONTAL_INSET - VALUE_LABEL_WIDTH;
  const panels = buildWeatherChart({ burn, entries, units, width, height: PLOT_HEIGHT });
  const xTicks = panels[0]?.xTicks;
  return (
    <Card style={styles.card}>
      {panels.map(panel => (
        <Panel key={panel.parameter} panel={panel} width={width} />
      ))}
      {xTicks ? (
        <Row isSpread style={[styles.timeLabels, xTicks.length === 1 && styles.centered]}>
          <TickLabels ticks={xTicks} />
        </Row>
      ) : (
        <Footnote>{t('chart.empty')}</Footnote>
      )}
      {panels.some(panel => panel.band) && <Footnote>{t('chart.legend')}</Footnote>}
    </Card>
  );
}

/** Reads every reading of the burn, so mount it only while it is shown. */
export const WeatherChart = memo(
  ({ burn }: { burn: Burn }): ReactElement => (
    <QueryView query={useCurrentEntries(burn.id, 'weather')}>
      {entries => <ChartCard burn={burn} entries={entries} />}
    </QueryView>
  ),
);

const styles = StyleSheet.create({
  card: { marginBottom: spacing.lg },
  titleRow: { rowGap: 0, paddingBottom: spacing.xs },
  plot: { flexDirection: 'row' },
  valueLabels: { width: VALUE_LABEL_WIDTH, justifyContent: 'space-between' },
  tickLabel: { lineHeight: LABEL_LINE_HEIGHT },
  timeLabels: { marginTop: -spacing.md, marginLeft: VALUE_LABEL_WIDTH },
  centered: { justifyContent: 'center' },
});
