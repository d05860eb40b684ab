import {
  prescriptionSchema,
  type Prescription,
  type RxViolation,
  type WindHeight,
} from '../../../services/records';
import { getCompassDirection } from '../../../shared/utils/compass.utils';
import { roundNumber } from '../../../shared/utils/number.utils';

export type RxParameter = RxViolation['parameter'];
export type NumericRxParameter = Exclude<RxParameter, 'wind_direction'>;
export type RxLimitKey = Exclude<keyof Prescription, 'rxWindDirs' | 'rxWindHeight'>;
export type RxState = 'in_range' | 'out_of_range' | 'not_measured';

/** Inclusive bounds in the stored unit. Null is an open bound. */
export interface RxLimits {
  min: number | null;
  max: number | null;
}

/** A null or omitted value was not measured. */
export interface RxReading {
  /** Rounding and the wind height adjustment apply to `live` and `forecast` only. */
  source: 'manual' | 'live' | 'forecast';
  tempF?: number | null;
  rh?: number | null;
  windMph?: number | null;
  gustMph?: number | null;
  windDirDeg?: number | null;
  fuelMoisture?: number | null;
  mixingHeightFt?: number | null;
}

export interface RxParameterCheck extends RxLimits {
  state: RxState;
  /** The compared value, after rounding and the wind height adjustment. */
  value: number | null;
}

export interface RxCheck {
  /** Has a key only for the limited parameters that the reading's source can measure. */
  parameters: Partial<Record<RxParameter, RxParameterCheck>>;
  violations: RxViolation[];
  /** The wind at the plan's height. Null if no adjustment applies. */
  adjustedWindMph: number | null;
}

export const RX_LIMIT_KEYS: Record<NumericRxParameter, { min?: RxLimitKey; max?: RxLimitKey }> = {
  temperature: { min: 'rxTempMinF', max: 'rxTempMaxF' },
  rh: { min: 'rxRhMin', max: 'rxRhMax' },
  wind: { min: 'rxWindMinMph', max: 'rxWindMaxMph' },
  gust: { max: 'rxGustMaxMph' },
  fuel_moisture: { min: 'rxFuelMoistureMin', max: 'rxFuelMoistureMax' },
  mixing_height: { min: 'rxMixingHeightMinFt' },
};

const NUMERIC_RX_PARAMETERS = Object.keys(RX_LIMIT_KEYS) as NumericRxParameter[];

const TEN_METER_TO_TWENTY_FOOT = 1 / 1.15;
const WIND_HEIGHT_FACTORS: Record<WindHeight, number | null> = {
  as_reported: null,
  twenty_foot: TEN_METER_TO_TWENTY_FOOT,
  eye_level_open: TEN_METER_TO_TWENTY_FOOT * 0.4,
  eye_level_sheltered: TEN_METER_TO_TWENTY_FOOT * 0.2,
};

/** Absorbs the floating-point error of a conversion from °C or km/h. */
const COMPARISON_TOLERANCE = 1e-9;

/** Copies the prescription fields, for example as a burn's `prescriptionSnapshot`. */
export function getPrescription(plan: Prescription): Prescription {
  const entries = prescriptionSchema.keyof().options.map(key => [key, plan[key]]);
  return Object.fromEntries(entries) as Prescription;
}

export function getRxLimits(prescription: Prescription, parameter: NumericRxParameter): RxLimits {
  const { min, max } = RX_LIMIT_KEYS[parameter];
  return { min: min ? prescription[min] : null, max: max ? prescription[max] : null };
}

function getWindFactor({ rxWindHeight }: Prescription, { source }: RxReading): number | null {
  return source === 'manual' ? null : WIND_HEIGHT_FACTORS[rxWindHeight ?? 'as_reported'];
}

function getComparedValues(
  reading: RxReading,
  windFactor: number | null,
): Record<RxParameter, number | null> {
  const roundValue = (value: number | null = null): number | null =>
    value === null || reading.source === 'manual' ? value : roundNumber(value, 0);
  const adjustWind = (mph: number | null): number | null =>
    mph === null || windFactor === null ? mph : roundNumber(mph * windFactor, 1);
  const windMph = roundValue(reading.windMph);
  return {
    temperature: roundValue(reading.tempF),
    rh: roundValue(reading.rh),
    wind: adjustWind(windMph),
    // The gust limit is stated at the same height as the wind range.
    gust: adjustWind(roundValue(reading.gustMph)),
    wind_direction: windMph === 0 ? null : reading.windDirDeg ?? null,
    fuel_moisture: roundValue(reading.fuelMoisture),
    mixing_height: roundValue(reading.mixingHeightFt),
  };
}

function findExceededLimit(value: number, { min, max }: RxLimits): number | null {
  if (min !== null && value < min - COMPARISON_TOLERANCE) {
    return min;
  }
  return max !== null && value > max + COMPARISON_TOLERANCE ? max : null;
}

function findViolation(
  prescription: Prescription,
  parameter: RxParameter,
  value: number,
): RxViolation | null {
  if (parameter === 'wind_direction') {
    const isAllowed = prescription.rxWindDirs.includes(getCompassDirection(value));
    return isAllowed ? null : { parameter, value, limit: null };
  }
  const limit = findExceededLimit(value, getRxLimits(prescription, parameter));
  return limit === null ? null : { parameter, value, limit };
}

/** Lists the parameters that `prescription` limits, with `wind_direction` last. */
export function listLimitedParameters(prescription: Prescription): RxParameter[] {
  const parameters = NUMERIC_RX_PARAMETERS.filter(parameter => {
    const { min, max } = getRxLimits(prescription, parameter);
    return min !== null || max !== null;
  });
  return prescription.rxWindDirs.length > 0 ? [...parameters, 'wind_direction'] : parameters;
}

/** Only a forecast has a mixing height: neither a crew nor a surface station can measure it. */
function listCheckedParameters(prescription: Prescription, { source }: RxReading): RxParameter[] {
  return listLimitedParameters(prescription).filter(
    parameter => parameter !== 'mixing_height' || source === 'forecast',
  );
}

export function checkPrescription(prescription: Prescription, reading: RxReading): RxCheck {
  const windFactor = getWindFactor(prescription, reading);
  const values = getComparedValues(reading, windFactor);
  const parameters: RxCheck['parameters'] = {};
  const violations: RxViolation[] = [];

  for (const parameter of listCheckedParameters(prescription, reading)) {
    const value = values[parameter];
    const violation = value === null ? null : findViolation(prescription, parameter, value);
    const measuredState = violation ? 'out_of_range' : 'in_range';
    parameters[parameter] = {
      ...(parameter === 'wind_direction'
        ? { min: null, max: null }
        : getRxLimits(prescription, parameter)),
      state: value === null ? 'not_measured' : measuredState,
      value,
    };
    if (violation) {
      violations.push(violation);
    }
  }
  return { parameters, violations, adjustedWindMph: windFactor === null ? null : values.wind };
}

export function listUnmeasuredParameters({ parameters }: RxCheck): RxParameter[] {
  const checkedParameters = Object.keys(parameters) as RxParameter[];
  return checkedParameters.filter(parameter => parameters[parameter]?.state === 'not_measured');
}
