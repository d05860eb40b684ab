import { z } from 'zod';
import {
  ELEVATION_FT_RANGE,
  PERCENT_RANGE,
  TEMPERATURE_F_RANGE,
  WIND_MPH_RANGE,
  type NumberRange,
} from '../../config/limits';
import { i18n } from '../../i18n';
import { createNumberInput, type InputSchema } from '../../shared/forms';
import {
  FEET,
  PERCENT,
  type DisplayUnit,
  type UnitPreferences,
} from '../../shared/preferences/unitPreferences';
import { formatNumberInput, parseNumber } from '../../shared/utils/number.utils';
import { formatParameterLabel, type RxParameter } from '../plans';
import { calculateRelativeHumidity } from '../weather';
import type { DetailsOfKind, ReadingValues } from './burns.types';
import { hasMeasurement } from './readings.rules';

const t = i18n.getFixedT(null, 'logEntries');

const INPUT_DECIMALS = 2;

/** The form's values in their stored units. */
export type ReadingNumbers = ReadingValues & Record<'wetBulbF' | 'elevationFt', number | null>;
export type ReadingFieldName = Exclude<keyof ReadingNumbers, 'windDirDeg'>;

export type ReadingFormInput = Record<ReadingFieldName, string> & {
  windDirDeg: number | null;
  /** RH is calculated from `tempF`, `wetBulbF` and `elevationFt`. */
  usesWetBulb: boolean;
};

export interface ReadingFormOutput {
  reading: ReadingValues;
  kindDetails: DetailsOfKind<'weather'> | null;
}

interface FieldRules extends NumberRange {
  label: string;
  unit: DisplayUnit;
}

interface FieldError {
  field: ReadingFieldName;
  message: string;
}

export function getReadingFieldRules({
  temperature,
  speed,
}: UnitPreferences): Record<ReadingFieldName, FieldRules> {
  const getLabel = (parameter: RxParameter): string => formatParameterLabel(parameter, null);
  return {
    tempF: { label: getLabel('temperature'), unit: temperature, ...TEMPERATURE_F_RANGE },
    rh: { label: getLabel('rh'), unit: PERCENT, ...PERCENT_RANGE },
    windMph: { label: getLabel('wind'), unit: speed, ...WIND_MPH_RANGE },
    gustMph: { label: getLabel('gust'), unit: speed, ...WIND_MPH_RANGE },
    fuelMoisture: { label: getLabel('fuel_moisture'), unit: PERCENT, ...PERCENT_RANGE },
    wetBulbF: { label: t('reading.wetBulb'), unit: temperature, ...TEMPERATURE_F_RANGE },
    elevationFt: { label: t('reading.elevation'), unit: FEET, ...ELEVATION_FT_RANGE },
  };
}

function mapFields<Value>(
  units: UnitPreferences,
  getValue: (name: ReadingFieldName, rules: FieldRules) => Value,
): Record<ReadingFieldName, Value> {
  const entries = Object.entries(getReadingFieldRules(units)).map(([name, rules]) => [
    name,
    getValue(name as ReadingFieldName, rules),
  ]);
  return Object.fromEntries(entries);
}

function formatInitialText(storedValue: number | null, unit: DisplayUnit): string {
  return storedValue === null ? '' : formatNumberInput(unit.toDisplay(storedValue), INPUT_DECIMALS);
}

export function getReadingFormInput(
  initial: Partial<ReadingNumbers>,
  units: UnitPreferences,
): ReadingFormInput {
  return {
    ...mapFields(units, (name, { unit }) => formatInitialText(initial[name] ?? null, unit)),
    windDirDeg: initial.windDirDeg ?? null,
    usesWetBulb: typeof initial.wetBulbF === 'number',
  };
}

/** An unedited field yields `initialValue` itself, not its value after two unit conversions. */
function createFieldInput(
  rules: FieldRules,
  initialValue: number | null,
): InputSchema<number | null> {
  const input = createNumberInput(rules);
  const uneditedValue = input.safeParse(formatInitialText(initialValue, rules.unit)).data;
  return input.transform(value => (value === uneditedValue ? initialValue : value));
}

function resolveWetBulb(numbers: ReadingNumbers): ReadingFormOutput | FieldError {
  const { wetBulbF, elevationFt, ...reading } = numbers;
  if (reading.tempF === null) {
    return { field: 'tempF', message: t('errors.noDryBulb') };
  }
  if (wetBulbF === null) {
    return { field: 'wetBulbF', message: t('errors.noWetBulb') };
  }
  if (wetBulbF > reading.tempF) {
    return { field: 'wetBulbF', message: t('errors.wetAboveDry') };
  }
  if (elevationFt === null) {
    return { field: 'elevationFt', message: t('errors.noElevation') };
  }
  const rh = calculateRelativeHumidity({ dryBulbF: reading.tempF, wetBulbF, elevationFt });
  if (rh === null) {
    return { field: 'wetBulbF', message: t('errors.wetTooLow') };
  }
  return {
    reading: { ...reading, rh },
    kindDetails: { kind: 'weather', wetBulbF, elevationFt },
  };
}

function resolveReading(
  numbers: ReadingNumbers,
  usesWetBulb: boolean,
): ReadingFormOutput | FieldError {
  const { windMph, gustMph } = numbers;
  if (windMph !== null && gustMph !== null && gustMph < windMph) {
    return { field: 'gustMph', message: t('errors.gustBelowWind') };
  }
  if (usesWetBulb) {
    return resolveWetBulb(numbers);
  }
  return hasMeasurement(numbers)
    ? { reading: numbers, kindDetails: null }
    : { field: 'tempF', message: t('errors.emptyReading') };
}

/** Returns the RH for the typed bulb temperatures, or null while they are incomplete or invalid. */
export function previewHumidity(input: ReadingFormInput, units: UnitPreferences): number | null {
  const numbers = mapFields(units, (name, { unit }) => {
    const parsed = parseNumber(input[name]);
    return parsed.status === 'valid' ? unit.toStored(parsed.value) : null;
  });
  const result = resolveWetBulb({ ...numbers, windDirDeg: null });
  return 'reading' in result ? result.reading.rh : null;
}

export function createReadingFormSchema(
  initial: Partial<ReadingNumbers>,
  units: UnitPreferences,
): z.ZodType<ReadingFormOutput, ReadingFormInput> {
  const fieldsSchema = z.object({
    ...mapFields(units, (name, rules) => createFieldInput(rules, initial[name] ?? null)),
    windDirDeg: z.number().nullable(),
    usesWetBulb: z.boolean(),
  });
  const clearHiddenFields = (input: ReadingFormInput): ReadingFormInput =>
    input.usesWetBulb ? { ...input, rh: '' } : { ...input, wetBulbF: '', elevationFt: '' };

  return z
    .custom<ReadingFormInput>()
    .transform(clearHiddenFields)
    .pipe(fieldsSchema)
    .transform(({ usesWetBulb, ...numbers }, context) => {
      const result = resolveReading(numbers, usesWetBulb);
      if ('reading' in result) {
        return result;
      }
      context.addIssue({ code: 'custom', path: [result.field], message: result.message });
      return z.NEVER;
    });
}
