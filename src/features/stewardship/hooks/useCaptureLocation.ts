import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { LocationResult } from '../../../shared/platform/platformServices';
import { usePlatform } from '../../../shared/platform/usePlatform';
import { formatCoordinates } from '../../../shared/utils/coordinates.utils';
import type { SpeciesEditor } from './useSpeciesEditor';

interface CaptureLocation {
  /** Null unless the form's point is the one that `fillEmptyPoint` set. */
  accuracyMeters: number | null;
  /** Sets the point to the current location, unless the user has set one by the time it arrives. */
  fillEmptyPoint(): Promise<void>;
}

export function useCaptureLocation(form: SpeciesEditor['form']): CaptureLocation {
  const { location } = usePlatform();
  const [result, setResult] = useState<Extract<LocationResult, { status: 'found' }> | null>(null);
  const point = useWatch({ control: form.control, name: 'point' });
  return {
    accuracyMeters:
      result && formatCoordinates(result.coordinates) === point ? result.accuracyMeters : null,
    async fillEmptyPoint() {
      const newResult = await location.getCurrentLocation();
      if (newResult.status === 'found' && form.getValues('point') === '') {
        form.setValue('point', formatCoordinates(newResult.coordinates), { shouldDirty: true });
        setResult(newResult);
      }
    },
  };
}
