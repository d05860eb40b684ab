import { expect, test } from '../support/serverFixtures';
import { addUnit, deleteUnit, EMAIL } from '../support/syncSteps';

test('check 8: an entry logged offline shows Pending 1, and syncs after reconnecting', async ({
  phone,
  secondPhone,
  server,
  signIn,
}) => {
  await phone.launchApp({ apiUrl: server.url });
  await signIn(phone, EMAIL);
  await addUnit(phone, 'North Pasture');
  await phone.openUnitTab('Burns', 'North Pasture');
  await phone.tapControl('Start burn');
  await expect(phone.getControl('Burns', 'tab')).toBeHidden();
  await phone.tapControl('Start burn');
  await phone.expectText('Timeline');
  await phone.expectText('Synced');
  await phone.simulateConditions({ isOffline: true });

  await phone.tapControl('Log ignition start');
  await phone.fillField('Notes', 'Test fire at the north corner');
  await phone.tapControl('Save entry');
  await phone.expectText('Pending 1');
  await phone.simulateConditions({ isOffline: false });
  await phone.expectText('Synced');

  await secondPhone.launchApp({ apiUrl: server.url });
  await signIn(secondPhone, EMAIL);
  await secondPhone.openUnitTab('Burns', 'North Pasture');
  await secondPhone.tapElement(secondPhone.getText('Active'));
  await expect(secondPhone.getText(/Test fire at the north corner/)).toBeVisible();
});

test('check 12: signing in on a second device restores both units', async ({
  phone,
  secondPhone,
  server,
  signIn,
}) => {
  await phone.launchApp({ apiUrl: server.url, sample: 'empty' });
  await addUnit(phone, 'North Pasture');
  await addUnit(phone, 'Creek Bottom');
  await signIn(phone, EMAIL);

  await secondPhone.launchApp({ apiUrl: server.url });
  await signIn(secondPhone, EMAIL);

  await expect(secondPhone.getText('North Pasture')).toBeVisible();
  await expect(secondPhone.getText('Creek Bottom')).toBeVisible();
});

test.describe('two signed-in phones', () => {
  test.beforeEach(async ({ phone, secondPhone, server, signIn }) => {
    await phone.launchApp({ apiUrl: server.url, sample: 'empty' });
    await addUnit(phone, 'Creek Bottom');
    await signIn(phone, EMAIL);
    await secondPhone.launchApp({ apiUrl: server.url });
    await signIn(secondPhone, EMAIL);
  });

  test('a deletion and its restoration reach the other phone by themselves', async ({
    phone,
    secondPhone,
  }) => {
    await secondPhone.tapControl('Settings');
    await secondPhone.tapControl(/^Recently deleted/);

    await deleteUnit(phone, 'Creek Bottom');
    await secondPhone.tapControl('Restore Creek Bottom');

    await expect(phone.getText('Creek Bottom')).toBeVisible();
  });

  test('deleting the account asks the other phone to sign in, and erases nothing there', async ({
    phone,
    secondPhone,
  }) => {
    await phone.tapControl('Settings');
    await phone.tapControl('Delete account');
    await phone.tapControl('Erase my data', 'radio');
    await phone.tapControl('Delete account');
    await phone.tapControl('Delete for good');

    await phone.expectText('No burn units yet');
    await expect(secondPhone.getText('Sign in to keep syncing')).toBeVisible();
    await expect(secondPhone.getText('Creek Bottom')).toBeVisible();
  });
});

test('the sample records upload, and a second phone downloads every photo', async ({
  phone,
  secondPhone,
  server,
  signIn,
}) => {
  await phone.launchApp({ apiUrl: server.url, sample: 'standard' });
  await signIn(phone, EMAIL);

  await secondPhone.launchApp({ apiUrl: server.url });
  await Promise.all([secondPhone.page.waitForResponse('**/photos/*'), signIn(secondPhone, EMAIL)]);

  await secondPhone.tapControl('Settings');
  await secondPhone.expectText(EMAIL);
  await expect(secondPhone.getText(/to download$/)).toBeHidden();
});
