import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from '../../src/shared/utils/coordinates.utils';

test.each([
  '38.95, -92.335',
  '38.95,-92.335',
  ' 38.95  -92.335 ',
  '38.95\t−92.335',
  '(38.95, -92.335)',
  '38,95; -92,335',
  '38,95, -92,335',
  '38.95° N, 92.335° W',
  '38.95n 92.335w',
  '38.95 N, -92.335 W',
  '92.335 W, 38.95 N',
  'N 38 57.0 W 092 20.1',
  '38°57\'00"N 92°20\'06"W',
  '38°57′00″N, 92°20′06″W',
  'Lat: 38.95, Long: -92.335',
  'Lon -92.335, Lat 38.95',
])('"%s" is read as 38.95, -92.335', text => {
  expect(parseCoordinates(text)).toEqual({
    status: 'valid',
    coordinates: { lat: 38.95, lon: -92.335 },
  });
});

test.each([
  ['38.95', 'invalid'],
  ['38.95, -92.335, 12', 'invalid'],
  ['38 75 N, 92 20 W', 'invalid'],
  ['38.95 N, 92.335 N', 'invalid'],
  ['-38.95 N, 92.335 W', 'invalid'],
  ['the north gate', 'invalid'],
  ['1 '.repeat(10_000), 'invalid'],
  ['-92.335, 38.95', 'out_of_range'],
  ['38.95, 92.335', 'unsigned_longitude'],
  ['-84.28, 30.43', 'out_of_range'],
  ["W084°15.200'", 'invalid'],
])('unclear pair %# is refused', (text, expectedStatus) => {
  expect(parseCoordinates(text)).toEqual({ status: expectedStatus });
});

test('formatted coordinates are read back unchanged', () => {
  const createDegrees = (min, max) =>
    fc.integer({ min: min * 1e6, max: max * 1e6 }).map(count => count / 1e6);

  fc.assert(
    fc.property(
      fc.record({ lat: createDegrees(-60, 90), lon: createDegrees(-180, 180) }),
      coordinates => {
        expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({
          status: 'valid',
          coordinates,
        });
      },
    ),
    { seed: 1 },
  );
});
