import { getPlanContacts } from '../../src/features/plans';
import { duplicatePlan } from '../../src/features/plans/plans.repository';
import { CURRENT_TEMPLATES, listTemplateFields } from '../../src/features/plans/templates';
import { updateRecord } from '../../src/services/records';
import { createTestDraft, createTestFinalPlan } from '../../test/planHelpers';
import { TEST_PRESCRIPTION } from '../../test/planValues';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

const NEIGHBOR_TEXT = 'Call the dairy across the creek';
const MANAGER_KEY_PATTERN =
  /^(burn_manager_(name|address|phone)|certification_number|insurance_policy)$/;

let device;
let sourceUnit;
let targetUnit;

beforeEach(async () => {
  device = await createTestDevice();
  sourceUnit = await createTestUnit(device, { clientName: 'Cedar Hill Farm' });
  targetUnit = await createTestUnit(device, { name: 'Creek Bottom', clientName: 'Gum Creek' });
});

function duplicateForTarget(plan) {
  return device.store.write(context => duplicatePlan(context, plan.id, targetUnit.id));
}

async function createDuplicate(planOverrides) {
  return duplicateForTarget(await createTestFinalPlan(device, sourceUnit, planOverrides));
}

function createNeighborValue(field) {
  return field.type === 'list'
    ? [Object.fromEntries(field.columns.map(column => [column.key, NEIGHBOR_TEXT]))]
    : NEIGHBOR_TEXT;
}

describe('a duplicate for another client', () => {
  test.each(Object.values(CURRENT_TEMPLATES))(
    'omits a neighbor from every $name field',
    async template => {
      const entries = listTemplateFields(template)
        .filter(field => !MANAGER_KEY_PATTERN.test(field.key))
        .map(field => [field.key, createNeighborValue(field)]);
      const plan = await createTestDraft(device, sourceUnit, {
        templateId: template.id,
        title: NEIGHBOR_TEXT,
        fields: Object.fromEntries(entries),
      });

      expect(JSON.stringify(await duplicateForTarget(plan))).not.toContain(NEIGHBOR_TEXT);
    },
  );

  test('keeps the prescription', async () => {
    expect(await createDuplicate({ templateId: 'TX' })).toMatchObject(TEST_PRESCRIPTION);
  });

  test('keeps numbers, directions and the burn manager', async () => {
    const { fields } = await createDuplicate({ templateId: 'FL_FFS' });

    expect(fields).toMatchObject({
      flame_length_ft: 12,
      transport_wind_directions: 'S, SW',
      burn_manager_name: 'Test burn manager',
    });
  });

  test('omits the details of a burn manager who is the client', async () => {
    const { fields } = await createDuplicate({
      templateId: 'GA',
      fields: { burn_manager_name: 'Cedar Hill Farm' },
    });

    expect(Object.keys(fields).filter(key => MANAGER_KEY_PATTERN.test(key))).toEqual([]);
  });

  test('has the default checklist instead of an edited one', async () => {
    const newDraft = await createTestDraft(device, targetUnit, { templateId: 'TX' });

    const { fields } = await createDuplicate({ templateId: 'TX' });

    expect(fields.go_no_go_checklist).toHaveLength(8);
    expect(fields.go_no_go_checklist).toEqual(newDraft.fields.go_no_go_checklist);
  });

  test('omits the contacts after the source unit has moved to that client', async () => {
    const plan = await createTestFinalPlan(device, sourceUnit);
    await device.store.write(context =>
      updateRecord(context, 'units', sourceUnit.id, { clientName: targetUnit.clientName }),
    );

    expect(getPlanContacts(await duplicateForTarget(plan))).toEqual([]);
  });
});
