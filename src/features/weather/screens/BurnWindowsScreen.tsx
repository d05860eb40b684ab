import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, Unit } from '../../../services/records';
import {
  DeferredBody,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  Skeleton,
  type ButtonAction,
  ScrollBody,
} from '../../../shared/components';
import { useNow } from '../../../shared/hooks/useNow';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { toCoordinates } from '../../../shared/utils/coordinates.utils';
import { formatPlanTitle, usePlan } from '../../plans';
import { useUnit } from '../../units';
import { OutlookView } from '../components/OutlookView';
import { RedFlagNotice } from '../components/RedFlagNotice';
import { useOutlookInput } from '../hooks/useOutlookInput';
import { formatIssueTime } from '../weather.format';
import { isPositionFailure, type WeatherFailure } from '../weather.rules';

interface FailureViewProps {
  failure: WeatherFailure;
  unitId: string;
  onRetry(): Promise<unknown>;
}

function FailureView({ failure, unitId, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const navigation = useAppNavigation();
  const needsPosition = isPositionFailure(failure);
  const action: ButtonAction = needsPosition
    ? {
        label: t('setPosition'),
        icon: 'location',
        onPress: () => navigation.navigate('UnitEditor', { unitId }),
      }
    : { label: t('common:tryAgain'), icon: 'refresh', onPress: onRetry };
  return (
    <ScrollBody>
      <EmptyState
        icon={needsPosition ? 'map' : 'cloud-offline'}
        title={t(`windows.failures.${failure}.title`)}
        message={t(`windows.failures.${failure}.message`)}
        action={action}
      />
    </ScrollBody>
  );
}

function ForecastLoader({ plan, unit }: { plan: Plan; unit: Unit }): ReactElement {
  const { t } = useTranslation('weather');
  const now = useNow();
  const coordinates = toCoordinates(unit);
  const { forecast, failure, isOutdated, refreshWeather } = useOutlookInput(coordinates, now);
  if (!forecast) {
    return failure ? (
      <FailureView failure={failure} unitId={unit.id} onRetry={refreshWeather} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <OutlookView prescription={plan} forecast={forecast} now={now} onRefresh={refreshWeather}>
      {isOutdated && (
        <Notice
          icon="cloud-offline"
          title={t(failure === 'offline' ? 'windows.offlineTitle' : 'windows.outdatedTitle')}
          message={t('windows.savedForecast', { time: formatIssueTime(forecast) })}
        />
      )}
      <RedFlagNotice coordinates={coordinates} />
    </OutlookView>
  );
}

function UnitLoader({ plan }: { plan: Plan }): ReactElement {
  const unitQuery = useUnit(plan.unitId);
  return (
    <QueryView query={unitQuery}>{unit => <ForecastLoader plan={plan} unit={unit} />}</QueryView>
  );
}

export function BurnWindowsScreen({ route }: ScreenProps<'BurnWindows'>): ReactElement {
  const { t } = useTranslation('weather');
  const planQuery = usePlan(route.params.planId);
  const subtitle = planQuery.data ? formatPlanTitle(planQuery.data) : undefined;
  return (
    <Screen>
      <ScreenHeader title={t('windows.title')} subtitle={subtitle} />
      <DeferredBody>
        <QueryView query={planQuery}>{plan => <UnitLoader plan={plan} />}</QueryView>
      </DeferredBody>
    </Screen>
  );
}
