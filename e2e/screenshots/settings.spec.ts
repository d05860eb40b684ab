import { captureScreen } from '../support/captureScreen';
import { test } from '../support/serverFixtures';
import { addUnit, deleteUnit, EMAIL } from '../support/syncSteps';

test('settings with an account', async ({ phone, server, signIn }) => {
  await phone.launchApp({ apiUrl: server.url });
  await signIn(phone, EMAIL);
  await phone.tapControl('Settings');
  await captureScreen(phone, 'settings');
  await phone.tapControl('Delete account');
  await captureScreen(phone, 'settings-delete-account');
  await phone.simulateConditions({ isOffline: true });
  await captureScreen(phone, 'settings-delete-account-offline');
  await phone.simulateConditions({ isOffline: false });
  await phone.tapControl('Delete account');
  await captureScreen(phone, 'settings-delete-account-confirm');

  // The app never saves an invalid record, so the request is changed to contain one.
  await phone.page.route('**/sync/push', route =>
    route.continue({ postData: route.request().postData().replace('"acres":40', '"acres":0') }),
  );
  await phone.launchApp();
  await addUnit(phone, 'North Pasture');
  await phone.tapControl('Settings');
  await phone.expectText(/^The server refused it/);
  await captureScreen(phone, 'settings-rejected');
  await phone.simulateConditions({ isOffline: true });
  await captureScreen(phone, 'settings-offline');
  await phone.tapControl('Sign out');
  await captureScreen(phone, 'settings-sign-out-pending');
});

test('settings without an account', async ({ phone }) => {
  await phone.launchApp({ sample: 'empty' });
  await phone.tapControl('Settings');
  await captureScreen(phone, 'settings-local-only');
  await phone.tapControl(/^Recently deleted/);
  await phone.expectText('Nothing deleted');
  await captureScreen(phone, 'recently-deleted-empty');
});

test('recently deleted', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await deleteUnit(phone, 'Creek Bottom');
  await deleteUnit(phone, /^Upper Blackwater/);
  await phone.launchApp();
  await phone.tapControl('Settings');
  await phone.tapControl(/^Recently deleted/);
  await phone.expectText('30 days left');
  await captureScreen(phone, 'recently-deleted');
});
