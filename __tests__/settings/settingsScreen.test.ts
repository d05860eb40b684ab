import { act, screen } from '@testing-library/react-native';
import { getSettings } from '../../src/services/settings/settings.repository';
import { createSignedInDevice, syncDevice, TEST_EMAIL } from '../../test/accountHelpers';
import { createFakeSyncServer } from '../../test/fakeSyncServer';
import { renderApp, tapControl } from '../../test/renderApp';
import { completeSignIn } from '../../test/signInSteps';
import { createTestSpeciesEntry, createTestTree } from '../../test/stewardshipHelpers';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;
let unit;
let failingPath;

beforeEach(async () => {
  failingPath = null;
  device = await createSignedInDevice({
    endpoints: [({ url }) => (url === failingPath ? { status: 503 } : null)],
  });
  unit = await createTestUnit(device);
  await syncDevice(device);
});

async function openSettings(targetDevice = device) {
  await renderApp(targetDevice);
  await tapControl('Settings');
}

async function deleteAccount(choice) {
  await openSettings();
  await tapControl('Delete account');
  await tapControl(choice, 'radio');
  await tapControl('Delete account');
  await tapControl('Delete for good');
}

test('"Sync now" updates the last sync time', async () => {
  await openSettings();
  await act(async () => device.clock.advanceTime(600_000));

  await tapControl('Sync now');

  expect(await screen.findByText('Last synced Jan 9, 2027, 10:10 AM CST')).toBeVisible();
});

test('a failed "Sync now" says why', async () => {
  await openSettings();
  failingPath = '/sync/pull';

  await tapControl('Sync now');

  expect(await screen.findByText(/Your records are safe on this phone/)).toBeVisible();
});

test('a rejected record is listed with its reason', async () => {
  const tree = await createTestTree(device, unit.id);
  device.server.rejectionsByRecordId.set(tree.id, 'dbhIn: is too large');

  await openSettings();

  expect(await screen.findByText('The server refused it (dbhIn: is too large).')).toBeVisible();
  expect(screen.getByText('Tree · North Pasture')).toBeVisible();
  expect(screen.getByText('Pending 1')).toBeVisible();
});

test('a photo that failed to upload is listed', async () => {
  await createTestSpeciesEntry(device, unit.id, { commonName: 'Big bluestem' });
  failingPath = '/photos';

  await openSettings();

  expect(await screen.findByText(/The photo didn’t upload/)).toBeVisible();
});

test('the unit preferences are saved', async () => {
  await openSettings();

  await tapControl('°C', 'radio');
  await tapControl('km/h', 'radio');

  expect(await screen.findByRole('radio', { name: 'km/h', checked: true })).toBeVisible();
  expect(await getSettings(device.store.database)).toMatchObject({
    temperatureUnit: 'celsius',
    speedUnit: 'kmh',
  });
});

test('signing in from Settings returns to Settings', async () => {
  const server = createFakeSyncServer();
  await openSettings(await createTestDevice({ endpoints: [server.handleRequest] }));

  await tapControl('Sign in');
  await completeSignIn(server);

  expect(await screen.findByText(TEST_EMAIL)).toBeVisible();
});

test('signing out warns about pending changes with their count', async () => {
  await createTestTree(device, unit.id);
  await createTestTree(device, unit.id);
  device.services.network.setOnline(false);
  await openSettings();

  await tapControl('Sign out');

  expect(await screen.findByText('2 changes haven’t synced')).toBeVisible();
});

test('after signing out, no screen shows the account’s records', async () => {
  await openSettings();

  await tapControl('Sign out');
  await tapControl('Sign out');

  expect(await screen.findByText('No burn units yet')).toBeVisible();
  expect(screen.getByText('On this phone only')).toBeVisible();
  expect(screen.queryByText('North Pasture', { includeHiddenElements: true })).toBeNull();
});

test('signing out warns if the server cannot confirm that it has the records', async () => {
  failingPath = '/sync/pull';
  await openSettings();

  await tapControl('Sign out');
  await tapControl('Sign out');

  expect(await screen.findByText(/Your backup couldn’t be confirmed/)).toBeVisible();
});

test('deleting the account can keep the data on this phone', async () => {
  await deleteAccount('Keep my data');

  expect(await screen.findByText('On this phone only')).toBeVisible();
  expect(await screen.findByText('North Pasture')).toBeVisible();
});

test('deleting the account can erase the data on this phone', async () => {
  await deleteAccount('Erase my data');

  expect(await screen.findByText('No burn units yet')).toBeVisible();
  expect(await listRows(device, 'units')).toEqual([]);
});

test('a failed deletion says why, and erases nothing', async () => {
  failingPath = '/account';

  await deleteAccount('Erase my data');

  expect(await screen.findByText(/Can’t reach the server/)).toBeVisible();
  expect(await listRows(device, 'units')).toHaveLength(1);
});
