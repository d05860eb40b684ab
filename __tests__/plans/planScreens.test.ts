import { screen } from '@testing-library/react-native';
import { createConflictCopy } from '../../src/features/plans/plans.repository';
import { TEMPLATE_IDS, updateRecord } from '../../src/services/records';
import {
  createFilledTestDraft,
  createTestDraft,
  createTestFinalPlan,
} from '../../test/planHelpers';
import { openPlan, readPlan } from '../../test/planSteps';
import { fillField, openUnitTab, renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device, { state: 'GA' });
});

test('a new plan uses the format of the unit’s state by default', async () => {
  await openPlan(device, /^New plan$/);

  await tapControl('Create plan');

  expect(await screen.findByText('Georgia · Draft · Saved')).toBeVisible();
});

test('Finalize lists every empty field and inverted range', async () => {
  await createFilledTestDraft(device, unit, {
    rxRhMin: 60,
    rxWindMaxMph: null,
    fields: { objectives: null, personnel: null },
  });
  await openPlan(device);

  await tapControl('Finalize');

  expect(screen.getByText('Fix 4 things to finalize')).toBeVisible();
  expect(screen.getByText('Minimum RH 60% is above maximum 55%')).toBeVisible();
  expect(screen.getByText('Maximum wind is empty')).toBeVisible();
});

test('a listed problem opens its field, and filling the field resolves it', async () => {
  await createFilledTestDraft(device, unit, { fields: { mopup_standards: null } });
  await openPlan(device);
  await tapControl('Finalize');

  await tapControl('Mop-up standard is empty');
  await fillField('Mop-up standard', 'Cold within 50 ft of the line');
  await tapControl('Done');

  expect(await screen.findByText('Ready to finalize')).toBeVisible();
});

test.each(TEMPLATE_IDS)('a Final %s plan shows all of its text', async templateId => {
  const plan = await createTestFinalPlan(device, unit, {
    templateId,
    fields: { planned_burn_date: null, authorization_end_date: null },
  });
  const expectedTexts = Object.values(plan.fields)
    .flatMap(value => (Array.isArray(value) ? value.flatMap(row => Object.values(row)) : value))
    .filter(value => typeof value === 'string');

  await openPlan(device);
  await screen.findByText('Signatures');

  expect(
    expectedTexts.filter(text => screen.queryAllByText(text, { exact: false }).length === 0),
  ).toEqual([]);
});

test('a plan with an unknown template version is read-only and shows its unknown fields', async () => {
  const draft = await createTestDraft(device, unit, {
    fields: {
      drone_plan: 'Launch at the gate',
      equipment: [{ description: 'Engine', owner: 'Fire district' }],
    },
  });
  await device.store.write(context =>
    updateRecord(context, 'plans', draft.id, { templateVersion: 99 }),
  );

  await openPlan(device);

  expect(await screen.findByText('Launch at the gate')).toBeVisible();
  expect(screen.getByText('Fire district')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Finalize' })).toBeNull();
});

test('an Archived plan can start a burn only after it is unarchived', async () => {
  await createTestFinalPlan(device, unit);
  await openPlan(device);

  await tapControl('More actions');
  await tapControl('Archive');
  await screen.findByText('Archived and locked');
  expect(screen.queryByRole('button', { name: 'Start burn' })).toBeNull();

  await tapControl('More actions');
  await tapControl('Unarchive');
  expect(await screen.findByRole('button', { name: 'Start burn' })).toBeVisible();
});

test('Undo restores a deleted Draft', async () => {
  const draft = await createTestDraft(device, unit);
  await openPlan(device);
  await tapControl('More actions');
  await tapControl('Delete draft');
  await screen.findByText('No plans yet');

  await tapControl('Undo');

  expect(await screen.findByText('Spring burn')).toBeVisible();
  expect((await readPlan(device, draft.id)).deleted).toBe(false);
});

test('a plan is duplicated to the unit that the user picks', async () => {
  const otherUnit = await createTestUnit(device, { name: 'Creek Bottom' });
  await createTestFinalPlan(device, unit);
  await openPlan(device);

  await tapControl('Duplicate');
  await tapControl('For another unit');
  await fillField('Search name, county or client', 'creek');
  await tapControl(/^Creek Bottom/);

  expect(await screen.findByText('Missouri MDC · Draft · Saved')).toBeVisible();
  expect(await listRows(device, 'plans')).toMatchObject([
    { unitId: unit.id },
    { unitId: otherUnit.id },
  ]);
});

test('a conflict copy is labeled in the list and links to the other version', async () => {
  const plan = await createTestFinalPlan(device, unit);
  await device.store.write(context => createConflictCopy(context, plan, {}));
  await renderApp(device);
  await openUnitTab('Plans');

  await tapControl('Conflict copy');
  await tapControl('Open the other version');

  expect(await screen.findByText('Final and locked')).toBeVisible();
});
