import { createHash } from 'node:crypto';
import { calculateDigest, serializeDigestContent } from '../../src/services/records';

test('the hashed text has sorted keys and no null member at any depth', () => {
  const content = { rows: [{ role: null, name: 'Peña' }], acres: 40.0, county: null };

  expect(serializeDigestContent(content)).toBe('{"acres":40,"rows":[{"name":"Peña"}]}');
});

test('the digest is the SHA-256 of the hashed text in UTF-8', () => {
  const expectedDigest = createHash('sha256').update('{"note":"≥ 🔥"}', 'utf8').digest('hex');

  expect(calculateDigest({ note: '≥ 🔥' })).toBe(expectedDigest);
});
