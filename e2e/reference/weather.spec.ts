import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import Papa from 'papaparse';
import { calculateRelativeHumidity } from '../../src/features/weather/humidity.rules';

const HECTOPASCALS_PER_INCH_OF_MERCURY = 33.8639;

/** Returns the largest difference from the expected RH of the cases in `fileName`. */
function measureMaxError(fileName: string) {
  const text = readFileSync(path.join(process.env.REFERENCE_DATA_DIR, 'fire', fileName), 'utf8');
  const rows = Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
  const cases = rows.filter(row => row.expected_rh_pct !== null);
  expect(cases).not.toHaveLength(0);
  const errors = cases.map(row => {
    const pressure = row.pressure_inhg * HECTOPASCALS_PER_INCH_OF_MERCURY;
    const rh = calculateRelativeHumidity({
      dryBulbF: row.dry_bulb_f,
      wetBulbF: row.wet_bulb_f,
      elevationFt: Math.log(1013 / pressure) / 0.0000375,
    });
    return Math.abs(rh - row.expected_rh_pct);
  });
  return Math.max(...errors);
}

test('relative humidity equals the published table values', () => {
  expect(measureMaxError('humidity_published_cases.csv')).toBe(0);
});

test('relative humidity is within 2 points of the ASHRAE values', () => {
  // 1.5 for ASHRAE's different definition of wet bulb, plus 0.5 for rounding.
  expect(measureMaxError('humidity_ashrae_cases.csv')).toBeLessThanOrEqual(2);
});
