import { screen } from '@testing-library/react-native';
import { createFactors } from '../../test/auditHelpers';
import { answerAudit } from '../../test/auditSteps';
import { renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

beforeEach(async () => {
  const device = await createTestDevice();
  await createTestUnit(device);
  await renderApp(device);
});

test('check 3: all factors at 1 score 9 and Green, and the audit is listed', async () => {
  await answerAudit(createFactors(1));

  expect(screen.getByLabelText('Score 9')).toBeVisible();
  expect(screen.getByText('Green')).toBeVisible();
  await tapControl('Save audit');
  expect(await screen.findByRole('button', { name: 'Green · 9' })).toBeVisible();
});

test('check 4: all factors at 3 score 27 and Red', async () => {
  await answerAudit(createFactors(3));

  expect(screen.getByLabelText('Score 27')).toBeVisible();
  expect(screen.getByText('Red')).toBeVisible();
});

test('check 5: structures alone at 3 scores 13 and Yellow', async () => {
  await answerAudit(createFactors(1, { structures: 3 }));

  expect(screen.getByLabelText('Score 13')).toBeVisible();
  expect(screen.getByText('Yellow')).toBeVisible();
});
