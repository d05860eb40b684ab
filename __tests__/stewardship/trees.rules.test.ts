import {
  calculateBasalArea,
  calculateSpeciesTotals,
} from '../../src/features/stewardship/trees.rules';

function createTreeRecord(species, overrides = {}) {
  return { species, dbhIn: 10, count: 1, condition: 'good', ...overrides };
}

test.each([
  [10, 1, 0.5454],
  [24, 1, 3.1416],
  [14, 3, 3.207],
])('the basal area of DBH %d in and count %d is %d sq ft', (dbhIn, count, expectedArea) => {
  expect(calculateBasalArea({ dbhIn, count })).toBeCloseTo(expectedArea, 3);
});

test('spellings that differ in case, spacing or hyphens are one species', () => {
  const spellings = [
    'Eastern redcedar',
    'eastern  REDCEDAR',
    'Eastern red cedar',
    'Eastern red-cedar',
  ];

  expect(calculateSpeciesTotals(spellings.map(species => createTreeRecord(species)))).toMatchObject(
    [{ species: 'Eastern redcedar', stemCount: 4 }],
  );
});

test('totals are ordered by basal area, not by stem count', () => {
  const trees = [createTreeRecord('Sumac', { dbhIn: 1, count: 50 }), createTreeRecord('Post oak')];

  expect(calculateSpeciesTotals(trees).map(total => total.species)).toEqual(['Post oak', 'Sumac']);
});

test('a total includes dead stems and also counts them separately', () => {
  const trees = [
    createTreeRecord('Post oak'),
    createTreeRecord('Post oak', { count: 2, condition: 'dead' }),
  ];

  expect(calculateSpeciesTotals(trees)).toMatchObject([
    { stemCount: 3, deadStemCount: 2, basalAreaSqFt: expect.closeTo(1.636, 3) },
  ]);
});
