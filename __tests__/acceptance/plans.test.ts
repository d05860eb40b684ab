import { screen } from '@testing-library/react-native';
import { createFilledTestDraft } from '../../test/planHelpers';
import { openPlan } from '../../test/planSteps';
import { tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

test('check 6: finalizing an NWCG plan without objectives lists the field and keeps the Draft', async () => {
  const device = await createTestDevice();
  const unit = await createTestUnit(device);
  await createFilledTestDraft(device, unit, { templateId: 'NWCG', fields: { objectives: null } });
  await openPlan(device);

  await tapControl('Finalize');

  expect(screen.getByText('Fix 1 thing to finalize')).toBeVisible();
  expect(screen.getByText('Objectives is empty')).toBeVisible();
  expect(await listRows(device, 'plans')).toMatchObject([{ status: 'draft', digest: null }]);
});
