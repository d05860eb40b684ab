import { formatDateTime, formatDuration, formatLocalIso } from '../../src/shared/utils/date.utils';

test.each([
  ['2027-01-06T21:12:00.000Z', 'America/New_York', 'Jan 6, 2027, 4:12 PM EST'],
  ['2027-07-07T02:12:00.000Z', 'America/New_York', 'Jul 6, 2027, 10:12 PM EDT'],
  ['2027-01-06T21:12:00.000Z', null, 'Jan 6, 2027, 3:12 PM CST'],
])('%s in zone %s prints as %s', (instant, timeZone, expectedText) => {
  expect(formatDateTime(instant, timeZone)).toBe(expectedText);
});

test('local midnight is hour 00', () => {
  expect(formatLocalIso('2027-01-06T05:00:09.000Z', 'America/New_York')).toBe(
    '2027-01-06T00:00:09',
  );
});

test.each([
  [-5, '0 min'],
  [59.9, '59 min'],
  [134, '2 h 14 min'],
  [1560, '1 d 2 h'],
])('%d minutes print as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});
