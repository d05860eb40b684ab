import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records';
import {
  saveSetting,
  useSettings,
  type Settings,
} from '../../../services/settings/settings.repository';
import { Card, Field, SegmentedControl } from '../../../shared/components';
import { useErrorReporter } from '../../../shared/hooks/useAsyncAction';
import {
  SPEED_UNITS,
  TEMPERATURE_UNITS,
  type DisplayUnit,
} from '../../../shared/preferences/unitPreferences';

interface UnitChoiceProps {
  settingKey: 'temperatureUnit' | 'speedUnit';
  units: Record<string, DisplayUnit>;
}

function UnitChoice({ settingKey, units }: UnitChoiceProps): ReactElement {
  const { t } = useTranslation('settings');
  const store = useRecordStore();
  const reportError = useErrorReporter();
  const { data: settings } = useSettings();
  const label = t(`measurements.${settingKey}`);
  const options = Object.entries(units).map(([value, { symbol }]) => ({
    value: value as Settings[typeof settingKey],
    label: symbol,
  }));
  return (
    <Field label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={settings?.[settingKey] ?? null}
        onChange={value =>
          store.write(context => saveSetting(context, settingKey, value)).catch(reportError)
        }
      />
    </Field>
  );
}

export function UnitPreferencesCard(): ReactElement {
  return (
    <Card>
      <UnitChoice settingKey="temperatureUnit" units={TEMPERATURE_UNITS} />
      <UnitChoice settingKey="speedUnit" units={SPEED_UNITS} />
    </Card>
  );
}
