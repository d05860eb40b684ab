import { act, screen } from '@testing-library/react-native';
import { TEST_EMAIL } from '../../test/accountHelpers';
import { createErrorResponse } from '../../test/fakeApi';
import { FAKE_SUGGESTIONS, handleIdentifyRequest } from '../../test/fakeIdentification';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { createFakeSyncServer } from '../../test/fakeSyncServer';
import { createFakeCameraView } from '../../test/fakeViews';
import { fillField, tapControl } from '../../test/renderApp';
import { completeSignIn } from '../../test/signInSteps';
import { createConfirmedSpeciesEntry } from '../../test/stewardshipHelpers';
import {
  createIdentificationDevice,
  openStewardshipList,
  startSpeciesEntry,
} from '../../test/stewardshipSteps';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;

beforeEach(async () => {
  device = await createIdentificationDevice();
});

async function expectSavedEntry(expectedFields) {
  await screen.findByText('Species log');
  expect(await listRows(device, 'speciesEntries')).toMatchObject([expectedFields]);
}

/** Taps Identify, and returns a function that delivers the delayed reply. */
async function startDelayedIdentification() {
  let sendReply;
  device.handleIdentify.mockReturnValueOnce(new Promise(resolve => (sendReply = resolve)));
  await startSpeciesEntry(device);
  await tapControl('Identify');
  await screen.findByText('Looking for a match');
  return () =>
    act(async () => sendReply({ status: 200, data: { suggestions: FAKE_SUGGESTIONS.plant } }));
}

async function replacePhoto() {
  await tapControl('Retake');
  await tapControl('Take photo');
  await tapControl('Capture');
}

describe('identification', () => {
  test('the photo is uploaded before it is identified', async () => {
    const { photoFiles } = device.server.getAccount(TEST_EMAIL);
    device.handleIdentify.mockImplementation(request =>
      photoFiles.has(JSON.parse(request.data).photoId)
        ? handleIdentifyRequest(request)
        : createErrorResponse(404, 'not_found'),
    );
    await startSpeciesEntry(device);
    await tapControl('Identify');

    expect(await screen.findByText('87% match')).toBeVisible();
  });

  test('suggestions below 0.5 read "No confident match" and stay in the record', async () => {
    const suggestions = [{ name: 'Sea oats', scientificName: null, confidence: 0.49 }];
    device.handleIdentify.mockReturnValue({ status: 200, data: { suggestions } });
    await startSpeciesEntry(device);
    await tapControl('Identify');
    await screen.findByText('No confident match');

    expect(screen.queryByText('Sea oats')).toBeNull();
    await tapControl('Save entry');
    await expectSavedEntry({ commonName: null, aiSuggestions: suggestions });
  });

  test('a suggestion that is not confirmed is not saved as the name', async () => {
    await startSpeciesEntry(device);
    await tapControl('Identify');
    await tapControl('Save without confirming');

    await expectSavedEntry({ commonName: null, confirmed: false });
  });

  test('a late reply does not replace a typed name', async () => {
    const deliverReply = await startDelayedIdentification();
    await fillField('Common name', 'Wiregrass');
    await deliverReply();
    await screen.findByRole('radio', { name: /Purple coneflower/, checked: false });
    await tapControl('Save entry');

    await expectSavedEntry({ commonName: 'Wiregrass', nameSource: 'typed', confirmed: true });
  });

  test('tapping a suggestion selects it over a typed name', async () => {
    await startSpeciesEntry(device);
    await fillField('Common name', 'Daisy');
    await tapControl('Identify');
    await tapControl(/Purple coneflower/, 'radio');
    await tapControl('Confirm Purple coneflower');

    await expectSavedEntry({ commonName: 'Purple coneflower', nameSource: 'suggested' });
  });

  test.each([
    ['category', () => tapControl('Bird', 'radio')],
    ['photo', replacePhoto],
  ])('a reply for an earlier %s is dropped', async (_changedField, changeRequest) => {
    const deliverReply = await startDelayedIdentification();
    await changeRequest();
    await deliverReply();
    await fillField('Common name', 'Field sparrow');
    await tapControl('Save entry');

    await expectSavedEntry({ aiSuggestions: null });
  });

  test('an entry saved offline becomes "Ready to confirm" after reconnecting', async () => {
    device.services.network.setOnline(false);
    await startSpeciesEntry(device);
    await tapControl('Save for later');
    await screen.findByRole('button', { name: 'Identify later' });

    await act(async () => device.services.network.setOnline(true));

    expect(await screen.findByText('Ready to confirm')).toBeVisible();
  });

  test('without an account the screen offers sign-in, and keeps the photo', async () => {
    const server = createFakeSyncServer();
    device = await createTestDevice({ endpoints: [handleIdentifyRequest, server.handleRequest] });
    await createTestUnit(device);
    await startSpeciesEntry(device);
    await screen.findByText('Sign in to identify');
    await tapControl('Sign in');
    await completeSignIn(server);
    await tapControl('Identify');

    expect(await screen.findByText('87% match')).toBeVisible();
  });

  test('a revoked session asks for sign-in', async () => {
    device.handleIdentify.mockImplementation(() => {
      device.server.revokeTokens();
      return createErrorResponse(401, 'unauthorized');
    });
    await startSpeciesEntry(device);
    await tapControl('Identify');

    expect(await screen.findByText('Sign in to identify')).toBeVisible();
  });

  test('without a model the screen says so, and the entry saves as "Identify later"', async () => {
    device.handleIdentify.mockReturnValue(createErrorResponse(503, 'model_unavailable'));
    await startSpeciesEntry(device);
    await tapControl('Identify');
    await screen.findByText('Identification isn’t available right now');
    await tapControl('Save for later');

    expect(await screen.findByText('Identify later')).toBeVisible();
  });

  test('a failed request can be repeated', async () => {
    device.handleIdentify.mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
    await startSpeciesEntry(device);
    await tapControl('Identify');
    await tapControl('Try again');

    expect(await screen.findByText('87% match')).toBeVisible();
  });
});

describe('a new entry', () => {
  async function openNewEntry() {
    await openStewardshipList(device, 'Species');
    await tapControl('Add species');
  }

  test('needs a photo or a name', async () => {
    await openNewEntry();
    await tapControl('Save entry');

    expect(await screen.findByText('Type a name or add a photo')).toBeVisible();
  });

  test('is named after the scientific name if only that is typed', async () => {
    await openNewEntry();
    await fillField('Scientific name', 'Aristida stricta');
    await tapControl('Save entry');

    await expectSavedEntry({ commonName: 'Aristida stricta', confirmed: true });
  });

  test('takes the current location with a camera photo', async () => {
    await openNewEntry();
    await tapControl('Take photo');
    await tapControl('Capture');
    await screen.findByText('Current location, within 16 ft');
    await fillField('Common name', 'Wiregrass');
    await tapControl('Save entry');

    await expectSavedEntry(TEST_COORDINATES);
  });

  test('takes a library photo, and no location, if the camera is denied', async () => {
    device.services.CameraView = createFakeCameraView('denied');
    await openNewEntry();
    await tapControl('Take photo');
    await tapControl('Library');
    await fillField('Common name', 'Wiregrass');
    await tapControl('Save entry');

    await expectSavedEntry({ photoId: expect.any(String), lat: null, lon: null });
  });
});

describe('an entry with a confirmed suggestion', () => {
  beforeEach(async () => {
    await createConfirmedSpeciesEntry(device, device.unit.id);
    await openStewardshipList(device, 'Species');
    await tapControl('Purple coneflower');
  });

  test('stays suggested when it is saved again', async () => {
    await tapControl('Save entry');

    await expectSavedEntry({ commonName: 'Purple coneflower', nameSource: 'suggested' });
  });

  test('stays suggested when the category is changed and changed back', async () => {
    await tapControl('Bird', 'radio');
    await tapControl('Plant', 'radio');
    await tapControl('Save entry');

    await expectSavedEntry({ nameSource: 'suggested', aiSuggestions: FAKE_SUGGESTIONS.plant });
  });

  test('keeps its name as typed, and gains no point, when the photo is replaced', async () => {
    await replacePhoto();
    await tapControl('Save entry');

    await expectSavedEntry({
      commonName: 'Purple coneflower',
      nameSource: 'typed',
      aiSuggestions: null,
      lat: null,
    });
  });

  test('loses the suggested scientific name when another name is typed', async () => {
    await fillField('Common name', 'Black-eyed Susan');
    await tapControl('Save entry');

    await expectSavedEntry({
      commonName: 'Black-eyed Susan',
      scientificName: null,
      nameSource: 'typed',
    });
  });

  test('becomes unconfirmed when its name is removed', async () => {
    await tapControl('Remove the name and save');

    await expectSavedEntry({ commonName: null, scientificName: null, confirmed: false });
  });
});
