import { formatUnitLocation } from '../../src/features/units/units.format';
import { belongsToClient } from '../../src/features/units/units.rules';

test.each([
  ['gum  creek', 'Gum Creek', true],
  ['Miller’s Bend', "Miller's Bend", true],
  ['Pen\u0303a Ranch', 'Peña Ranch', true],
  ['Pena Ranch', 'Peña Ranch', false],
  ['Gum Creek II', 'Gum Creek', false],
])('a unit of "%s" belongs to client "%s": %s', (unitClientName, clientName, expectedResult) => {
  expect(belongsToClient({ clientName: unitClientName }, clientName)).toBe(expectedResult);
});

test.each([
  ['Boone', 'MO', 'Boone County, MO'],
  ['Boone County', 'MO', 'Boone County, MO'],
  ['James City', 'VA', 'James City County, VA'],
  ['Vernon', 'LA', 'Vernon Parish, LA'],
  ['Boone', null, 'Boone County'],
  [null, 'MO', 'Missouri'],
  [null, null, ''],
])('county %s in state %s prints as "%s"', (county, state, expectedText) => {
  expect(formatUnitLocation({ county, state })).toBe(expectedText);
});
