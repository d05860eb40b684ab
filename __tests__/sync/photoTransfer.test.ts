import { Buffer } from 'node:buffer';
import { getPhotoPath } from '../../src/services/photos/importPhoto';
import { TEST_EMAIL } from '../../test/accountHelpers';
import { TEST_API_URL } from '../../test/fakeApi';
import { TEST_JPEG } from '../../test/fakeServices';
import { createTestSpeciesEntry, importTestPhoto } from '../../test/stewardshipHelpers';
import {
  advanceClock,
  countRequests,
  createSyncingDevice,
  findRow,
  getPendingCount,
  interceptNextRequest,
  syncDevicesInOrder,
} from '../../test/syncHelpers';
import { createTestUnit } from '../../test/testDevice';

let device;
let account;
let unit;
let photoId;

beforeEach(async () => {
  device = await createSyncingDevice();
  account = device.server.getAccount(TEST_EMAIL);
  unit = await createTestUnit(device);
  ({ photoId } = await createTestSpeciesEntry(device, unit.id));
});

function refuseFirstPhoto() {
  device.interceptRequest = ({ url, data }) =>
    url === '/photos' && data.get('id') === photoId ? { status: 415 } : null;
}

test('a photo counts as one pending item', async () => {
  expect(await getPendingCount(device)).toBe(3);
});

test('a failed upload keeps the file, and stays pending', async () => {
  refuseFirstPhoto();

  await syncDevicesInOrder(device);

  expect(await findRow(device, 'photos', photoId)).toMatchObject({ uploadState: 'failed' });
  expect(await device.services.files.listFiles('photos')).toHaveLength(1);
  expect(await getPendingCount(device)).toBe(1);
});

test('a failed upload is retried after 5 seconds', async () => {
  interceptNextRequest(device, '/photos', () => ({ status: 503 }));
  await syncDevicesInOrder(device);

  await advanceClock(device, 5000);

  expect(await findRow(device, 'photos', photoId)).toMatchObject({ uploadState: 'uploaded' });
});

test('a refused photo does not block the next one, and is not sent again with it', async () => {
  refuseFirstPhoto();
  await syncDevicesInOrder(device);

  const nextEntry = await createTestSpeciesEntry(device, unit.id);
  await advanceClock(device, 2000);

  expect([...account.photoFiles.keys()]).toEqual([nextEntry.photoId]);
  expect(countRequests(device, '/photos')).toBe(2);
});

test('a stalled upload does not block the records', async () => {
  interceptNextRequest(device, '/photos', () => new Promise(() => {}));
  await device.engine.syncNow();

  await createTestUnit(device);
  await device.engine.syncNow();

  expect(account.listRecords('units')).toHaveLength(2);
});

test('a photo whose file is gone stops being pending', async () => {
  await device.services.files.deleteFile(getPhotoPath(photoId));

  await syncDevicesInOrder(device);

  expect(await getPendingCount(device)).toBe(0);
});

test('a download is retried until the other device has uploaded the file', async () => {
  interceptNextRequest(device, '/photos', () => ({ status: 503 }));
  await syncDevicesInOrder(device);
  const otherDevice = await createSyncingDevice({ server: device.server });

  await syncDevicesInOrder(device);
  await advanceClock(otherDevice, 5000);

  expect(otherDevice.services.files.contents.get(getPhotoPath(photoId))).toEqual(TEST_JPEG);
});

test('a download with the wrong sha256 is discarded', async () => {
  await syncDevicesInOrder(device);
  account.photoFiles.set(photoId, Buffer.from('truncated'));

  const otherDevice = await createSyncingDevice({ server: device.server });

  expect(await findRow(otherDevice, 'photos', photoId)).toMatchObject({ localUri: null });
  expect(await otherDevice.services.files.listFiles('photos')).toEqual([]);
});

test('a signed-in client resolves an absolute URL under its own base URL', () => {
  const url = device.apiClient.getUri({ url: 'https://other.example.com/photo' });

  expect(new URL(url).origin).toBe(TEST_API_URL);
});

describe('uploadPhotoNow', () => {
  test('uploads a photo that has no record', async () => {
    const photo = await importTestPhoto(device);

    await device.engine.uploadPhotoNow(photo);

    expect(account.photoFiles.get(photo.id)).toEqual(TEST_JPEG);
  });

  test('does not upload a synced photo again', async () => {
    await syncDevicesInOrder(device);

    await device.engine.uploadPhotoNow(await findRow(device, 'photos', photoId));

    expect(countRequests(device, '/photos')).toBe(1);
  });

  test('leaves a photo pending until its record syncs, because the server may remove the file', async () => {
    await device.engine.uploadPhotoNow(await findRow(device, 'photos', photoId));
    account.photoFiles.clear();

    await syncDevicesInOrder(device);

    expect(account.photoFiles.get(photoId)).toEqual(TEST_JPEG);
  });

  test('rejects and pauses sync after a 401', async () => {
    device.server.revokeTokens();

    await expect(device.engine.uploadPhotoNow(await importTestPhoto(device))).rejects.toThrow(
      '401',
    );
    expect(device.engine.getActivity()).toBe('unauthorized');
  });
});
