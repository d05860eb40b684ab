import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import type { WeatherForecast } from '../../../services/api/endpoints/weather.api';
import type { Prescription } from '../../../services/records';
import { Footnote, ScrollBody } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useTheme } from '../../../theme';
import { buildBurnOutlook, type OutlookInput } from '../burnWindows.rules';
import { useHourSelection } from '../hooks/useHourSelection';
import { useScrollToRow } from '../hooks/useScrollToRow';
import { formatDayAndTime, formatIssueTime } from '../weather.format';
import { HourDetails } from './HourDetails';
import { HourGrid } from './HourGrid';
import { LongestWindowCard } from './LongestWindowCard';

interface OutlookViewProps {
  prescription: Prescription;
  forecast: WeatherForecast & OutlookInput;
  now: Date;
  onRefresh(): Promise<unknown>;
  /** Notices, shown first. */
  children: ReactNode;
}

/** The forecast checked against one prescription. */
export function OutlookView({
  prescription,
  forecast,
  now,
  onRefresh,
  children,
}: OutlookViewProps): ReactElement {
  const { t } = useTranslation('weather');
  const { primary } = useTheme().colors;
  const { runAction, isRunning } = useAsyncAction(onRefresh);
  const outlook = useMemo(() => buildBurnOutlook(prescription, forecast), [prescription, forecast]);
  const selection = useHourSelection(outlook, forecast.timeZone);
  const { selectedHour, selectedRow } = selection;
  const { rowRef, scrollProps } = useScrollToRow(selectedRow?.date);
  // The grid has about 90 controls, so the longest window renders before it.
  const showsGrid = useDeferredValue(true, false);
  return (
    <>
      <ScrollBody
        {...scrollProps}
        refreshControl={
          <RefreshControl
            refreshing={isRunning}
            onRefresh={runAction}
            tintColor={primary}
            colors={[primary]}
          />
        }
      >
        {children}
        <LongestWindowCard outlook={outlook} timeZone={forecast.timeZone} now={now} />
        {showsGrid && (
          <>
            <HourGrid selection={selection} selectedRowRef={rowRef} />
            <Footnote>{t('forecast.source', { time: formatIssueTime(forecast) })}</Footnote>
          </>
        )}
      </ScrollBody>
      {selectedHour && (
        <HourDetails
          title={formatDayAndTime(selectedHour.startsAt, forecast.timeZone, now)}
          hour={selectedHour}
          windHeight={prescription.rxWindHeight}
          selection={selection}
        />
      )}
    </>
  );
}
