import fc from 'fast-check';
import { calculateRelativeHumidity } from '../../src/features/weather';

describe('calculateRelativeHumidity', () => {
  it.each([
    { dryBulbF: 80, wetBulbF: 60, elevationFt: 5000, expected: 33 },
    { dryBulbF: 80, wetBulbF: 65, elevationFt: 0, expected: 44 },
    { dryBulbF: 70, wetBulbF: 70, elevationFt: 800, expected: 100 },
    { dryBulbF: 34, wetBulbF: 28, elevationFt: 0, expected: 43 },
  ])(
    'gives $expected% for $dryBulbF and $wetBulbF °F at $elevationFt ft',
    ({ expected, ...reading }) => {
      expect(calculateRelativeHumidity(reading)).toBe(expected);
    },
  );

  it('returns null for a wet bulb above the dry bulb', () => {
    expect(calculateRelativeHumidity({ dryBulbF: 60, wetBulbF: 60.1, elevationFt: 0 })).toBeNull();
  });

  it('returns null for a wet bulb that implies a negative vapor pressure', () => {
    expect(calculateRelativeHumidity({ dryBulbF: 100, wetBulbF: 40, elevationFt: 0 })).toBeNull();
  });

  it('never returns a value outside 0 to 100', () => {
    const temperature = fc.integer({ min: -58, max: 140 });
    const readings = fc.record({
      dryBulbF: temperature,
      wetBulbF: temperature,
      elevationFt: fc.integer({ min: -300, max: 15_000 }),
    });
    fc.assert(
      fc.property(readings, reading => {
        const rh = calculateRelativeHumidity(reading) ?? 0;
        expect(rh).toBeGreaterThanOrEqual(0);
        expect(rh).toBeLessThanOrEqual(100);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
