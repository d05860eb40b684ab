import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useNow } from '../../../shared/hooks/useNow';
import type { Coordinates } from '../../../shared/platform/platformServices';
import { formatDuration } from '../../../shared/utils/date.utils';
import { ALERTS_RESOURCE, useWeatherResource } from '../hooks/useWeatherResource';
import { formatAlertPeriod } from '../weather.format';
import { getAgeMs, isRecentFetch, isWarningInEffect, listUnexpiredAlerts } from '../weather.rules';
import { IconLine } from './IconLine';

/** Renders nothing only if a recent request succeeded and found no warning or watch. */
export function RedFlagNotice({
  coordinates,
}: {
  coordinates: Coordinates | null;
}): ReactElement | null {
  const { t } = useTranslation('weather');
  const now = useNow();
  const { entry, failure } = useWeatherResource(ALERTS_RESOURCE, coordinates);
  const alerts = listUnexpiredAlerts(entry?.data.alerts ?? [], now);
  const isCurrent = entry !== null && !failure && isRecentFetch(entry.fetchedAt, now);

  if (!entry || alerts.length === 0) {
    const text = t(failure ? 'alerts.unknown' : 'alerts.checking');
    return isCurrent ? null : <IconLine icon="flag-outline" text={text} />;
  }
  const age = formatDuration(getAgeMs(entry.fetchedAt, now));
  return (
    <>
      {alerts.map(alert => {
        const period = formatAlertPeriod(alert, entry.data.timeZone, now);
        return (
          <Notice
            key={alert.id}
            tone={alert.kind === 'red_flag_warning' ? 'red' : 'yellow'}
            icon="flag"
            title={t(`alerts.${alert.kind}`)}
            message={isCurrent ? period : t('alerts.lastChecked', { period, age })}
          />
        );
      })}
      {failure && !alerts.some(alert => isWarningInEffect(alert, now)) && (
        <IconLine icon="flag-outline" text={t('alerts.unknown')} />
      )}
    </>
  );
}
