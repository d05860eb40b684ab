import { calculateAuditScore, getAuditRating } from '../../src/features/audits/audits.rules';
import { RECORD_SCHEMAS, RECORD_TABLES } from '../../src/services/records/schemas';
import sharedCases from '../../test/fixtures/record-validation-cases.json';

// The server's test suite checks its validation against the same file. Each case lists the members
// that replace those of its table's `record`, and `invalid` is keyed by the field to be named.

/** Replaces `{repeat: x, count: n}` with the string or array `x` repeated `n` times. */
function expandRepetitions(members) {
  return JSON.parse(JSON.stringify(members), (_key, value) => {
    if (typeof value !== 'object' || value?.repeat === undefined) {
      return value;
    }
    const copies = Array(value.count).fill(value.repeat);
    return Array.isArray(value.repeat) ? copies.flat() : copies.join('');
  });
}

function findInvalidFields(table, members) {
  const record = { ...sharedCases[table].record, ...expandRepetitions(members) };
  const result = RECORD_SCHEMAS[table].safeParse(record);
  if (!result.success) {
    return result.error.issues.map(issue => issue.path[0]);
  }
  if (table !== 'audits') {
    return [];
  }
  const expected = {
    score: calculateAuditScore(record.factors),
    rating: getAuditRating(record.factors),
  };
  return Object.keys(expected).filter(field => record[field] !== expected[field]);
}

describe.each(RECORD_TABLES)('%s', table => {
  const { valid, invalid } = sharedCases[table];
  const invalidCases = Object.entries(invalid).flatMap(([field, cases]) =>
    cases.map(members => [field, members]),
  );

  test.each(valid)('accepts %j', members => {
    expect(findInvalidFields(table, members)).toEqual([]);
  });

  test.each(invalidCases)('rejects %s in %j', (field, members) => {
    expect(findInvalidFields(table, members)).toContain(field);
  });
});
