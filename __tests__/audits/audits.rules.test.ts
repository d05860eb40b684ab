import {
  AUDIT_FACTORS,
  calculateAuditScore,
  getAuditRating,
  isRaisedByStructures,
  sortFactorsByPoints,
} from '../../src/features/audits/audits.rules';
import { createFactors } from '../../test/auditHelpers';

function listAllCombinations() {
  let combinations = [{}];
  for (const factor of AUDIT_FACTORS) {
    combinations = combinations.flatMap(factors =>
      [1, 2, 3].map(level => ({ ...factors, [factor]: level })),
    );
  }
  return combinations;
}

test.each([
  ['green', 285],
  ['yellow', 1510],
  ['red', 392],
])('of the 2,187 combinations, %s has %i', (rating, expectedCount) => {
  const matches = listAllCombinations().filter(factors => getAuditRating(factors) === rating);

  expect(matches).toHaveLength(expectedCount);
});

test.each([
  ['slope', 10],
  ['fuelGroup', 10.5],
  ['ignition', 10],
  ['containment', 10.5],
  ['structures', 11],
  ['neighbors', 10],
  ['crew', 10],
])('raising only %s to Moderate scores %d', (factor, expectedScore) => {
  expect(calculateAuditScore(createFactors(1, { [factor]: 2 }))).toBe(expectedScore);
});

test.each([
  [14.5, 'green', createFactors(1, { slope: 3, ignition: 3, fuelGroup: 2 })],
  [15, 'yellow', createFactors(1, { slope: 3, ignition: 3, crew: 3 })],
  [20.5, 'yellow', createFactors(2, { slope: 3, fuelGroup: 3 })],
  [21, 'red', createFactors(2, { fuelGroup: 3, containment: 3 })],
])('a score of %d is %s', (expectedScore, expectedRating, factors) => {
  expect([calculateAuditScore(factors), getAuditRating(factors)]).toEqual([
    expectedScore,
    expectedRating,
  ]);
});

test('High structural exposure is not reported as the reason when the score is already Yellow', () => {
  expect(isRaisedByStructures(createFactors(1, { structures: 3, slope: 3 }))).toBe(false);
});

test('factors sort by their weighted points', () => {
  const factors = createFactors(1, { crew: 3, containment: 3 });

  expect(sortFactorsByPoints(factors).slice(0, 3)).toEqual(['containment', 'crew', 'structures']);
});
