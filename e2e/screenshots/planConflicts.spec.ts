import { captureScreen, keepToastsOpen } from '../support/captureScreen';
import { createDraftPlan } from '../support/planSteps';
import { test } from '../support/serverFixtures';
import { addUnit, EMAIL } from '../support/syncSteps';

async function typeObjectives(phone, text) {
  await phone.page.getByRole('textbox').first().fill(text);
}

function waitForPush(phone, text) {
  return phone.page.waitForResponse(
    response => response.request().postData()?.includes(text) ?? false,
  );
}

test('a Draft that two phones edit', async ({ phone, secondPhone, server, signIn }) => {
  await phone.launchApp({ apiUrl: server.url, sample: 'empty' });
  await addUnit(phone, 'North Pasture');
  await signIn(phone, EMAIL);
  await phone.openUnitTab('Plans', 'North Pasture');
  await createDraftPlan(phone);
  await phone.tapControl(/^Objectives,/);
  await Promise.all([waitForPush(phone, 'cedar'), typeObjectives(phone, 'Kill cedar under 4 ft.')]);

  await secondPhone.launchApp({ apiUrl: server.url });
  await signIn(secondPhone, EMAIL);
  await secondPhone.openUnitTab('Plans', 'North Pasture');
  await secondPhone.tapControl(/^Spring burn/);
  await secondPhone.tapControl(/^Objectives,/);
  await typeObjectives(secondPhone, 'Set back the fescue.');
  await phone.expectText('Changed on another device');
  await captureScreen(phone, 'plan-section-changed-elsewhere');

  await phone.tapControl('Keep what I typed');
  await phone.expectText(/ · Saved$/);
  await phone.tapControl('Done');
  await phone.tapControl('Back');
  await phone.expectText('Conflict copy');
  await captureScreen(phone, 'plans-conflict-copy');
  await phone.tapControl(/Conflict copy/);
  await phone.expectText('Open the other version');
  await captureScreen(phone, 'plan-conflict-copy');

  await phone.tapControl(/^Objectives,/);
  await phone.expectText('Next section');
  await keepToastsOpen(phone);
  await phone.simulateConditions({ failingTable: 'plans' });
  await typeObjectives(phone, 'Set back the fescue and the sericea.');
  await phone.expectText('Try again');
  await captureScreen(phone, 'plan-section-save-failed');
});
