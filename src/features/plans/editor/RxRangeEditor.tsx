import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MIXING_HEIGHT_FT_RANGE,
  PERCENT_RANGE,
  TEMPERATURE_F_RANGE,
  WIND_MPH_RANGE,
  type NumberRange,
} from '../../../config/limits';
import { AppText, Field, InputBox, SIGNED_NUMBER_KEYBOARD } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { maxFontScale, spacing } from '../../../theme';
import { formatBoundLabel } from '../plans.format';
import { getRxUnit } from '../prescription/prescription.format';
import {
  RX_LIMIT_KEYS,
  type NumericRxParameter,
  type RxLimits,
} from '../prescription/prescription.rules';
import type { RxRangeTemplateField } from '../templates';
import { getFieldProps, type FieldEditorProps } from './fieldProps';
import { useAutosaveNumberInput, type AutosaveNumberInput } from './useAutosaveInput';
import { useInputActions } from './useDraftEditor';

const VALID_RANGES: Record<NumericRxParameter, NumberRange> = {
  temperature: TEMPERATURE_F_RANGE,
  rh: PERCENT_RANGE,
  wind: WIND_MPH_RANGE,
  gust: WIND_MPH_RANGE,
  fuel_moisture: PERCENT_RANGE,
  mixing_height: MIXING_HEIGHT_FT_RANGE,
};

type Bound = keyof RxLimits;
type RxRangeEditorProps = FieldEditorProps<RxRangeTemplateField> & RxLimits;

function useBoundInput(props: RxRangeEditorProps, bound: Bound): AutosaveNumberInput {
  const { parameter } = props.field;
  const { saveChanges } = useInputActions();
  const limitKey = RX_LIMIT_KEYS[parameter][bound];
  const rules = {
    ...VALID_RANGES[parameter],
    label: formatBoundLabel(props.field, bound),
    unit: getRxUnit(parameter, useUnitPreferences()),
  };
  return useAutosaveNumberInput(
    props[bound],
    rules,
    value => limitKey && saveChanges({ [limitKey]: value }),
  );
}

export const RxRangeEditor = memo((props: RxRangeEditorProps): ReactElement => {
  const { field, error } = props;
  const { t } = useTranslation(['plans', 'prescription']);
  const { symbol } = getRxUnit(field.parameter, useUnitPreferences());
  const inputs = { min: useBoundInput(props, 'min'), max: useBoundInput(props, 'max') };
  // A half-typed maximum is usually below the minimum, so that error waits for the blur.
  const [isFocused, setIsFocused] = useState(false);
  const limitKeys = RX_LIMIT_KEYS[field.parameter];
  const emptyBound = field.requiredBounds.find(bound => props[bound] === null);
  const hasBothBounds = Boolean(limitKeys.min && limitKeys.max);
  const onlyRequiredBound =
    hasBothBounds && field.requiredBounds.length === 1 ? field.requiredBounds[0] : undefined;

  function renderInput(bound: Bound): ReactElement {
    const input = inputs[bound];
    return (
      <View style={styles.bound}>
        <InputBox
          aria-label={formatBoundLabel(field, bound)}
          accessibilityHint={input.error ?? symbol}
          placeholder={t(`prescription:bounds.${bound}.placeholder`)}
          keyboardType={field.parameter === 'temperature' ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
          autoFocus={props.isTarget && bound === emptyBound}
          value={input.value}
          hasError={Boolean(input.error ?? (!isFocused && error))}
          onChangeText={input.onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            input.onBlur();
            setIsFocused(false);
          }}
          trailing={
            <AppText
              color="textSecondary"
              maxFontSizeMultiplier={maxFontScale.chrome}
              style={styles.suffix}
            >
              {symbol}
            </AppText>
          }
          style={styles.input}
        />
      </View>
    );
  }

  return (
    <Field
      {...getFieldProps(props)}
      hint={onlyRequiredBound && t(`editor.requiredBound.${onlyRequiredBound}`)}
      error={inputs.min.error ?? inputs.max.error ?? (isFocused ? undefined : error)}
    >
      <View style={styles.row}>
        {limitKeys.min && renderInput('min')}
        {hasBothBounds && (
          <AppText color="textSecondary">{t('prescription:rangeSeparator')}</AppText>
        )}
        {limitKeys.max && renderInput('max')}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bound: { flex: 1 },
  input: { paddingRight: spacing.xs },
  suffix: { paddingRight: spacing.md },
});
