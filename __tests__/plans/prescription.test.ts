import fc from 'fast-check';
import {
  checkPrescription,
  formatPrescriptionRows,
  formatRange,
  formatShortViolation,
  formatViolation,
} from '../../src/features/plans';
import { SPEED_UNITS, TEMPERATURE_UNITS } from '../../src/shared/preferences/unitPreferences';
import { TEST_PRESCRIPTION } from '../../test/planValues';

const US_UNITS = { temperature: TEMPERATURE_UNITS.fahrenheit, speed: SPEED_UNITS.mph };
const METRIC_UNITS = { temperature: TEMPERATURE_UNITS.celsius, speed: SPEED_UNITS.kmh };

function checkReading(reading, prescriptionOverrides = {}) {
  return checkPrescription(
    { ...TEST_PRESCRIPTION, ...prescriptionOverrides },
    { source: 'manual', ...reading },
  );
}

describe('checkPrescription', () => {
  test.each([
    [{ tempF: 40, rh: 30, windMph: 5 }, []],
    [{ tempF: 70, rh: 55, windMph: 15 }, []],
    [{ windMph: 18 }, [{ parameter: 'wind', value: 18, limit: 15 }]],
    [{ windMph: 0 }, [{ parameter: 'wind', value: 0, limit: 5 }]],
    [
      { tempF: 70.1, rh: 29 },
      [
        { parameter: 'temperature', value: 70.1, limit: 70 },
        { parameter: 'rh', value: 29, limit: 30 },
      ],
    ],
  ])('compares %j with inclusive bounds', (reading, expectedViolations) => {
    expect(checkReading(reading).violations).toEqual(expectedViolations);
  });

  test('a missing value is not measured', () => {
    expect(checkReading({ tempF: 55, rh: null }).parameters).toMatchObject({
      temperature: { state: 'in_range' },
      rh: { state: 'not_measured' },
      wind: { state: 'not_measured' },
    });
  });

  test.each(['manual', 'live'])('mixing height is not checked for a %s reading', source => {
    const { parameters } = checkReading({ source }, { rxMixingHeightMinFt: 1700 });

    expect(parameters).not.toHaveProperty('mixing_height');
  });

  test('a parameter without a limit is not checked', () => {
    const { parameters } = checkReading({ gustMph: 90, fuelMoisture: 1, mixingHeightFt: 0 });

    expect(Object.keys(parameters)).toEqual(['temperature', 'rh', 'wind', 'wind_direction']);
  });

  test.each([
    ['gust', { gustMph: 21 }, { rxGustMaxMph: 20 }],
    ['fuel_moisture', { fuelMoisture: 6 }, { rxFuelMoistureMin: 7 }],
    ['mixing_height', { source: 'forecast', mixingHeightFt: 1500 }, { rxMixingHeightMinFt: 1700 }],
  ])('%s is checked when the plan limits it', (parameter, reading, limits) => {
    expect(checkReading(reading, limits).parameters[parameter].state).toBe('out_of_range');
  });

  test.each([
    [337.4, 'out_of_range'],
    [337.5, 'in_range'],
    [0, 'in_range'],
    [360, 'in_range'],
    [22.4, 'in_range'],
    [22.5, 'out_of_range'],
  ])('wind from %d° is %s for a north wind', (windDirDeg, expectedState) => {
    const { parameters } = checkReading({ source: 'live', windDirDeg }, { rxWindDirs: ['N'] });

    expect(parameters.wind_direction.state).toBe(expectedState);
  });

  test('calm wind has no direction to check', () => {
    const { parameters } = checkReading({ windMph: 0, windDirDeg: 0 });

    expect(parameters.wind_direction.state).toBe('not_measured');
  });

  test.each([
    ['live', 'in_range'],
    ['forecast', 'in_range'],
    ['manual', 'out_of_range'],
  ])('a %s wind of 15.4 mph is %s at a 15 mph maximum', (source, expectedState) => {
    expect(checkReading({ source, windMph: 15.4 }).parameters.wind.state).toBe(expectedState);
  });

  test.each([
    [null, null],
    ['as_reported', null],
    ['twenty_foot', 13],
    ['eye_level_open', 5.2],
    ['eye_level_sheltered', 2.6],
  ])('height %s adjusts a 15 mph station wind to %s', (rxWindHeight, expectedMph) => {
    const check = checkReading({ source: 'live', windMph: 15 }, { rxWindHeight });

    expect(check.adjustedWindMph).toBe(expectedMph);
    expect(check.parameters.wind.value).toBe(expectedMph ?? 15);
  });

  test('a station gust is adjusted to the same height as the wind', () => {
    const limits = { rxWindHeight: 'twenty_foot', rxGustMaxMph: 20 };

    expect(checkReading({ source: 'live', gustMph: 23 }, limits).parameters.gust).toMatchObject({
      value: 20,
      state: 'in_range',
    });
  });

  test('a manual wind is never adjusted', () => {
    expect(checkReading({ windMph: 18 }, { rxWindHeight: 'eye_level_open' })).toMatchObject({
      adjustedWindMph: null,
      violations: [{ value: 18 }],
    });
  });

  test('a value typed in °C or km/h exactly at a bound is in range', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 600 }), tenths => {
        const limitF = Number((tenths * 0.18 + 32).toFixed(2));
        const limitMph = tenths / 10;
        const reading = {
          tempF: METRIC_UNITS.temperature.toStored(tenths / 10),
          windMph: METRIC_UNITS.speed.toStored(Number((limitMph * 1.609344).toFixed(7))),
        };
        const limits = {
          rxTempMinF: limitF,
          rxTempMaxF: limitF,
          rxWindMinMph: limitMph,
          rxWindMaxMph: limitMph,
        };
        expect(checkReading(reading, limits).violations).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('formatting', () => {
  test.each([
    ['wind', 18, 15, 'Wind 18 mph is over the 15 mph maximum', 'wind 3 mph over'],
    ['wind', 15.004, 15, 'Wind 15.004 mph is over the 15 mph maximum', 'wind 0.004 mph over'],
    ['rh', 26, 30, 'RH 26% is under the 30% minimum', 'RH 4% under'],
    ['wind_direction', 45, null, 'Wind from NE is not a prescribed direction', 'wind from NE'],
  ])(
    '%s %d against %s names the value and the limit',
    (parameter, value, limit, expectedText, expectedShortText) => {
      expect(formatViolation({ parameter, value, limit }, US_UNITS)).toBe(expectedText);
      expect(formatShortViolation({ parameter, value, limit }, US_UNITS)).toBe(expectedShortText);
    },
  );

  test('a temperature difference converts without the 32° offset', () => {
    const violation = { parameter: 'temperature', value: 77, limit: 68 };

    expect(formatShortViolation(violation, METRIC_UNITS)).toBe('temperature 5 °C over');
  });

  test.each([
    [40, 70, US_UNITS.temperature, '40–70 °F'],
    [40, 70, METRIC_UNITS.temperature, '4.5–21.1 °C'],
    [23, 50, METRIC_UNITS.temperature, '-5 to 10 °C'],
    [2.25, null, US_UNITS.speed, 'At least 2.25 mph'],
    [null, 20, US_UNITS.speed, 'Up to 20 mph'],
  ])('formats the range %s to %s (case %#)', (min, max, unit, expectedText) => {
    expect(formatRange({ min, max }, unit)).toBe(expectedText);
  });

  test('the wind row names the height of the prescription', () => {
    const prescription = { ...TEST_PRESCRIPTION, rxWindHeight: 'twenty_foot' };

    expect(formatPrescriptionRows(prescription, US_UNITS)).toContainEqual({
      parameter: 'wind',
      label: 'Wind speed (20 ft)',
      text: '5–15 mph',
    });
  });
});
