import { act, screen } from '@testing-library/react-native';
import { createSignedInDevice, TEST_EMAIL } from '../../test/accountHelpers';
import { createErrorResponse } from '../../test/fakeApi';
import { createFakeSyncServer } from '../../test/fakeSyncServer';
import { fillField, renderApp, tapControl } from '../../test/renderApp';
import { completeSignIn, submitEmail } from '../../test/signInSteps';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

const OTHER_EMAIL = 'landowner@example.com';

async function openSignIn(...endpoints) {
  const server = createFakeSyncServer();
  const device = await createTestDevice({
    isFreshInstall: true,
    endpoints: [...endpoints, server.handleRequest],
  });
  await renderApp(device);
  await tapControl('Sign in');
  return { ...device, server };
}

async function launchWithRevokedToken() {
  const device = await createSignedInDevice();
  await createTestUnit(device);
  device.server.revokeTokens();
  await renderApp(device);
  return device;
}

test('signing in stores the token in the keychain and opens the home screen', async () => {
  const { server, services } = await openSignIn();

  await completeSignIn(server);

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(await services.keychain.getToken()).toEqual(expect.any(String));
});

test('signing in uploads the local-only records', async () => {
  const server = createFakeSyncServer();
  const device = await createTestDevice({ endpoints: [server.handleRequest] });
  const unit = await createTestUnit(device);
  await renderApp(device);

  await tapControl('On this phone only');
  await completeSignIn(server);

  await screen.findByText('Synced');
  expect(screen.getByText('North Pasture')).toBeVisible();
  expect(server.getAccount(TEST_EMAIL).listRecords('units')).toMatchObject([{ id: unit.id }]);
});

test('the address is trimmed and lowercased', async () => {
  await openSignIn();

  await submitEmail(' Manager@Example.com ');

  expect(await screen.findByText(`We sent a 6-digit code to ${TEST_EMAIL}.`)).toBeVisible();
});

test.each(['', 'manager', 'manager@example', 'manager@example,com'])(
  '"%s" is refused as an address',
  async email => {
    await openSignIn();

    await submitEmail(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
  },
);

test.each([
  '123 456',
  ' 123-456\n',
  'Your code is 123456. It lasts 10 minutes.',
  '9:41 AM 123456 is your Emberlog sign-in code',
  '１２３４５６',
])('the pasted code %j is accepted', async text => {
  await openSignIn();
  await submitEmail();

  await fillField('Code', text);

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('an incomplete code asks for all six digits', async () => {
  await openSignIn();
  await submitEmail();

  await fillField('Code', '123');
  await tapControl('Sign in');

  expect(await screen.findByText('Enter all 6 digits of the code')).toBeVisible();
});

test('a refused code can be corrected', async () => {
  const { server } = await openSignIn();
  await submitEmail();

  await fillField('Code', '000000');
  expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
  await fillField('Code', server.getLastCode(TEST_EMAIL));

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('an expired code can be replaced with a new one', async () => {
  const { server, clock } = await openSignIn();
  await submitEmail();
  server.expireCodes();
  await act(async () => clock.advanceTime(600_000));

  await fillField('Code', '123456');
  expect(await screen.findByText(/That code has expired/)).toBeVisible();
  await tapControl('Send a new code');
  await fillField('Code', server.getLastCode(TEST_EMAIL));

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('a countdown replaces the resend button for 30 seconds', async () => {
  const { clock } = await openSignIn();
  await submitEmail();

  await act(async () => clock.advanceTime(29_000));

  expect(screen.getByText('You can ask for a new code in 1 s')).toBeVisible();
  expect(screen.queryByText('Send a new code')).toBeNull();
});

test.each([
  [
    { ...createErrorResponse(429, 'rate_limited'), headers: { 'retry-after': '841' } },
    /Wait 15 minutes/,
  ],
  [createErrorResponse(503, 'mail_unavailable'), /couldn’t send the email/],
  [{ status: 502 }, /Can’t reach the server/],
])('the response %j is explained', async (response, expectedText) => {
  await openSignIn(() => response);

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('the user stays local-only if the server is unreachable', async () => {
  const device = await openSignIn();
  await act(async () => device.services.network.setOnline(false));

  await submitEmail();

  expect(await screen.findByText(/Can’t reach the server/)).toBeVisible();
  expect(await listRows(device, 'accounts')).toEqual([]);
});

describe('after a 401', () => {
  test('the records stay, and the home screen asks for sign-in', async () => {
    await launchWithRevokedToken();

    expect(await screen.findByText('Sign in to keep syncing')).toBeVisible();
    expect(screen.getByText('North Pasture')).toBeVisible();
  });

  test('signing in again uploads the pending records', async () => {
    const { server } = await launchWithRevokedToken();

    await tapControl('Sign in again');
    await completeSignIn(server);

    await screen.findByText('Synced');
    expect(server.getAccount(TEST_EMAIL).listRecords('units')).toHaveLength(1);
  });

  test('another account neither sees nor uploads the first account’s records', async () => {
    const { server } = await launchWithRevokedToken();

    await tapControl('Settings');
    await tapControl('Sign in again');
    await completeSignIn(server, OTHER_EMAIL);

    await screen.findByText('Synced');
    expect(await screen.findByText('No burn units yet')).toBeVisible();
    expect(screen.queryByText('North Pasture', { includeHiddenElements: true })).toBeNull();
    expect(server.getAccount(OTHER_EMAIL).listRecords('units')).toEqual([]);
  });
});
