import { TEST_START_TIME } from '../../test/fakeClock';
import { captureScreen, keepToastsOpen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { routeWeather } from '../support/weatherRoutes';

async function openActiveBurn(phone) {
  await phone.tapControl(/North Pasture is burning/);
  await phone.expectText(/^Test Airport/);
}

async function scrollToText(phone, text) {
  await expect(async () => {
    await phone.page.mouse.move(195, 400);
    await phone.page.mouse.wheel(0, 300);
    await expect(phone.getText(text).first()).toBeVisible({ timeout: 500 });
  }).toPass();
  await phone
    .getText(text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

test.beforeEach(async ({ phone }) => {
  await phone.page.clock.setSystemTime(TEST_START_TIME);
  await routeWeather(phone);
  await phone.launchApp({ sample: 'standard' });
});

test('burn start', async ({ phone }) => {
  await phone.openUnitTab('Burns', 'Highway 90 Flatwoods');
  await phone.expectText('No burns yet');
  await captureScreen(phone, 'burns-empty');
  await phone.tapControl('Start burn');
  await phone.expectText('Burn day');
  await captureScreen(phone, 'burn-start');
  await phone.tapElement(phone.getControl('Yes', 'radio').nth(2));
  await phone.tapElement(phone.getControl('No', 'radio').nth(3));
  await captureScreen(phone, 'burn-start-checklist');
  await phone.tapControl('Start burn');
  await captureScreen(phone, 'burn-start-no-go');
  await phone.tapControl('Record a no-go day');
  await phone.expectText('Timeline');
  await captureScreen(phone, 'burn-cancelled');
  await phone.tapControl('Reopen burn');
  await phone.expectText('No ignition logged');
  await captureScreen(phone, 'burn-before-ignition');
  await phone.tapControl('Call list');
  await phone.tapControl('Log outcome for Highway Patrol');
  await phone.tapControl('Reached', 'radio');
  await captureScreen(phone, 'burn-entry-notification');
  await phone.tapControl('Save entry');
  await phone.expectText(/^1 of \d reached$/);
  await expect(phone.page.getByRole('status')).toBeHidden();
  await captureScreen(phone, 'burn-call-list');
});

test('active burn', async ({ phone }) => {
  await openActiveBurn(phone);
  await captureScreen(phone, 'burn-log');
  await captureScreen(phone, 'burn-timeline', phone.getControl('Show weather chart'));
  await phone.tapControl(/Weather.*Out of Rx/);
  await phone.expectText('Correct entry');
  await captureScreen(phone, 'burn-entry-details');
  await phone.tapControl('Correct entry');
  await phone.tapControl('Save correction');
  await captureScreen(phone, 'burn-entry-correction');
  await phone.tapControl('Close');
  await phone.tapControl('Back');
  await phone.tapControl('Mop-up', 'radio');
  await phone.tapControl('Start mop-up');
  await expect(phone.getControl('Mop-up', 'radio')).toBeChecked();
  await phone.tapControl('Complete', 'radio');
  await captureScreen(phone, 'burn-smoke-report-needed');
  await phone.tapControl('Add smoke report');
  await phone.tapControl('NE', 'radio');
  await phone.tapControl('Clear', 'radio');
  await captureScreen(phone, 'burn-entry-smoke');
  await phone.tapControl('Save entry');
  await phone.expectText('Moving toward NE · Roads clear');
  await expect(phone.page.getByRole('status')).toBeHidden();
  await phone.tapControl('Complete', 'radio');
  await phone.fillField('Acres burned', '45');
  await phone.tapControl('Complete and lock');
  await captureScreen(phone, 'burn-completion');
});

test('entry forms', async ({ phone }) => {
  await openActiveBurn(phone);
  await phone.tapControl('Burn details');
  await phone.tapControl('Edit details');
  await captureScreen(phone, 'burn-details-editor');
  await phone.tapControl('Close');
  await phone.tapControl('Back');
  await phone.tapControl('Behavior');
  await phone.expectText('Fire type');
  await captureScreen(phone, 'burn-entry-behavior');
  await phone.tapControl('Close');
  await phone.tapControl('More');
  await captureScreen(phone, 'burn-entry-menu');
  await phone.tapControl('Manual weather');
  await phone.expectText('Wind from');
  await captureScreen(phone, 'burn-entry-weather');
  await phone.tapControl('Get RH from wet bulb', 'checkbox');
  await phone.fillField('Temperature', '62');
  await phone.fillField('Wet bulb', '50');
  await phone.fillField('Elevation', '750');
  await captureScreen(phone, 'burn-entry-wet-bulb');
});

test('note, ignition, mop-up and checklist forms', async ({ phone }) => {
  await openActiveBurn(phone);
  for (const [menuLabel, name] of [
    ['Note', 'note'],
    ['Ignition end', 'ignition'],
    ['Mop-up', 'mopup'],
    ['Go/no-go checklist', 'checklist'],
  ]) {
    await phone.tapControl('More');
    await phone.tapControl(menuLabel);
    await phone.expectText('Save entry');
    await captureScreen(phone, `burn-entry-${name}`);
    await phone.tapControl('Close');
  }
});

test('saved reading that is out of prescription', async ({ phone }) => {
  await openActiveBurn(phone);
  await keepToastsOpen(phone);
  await phone.tapControl('Record weather');
  await expect(phone.page.getByRole('status')).toBeVisible();
  await captureScreen(phone, 'burn-reading-saved');
});

test('unsaved entry after a restart', async ({ phone }) => {
  await openActiveBurn(phone);
  await phone.tapControl('Spot fire');
  await phone.fillField('Notes', '20 ft over the north line');
  await captureScreen(phone, 'burn-entry-spot');
  await phone.launchApp();
  await phone.expectText('Unsaved entry');
  await captureScreen(phone, 'home-unsaved-entry');
  await openActiveBurn(phone);
  await phone.expectText('Unsaved entry');
  await captureScreen(phone, 'burn-unsaved-entry');
});

test('burn start during another burn', async ({ phone }) => {
  await phone.openUnitTab('Burns', 'North Pasture');
  await phone.tapControl('Start burn');
  await phone.expectText('This unit already has a burn in progress');
  await captureScreen(phone, 'burn-start-in-progress');
});

test('complete burn', async ({ phone }) => {
  await phone.openUnitTab('Burns', 'Longleaf Block 4');
  await phone.expectText('Burn history');
  await captureScreen(phone, 'burns');
  await phone.tapControl(/208 acres burned/);
  await phone.expectText('Complete and locked');
  await captureScreen(phone, 'burn-complete');
  await phone.tapControl('Burn details');
  await phone.expectText('Checked against');
  await captureScreen(phone, 'burn-details');
  await phone.tapControl('Back');
  await phone.tapControl('Show weather chart');
  await captureScreen(phone, 'burn-chart', phone.getControl('Hide weather chart'));
  await scrollToText(phone, 'Corrected');
  await captureScreen(phone, 'burn-timeline-correction');
  await scrollToText(phone, 'Forecast');
  await phone.tapControl(/Forecast/);
  await phone.expectText('Correct entry');
  await captureScreen(phone, 'burn-entry-forecast');
});

test('burn without a plan or a position', async ({ phone }) => {
  await phone.openUnitTab(
    'Burns',
    'Upper Blackwater River Conservation Easement, Compartment 14 (north of the road)',
  );
  await phone.tapControl('Start burn');
  await phone.expectText('This unit has no Final plan');
  await captureScreen(phone, 'burn-start-no-plan');
  await phone.tapControl('Start burn');
  await phone.tapControl('Show weather chart');
  await captureScreen(phone, 'burn-log-empty');
  await phone.tapControl('Call list');
  await phone.expectText('No contacts to call');
  await captureScreen(phone, 'burn-call-list-empty');
});
