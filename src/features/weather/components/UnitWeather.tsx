import type { ReactElement } from 'react';
import { useRecordQuery } from '../../../services/records';
import { toCoordinates } from '../../../shared/utils/coordinates.utils';
import { listFinalPlans } from '../../plans';
import { useUnit } from '../../units';
import { NextWindowCard } from './NextWindowCard';
import { RedFlagNotice } from './RedFlagNotice';

/** The Red Flag notice if the unit has a position, and the next window if it has a Final plan. */
export function UnitWeather({ unitId }: { unitId: string }): ReactElement | null {
  const unit = useUnit(unitId).data;
  const plans = useRecordQuery({
    queryKey: ['finalPlans', unitId],
    tables: ['plans'],
    read: database => listFinalPlans(database, unitId),
  }).data;
  if (!unit) {
    return null;
  }
  const coordinates = toCoordinates(unit);
  return (
    <>
      {coordinates && <RedFlagNotice coordinates={coordinates} />}
      {plans?.[0] && (
        <NextWindowCard plans={plans} defaultPlanId={plans[0].id} coordinates={coordinates} />
      )}
    </>
  );
}
