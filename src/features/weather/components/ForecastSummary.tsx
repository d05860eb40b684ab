import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeatherForecast } from '../../../services/api/endpoints/weather.api';
import { AppText, Pill, Row } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { spacing } from '../../../theme';
import { formatConditions, formatIssueTime, formatSecondaryConditions } from '../weather.format';

/** The extent of each value and the issue time. The caller supplies the card and the title. */
export function ForecastSummary({ forecast }: { forecast: WeatherForecast }): ReactElement {
  const { t } = useTranslation('weather');
  const units = useUnitPreferences();
  const labels = [
    ...formatConditions(forecast.hours, units),
    ...formatSecondaryConditions(forecast.hours, units),
  ];
  return (
    <View style={styles.container}>
      <Row>
        {labels.map(label => (
          <Pill key={label} label={label} />
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('forecast.source', { time: formatIssueTime(forecast) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
