import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createSignedInDevice, syncDevice, TEST_EMAIL } from '../../test/accountHelpers';
import { addTestEntry, createTestBurn, importTestPhoto } from '../../test/burnHelpers';
import { openBurnLog } from '../../test/burnSteps';
import { exportPdf } from '../../test/exportHelpers';
import { TEST_JPEG } from '../../test/fakeServices';
import { createTestUnit } from '../../test/testDevice';

describe('after the documents directory moves between launches', () => {
  let device;
  let photo;
  let burn;

  beforeEach(async () => {
    device = await createSignedInDevice();
    photo = await importTestPhoto(device);
    burn = await createTestBurn(device, (await createTestUnit(device)).id);
    await addTestEntry(device, burn.id, { kind: 'note', text: 'North line', photo });
    device.services.files.documentsDirectory = '/moved';
  });

  test('a photo displays', async () => {
    await openBurnLog(device);

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
        `file:///moved/photos/${photo.id}.jpg`,
      ),
    );
  });

  test('a photo exports', async () => {
    const { images } = await exportPdf(device, { kind: 'burn', burnId: burn.id });

    expect(images).toEqual([TEST_JPEG]);
  });

  test('a photo uploads', async () => {
    await syncDevice(device);

    expect(device.server.getAccount(TEST_EMAIL).photoFiles.get(photo.id)).toEqual(TEST_JPEG);
  });
});
