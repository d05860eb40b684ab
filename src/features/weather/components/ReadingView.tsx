import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeatherObservation } from '../../../services/api/endpoints/weather.api';
import type { Prescription } from '../../../services/records';
import { AppText, Pill, Row } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { formatDuration } from '../../../shared/utils/date.utils';
import { spacing } from '../../../theme';
import { checkPrescription, formatWindHeight, type RxCheck, type RxState } from '../../plans';
import { formatReportedWind, formatStation, formatWindDetails } from '../reading.format';
import { getAgeMs, isObservationStale } from '../weather.rules';
import { IconLine } from './IconLine';
import { ReadingTile } from './ReadingTile';
import { RxBanner } from './RxBanner';

const STATES_BY_SEVERITY: RxState[] = ['out_of_range', 'not_measured', 'in_range'];

const WIND_LINE_APPEARANCE = {
  out_of_range: { icon: 'warning', tone: 'red' },
  not_measured: { icon: 'compass-outline' },
  in_range: { icon: 'checkmark-circle', tone: 'green' },
} as const;

interface ReadingViewProps {
  reading: WeatherObservation;
  prescription: Prescription | null;
  hasRefreshFailed: boolean;
  now: Date;
  timeZone?: string;
}

/** Returns the more severe of the direction's state and the gust's state. */
function getWindLineState(check: RxCheck | null): RxState {
  const states = [check?.parameters.wind_direction?.state, check?.parameters.gust?.state];
  return STATES_BY_SEVERITY.find(state => states.includes(state)) ?? 'not_measured';
}

/** A station reading checked against the prescription, with its source and age. */
export const ReadingView = memo(
  ({ reading, prescription, hasRefreshFailed, now, timeZone }: ReadingViewProps): ReactElement => {
    const { t } = useTranslation('weather');
    const { speed } = useUnitPreferences();
    const check = prescription && checkPrescription(prescription, { source: 'live', ...reading });
    const isStale = isObservationStale(reading, now);
    const age = formatDuration(getAgeMs(reading.observedAt, now));
    const height = check?.parameters.wind && formatWindHeight(prescription?.rxWindHeight ?? null);
    const windDetails = formatWindDetails(reading, check, speed);
    const windState = getWindLineState(check);
    const tileProps = { check, isStale };
    return (
      <>
        <RxBanner check={check} isStale={isStale} />
        <View style={styles.tiles}>
          <ReadingTile parameter="temperature" reportedValue={reading.tempF} {...tileProps} />
          <ReadingTile parameter="rh" reportedValue={reading.rh} {...tileProps} />
          <ReadingTile parameter="wind" reportedValue={reading.windMph} {...tileProps} />
        </View>
        <View style={styles.details}>
          <Row isSpread>
            <IconLine
              {...WIND_LINE_APPEARANCE[windState]}
              text={windDetails}
              accessibilityLabel={`${windDetails}, ${t(`panel.states.${windState}`)}`}
            />
            {isStale || hasRefreshFailed ? (
              <Pill icon="time-outline" label={t('panel.staleAge', { age })} />
            ) : (
              <AppText variant="detail" color="textSecondary">
                {t('panel.liveAge', { age })}
              </AppText>
            )}
          </Row>
          {height ? (
            <AppText variant="caption" color="textSecondary">
              {t('panel.adjustedWind', { height, reported: formatReportedWind(reading, speed) })}
            </AppText>
          ) : null}
          <AppText variant="caption" color="textSecondary">
            {formatStation(reading, now, timeZone)}
          </AppText>
        </View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.sm },
  details: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
