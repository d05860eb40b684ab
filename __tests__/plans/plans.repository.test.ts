import {
  findPlanByDigest,
  getPlanContacts,
  getPlanDigestContent,
  getPlanPhotoIds,
  listFinalPlans,
  setDraftDeleted,
  setPlanArchived,
} from '../../src/features/plans';
import { duplicatePlan } from '../../src/features/plans/plans.repository';
import { calculateDigest, updateRecord } from '../../src/services/records';
import {
  createFilledTestDraft,
  createTestDraft,
  createTestFinalPlan,
  finalizeTestDraft,
  updateTestDraft,
} from '../../test/planHelpers';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device, {
    clientName: 'Cedar Hill Farm',
    county: 'Boone',
    state: 'MO',
  });
});

const archivePlan = plan => device.store.write(context => setPlanArchived(context, plan.id, true));
const duplicateTestPlan = (plan, unitId) =>
  device.store.write(context => duplicatePlan(context, plan.id, unitId));

test('a new Draft is prefilled from its unit', async () => {
  const draft = await createTestDraft(device, unit);

  expect(draft.fields).toEqual({
    owner_name: 'Cedar Hill Farm',
    location: 'Boone County, MO',
    planned_acres: 40,
  });
});

describe('finalizing', () => {
  test.each([
    ['a blank required field', { fields: { objectives: ' \n' } }],
    ['a list of blank rows', { fields: { personnel: [{ position: ' ' }] } }],
    ['a missing bound', { rxRhMax: null }],
    ['no wind direction', { rxWindDirs: [] }],
    ['an inverted range', { rxRhMin: 60 }],
    ['an inverted optional range', { rxFuelMoistureMin: 12, rxFuelMoistureMax: 7 }],
    ['an inverted transport wind', { templateId: 'AL_AFC', fields: { transport_wind_max_mph: 5 } }],
    ['no Florida map', { templateId: 'FL_FFS', fields: { unit_map: null } }],
  ])('refuses a Draft with %s', async (_, overrides) => {
    await expect(createTestFinalPlan(device, unit, overrides)).rejects.toThrow('Fix 1 thing');
  });

  test.each([
    ['a minimum of 0', { rxWindMinMph: 0 }],
    ['equal bounds', { rxRhMin: 55 }],
    [
      'only the bounds that Florida requires',
      { templateId: 'FL_FFS', rxTempMinF: null, rxRhMax: null },
    ],
  ])('accepts a Draft with %s', async (_, overrides) => {
    expect(await createTestFinalPlan(device, unit, overrides)).toMatchObject({ status: 'final' });
  });

  test('refuses a Draft that changed after it was reviewed', async () => {
    const reviewedDraft = await createFilledTestDraft(device, unit);
    await updateTestDraft(device, reviewedDraft.id, { rxWindMaxMph: 25 });

    await expect(finalizeTestDraft(device, reviewedDraft)).rejects.toThrow(
      'changed on another device',
    );
  });

  test('refuses a Draft whose photo record has not arrived', async () => {
    const fields = { unit_map: { photoId: '00000000-0000-4000-8000-000000000001' } };

    await expect(createTestFinalPlan(device, unit, { fields })).rejects.toThrow('map photo');
  });
});

test.each([
  ['an edit', plan => updateTestDraft(device, plan.id, { title: 'Renamed' })],
  ['a deletion', plan => device.store.write(context => setDraftDeleted(context, plan.id, true))],
  ['a second finalization', plan => finalizeTestDraft(device, plan)],
])('the rules refuse %s of a Final plan', async (_, changePlan) => {
  const plan = await createTestFinalPlan(device, unit);

  await expect(changePlan(plan)).rejects.toThrow('This plan is Final');
});

test('an Archived plan is found by its digest but not offered for a new burn', async () => {
  const plan = await archivePlan(await createTestFinalPlan(device, unit));

  expect(await findPlanByDigest(device.store.database, unit.id, plan.digest)).toEqual(plan);
  expect(await listFinalPlans(device.store.database, unit.id)).toEqual([]);
});

describe('the digest', () => {
  async function recomputeDigest(plan, photoSha256 = null) {
    const photos = await listRows(device, 'photos');
    const sha256ById = new Map(photos.map(photo => [photo.id, photoSha256 ?? photo.sha256]));
    return calculateDigest(getPlanDigestContent(plan, sha256ById));
  }

  test('still matches after the unit is renamed and the plan is archived', async () => {
    const plan = await createTestFinalPlan(device, unit);
    await device.store.write(context =>
      updateRecord(context, 'units', unit.id, { name: 'Renamed' }),
    );

    expect(await recomputeDigest(await archivePlan(plan))).toBe(plan.digest);
  });

  test('is the same for a conflict copy', async () => {
    const plan = await createTestFinalPlan(device, unit);
    const conflictCopy = { ...plan, id: 'other', sourcePlanId: plan.id, isConflictCopy: true };

    expect(await recomputeDigest(conflictCopy)).toBe(plan.digest);
  });

  test.each([
    { title: 'Other' },
    { fields: {} },
    { rxWindMaxMph: 16 },
    { signatures: null },
    { unitSnapshot: null },
    { templateVersion: 2 },
    { finalizedAt: '2027-01-01T00:00:00.000Z' },
  ])('differs after the change %j', async change => {
    const plan = await createTestFinalPlan(device, unit);

    expect(await recomputeDigest({ ...plan, ...change })).not.toBe(plan.digest);
  });

  test('covers the content of the map photo', async () => {
    const plan = await createTestFinalPlan(device, unit);

    expect(await recomputeDigest(plan, '0'.repeat(64))).not.toBe(plan.digest);
  });
});

describe('duplicating', () => {
  test('creates an unsigned Draft with the same content', async () => {
    const plan = await createTestFinalPlan(device, unit);

    expect(await duplicateTestPlan(plan, unit.id)).toMatchObject({
      status: 'draft',
      title: 'Spring burn (copy)',
      fields: plan.fields,
      rxWindDirs: plan.rxWindDirs,
      sourcePlanId: plan.id,
      signatures: null,
      digest: null,
      finalizedAt: null,
      unitSnapshot: plan.unitSnapshot,
    });
  });

  describe('for another unit', () => {
    let draft;

    beforeEach(async () => {
      const plan = await createTestFinalPlan(device, unit, {
        templateId: 'AL_AFC',
        title: 'North Pasture 2027',
      });
      const otherUnit = await createTestUnit(device, {
        name: 'Creek Bottom',
        acres: 62,
        county: 'Lee',
        clientName: unit.clientName,
      });
      draft = await duplicateTestPlan(plan, otherUnit.id);
    });

    test('prefills the values of the target unit', () => {
      expect(draft.fields).toMatchObject({
        owner_name: 'Cedar Hill Farm',
        county: 'Lee',
        planned_acres: 62,
        objectives: 'Test objectives',
      });
    });

    test('omits the identity of the source unit', () => {
      expect(
        Object.keys(draft.fields).filter(key => /^owner_(address|phone)|^legal/.test(key)),
      ).toEqual([]);
      expect(draft.title).toBeNull();
    });

    test('shares no photo', () => {
      expect(getPlanPhotoIds(draft)).toEqual([]);
    });

    test.each(['smoke_sensitive_areas', 'topography', 'fuel_load', 'ignition_steps'])(
      'omits %s, which describes the source site',
      key => {
        expect(draft.fields).not.toHaveProperty(key);
      },
    );
  });

  async function duplicateForClient(clientName, fields = {}) {
    const plan = await createTestFinalPlan(device, unit, { templateId: 'NWCG', fields });
    const otherUnit = await createTestUnit(device, { name: 'Creek Bottom', clientName });
    return duplicateTestPlan(plan, otherUnit.id);
  }

  test('for another unit of the same client keeps the contacts', async () => {
    expect(getPlanContacts(await duplicateForClient('cedar hill farm'))).toHaveLength(4);
  });

  describe.each(['Gum Creek', null])('for a unit whose client is %s', clientName => {
    test('omits the contacts', async () => {
      expect(getPlanContacts(await duplicateForClient(clientName))).toEqual([]);
    });

    test('omits the title', async () => {
      expect((await duplicateForClient(clientName)).title).toBeNull();
    });

    test.each([
      ['the cost', 'estimated_cost', '$30 per acre'],
      ['text that names the source client', 'objectives', 'Restore Cedar Hill Farm’s glades'],
      ['a list that names the source client', 'personnel', [{ name: 'Cedar Hill Farm foreman' }]],
      ['a field that no template defines', 'gate_code', '1234'],
    ])('omits %s', async (_, key, value) => {
      const draft = await duplicateForClient(clientName, { [key]: value });

      expect(draft.fields).not.toHaveProperty(key);
    });
  });
});

test('the contacts come from every contact list, each once', async () => {
  const dispatch = { name: 'County dispatch', role: 'Fire', phone: '555-0101' };
  const draft = await createTestDraft(device, unit, {
    templateId: 'GA',
    fields: {
      emergency_contacts: [dispatch],
      notification_contacts: [{ role: 'Neighbor' }, dispatch],
      personnel: [{ name: 'Burn boss' }],
    },
  });

  expect(getPlanContacts(draft)).toEqual([dispatch, { name: 'Neighbor', role: null, phone: null }]);
});
