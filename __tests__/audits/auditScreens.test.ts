import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAuditDigestContent } from '../../src/features/audits';
import { calculateDigest, updateRecord } from '../../src/services/records';
import { createFactors, createTestAudit } from '../../test/auditHelpers';
import { answerAudit } from '../../test/auditSteps';
import { fillField, openUnitTab, renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

async function openWizard() {
  await renderApp(device);
  await openUnitTab('Audits');
  await tapControl('New audit');
}

test('a step cannot be skipped', async () => {
  await openWizard();

  expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
});

test('going back shows the earlier answer', async () => {
  await openWizard();
  await tapControl(/^High:/, 'radio');
  await tapControl('Next');

  await tapControl('Back');

  expect(screen.getByRole('radio', { name: /^High:/ })).toBeChecked();
});

test('closing a started audit asks first', async () => {
  await openWizard();
  await tapControl(/^Low:/, 'radio');

  await tapControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a forced Yellow gives its reason', async () => {
  await renderApp(device);

  await answerAudit(createFactors(1, { structures: 3 }));

  expect(screen.getByText('Raised from Green because structural exposure is High.')).toBeVisible();
});

test('the assessor and notes are saved with the audit', async () => {
  await renderApp(device);
  await answerAudit(createFactors(2));

  await fillField('Assessed by', ' Burn boss ');
  await fillField('Notes', 'Disk the east line twice.');
  await tapControl('Save audit');

  expect(await listRows(device, 'audits')).toMatchObject([
    { assessorName: 'Burn boss', notes: 'Disk the east line twice.' },
  ]);
});

test('a double tap saves one audit', async () => {
  await renderApp(device);
  await answerAudit(createFactors(1));
  const saveButton = screen.getByRole('button', { name: 'Save audit' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await listRows(device, 'audits')).toHaveLength(1);
});

test('the home card shows the color of the latest audit', async () => {
  await createTestAudit(device, unit.id, { factors: createFactors(3) });
  device.clock.advanceTime(1000);
  await createTestAudit(device, unit.id, { factors: createFactors(2) });

  await renderApp(device);

  expect(await screen.findByRole('button', { name: 'North Pasture' })).toHaveTextContent(/Yellow/);
});

test('an audit keeps the name that its unit had', async () => {
  await createTestAudit(device, unit.id);
  await device.store.write(context => updateRecord(context, 'units', unit.id, { name: 'Renamed' }));
  await renderApp(device);

  await openUnitTab('Audits', 'Renamed');
  await tapControl('Green · 9');

  expect(await screen.findByText('North Pasture')).toBeVisible();
});

test('the digest can be recomputed from the stored row', async () => {
  await createTestAudit(device, unit.id, { notes: 'Peña ≥ 2' });

  const [audit] = await listRows(device, 'audits');

  expect(calculateDigest(getAuditDigestContent(audit))).toBe(audit.digest);
});
