import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.launchApp({ sample: 'synced' });
  await phone.openUnitTab('Plans', 'North Pasture');
});

test('unknown template version', async ({ phone }) => {
  await phone.expectText('Summer patch burn');
  await captureScreen(phone, 'plans-synced');
  await phone.tapControl(/^Summer patch burn/);
  await phone.expectText('Written with a newer Emberlog');
  await captureScreen(phone, 'plan-unknown-template');
  await captureScreen(
    phone,
    'plan-unknown-template-fields',
    phone.getText(/^Spheres on a 50 ft grid/),
  );
});

test('mismatched value and missing photo', async ({ phone }) => {
  await phone.tapControl(/^Fall prairie burn/);
  await phone.tapControl(/^Objectives,/);
  await phone.expectText(/^Saved in a form that doesn’t fit/);
  await captureScreen(phone, 'plan-section-mismatched-value', phone.getText(/^Use numbers/));
  await phone.tapControl('Done');
  await phone.tapControl(/^Map,/);
  await captureScreen(
    phone,
    'plan-section-missing-photo',
    phone.getText('Photo not on this phone yet'),
  );
});

test('deleted source of a conflict copy', async ({ phone }) => {
  await phone.tapControl(/Conflict copy/);
  await phone.tapControl('Open the other version');
  await phone.expectText('This record is gone');
  await captureScreen(phone, 'plan-missing');
});
