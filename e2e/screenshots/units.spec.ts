import { captureScreen, keepToastsOpen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('first launch', async ({ phone }) => {
  await phone.launchApp();
  await phone.expectText('Works with no signal');
  await captureScreen(phone, 'welcome');
  await phone.tapControl('Continue without account');
  await phone.expectText('No burn units yet');
  await captureScreen(phone, 'home-empty');
});

test('home', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.expectText('Creek Bottom');
  await captureScreen(phone, 'home');
  await phone.tapControl('Gum Creek', 'radio');
  await captureScreen(phone, 'home-client');
  await phone.getControl(/Search/, 'searchbox').fill('prairie');
  await phone.expectText('No units match');
  await captureScreen(phone, 'home-no-match');
});

test('database delays and failures', async ({ phone }) => {
  await phone.launchApp({ sample: 'empty', stalledTable: 'audits' });
  await phone.expectText('Burn units');
  await captureScreen(phone, 'home-loading');
  await phone.launchApp({ stalledTable: null, failingTable: 'audits' });
  await phone.expectText('Couldn’t load this');
  await captureScreen(phone, 'home-error');
  await phone.launchApp({ failingTable: 'kysely_migration' });
  await phone.expectText('Couldn’t open your records');
  await captureScreen(phone, 'database-error');
});

test('unit editor', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard', isLocationDenied: true });
  await phone.tapControl('New unit');
  await captureScreen(phone, 'unit-editor-empty');
  await phone.fillField('Acres', '0');
  await phone.fillField('State', 'Mis');
  await phone.tapControl('Save unit');
  await phone.expectText('Acres must be greater than 0');
  await captureScreen(phone, 'unit-editor-errors');
  await phone.tapControl('My location');
  await captureScreen(phone, 'unit-editor-location-denied', phone.getText('Center point'));
  await phone.tapControl('Place pin');
  await phone.tapControl('Map', 'img');
  await captureScreen(phone, 'unit-editor-map');
  await phone.tapControl('Use this point');
  await phone.tapControl('Close');
  await captureScreen(phone, 'unit-editor-discard');
});

test('failed save', async ({ phone }) => {
  await phone.launchApp({ sample: 'empty' });
  await phone.tapControl('New unit');
  await phone.fillField('Name', 'North Pasture');
  await phone.fillField('Acres', '40');
  await keepToastsOpen(phone);
  await phone.simulateConditions({ failingTable: 'units' });
  await phone.tapControl('Save unit');
  await expect(phone.page.getByRole('status')).toBeVisible();
  await captureScreen(phone, 'unit-editor-save-failed');
});

test('unit detail', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Audits', 'Longleaf Block 4');
  await phone.tapControl('Map');
  await captureScreen(phone, 'unit-map');
  await phone.tapControl('Close');
  await phone.tapControl('More actions');
  await captureScreen(phone, 'unit-menu');
  await phone.tapControl('Edit unit');
  await phone.expectText('Save unit');
  await captureScreen(phone, 'unit-editor-filled');
  await phone.tapControl('Close');
  await phone.tapControl('More actions');
  await phone.tapControl('Delete unit');
  await phone.expectText('Delete Longleaf Block 4?');
  await captureScreen(phone, 'unit-delete');
  await keepToastsOpen(phone);
  await phone.tapControl('Delete unit');
  await phone.expectText('Undo');
  await captureScreen(phone, 'unit-deleted');
});

test('80-character unit name', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await captureScreen(phone, 'home-long-name', phone.getControl(/^Upper Blackwater/));
  await phone.tapControl(/^Upper Blackwater/);
  await phone.expectText('12,480.5 acres');
  await captureScreen(phone, 'unit-long-name');
  await phone.tapControl('More actions');
  await phone.tapControl('Delete unit');
  await phone.expectText(/^Delete Upper Blackwater/);
  await captureScreen(phone, 'unit-long-name-delete');
  await keepToastsOpen(phone);
  await phone.tapControl('Delete unit');
  await phone.expectText('Undo');
  await captureScreen(phone, 'unit-long-name-deleted');
});
