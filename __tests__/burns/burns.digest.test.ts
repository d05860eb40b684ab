import { getBurnDigestContent, getPhotoSha256ById, listLogEntries } from '../../src/features/burns';
import { burnSchema, calculateDigest, logEntrySchema } from '../../src/services/records';
import {
  addTestEntry,
  addTestLiveReading,
  completeTestBurn,
  createBurnFixture,
  createTestBurn,
  importTestPhoto,
} from '../../test/burnHelpers';

let device;
let burn;
let photo;
let entries;
let photoSha256ById;

beforeEach(async () => {
  ({ device, burn } = await createBurnFixture());
  photo = await importTestPhoto(device);
  await addTestEntry(device, burn.id, { kind: 'note', text: 'Peña ≥ 2', photo });
  await addTestLiveReading(device, burn.id);
  burn = await completeTestBurn(device, burn.id, 38.5);
  entries = await listLogEntries(device.store.database, burn.id);
  photoSha256ById = await getPhotoSha256ById(device.store.database, burn.id);
});

function recalculateDigest(overrides = {}) {
  const input = { burn, entries, photoSha256ById, ...overrides };
  return calculateDigest(
    getBurnDigestContent(input.burn, input.entries, input.photoSha256ById).content,
  );
}

test('the digest can be recalculated from the stored rows in any order', () => {
  expect(recalculateDigest({ entries: [...entries].reverse() })).toBe(burn.digest);
});

test('an entry added after completion does not change the digest', async () => {
  const patrol = await addTestEntry(device, burn.id, { kind: 'mopup' });

  expect(recalculateDigest({ entries: [...entries, patrol] })).toBe(burn.digest);
});

test('the digest covers every content field of the burn', () => {
  const uncoveredFields = Object.keys(burnSchema.shape).filter(
    field => recalculateDigest({ burn: { ...burn, [field]: [] } }) === burn.digest,
  );

  expect(uncoveredFields).toEqual(['id', 'updatedAt', 'deleted', 'digest']);
});

test('the digest covers every content field of an entry', () => {
  const uncoveredFields = Object.keys(logEntrySchema.shape)
    .filter(field => field !== 'id' && field !== 'photoId')
    .filter(field => {
      const alteredEntries = entries.map(entry => ({ ...entry, [field]: 'altered' }));
      return recalculateDigest({ entries: alteredEntries }) === burn.digest;
    });

  expect(uncoveredFields).toEqual(['updatedAt', 'deleted', 'unitId', 'burnId']);
});

test('the digest covers the hash of a photo', () => {
  const alteredHashes = new Map([[photo.id, '0'.repeat(64)]]);

  expect(recalculateDigest({ photoSha256ById: alteredHashes })).not.toBe(burn.digest);
});

test('an entry that is not on the device is reported as missing', () => {
  expect(getBurnDigestContent(burn, entries.slice(1), photoSha256ById)).toEqual({
    status: 'missing_records',
    entryIds: [entries[0].id],
    photoIds: [],
  });
});

test('a photo record that is not on the device is reported as missing', () => {
  expect(getBurnDigestContent(burn, entries, new Map())).toEqual({
    status: 'missing_records',
    entryIds: [],
    photoIds: [photo.id],
  });
});

test('a burn cannot be completed while one of its photo records is missing', async () => {
  const { id: burnId } = await createTestBurn(device, burn.unitId);
  const { id: unstoredPhotoId } = await importTestPhoto(device);
  await addTestEntry(device, burnId, { kind: 'note', photo: { id: unstoredPhotoId } });

  await expect(completeTestBurn(device, burnId)).rejects.toThrow('hasn’t reached this phone');
});
