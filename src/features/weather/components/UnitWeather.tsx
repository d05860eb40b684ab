import { memo, type ReactElement } from 'react';
import type { Plan, Unit } from '../../../services/records';
import { toCoordinates } from '../../../shared/utils/coordinates.utils';
import { usePlanList } from '../../plans';
import { useUnit } from '../../units';
import { NextWindowCard } from './NextWindowCard';
import { RedFlagNotice } from './RedFlagNotice';

const WeatherCards = memo(({ unit, plans }: { unit: Unit; plans?: Plan[] }): ReactElement => {
  const coordinates = toCoordinates(unit);
  const finalPlans = plans?.filter(plan => plan.status === 'final');
  return (
    <>
      {coordinates && <RedFlagNotice coordinates={coordinates} />}
      {finalPlans?.[0] && (
        <NextWindowCard
          plans={finalPlans}
          defaultPlanId={finalPlans[0].id}
          coordinates={coordinates}
        />
      )}
    </>
  );
});

/** The Red Flag notice if the unit has a position, and the next window if it has a Final plan. */
export function UnitWeather({ unitId }: { unitId: string }): ReactElement | null {
  const unit = useUnit(unitId).data;
  const plans = usePlanList(unitId).data;
  return unit ? <WeatherCards unit={unit} plans={plans} /> : null;
}
