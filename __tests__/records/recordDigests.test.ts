import { getAuditDigestContent } from '../../src/features/audits';
import { getBurnDigestContent } from '../../src/features/burns';
import { getPlanDigestContent } from '../../src/features/plans';
import { auditSchema, calculateDigest, planSchema } from '../../src/services/records';

const TIMESTAMP = '2027-01-09T16:00:00.000Z';
const PHOTO_SHA256_BY_ID = new Map([['photo', 'ab'.repeat(32)]]);
const PRESCRIPTION = { rxWindMaxMph: 15, rxWindDirs: ['S', 'SW'] };
const COMMON_FIELDS = {
  id: 'record',
  updatedAt: TIMESTAMP,
  unitId: '00000000-0000-4000-8000-000000000001',
  unitSnapshot: { name: 'Peña Ridge', state: 'MO', county: null, acres: 40.5 },
};

const PLAN = {
  ...COMMON_FIELDS,
  ...PRESCRIPTION,
  templateId: 'MO_MDC',
  templateVersion: 1,
  title: 'Spring burn',
  status: 'final',
  finalizedAt: TIMESTAMP,
  fields: {
    objectives: 'Top-kill ≥ 70%',
    personnel: [{ position: 'Igniter' }],
    unit_map: { photoId: 'photo' },
  },
  signatures: [{ role: 'burn_manager', name: 'Test Manager', path: null, signedAt: TIMESTAMP }],
};

const AUDIT = {
  ...COMMON_FIELDS,
  factors: {
    slope: 1,
    fuelGroup: 1,
    ignition: 1,
    containment: 1,
    structures: 3,
    neighbors: 1,
    crew: 1,
  },
  score: 13,
  rating: 'yellow',
  auditedAt: TIMESTAMP,
  assessorName: 'Test Manager',
  notes: null,
};

const BURN = {
  ...COMMON_FIELDS,
  prescriptionSnapshot: PRESCRIPTION,
  planDigest: 'cd'.repeat(32),
  status: 'complete',
  startedAt: TIMESTAMP,
  completedAt: TIMESTAMP,
  timeZone: 'America/Chicago',
  acresBurned: 38.5,
  entryIds: ['reading', 'report'],
};

const ENTRIES = [
  { id: 'report', kind: 'smoke', at: TIMESTAMP, text: 'No smoke off site', photoId: 'photo' },
  {
    id: 'reading',
    kind: 'weather',
    at: TIMESTAMP,
    windMph: 18,
    rxViolations: [{ parameter: 'wind', value: 18, limit: 15 }],
  },
];

// Digests are printed on paper and cannot be migrated, so an expected value here never changes.
test.each([
  [
    'plan',
    () => getPlanDigestContent(PLAN, PHOTO_SHA256_BY_ID),
    'a2e16f54abfae990985c47f52ba115e93fa1c31f9af325ff97dfdbb4d221c480',
  ],
  [
    'audit',
    () => getAuditDigestContent(AUDIT),
    '81b0e5c21b4441229ce47d2f07bb8a5a32d96c67610fec892d454d6668779bf0',
  ],
  [
    'burn',
    () => getBurnDigestContent(BURN, ENTRIES, PHOTO_SHA256_BY_ID).content,
    '2ed1549b76d68f330e7c6e7f937d2a64c207732ceafb861b7533c74608add6bb',
  ],
])('the digest of a known %s never changes', (_, getContent, expectedDigest) => {
  expect(calculateDigest(getContent())).toBe(expectedDigest);
});

function listOmittedFields(schema, digestContent) {
  return Object.keys(schema.shape).filter(field => !(field in digestContent));
}

test('the digest covers every content field of a plan', () => {
  expect(listOmittedFields(planSchema, getPlanDigestContent(PLAN, PHOTO_SHA256_BY_ID))).toEqual([
    'id',
    'updatedAt',
    'deleted',
    'status',
    'digest',
    'sourcePlanId',
    'isConflictCopy',
  ]);
});

test('the digest covers every content field of an audit', () => {
  expect(listOmittedFields(auditSchema, getAuditDigestContent(AUDIT))).toEqual([
    'id',
    'updatedAt',
    'deleted',
    'digest',
  ]);
});
