import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPrefetch, type Plan } from '../../../services/records';
import { Card, ItemSummary } from '../../../shared/components';
import { useNow } from '../../../shared/hooks/useNow';
import { useAppNavigation } from '../../../shared/navigation/routes';
import type { Coordinates } from '../../../shared/platform/platformServices';
import { createPlanQuery, formatPlanTitle } from '../../plans';
import { findNextWindow } from '../burnWindows.rules';
import { useOutlookInput } from '../hooks/useOutlookInput';
import { formatIssueTime, formatPeriod } from '../weather.format';

interface NextWindowCardProps {
  plans: Plan[];
  /** The plan that the card opens if no plan has a window. */
  defaultPlanId: string;
  coordinates: Coordinates | null;
}

export function NextWindowCard({
  plans,
  defaultPlanId,
  coordinates,
}: NextWindowCardProps): ReactElement {
  const { t } = useTranslation('weather');
  const navigation = useAppNavigation();
  const prefetchQuery = useRecordPrefetch();
  const now = useNow();
  const { forecast, failure, isOutdated } = useOutlookInput(coordinates, now);
  const nextWindow = useMemo(() => forecast && findNextWindow(plans, forecast), [plans, forecast]);
  const planId = nextWindow?.plan.id ?? defaultPlanId;
  const tone = nextWindow ? 'green' : 'neutral';

  function formatSubtitle(): string {
    if (!forecast) {
      return t(failure ? `windows.failures.${failure}.title` : 'windows.loading');
    }
    const lines = [
      nextWindow ? formatPeriod(nextWindow, forecast.timeZone, now) : t('windows.none'),
      nextWindow && plans.length > 1 && formatPlanTitle(nextWindow.plan),
      isOutdated && t('windows.savedForecast', { time: formatIssueTime(forecast) }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (
    <Card
      tone={tone}
      onPressIn={() => prefetchQuery(createPlanQuery(planId))}
      onPress={() => navigation.navigate('BurnWindows', { planId })}
    >
      <ItemSummary
        icon="partly-sunny"
        iconTone={tone}
        title={t('windows.next')}
        subtitle={formatSubtitle()}
        hasChevron
      />
    </Card>
  );
}
