import { captureScreen } from '../support/captureScreen';
import { test } from '../support/serverFixtures';
import { addUnit, deleteUnit, EMAIL } from '../support/syncSteps';

test('settings with an account', async ({ phone, server, signIn }) => {
  await phone.launch({ apiUrl: server.url });
  await signIn(phone, EMAIL);
  await phone.tap('Settings');
  await captureScreen(phone, 'settings');
  await phone.tap('Delete account');
  await captureScreen(phone, 'settings-delete-account');
  await phone.tap('Delete account');
  await captureScreen(phone, 'settings-delete-account-confirm');

  // The app never saves an invalid record, so the request is changed to contain one.
  await phone.page.route('**/sync/push', route =>
    route.continue({ postData: route.request().postData().replace('"acres":40', '"acres":0') }),
  );
  await phone.launch();
  await addUnit(phone, 'North Pasture');
  await phone.tap('Settings');
  await phone.expectText(/^The server refused it/);
  await captureScreen(phone, 'settings-rejected');
  await phone.simulate({ isOffline: true });
  await captureScreen(phone, 'settings-offline');
  await phone.tap('Sign out');
  await captureScreen(phone, 'settings-sign-out-pending');
});

test('settings without an account', async ({ phone }) => {
  await phone.launch({ sample: 'empty' });
  await phone.tap('Settings');
  await captureScreen(phone, 'settings-local-only');
  await phone.simulate({ failingTable: 'server_deletions' });
  await phone.tap(/^Recently deleted/);
  await phone.expectText('Couldn’t load this');
  await captureScreen(phone, 'recently-deleted-error');
  await phone.simulate({ failingTable: null });
  await phone.tap('Try again');
  await phone.expectText('Nothing deleted');
  await captureScreen(phone, 'recently-deleted-empty');
});

test('recently deleted', async ({ phone }) => {
  await phone.launch({ sample: 'standard' });
  await deleteUnit(phone, 'Creek Bottom');
  await deleteUnit(phone, /^Upper Blackwater/);
  await phone.launch();
  await phone.tap('Settings');
  await phone.tap(/^Recently deleted/);
  await phone.expectText('30 days left');
  await captureScreen(phone, 'recently-deleted');
});
