import { screen } from '@testing-library/react-native';
import { createTestAudit } from '../../test/auditHelpers';
import { renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  const unit = await createTestUnit(device);
  await createTestAudit(device, unit.id);
  await createTestAudit(device, unit.id);
  await renderApp(device);
  await tapControl('North Pasture');
  await tapControl('More actions');
  await tapControl('Delete unit');
});

test('the confirmation says what goes with the unit', async () => {
  expect(await screen.findByText(/These go with it: 2 audits\./)).toBeVisible();
});

test('cancelling keeps the unit', async () => {
  await tapControl('Cancel');

  expect(await listRows(device, 'units')).toMatchObject([{ deleted: false }]);
});

test('a deleted unit leaves the home screen', async () => {
  await tapControl('Delete unit');

  expect(await screen.findByText('No burn units yet')).toBeVisible();
});

test('Undo brings the unit back with its records', async () => {
  await tapControl('Delete unit');
  await screen.findByText('No burn units yet');

  await tapControl('Undo');

  expect(await screen.findByRole('button', { name: 'North Pasture' })).toHaveTextContent(/Green/);
});
