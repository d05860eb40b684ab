import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, Notice, Pill, Row } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { spacing } from '../../../theme';
import { findLongestWindow, type BurnOutlook } from '../burnWindows.rules';
import { formatConditions, formatParameterNames, formatPeriod } from '../weather.format';

const NARROW_SCREEN_WIDTH = 360;

interface LongestWindowCardProps {
  outlook: BurnOutlook;
  timeZone: string;
  now: Date;
}

export const LongestWindowCard = memo(
  ({ outlook, timeZone, now }: LongestWindowCardProps): ReactElement => {
    const { t } = useTranslation('weather');
    const units = useUnitPreferences();
    const titleVariant = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'heading' : 'title';
    const longestWindow = findLongestWindow(outlook.windows);
    if (!longestWindow) {
      return (
        <Notice
          tone="neutral"
          icon="calendar-clear-outline"
          title={t('windows.none')}
          message={t('windows.noneHint')}
        />
      );
    }
    const parameters = formatParameterNames(outlook.uncheckedParameters);
    return (
      <Card tone="green" style={styles.card}>
        <View accessible>
          <AppText variant="captionStrong" tone="green" style={styles.caption}>
            {t('windows.longest')}
          </AppText>
          <AppText variant={titleVariant}>{formatPeriod(longestWindow, timeZone, now)}</AppText>
        </View>
        <Row>
          {formatConditions(longestWindow.hours, units).map(label => (
            <Pill key={label} label={label} tone="green" />
          ))}
        </Row>
        {parameters ? (
          <AppText variant="caption" color="textSecondary">
            {t('windows.notForecast', { parameters })}
          </AppText>
        ) : null}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  caption: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
