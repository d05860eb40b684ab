import { screen } from '@testing-library/react-native';
import { buildPlanSections } from '../../src/features/plans';
import { US_UNITS } from '../../test/burnHelpers';
import { createTestDraft, createTestFinalPlan } from '../../test/planHelpers';
import { openSection } from '../../test/planSteps';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

async function buildItem(key, value) {
  const fields = { [key]: value };
  const draft = await createTestDraft(device, unit, { templateId: 'FL_FFS', fields });
  return buildPlanSections(draft, US_UNITS)
    .flatMap(section => section.items)
    .find(item => item.key === key);
}

test.each([
  ['Purpose', { objectives: [{ goal: 'Stored text' }] }],
  ['Purpose', { burn_purpose: 'Stored text' }],
  ['Location and description', { planned_acres: 'Stored text' }],
  ['Personnel and equipment', { personnel: 'Stored text' }],
  ['Personnel and equipment', { personnel: [{ duty: 'Stored text' }] }],
])('the %s editor shows the value of %j', async (sectionTitle, fields) => {
  await createTestDraft(device, unit, { templateId: 'TX', fields });

  await openSection(device, sectionTitle);

  expect(await screen.findByText('Stored text')).toBeVisible();
});

test.each([
  { unit_map: 'See the binder' },
  { transport_wind_min_mph: 'Light' },
  { transport_wind_directions: 'Northerly' },
  { equipment: 3 },
])('%j does not fill a required field', async fields => {
  await expect(createTestFinalPlan(device, unit, { templateId: 'FL_FFS', fields })).rejects.toThrow(
    'Fix 1 thing',
  );
});

test.each([
  ['planned_burn_date', '2027'],
  ['planned_burn_date', '2027-02-30'],
  ['unit_map', 'See the binder'],
  ['rx_temperature', 'Cool'],
])('the document shows the %s value %j as text', async (key, text) => {
  expect(await buildItem(key, text)).toMatchObject({ type: 'text', text });
});

test('a missing cell is empty if its column is named like a member of Object', async () => {
  const item = await buildItem('contractors', [{ constructor: 'Dozer' }, { name: 'Tractor' }]);

  expect(item.rows).toEqual([
    ['Dozer', ''],
    ['', 'Tractor'],
  ]);
});
