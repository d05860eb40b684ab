import { completeBurn, createChecklist, listLogEntries } from '../../src/features/burns';
import { updateBurnDetails } from '../../src/features/burns/burns.repository';
import { getTransitionError } from '../../src/features/burns/burns.rules';
import { getRecord, updateRecord } from '../../src/services/records';
import {
  addTestEntry,
  completeTestBurn,
  correctTestEntry,
  createBurnFixture,
  createTestBurn,
  setTestBurnStatus,
} from '../../test/burnHelpers';
import { createTestDraft } from '../../test/planHelpers';
import { createTestUnit } from '../../test/testDevice';

let device;
let unit;
let plan;
let burn;

beforeEach(async () => {
  ({ device, unit, plan, burn } = await createBurnFixture());
});

async function completeActiveBurn(acresBurned = null) {
  await setTestBurnStatus(device, burn.id, 'mopup');
  return device.store.write(context => completeBurn(context, burn.id, acresBurned));
}

test('exactly four status transitions exist', () => {
  const statuses = ['active', 'mopup', 'complete', 'cancelled'];
  const progress = { hasFireEntry: false, hasSmokeReport: true };

  const transitions = statuses.flatMap(from =>
    statuses.filter(to => !getTransitionError(from, to, progress)).map(to => `${from} > ${to}`),
  );

  expect(transitions).toEqual([
    'active > mopup',
    'active > cancelled',
    'mopup > complete',
    'cancelled > active',
  ]);
});

test('saving unedited details writes no new version', async () => {
  const { updatedAt } = await device.store.write(context =>
    updateBurnDetails(context, burn.id, {}),
  );

  expect(updatedAt).toBe(burn.updatedAt);
});

describe('starting', () => {
  test('stores the plan digest and snapshots of the unit and the prescription', () => {
    expect(burn).toMatchObject({
      status: 'active',
      planDigest: plan.digest,
      unitSnapshot: { name: 'North Pasture', acres: 40 },
      prescriptionSnapshot: { rxWindMaxMph: 15 },
    });
  });

  test('refuses a Draft plan', async () => {
    const draft = await createTestDraft(device, unit);

    await expect(createTestBurn(device, unit.id, { planId: draft.id })).rejects.toThrow(
      'no longer Final',
    );
  });

  test('refuses the plan of another unit', async () => {
    const otherUnit = await createTestUnit(device);

    await expect(createTestBurn(device, otherUnit.id, { planId: plan.id })).rejects.toThrow(
      `expected ${otherUnit.id}`,
    );
  });

  test('stores no entry for a checklist without answers', async () => {
    const { id } = await createTestBurn(device, unit.id, { checklist: createChecklist() });

    expect(await listLogEntries(device.store.database, id)).toEqual([]);
  });
});

describe('cancelling', () => {
  test.each(['ignition_start', 'ignition_end', 'behavior', 'spot', 'mopup'])(
    'is refused after %s',
    async kind => {
      await addTestEntry(device, burn.id, { kind });

      await expect(setTestBurnStatus(device, burn.id, 'cancelled')).rejects.toThrow(
        'Fire is logged',
      );
    },
  );

  test('is allowed after the ignition entry is corrected to a note', async () => {
    const ignition = await addTestEntry(device, burn.id, { kind: 'ignition_start' });
    await correctTestEntry(device, ignition.id, { kind: 'note', text: 'Nothing was lit' });

    expect(await setTestBurnStatus(device, burn.id, 'cancelled')).toMatchObject({
      status: 'cancelled',
    });
  });

  test('is refused if the correction is still an ignition entry', async () => {
    const ignition = await addTestEntry(device, burn.id, { kind: 'ignition_start' });
    await correctTestEntry(device, ignition.id, { kind: 'ignition_start', text: 'NE corner' });

    await expect(setTestBurnStatus(device, burn.id, 'cancelled')).rejects.toThrow('Fire is logged');
  });

  test.each([
    ['ignition_start', 'active'],
    ['spot', 'active'],
    ['note', 'cancelled'],
  ])('a later %s entry leaves the burn %s', async (kind, expectedStatus) => {
    await setTestBurnStatus(device, burn.id, 'cancelled');

    await addTestEntry(device, burn.id, { kind });

    expect((await getRecord(device.store.database, 'burns', burn.id)).status).toBe(expectedStatus);
  });
});

describe('completing', () => {
  test('is refused without a smoke entry', async () => {
    await expect(completeActiveBurn()).rejects.toThrow('Add a smoke report');
  });

  test('is refused after the only smoke entry is corrected to a note', async () => {
    const smoke = await addTestEntry(device, burn.id, { kind: 'smoke' });
    await correctTestEntry(device, smoke.id, { kind: 'note' });

    await expect(completeActiveBurn()).rejects.toThrow('Add a smoke report');
  });

  test('accepts a smoke entry at the end of a chain of corrections', async () => {
    const smoke = await addTestEntry(device, burn.id, { kind: 'smoke' });
    const note = await correctTestEntry(device, smoke.id, { kind: 'note' });
    await correctTestEntry(device, note.id, { kind: 'smoke' });

    expect(await completeActiveBurn()).toMatchObject({ status: 'complete' });
  });

  test('ignores the smoke entry of another burn', async () => {
    const otherBurn = await createTestBurn(device, unit.id);
    await addTestEntry(device, otherBurn.id, { kind: 'smoke' });

    await expect(completeActiveBurn()).rejects.toThrow('Add a smoke report');
  });

  test('accepts the acres of the whole unit', async () => {
    expect(await completeTestBurn(device, burn.id, 40)).toMatchObject({ acresBurned: 40 });
  });

  test('refuses more acres than the unit has', async () => {
    await expect(completeTestBurn(device, burn.id, 40.01)).rejects.toThrow('unit’s 40 acres');
  });

  test('limits the acres by the current size of the unit', async () => {
    await device.store.write(context => updateRecord(context, 'units', unit.id, { acres: 30 }));

    await expect(completeTestBurn(device, burn.id, 35)).rejects.toThrow('unit’s 30 acres');
  });

  test('locks the details', async () => {
    await completeTestBurn(device, burn.id);

    await expect(
      device.store.write(context => updateBurnDetails(context, burn.id, { permitNumber: '7' })),
    ).rejects.toThrow('This burn is complete');
  });

  test('locks the status', async () => {
    await completeTestBurn(device, burn.id);

    await expect(setTestBurnStatus(device, burn.id, 'active')).rejects.toThrow(
      'This burn is Complete, so it can’t be changed to Active.',
    );
  });
});
