import { executeStatement } from '../../dev/server/postgres';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/serverFixtures';
import { addUnit, deleteUnit, EMAIL } from '../support/syncSteps';

test('sign-in', async ({ phone, server, request }) => {
  await phone.launchApp({ apiUrl: server.url });
  await phone.tapControl('Sign in');
  await captureScreen(phone, 'sign-in-email');
  await phone.simulateConditions({ isOffline: true });
  await phone.fillField('Email', EMAIL);
  await phone.tapControl('Send code');
  await captureScreen(phone, 'sign-in-offline');
  await phone.simulateConditions({ isOffline: false });
  await phone.tapControl('Send code');
  await phone.fillField('Code', '481');
  await captureScreen(phone, 'sign-in-code');
  await phone.fillField('Code', server.getLastCode(EMAIL) === '481027' ? '481028' : '481027');
  await phone.expectText(/isn’t right/);
  await captureScreen(phone, 'sign-in-code-refused');

  await executeStatement(server.databaseUrl, 'UPDATE sign_in_codes SET expires_at = now()');
  await phone.page.clock.setFixedTime(Date.now() + 600_000);
  await phone.tapControl('Sign in');
  await phone.expectText('Send a new code');
  await phone.expectText(/has expired/);
  await captureScreen(phone, 'sign-in-code-expired');
  for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
    await request.post(`${server.url}/auth/request-code`, { data: { email: EMAIL } });
  }
  await phone.tapControl('Send a new code');
  await phone.expectText(/Too many tries/);
  await captureScreen(phone, 'sign-in-rate-limited');
});

test('badge and restore', async ({ phone, secondPhone, server, signIn }) => {
  await phone.launchApp({ apiUrl: server.url, sample: 'empty' });
  await addUnit(phone, 'North Pasture');
  await captureScreen(phone, 'sync-local-only');
  await signIn(phone, EMAIL);
  await captureScreen(phone, 'sync-synced');

  // The pull never answers.
  await secondPhone.page.route('**/sync/pull*', () => {});
  await secondPhone.launchApp({ apiUrl: server.url });
  await signIn(secondPhone, EMAIL, 'Restoring…');
  await captureScreen(secondPhone, 'sync-restoring');
  await secondPhone.launchApp({ isOffline: true });
  await secondPhone.expectText('Waiting for a connection');
  await captureScreen(secondPhone, 'sync-restore-paused');

  await executeStatement(server.databaseUrl, 'DELETE FROM sessions');
  await phone.launchApp();
  await phone.expectText('Sign in again');
  await captureScreen(phone, 'sync-sign-in-again');
  await phone.tapControl('Sign in again');
  await phone.fillField('Email', 'landowner@example.com');
  await captureScreen(phone, 'sign-in-other-account');
});

test('cancelled deletion', async ({ phone, secondPhone, server, signIn }) => {
  await phone.launchApp({ apiUrl: server.url, sample: 'empty' });
  await addUnit(phone, 'North Pasture');
  await signIn(phone, EMAIL);
  await phone.simulateConditions({ isOffline: true });
  await deleteUnit(phone, 'North Pasture');
  await secondPhone.launchApp({ apiUrl: server.url });
  await signIn(secondPhone, EMAIL);
  await secondPhone.tapElement(secondPhone.getText('North Pasture'));
  await secondPhone.tapControl('More actions');
  await secondPhone.tapControl('Edit unit');
  await secondPhone.fillField('Acres', '55');
  await Promise.all([
    secondPhone.page.waitForResponse('**/sync/push'),
    secondPhone.tapControl('Save unit'),
  ]);

  await phone.launchApp({ isOffline: false });
  await phone.expectText('North Pasture wasn’t deleted');
  await captureScreen(phone, 'sync-notice');
});
