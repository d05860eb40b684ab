import { memo, type ReactElement } from 'react';
import { MapFrame } from '../../../shared/components';
import { toCoordinates, type OptionalPoint } from '../../../shared/utils/coordinates.utils';

/** Renders nothing for a unit without a center point. */
export const UnitMap = memo((point: OptionalPoint): ReactElement | null => {
  const pin = toCoordinates(point);
  return pin && <MapFrame pin={pin} />;
});
