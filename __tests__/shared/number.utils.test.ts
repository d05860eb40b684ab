import fc from 'fast-check';
import { formatNumber, parseNumber } from '../../src/shared/utils/number.utils';

test.each([
  ['40', 40],
  [' 40 ', 40],
  ['40.', 40],
  ['.5', 0.5],
  ['1,200', 1200],
  ['1,200.5', 1200.5],
  ['12\u00a0000', 12000],
  ['40,5', 40.5],
  ['0,125', 0.125],
  ['−5', -5],
  ['+5', 5],
])('"%s" is read as %d', (text, expectedValue) => {
  expect(parseNumber(text)).toEqual({ status: 'valid', value: expectedValue });
});

test.each(['1234,567', '1.200,5', '1,2,3', '1.2.3', '4 0'])('"%s" is ambiguous', text => {
  expect(parseNumber(text)).toEqual({ status: 'ambiguous' });
});

test.each(['forty', '1e3', '0x10', 'Infinity', '-', '.', '5-10'])('"%s" is not a number', text => {
  expect(parseNumber(text)).toEqual({ status: 'invalid' });
});

test('blank text is empty, not 0', () => {
  expect(parseNumber('  ')).toEqual({ status: 'empty' });
});

test('a formatted number is read back unchanged', () => {
  const hundredths = fc.integer({ min: -10_000_000, max: 10_000_000 }).map(count => count / 100);

  fc.assert(
    fc.property(hundredths, value => {
      expect(parseNumber(formatNumber(value))).toEqual({ status: 'valid', value });
    }),
    { seed: 1 },
  );
});

test('a small negative value never prints as "-0"', () => {
  expect(formatNumber(-0.2, 0)).toBe('0');
});
