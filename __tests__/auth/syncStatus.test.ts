import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { getSyncState } from '../../src/features/auth/auth.rules';
import { createSignedInDevice, syncDevice, TEST_EMAIL } from '../../test/accountHelpers';
import { fillField, renderApp, tapControl } from '../../test/renderApp';
import { createTestTree } from '../../test/stewardshipHelpers';
import { deleteTestRecord, listNoticeKinds, updateTestRecord } from '../../test/syncHelpers';
import { createTestUnit } from '../../test/testDevice';

let otherDevice;
let server;
let unit;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  otherDevice = await createSignedInDevice();
  server = otherDevice.server;
  unit = await createTestUnit(otherDevice);
  await syncDevice(otherDevice);
});

function changeAppState(appState) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}

async function editOnOtherDevice(changes) {
  await updateTestRecord(otherDevice, 'units', unit.id, changes);
  await act(() => syncDevice(otherDevice));
}

test.each([
  [2, false, 'idle', false, 'pending'],
  [2, false, 'unauthorized', true, 'pending'],
  [0, false, 'unauthorized', true, 'paused'],
  [0, false, 'idle', false, 'offline'],
  [0, false, 'failed', true, 'offline'],
  [0, true, 'syncing', true, 'restoring'],
  [0, false, 'syncing', true, 'synced'],
])(
  'pendingCount %d, isRestoring %s, activity %s and isOnline %s is %s',
  (pendingCount, isRestoring, activity, isOnline, expectedState) => {
    expect(getSyncState({ pendingCount, account: { isRestoring } }, activity, isOnline)).toBe(
      expectedState,
    );
  },
);

test('an unfinished restore shows its progress after a restart, and not the empty state', async () => {
  const account = server.getAccount(TEST_EMAIL);
  account.storeVersion('trees', 'purged', null);
  account.storeVersion('units', unit.id, unit);
  server.pageSize = 1;
  let laterPageResponse = { status: 503 };
  const device = await createSignedInDevice({
    server,
    endpoints: [({ params }) => (params?.since ? laterPageResponse : null)],
  });
  laterPageResponse = new Promise(() => {});

  await renderApp(device);

  expect(await screen.findByText('Your units are on their way')).toBeVisible();
  expect(screen.getByText('Restoring…')).toBeVisible();
  expect(screen.getByText('1 record so far')).toBeVisible();
  expect(screen.queryByText('No burn units yet')).toBeNull();
});

test('a notice is shown after a restart until it is dismissed', async () => {
  const device = await createSignedInDevice({ server });
  await deleteTestRecord(otherDevice, 'units', unit.id);
  await syncDevice(otherDevice);
  await createTestTree(device, unit.id);
  await syncDevice(device);

  await renderApp(device);
  expect(await screen.findByText('North Pasture was restored')).toBeVisible();
  await tapControl('Got it');

  expect(await listNoticeKinds(device)).toEqual([]);
});

test.each([
  ['returning to the foreground', () => changeAppState('active')],
  [
    'pulling the list down',
    () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh()),
  ],
])('%s syncs', async (_trigger, startSync) => {
  await renderApp(await createSignedInDevice({ server }));
  await screen.findByText('North Pasture');
  await editOnOtherDevice({ name: 'Renamed' });

  await startSync();

  expect(await screen.findByText('Renamed')).toBeVisible();
});

test('leaving the app sends the latest edit at once', async () => {
  await renderApp(await createSignedInDevice({ server }));
  await tapControl('New unit');
  await fillField('Name', 'Creek Bottom');
  await fillField('Acres', '12');
  await tapControl('Save unit');
  await screen.findByText('Pending 1');

  await changeAppState('background');

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a pull while a form is open loses neither the typed text nor the pulled field', async () => {
  const device = await createSignedInDevice({ server });
  device.services.createWebSocket = server.createWebSocket;
  await renderApp(device);
  await tapControl('North Pasture');
  await tapControl('More actions');
  await tapControl('Edit unit');
  await fillField('Name', 'Typed name');

  await editOnOtherDevice({ name: 'Pulled name', acres: 55 });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed name');
  await tapControl('Save unit');
  await changeAppState('background');

  await waitFor(() =>
    expect(server.getAccount(TEST_EMAIL).listRecords('units')).toMatchObject([
      { name: 'Typed name', acres: 55 },
    ]),
  );
});
