import { SPECIES_DRAWINGS } from '../../dev/sampleData/speciesDrawings';
import { FAKE_SUGGESTIONS } from '../../test/fakeIdentification';
import { captureScreen, keepToastsOpen } from '../support/captureScreen';
import type { Phone } from '../support/phone';
import { test } from '../support/serverFixtures';

const LISTS = [
  { name: 'Trees', emptyTitle: 'No trees yet', card: /Bur oak 32 in/ },
  { name: 'Water', emptyTitle: 'No water observations yet', card: /Pond/ },
  { name: 'Species', emptyTitle: 'No species yet', card: /Purple coneflower/ },
];

async function captureState(phone: Phone, expectedText: string | RegExp, name: string) {
  await phone.expectText(expectedText);
  await captureScreen(phone, `stewardship-${name.toLowerCase()}`);
}

async function openNewSpeciesEntry(phone: Phone) {
  await phone.openUnitTab('Stewardship', 'North Pasture');
  await phone.tapControl('Species', 'radio');
  await phone.tapControl('Add species');
}

async function pickConeflowerDrawing(phone: Phone) {
  const drawingPage = await phone.page.context().newPage();
  await drawingPage.setContent(SPECIES_DRAWINGS.coneflower);
  const buffer = await drawingPage.locator('svg').screenshot();
  await drawingPage.close();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapControl('Library');
  await (await fileChooser).setFiles({ name: 'coneflower.png', mimeType: 'image/png', buffer });
}

test('stewardship lists and their editors', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Stewardship', 'North Pasture');
  for (const { name, card } of LISTS) {
    await phone.tapControl(name, 'radio');
    await captureState(phone, 'Export', name);
    await phone.getControl(card).scrollIntoViewIfNeeded();
    if (name === 'Trees') {
      await captureState(phone, 'Tree records', 'trees-scrolled');
    }
    await phone.tapControl(card);
    await captureState(phone, 'Observed', `${name}-edit`);
    await phone.tapControl('Close');
  }
});

test('empty stewardship lists and a new tree', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard', isLocationDenied: true });
  await phone.openUnitTab('Stewardship', 'Creek Bottom');
  for (const { name, emptyTitle } of LISTS.toReversed()) {
    await phone.tapControl(name, 'radio');
    await captureState(phone, emptyTitle, `${name}-empty`);
  }
  await phone.tapControl('Add trees');
  await phone.tapControl('My location');
  await phone.tapControl('Save');
  await captureState(phone, 'DBH is required', 'trees-errors');
  await phone.tapControl('Post oak');
  await phone.fillField('DBH', '14');
  await keepToastsOpen(phone);
  await phone.tapControl('Save and add another');
  await captureState(phone, 'Post oak saved', 'trees-add-another');
});

test('new and deleted water observations', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Stewardship', 'North Pasture');
  await phone.tapControl('Water', 'radio');
  await phone.tapControl('Add observation');
  await captureState(phone, 'Observed', 'water-new');
  await phone.tapControl('Close');
  await phone.tapControl(/Pond/);
  await keepToastsOpen(phone);
  await phone.tapControl('Delete water observation');
  await captureState(phone, 'Undo', 'water-deleted');
});

test('species entry without an account', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await openNewSpeciesEntry(phone);
  await captureState(phone, 'Take photo', 'species-new');
  await pickConeflowerDrawing(phone);
  await captureState(phone, 'Sign in to identify', 'species-signed-out');
  await phone.simulateConditions({ isCameraDenied: true });
  await phone.tapControl('Retake');
  await phone.tapControl('Take photo');
  await captureState(phone, 'Camera is off for Emberlog', 'species-camera-denied');
});

test('species identification', async ({ phone, server, signIn }) => {
  await phone.launchApp({ sample: 'standard', apiUrl: server.url });
  let reply: object = { json: { suggestions: [] } };
  await phone.page.route('**/identify', async route => route.fulfill(await reply));
  await signIn(phone, 'landowner@example.com');
  await openNewSpeciesEntry(phone);
  await pickConeflowerDrawing(phone);
  await captureState(phone, 'Identify', 'species-photo');

  await phone.tapControl('Bird', 'radio');
  await phone.tapControl('Identify');
  await captureState(phone, 'No confident match', 'species-no-match');

  reply = { status: 500 };
  await phone.tapControl('Insect', 'radio');
  await phone.tapControl('Identify');
  await captureState(phone, 'Try again', 'species-failed');
  reply = { status: 503, json: { error: { code: 'model_unavailable' } } };
  await phone.tapControl('Try again');
  await captureState(phone, /isn’t available/, 'species-model-unavailable');

  await phone.tapControl('Plant', 'radio');
  await phone.simulateConditions({ isOffline: true });
  await captureState(phone, 'Identify later', 'species-offline');
  await phone.simulateConditions({ isOffline: false });

  let sendReply;
  reply = new Promise(resolve => (sendReply = resolve));
  await phone.tapControl('Identify');
  await captureState(phone, 'Looking for a match', 'species-identifying');
  sendReply({ json: { suggestions: FAKE_SUGGESTIONS.plant } });
  await captureState(phone, '87% match', 'species-suggestion');
  await captureScreen(phone, 'stewardship-species-suggestion-scrolled', phone.getText(/wiregrass/));
});
