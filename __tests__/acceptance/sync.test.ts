import { act, screen } from '@testing-library/react-native';
import { createSignedInDevice, syncDevice, TEST_EMAIL } from '../../test/accountHelpers';
import { createTestBurn } from '../../test/burnHelpers';
import { openBurnLog } from '../../test/burnSteps';
import { renderApp, tapControl } from '../../test/renderApp';
import { completeSignIn } from '../../test/signInSteps';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

test('check 8: an entry logged offline shows Pending 1, and syncs after reconnecting', async () => {
  const device = await createSignedInDevice();
  await createTestBurn(device, (await createTestUnit(device)).id);
  await syncDevice(device);
  device.services.network.setOnline(false);
  await openBurnLog(device);

  await tapControl('Log ignition start');
  await tapControl('Save entry');
  expect(await screen.findByText('Pending 1')).toBeVisible();
  await act(async () => device.services.network.setOnline(true));

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(device.server.getAccount(TEST_EMAIL).listRecords('logEntries')).toContainEqual(
    expect.objectContaining({ kind: 'ignition_start' }),
  );
});

test('check 12: signing in on a second device restores both units', async () => {
  const deviceA = await createSignedInDevice();
  await createTestUnit(deviceA, { name: 'North Pasture' });
  await createTestUnit(deviceA, { name: 'Creek Bottom' });
  await syncDevice(deviceA);

  await renderApp(
    await createTestDevice({ isFreshInstall: true, endpoints: [deviceA.server.handleRequest] }),
  );
  await tapControl('Sign in');
  await completeSignIn(deviceA.server);

  expect(await screen.findByText('North Pasture')).toBeVisible();
  expect(screen.getByText('Creek Bottom')).toBeVisible();
});
