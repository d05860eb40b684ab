import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Prescription } from '../../../services/records';
import { AppText, Button, Card } from '../../../shared/components';
import { useIsTextLarge } from '../../../shared/hooks/useIsTextLarge';
import { useNow } from '../../../shared/hooks/useNow';
import { createThemedStyles, spacing, touchTarget, useTheme } from '../../../theme';
import type { LiveWeather } from '../hooks/useLiveWeather';
import { formatLastRecorded } from '../reading.format';
import { getAgeMs, isPositionFailure } from '../weather.rules';
import { IconLine } from './IconLine';
import { PanelBanner } from './PanelBanner';
import { ReadingView } from './ReadingView';

interface WeatherPanelProps {
  weather: LiveWeather;
  prescription: Prescription | null;
  /** The `at` of the burn's latest weather entry. */
  lastRecordedAt: string | null;
  /** Without `lastRecordedAt`, the first reading is due an hour after this time. */
  ignitedAt: string | null;
  /** The burn's zone. Defaults to the device's. */
  timeZone?: string;
  onSetPosition(): void;
  onEnterManually(): void;
}

function LoadingView(): ReactElement {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('panel.loading')} style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText color="textSecondary" isCentered>
        {t('panel.loading')}
      </AppText>
    </View>
  );
}

/** The live conditions on the burn log. */
export function WeatherPanel({
  weather: { reading, failure },
  prescription,
  lastRecordedAt,
  ignitedAt,
  timeZone,
  onSetPosition,
  onEnterManually,
}: WeatherPanelProps): ReactElement {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const recordedAgeMs = lastRecordedAt === null ? null : getAgeMs(lastRecordedAt, now);
  const intervalStart = lastRecordedAt ?? ignitedAt;
  const isOverdue = intervalStart ? getAgeMs(intervalStart, now) >= millisecondsInHour : false;
  return (
    <Card style={styles.card}>
      {failure && (
        <PanelBanner
          tone="yellow"
          icon="cloud-offline"
          title={t('panel.unavailable')}
          detail={t(`panel.failures.${failure}`)}
        />
      )}
      {reading && (
        <ReadingView
          reading={reading}
          prescription={prescription}
          hasRefreshFailed={failure !== null}
          now={now}
          timeZone={timeZone}
        />
      )}
      {!reading && !failure && <LoadingView />}
      {isPositionFailure(failure) && (
        <Button variant="link" icon="location" label={t('setPosition')} onPress={onSetPosition} />
      )}
      <View
        style={[styles.footer, !isTextLarge && styles.footerRow, isOverdue && styles.overdueFooter]}
      >
        <IconLine
          icon={isOverdue ? 'alarm' : 'time-outline'}
          tone={isOverdue ? 'yellow' : undefined}
          text={formatLastRecorded(recordedAgeMs, isOverdue)}
          style={styles.lastRecorded}
        />
        <Button
          variant="link"
          isCompact
          label={t('panel.enterManually')}
          onPress={onEnterManually}
          style={styles.manualButton}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: 'hidden' },
    loading: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, minHeight: 200 },
    footer: {
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    footerRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingRight: spacing.xs,
    },
    overdueFooter: { backgroundColor: tones.yellow.fill },
    lastRecorded: { flexShrink: 1, paddingVertical: spacing.xs },
    manualButton: { minHeight: touchTarget.large },
  }),
);
