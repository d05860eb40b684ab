import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { findPlanByDigest } from '../../src/features/plans';
import { listRejectedRecords } from '../../src/features/settings/settings.repository';
import { markChangeConcurrent } from '../../src/services/sync';
import { addTestEntry, completeTestBurn, createTestBurn } from '../../test/burnHelpers';
import { openBurnLog } from '../../test/burnSteps';
import { exportPdf } from '../../test/exportHelpers';
import { createFakeClock } from '../../test/fakeClock';
import { readAllRecords, setUpRealServer } from '../../test/integrationHelpers';
import { createFilledTestDraft, finalizeTestDraft, updateTestDraft } from '../../test/planHelpers';
import { tapControl } from '../../test/renderApp';
import { createTestTree } from '../../test/stewardshipHelpers';
import {
  deleteTestRecord,
  findRow,
  getPendingCount,
  listNoticeKinds,
  listUnitNames,
  syncDevicesInOrder,
  updateTestRecord,
} from '../../test/syncHelpers';
import { createTestUnit, listRows } from '../../test/testDevice';

const fixture = setUpRealServer();
let deviceA;
let deviceB;
let unit;
let draft;

beforeEach(async () => {
  deviceA = await fixture.addDevice();
  unit = await createTestUnit(deviceA);
  draft = await createFilledTestDraft(deviceA, unit);
  await syncDevicesInOrder(deviceA);
  deviceB = await fixture.addDevice({ clock: createFakeClock('2027-01-09T18:00:00.000Z') });
});

async function expectConvergence() {
  expect(await getPendingCount(deviceA)).toBe(0);
  expect(await getPendingCount(deviceB)).toBe(0);
  expect(await readAllRecords(deviceB)).toEqual(await readAllRecords(deviceA));
}

async function listConflictCopies(device) {
  return (await listRows(device, 'plans')).filter(plan => plan.isConflictCopy);
}

test('an entry logged offline at 10:00 and pushed at 18:00 reaches a device that pulled at noon', async () => {
  deviceA.services.network.setOnline(false);
  const burn = await createTestBurn(deviceA, unit.id);
  const entry = await addTestEntry(deviceA, burn.id, { kind: 'ignition_start' });
  await createTestTree(deviceB, unit.id);
  await syncDevicesInOrder(deviceB);

  deviceA.clock.advanceTime(8 * millisecondsInHour);
  deviceA.services.network.setOnline(true);
  await syncDevicesInOrder(deviceA, deviceB);

  expect(await findRow(deviceB, 'logEntries', entry.id)).toEqual(entry);
});

test('a clock that is a year ahead blocks neither later changes nor a rename', async () => {
  const fastDevice = await fixture.addDevice({
    clock: createFakeClock('2028-01-09T16:00:00.000Z'),
  });
  await updateTestRecord(fastDevice, 'units', unit.id, { name: 'From next year' });
  await syncDevicesInOrder(fastDevice, deviceB);

  await createTestUnit(deviceA, { name: 'Later' });
  await updateTestRecord(deviceB, 'units', unit.id, { name: 'Renamed' });
  await syncDevicesInOrder(deviceA, deviceB, fastDevice);

  expect(await listUnitNames(deviceB)).toEqual(['Later', 'Renamed']);
  expect(await listUnitNames(fastDevice)).toEqual(['Later', 'Renamed']);
});

describe.each([
  { firstName: 'A', expectedNotices: [[], ['unit_restored']] },
  { firstName: 'B', expectedNotices: [['deletion_cancelled'], []] },
])('when $firstName pushes first', ({ firstName, expectedNotices }) => {
  const syncBothDevices = () =>
    firstName === 'A'
      ? syncDevicesInOrder(deviceA, deviceB, deviceA)
      : syncDevicesInOrder(deviceB, deviceA, deviceB);

  test('A’s Final plan is intact, and B’s later edit is a conflict copy', async () => {
    const { digest, title } = await finalizeTestDraft(deviceA, draft);
    await updateTestDraft(deviceB, draft.id, { title: 'Edited on B' });

    await syncBothDevices();

    expect(await findRow(deviceB, 'plans', draft.id)).toMatchObject({
      status: 'final',
      digest,
      title,
    });
    expect(await listConflictCopies(deviceB)).toMatchObject([
      { title: 'Edited on B', status: 'draft' },
    ]);
    await expectConvergence();
  });

  describe('B’s burn under a plan that both finalized', () => {
    let planA;
    let planB;
    let burn;

    async function finalizeWithTitle(device, title) {
      return finalizeTestDraft(device, await updateTestDraft(device, draft.id, { title }));
    }

    beforeEach(async () => {
      planA = await finalizeWithTitle(deviceA, 'Signed on A');
      planB = await finalizeWithTitle(deviceB, 'Signed on B');
      burn = await createTestBurn(deviceB, unit.id, { planId: draft.id });
      await completeTestBurn(deviceB, burn.id);
      await syncBothDevices();
    });

    test('keeps B’s version, with a receipt', async () => {
      const plan = await findPlanByDigest(deviceB.store.database, unit.id, burn.planDigest);

      expect(plan).toMatchObject({
        title: 'Signed on B',
        status: 'final',
        digestReceivedAt: expect.any(String),
      });
      await expectConvergence();
    });

    test('shows B’s version', async () => {
      await openBurnLog(deviceB);

      await tapControl('Burn details');

      expect(await screen.findByText(/^Signed on B/)).toBeVisible();
      expect(screen.queryByText(/^Signed on A/)).toBeNull();
    });

    test('prints B’s version on both devices', async () => {
      for (const device of [deviceA, deviceB]) {
        const { text } = await exportPdf(device, { kind: 'burn', burnId: burn.id });

        expect(text).toContain('Signed on B');
        expect(text).toContain(planB.digest);
        expect(text).not.toContain('Signed on A');
        expect(text).not.toContain(planA.digest);
        expect(text).not.toContain('Fingerprint mismatch');
      }
    });
  });

  test('A’s edit survives B’s later deletion of the Draft', async () => {
    await updateTestDraft(deviceA, draft.id, { title: 'Edited on A' });
    await deleteTestRecord(deviceB, 'plans', draft.id);

    await syncBothDevices();

    expect(await listConflictCopies(deviceA)).toMatchObject([
      { title: 'Edited on A', deleted: false },
    ]);
    await expectConvergence();
  });

  describe('A’s permit number', () => {
    let burn;

    beforeEach(async () => {
      burn = await createTestBurn(deviceA, unit.id, { permitNumber: null });
      await syncDevicesInOrder(deviceA, deviceB);
      await updateTestRecord(deviceA, 'burns', burn.id, { permitNumber: 'P-17' });
    });

    test('survives B’s move to Mop-up', async () => {
      await updateTestRecord(deviceB, 'burns', burn.id, { status: 'mopup' });

      await syncBothDevices();

      expect(await listRows(deviceB, 'burns')).toMatchObject([
        { status: 'mopup', permitNumber: 'P-17' },
      ]);
      await expectConvergence();
    });

    test('becomes a note on the burn that B completed', async () => {
      await completeTestBurn(deviceB, burn.id, 30);

      await syncBothDevices();

      expect(await listRows(deviceB, 'logEntries')).toContainEqual(
        expect.objectContaining({ burnId: burn.id, text: expect.stringContaining('P-17') }),
      );
      await expectConvergence();
    });
  });

  test('B’s burn survives A’s deletion of the unit', async () => {
    deviceA.clock.advanceTime(8 * millisecondsInHour);
    await deleteTestRecord(deviceA, 'units', unit.id);
    await createTestBurn(deviceB, unit.id);

    await syncBothDevices();

    expect(await listUnitNames(deviceA)).toEqual(['North Pasture']);
    expect(await listRows(deviceA, 'burns')).toHaveLength(1);
    expect(await Promise.all([deviceA, deviceB].map(listNoticeKinds))).toEqual(expectedNotices);
    await expectConvergence();
  });
});

test('a pulled edit that an open editor overwrites is kept as a conflict copy', async () => {
  await updateTestDraft(deviceA, draft.id, { title: 'Edited on A' });
  await syncDevicesInOrder(deviceA, deviceB);

  await updateTestDraft(deviceB, draft.id, { title: 'Typed on B' });
  await markChangeConcurrent(deviceB.store.database, draft.id);
  await syncDevicesInOrder(deviceB);

  expect(await listConflictCopies(deviceB)).toMatchObject([{ title: 'Edited on A' }]);
});

test('a pending edit creates no conflict copy when its device signs in again', async () => {
  await updateTestDraft(deviceA, draft.id, { title: 'Edited on A' });

  await fixture.signInDevice(deviceA);
  await syncDevicesInOrder(deviceB);

  expect(await listRows(deviceB, 'plans')).toMatchObject([{ title: 'Edited on A' }]);
});

test('the device whose completion lost is told, and keeps its entries', async () => {
  const burn = await createTestBurn(deviceA, unit.id);
  await syncDevicesInOrder(deviceA, deviceB);
  await completeTestBurn(deviceA, burn.id, 30);
  await completeTestBurn(deviceB, burn.id, 35);

  await syncDevicesInOrder(deviceA, deviceB, deviceA);

  expect(await listNoticeKinds(deviceB)).toEqual(['completion_superseded']);
  expect(await listRows(deviceB, 'burns')).toMatchObject([{ acresBurned: 30 }]);
  expect(
    (await listRows(deviceB, 'logEntries')).filter(entry => entry.kind === 'smoke'),
  ).toHaveLength(2);
  await expectConvergence();
});

test('an invalid change stays visible and pending, and the changes around it sync', async () => {
  await createTestUnit(deviceA, { name: '1' });
  const { id } = await createTestUnit(deviceA, { name: '2' });
  await createTestUnit(deviceA, { name: '3' });
  await deviceA.store.database
    .updateTable('units')
    .set({ acres: -1 })
    .where('id', '=', id)
    .execute();

  await syncDevicesInOrder(deviceA, deviceB);

  expect(await listUnitNames(deviceB)).toEqual(['1', '3', 'North Pasture']);
  expect(await listUnitNames(deviceA)).toContain('2');
  expect(await getPendingCount(deviceA)).toBe(1);
  expect(await listRejectedRecords(deviceA.store.database)).toMatchObject([
    { id, reason: expect.stringContaining('acres') },
  ]);
});

test('a batch that is sent five times at once leaves one version of each record', async () => {
  await updateTestDraft(deviceA, draft.id, { title: 'Edited on A' });
  await updateTestDraft(deviceB, draft.id, { title: 'Edited on B' });
  await createTestTree(deviceB, unit.id);
  const { post } = deviceB.apiClient;
  deviceB.apiClient.post = async (url, body) =>
    (await Promise.all(Array.from({ length: 5 }, () => post(url, body))))[4];

  await syncDevicesInOrder(deviceA, deviceB, deviceA);

  expect(await listRows(deviceA, 'trees')).toHaveLength(1);
  expect(await listConflictCopies(deviceA)).toHaveLength(1);
  await expectConvergence();
});
