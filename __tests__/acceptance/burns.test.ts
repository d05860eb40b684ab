import { screen, within } from '@testing-library/react-native';
import { createTestBurn, setTestBurnStatus } from '../../test/burnHelpers';
import { openBurnLog } from '../../test/burnSteps';
import { createTestFinalPlan } from '../../test/planHelpers';
import { fillField, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

test('check 7: a manual reading of 18 mph under a 15 mph maximum is marked Out of Rx', async () => {
  const plan = await createTestFinalPlan(device, unit, { rxWindMaxMph: 15 });
  await createTestBurn(device, unit.id, { planId: plan.id });
  await openBurnLog(device);

  await tapControl('Record weather');
  await fillField('Wind speed', '18');
  await tapControl('Save entry');

  const entry = within(await screen.findByRole('button', { name: 'Weather' }));
  expect(entry.getByText('Out of Rx')).toBeVisible();
  expect(entry.getByText('Wind 18 mph is over the 15 mph maximum')).toBeVisible();
});

test('check 9: completing a burn without a smoke entry asks for a smoke report', async () => {
  const burn = await createTestBurn(device, unit.id);
  await setTestBurnStatus(device, burn.id, 'mopup');
  await openBurnLog(device);

  await tapControl('Complete', 'radio');

  expect(
    await screen.findByText('Add a smoke report before you complete this burn.'),
  ).toBeOnTheScreen();
  expect(await listRows(device, 'burns')).toMatchObject([{ status: 'mopup' }]);
});
