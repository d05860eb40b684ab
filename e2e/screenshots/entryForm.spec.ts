import { TEST_START_TIME } from '../../test/fakeClock';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { routeWeather } from '../support/weatherRoutes';

test.beforeEach(async ({ phone }) => {
  await phone.page.clock.setSystemTime(TEST_START_TIME);
  await routeWeather(phone);
  await phone.launchApp({ sample: 'standard' });
  await phone.tapControl(/North Pasture is burning/);
  await phone.tapControl('More');
  await phone.tapControl('Note');
  await phone.fillField('Notes', 'Moved the sprayer to the east line');
});

test('early entry date', async ({ phone }) => {
  await phone.tapControl(/^Time, date/);
  await phone.page.locator('input[type=date]').fill('2026-01-09');
  await phone.tapControl('Done');
  await phone.tapControl('Save entry');
  await phone.expectText('This date is right');
  await captureScreen(phone, 'burn-entry-early-date');
});

test('unsaved entry', async ({ phone }) => {
  await captureScreen(phone, 'burn-entry-note');
  await phone.launchApp();
  await phone.openUnitTab('Burns', 'North Pasture');
  await phone.expectText('Unsaved entry');
  await captureScreen(phone, 'burns-unsaved-entry');
  await phone.tapControl(/Active/);
  await phone.expectText('Timeline');
  await captureScreen(phone, 'burn-log-unsaved-entry');
  await phone.tapControl('Continue');
  await expect(phone.getControl('Notes', 'textbox')).toHaveValue(/east line/);
});
