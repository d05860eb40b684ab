import type { NumericRxParameter } from '../../prescription/prescription.rules';
import { createLineField, requireBounds } from '../fieldFactories';
import type { RxRangeTemplateField, TemplateField } from '../template.types';

function createRxField(parameter: NumericRxParameter, label: string): RxRangeTemplateField {
  return {
    type: 'rx_range',
    key: `rx_${parameter}`,
    label,
    parameter,
    isOptional: true,
    requiredBounds: [],
  };
}

const TRANSPORT_WIND = { type: 'number', unit: 'mph', min: 0, max: 200 } as const;

/** Prescription fields that several version 1 templates share. */
export const WEATHER = {
  temperature: createRxField('temperature', 'Temperature'),
  rh: createRxField('rh', 'Relative humidity'),
  wind: createRxField('wind', 'Wind speed'),
  gust: createRxField('gust', 'Maximum gust'),
  fuelMoisture: createRxField('fuel_moisture', 'Fine fuel moisture'),
  mixingHeight: createRxField('mixing_height', 'Minimum mixing height'),
  windHeight: {
    type: 'rx_wind_height',
    key: 'rx_wind_height',
    label: 'Wind height',
    help: 'The height your wind and gust limits are written for. Any choice but “As reported” converts station and forecast wind to that height.',
    isOptional: true,
  },
  windDirections: {
    type: 'rx_directions',
    key: 'rx_wind_directions',
    label: 'Wind direction',
    help: 'Tap every direction the wind may come from.',
  },
  transportWindMin: {
    ...TRANSPORT_WIND,
    key: 'transport_wind_min_mph',
    label: 'Minimum transport wind',
    upperBoundKey: 'transport_wind_max_mph',
  },
  transportWindMax: {
    ...TRANSPORT_WIND,
    key: 'transport_wind_max_mph',
    label: 'Maximum transport wind',
    isOptional: true,
  },
  transportWindDirections: {
    type: 'directions',
    key: 'transport_wind_directions',
    label: 'Transport wind direction',
    help: 'Where the wind that carries the smoke column may come from.',
  },
  dispersionIndex: createLineField('dispersion_index', 'Dispersion index', '41 to 60 by day'),
  droughtIndex: {
    type: 'number',
    key: 'max_drought_index',
    label: 'Maximum drought index (KBDI)',
    min: 0,
    max: 800,
    isOptional: true,
  },
  flameLength: {
    type: 'number',
    key: 'flame_length_ft',
    label: 'Maximum flame length',
    unit: 'feet',
    min: 0,
    max: 300,
  },
  spreadRate: {
    type: 'number',
    key: 'spread_rate_chains_per_hour',
    label: 'Maximum rate of spread',
    help: 'In chains per hour. One chain is 66 ft.',
    unit: 'chains_per_hour',
    min: 0,
    max: 2000,
    isOptional: true,
  },
} satisfies Record<string, TemplateField>;

export const SURFACE_WIND_FIELDS: TemplateField[] = [
  requireBounds(WEATHER.wind, 'min', 'max'),
  WEATHER.gust,
  WEATHER.windHeight,
  WEATHER.windDirections,
];

/** Requires both bounds of temperature, RH and wind speed. */
export const FULL_RANGE_FIELDS: TemplateField[] = [
  requireBounds(WEATHER.temperature, 'min', 'max'),
  requireBounds(WEATHER.rh, 'min', 'max'),
  ...SURFACE_WIND_FIELDS,
];
