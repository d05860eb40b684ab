import { expect, test } from '../support/fixtures';
import { addUnit, deleteUnit } from '../support/syncSteps';

async function getVerticalBounds(element) {
  const { y, height } = await element.boundingBox();
  return { top: y, bottom: y + height };
}

test('a toast appears between the form and its primary action', async ({ phone }) => {
  await phone.launchApp({ sample: 'empty' });
  await phone.tapControl('New unit');
  await phone.fillFields({ Name: 'North Pasture', Acres: '40' });
  await phone.simulateConditions({ failingTable: 'units' });

  await phone.tapControl('Save unit');

  const toast = await getVerticalBounds(phone.page.getByRole('status'));
  const lastHint = phone.getText(/^Type or paste a pair/);
  await lastHint.scrollIntoViewIfNeeded();
  expect((await getVerticalBounds(lastHint)).bottom).toBeLessThanOrEqual(toast.top);
  expect((await getVerticalBounds(phone.getControl('Save unit'))).top).toBeGreaterThan(
    toast.bottom,
  );
});

test('a toast appears below the floating button of a list', async ({ phone }) => {
  await phone.launchApp({ sample: 'empty' });
  await addUnit(phone, 'North Pasture');
  await addUnit(phone, 'Creek Bottom');

  await deleteUnit(phone, 'Creek Bottom');

  const toast = await getVerticalBounds(phone.page.getByRole('status'));
  expect((await getVerticalBounds(phone.getControl('New unit'))).bottom).toBeLessThan(toast.top);
});
