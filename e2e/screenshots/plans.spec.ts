import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createDraftPlan, drawSignature, fillDraftPlan } from '../support/planSteps';
import { addUnit } from '../support/syncSteps';

async function openLongleafPlans(phone) {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Plans', 'Longleaf Block 4');
  await phone.expectText('Growing season');
}

test('plan list and Final plan', async ({ phone }) => {
  await openLongleafPlans(phone);
  await captureScreen(phone, 'plans');
  await phone.tapControl(/^Dormant burn.*Final/);
  await phone.expectText('Final and locked');
  await captureScreen(phone, 'plan-final');
  await captureScreen(phone, 'plan-final-contacts', phone.getText('Objectives'));
  await captureScreen(phone, 'plan-final-ignition', phone.getText('Ignition sequence'));
  await captureScreen(phone, 'plan-final-signatures', phone.getText('Signatures'));
});

test('duplicating a plan', async ({ phone }) => {
  await openLongleafPlans(phone);
  await phone.tapControl(/^Dormant burn.*Archived/);
  await phone.expectText('Archived and locked');
  await captureScreen(phone, 'plan-archived');
  await phone.tapControl('Duplicate');
  await captureScreen(phone, 'plan-duplicate');
  await phone.tapControl('For another unit');
  await phone.expectText('Creek Bottom');
  await captureScreen(phone, 'plan-duplicate-units');
  await phone.getControl(/Search/, 'searchbox').fill('prairie');
  await phone.expectText('No matching units');
  await captureScreen(phone, 'plan-duplicate-no-match');
});

test('duplicating a plan without another unit', async ({ phone }) => {
  await phone.launchApp({ sample: 'empty' });
  await addUnit(phone, 'North Pasture');
  await phone.openUnitTab('Plans', 'North Pasture');
  await createDraftPlan(phone);
  await phone.tapControl('More actions');
  await captureScreen(phone, 'plan-menu');
  await phone.tapControl('Duplicate');
  await phone.tapControl('For another unit');
  await phone.expectText('No other units');
  await captureScreen(phone, 'plan-duplicate-empty');
});

test('editing a Draft', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Plans', 'North Pasture');
  await phone.tapControl(/^Spring prairie burn/);
  await phone.tapControl('Duplicate');
  await phone.tapControl('For this unit');
  await phone.tapControl(/^Ignition plan,/);
  await phone.getText('New Draft created').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'plan-section-ignition');
  await phone.tapControl('Next section');
  await captureScreen(phone, 'plan-section-crew');
  await phone.tapControl('Done');
  await phone.tapControl(/^Notification list,/);
  await captureScreen(phone, 'plan-section-contacts');
  await phone.tapControl('Done');
  await phone.tapControl(/^Objectives,/);
  await phone.fillField('Objectives', '');
  await phone.tapControl('Done');
  await phone.tapControl(/^Prescription,/);
  await phone.fillField('Minimum RH', '60');
  await phone.fillField('Maximum gust', '250');
  await captureScreen(phone, 'plan-section-prescription');
  await phone.fillField('Maximum gust', '25');
  await captureScreen(phone, 'plan-section-wind', phone.getText('Wind height'));
  await phone.tapControl('Done');
  await phone.tapControl('Finalize');
  await phone.expectText('Fix 2 things to finalize');
  await captureScreen(phone, 'plan-draft-issues');
});

test('starting a plan', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Plans', 'Creek Bottom');
  await phone.expectText('No plans yet');
  await captureScreen(phone, 'plans-empty');
  await phone.tapControl('New plan');
  await captureScreen(phone, 'plan-new');
  await phone.tapControl('NWCG', 'radio');
  await phone.tapControl('Create plan');
  await phone.expectText('Sections');
  await captureScreen(phone, 'plan-draft');
});

test('signing a plan', async ({ phone }) => {
  await openLongleafPlans(phone);
  await createDraftPlan(phone, { templateId: 'AL_AFC', title: 'Winter understory burn' });
  await fillDraftPlan(phone, 'AL_AFC');
  await phone.tapControl('Finalize');
  await phone.fillField('Burn manager, Name', 'Burn boss');
  await phone.fillField('Burn manager, Certification number', 'CBM-0142');
  await phone.tapControl('Sign as burn manager');
  await drawSignature(phone);
  await captureScreen(phone, 'plan-signature-pad');
  await phone.tapControl('Use signature');
  await captureScreen(phone, 'plan-finalize');
});
