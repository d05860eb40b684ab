import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useSettings } from '../../services/settings/settings.repository';
import {
  SPEED_UNITS,
  TEMPERATURE_UNITS,
  UnitPreferencesContext,
} from '../../shared/preferences/unitPreferences';
import { DatabaseFailureScreen } from '../FailureScreens';
import { LaunchScreen } from '../LaunchScreen';

/** Renders `children` once the settings have loaded. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { data: settings, error, refetch } = useSettings();
  const preferences = useMemo(
    () =>
      settings && {
        temperature: TEMPERATURE_UNITS[settings.temperatureUnit],
        speed: SPEED_UNITS[settings.speedUnit],
      },
    [settings],
  );

  if (preferences) {
    return <UnitPreferencesContext value={preferences}>{children}</UnitPreferencesContext>;
  }
  return error ? (
    <DatabaseFailureScreen error={error} onRetry={() => refetch()} />
  ) : (
    <LaunchScreen />
  );
}
