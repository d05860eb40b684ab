import { Buffer } from 'node:buffer';
import { createFileNamer } from '../../src/features/export/fileNames';

test.each([
  ['Peña Ranch', 'Peña Ranch - Trees.csv'],
  ['Block 4/5: "north"?', 'Block 4 5 north - Trees.csv'],
  ['../..\\unit', 'unit - Trees.csv'],
  ['-rf #2 50%', 'rf 2 50 - Trees.csv'],
  ['Line\none\u202e\u0007', 'Line one - Trees.csv'],
  ['///', 'Trees.csv'],
])('names the file of %j %j', (subject, expectedName) => {
  expect(createFileNamer()(subject, 'Trees', 'csv')).toBe(expectedName);
});

test('keeps the longest name within 255 bytes without splitting a character', () => {
  const name = createFileNamer()('🔥'.repeat(200), 'Stewardship records 2027-01-09 Part 10', 'pdf');

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(name.isWellFormed()).toBe(true);
});

test('numbers names that differ only in case or in unsafe characters', () => {
  const createFileName = createFileNamer();

  expect(
    ['Block 4', 'block 4', 'Block/4'].map(subject => createFileName(subject, 'Trees', 'csv')),
  ).toEqual(['Block 4 - Trees.csv', 'block 4 - Trees (2).csv', 'Block 4 - Trees (3).csv']);
});
