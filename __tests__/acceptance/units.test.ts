import { screen, within } from '@testing-library/react-native';
import { fillField, renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, listRows } from '../../test/testDevice';

test('check 1: a first unit appears on the home screen with no audit color', async () => {
  await renderApp(await createTestDevice({ isFreshInstall: true }));
  await tapControl('Continue without account');

  await tapControl('New unit');
  await fillField('Name', 'North Pasture');
  await fillField('Acres', '40');
  await tapControl('Save unit');

  const card = within(await screen.findByRole('button', { name: 'North Pasture' }));
  expect(card.getByText('40 ac')).toBeVisible();
  expect(card.getByText('Not audited')).toBeVisible();
  expect(card.queryByText(/Green|Yellow|Red/)).toBeNull();
});

test('check 2: zero acres shows an error and saves nothing', async () => {
  const device = await createTestDevice();
  await renderApp(device);

  await tapControl('New unit');
  await fillField('Name', 'North Pasture');
  await fillField('Acres', '0');
  await tapControl('Save unit');

  expect(await screen.findByText('Acres must be greater than 0')).toBeVisible();
  expect(await listRows(device, 'units')).toEqual([]);
});
