import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Prescription } from '../../../services/records';
import {
  AppText,
  Chip,
  Field,
  FormTextField,
  Row,
  SIGNED_NUMBER_KEYBOARD,
} from '../../../shared/components';
import {
  formatMeasurement,
  PERCENT,
  type UnitPreferences,
} from '../../../shared/preferences/unitPreferences';
import { getCompassDegrees, getCompassDirection } from '../../../shared/utils/compass.utils';
import { joinDetails } from '../../../shared/utils/text.utils';
import { spacing, touchTarget } from '../../../theme';
import {
  formatDirections,
  formatParameterLabel,
  formatShortRange,
  getRxLimits,
  WindRoseInput,
  type NumericRxParameter,
} from '../../plans';
import type { EntryFormControl } from '../logEntries.form';
import { getReadingFieldRules, previewHumidity, type ReadingFieldName } from '../readings.form';

interface ReadingFieldsProps {
  control: EntryFormControl;
  units: UnitPreferences;
  prescription: Prescription | null;
}

const MIN_COLUMN_WIDTH = 130;

/** Shares a row with another column, unless large text needs the whole width. */
function Column({
  isFullWidth,
  children,
}: {
  isFullWidth?: boolean;
  children: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = isFullWidth ? '100%' : MIN_COLUMN_WIDTH * fontScale;
  return <View style={[styles.column, { flexBasis }]}>{children}</View>;
}

function CalculatedHumidity({
  control,
  units,
}: Omit<ReadingFieldsProps, 'prescription'>): ReactElement {
  const { t } = useTranslation('logEntries');
  const rh = previewHumidity(useWatch({ control, name: 'weather' }), units);
  return (
    <Column>
      <Field label={formatParameterLabel('rh', null)} hint={t('reading.calculatedRh')}>
        <AppText variant="title" aria-live="polite" style={styles.calculatedValue}>
          {rh === null ? '–' : formatMeasurement(rh, PERCENT)}
        </AppText>
      </Field>
    </Column>
  );
}

function WindDirectionField({
  control,
  prescription,
}: Omit<ReadingFieldsProps, 'units'>): ReactElement {
  const { t } = useTranslation('logEntries');
  const { field } = useController({ control, name: 'weather.windDirDeg' });
  const label = formatParameterLabel('wind_direction', null);
  const range = formatDirections(prescription?.rxWindDirs ?? []);
  return (
    <Field
      label={label}
      hint={joinDetails([range && t('reading.range', { range }), t('reading.directionHint')])}
    >
      <WindRoseInput
        accessibilityLabel={label}
        directions={field.value === null ? [] : [getCompassDirection(field.value)]}
        onChange={([direction]) => field.onChange(direction ? getCompassDegrees(direction) : null)}
      />
    </Field>
  );
}

export function ReadingFields({ control, units, prescription }: ReadingFieldsProps): ReactElement {
  const { t } = useTranslation('logEntries');
  const fieldRules = getReadingFieldRules(units);
  const { field: wetBulbToggle } = useController({ control, name: 'weather.usesWetBulb' });
  const windHeight = prescription?.rxWindHeight ?? null;

  function renderField(name: ReadingFieldName, parameter?: NumericRxParameter): ReactElement {
    const { label, unit, min } = fieldRules[name];
    const range =
      parameter && prescription && formatShortRange(getRxLimits(prescription, parameter), unit);
    const fullLabel = parameter ? formatParameterLabel(parameter, windHeight) : label;
    return (
      // A label that names the wind height does not fit half of the width.
      <Column key={name} isFullWidth={fullLabel !== label}>
        <FormTextField
          control={control}
          name={`weather.${name}`}
          label={fullLabel}
          hint={range ? t('reading.range', { range }) : undefined}
          suffix={unit.symbol}
          keyboardType={min < 0 ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
        />
      </Column>
    );
  }

  return (
    <>
      <Row style={styles.columns}>
        {renderField('tempF', 'temperature')}
        {wetBulbToggle.value ? (
          <CalculatedHumidity control={control} units={units} />
        ) : (
          renderField('rh', 'rh')
        )}
      </Row>
      <Row>
        <Chip
          role="checkbox"
          isLarge
          icon="water-outline"
          label={t('reading.useWetBulb')}
          isSelected={wetBulbToggle.value}
          onPress={() => wetBulbToggle.onChange(!wetBulbToggle.value)}
        />
      </Row>
      {wetBulbToggle.value && (
        <Row style={styles.columns}>
          {renderField('wetBulbF')}
          {renderField('elevationFt')}
        </Row>
      )}
      <Row style={styles.columns}>
        {renderField('windMph', 'wind')}
        {renderField('gustMph', 'gust')}
      </Row>
      <WindDirectionField control={control} prescription={prescription} />
      <Row>{renderField('fuelMoisture', 'fuel_moisture')}</Row>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', gap: spacing.md },
  column: { flexGrow: 1, maxWidth: '100%' },
  calculatedValue: { lineHeight: touchTarget.standard + 2 },
});
