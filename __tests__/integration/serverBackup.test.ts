import { AxiosError } from 'axios';
import { createTestAudit } from '../../test/auditHelpers';
import { completeTestBurn, createTestBurn } from '../../test/burnHelpers';
import { readAllRecords, setUpRealServer } from '../../test/integrationHelpers';
import { createFilledTestDraft, finalizeTestDraft, updateTestDraft } from '../../test/planHelpers';
import { createTestSpeciesEntry } from '../../test/stewardshipHelpers';
import {
  deleteTestRecord,
  getPendingCount,
  listNoticeKinds,
  listUnitNames,
  syncDevicesInOrder,
  updateTestRecord,
} from '../../test/syncHelpers';
import { createTestUnit } from '../../test/testDevice';

const fixture = setUpRealServer();
let deviceA;
let deviceB;
let unit;
let draft;
let backup;

beforeEach(async () => {
  deviceA = await fixture.addDevice();
  unit = await createTestUnit(deviceA);
  draft = await createFilledTestDraft(deviceA, unit);
  await syncDevicesInOrder(deviceA);
  deviceB = await fixture.addDevice();
  backup = await fixture.server.createBackup();
});

/** Expects `devices` to be synced, without notices, and equal to a new device. Returns the records. */
async function expectConvergence(...devices) {
  const newDevice = await fixture.addDevice();
  const records = await readAllRecords(newDevice);
  for (const device of devices) {
    expect(await getPendingCount(device)).toBe(0);
    expect(await listNoticeKinds(device)).toEqual([]);
    expect(await readAllRecords(device)).toEqual(records);
    expect(device.services.files.contents).toEqual(newDevice.services.files.contents);
  }
  return records;
}

test('lost records and photos return although another device has pushed since the restore', async () => {
  await finalizeTestDraft(deviceA, draft);
  const burn = await createTestBurn(deviceA, unit.id, { planId: draft.id });
  await completeTestBurn(deviceA, burn.id);
  await createTestSpeciesEntry(deviceA, unit.id);
  await syncDevicesInOrder(deviceA);
  await fixture.server.restoreBackup(backup);
  await createTestUnit(deviceB, { name: 'After the restore' });

  await syncDevicesInOrder(deviceB, deviceA, deviceB);

  expect(await expectConvergence(deviceA, deviceB)).toMatchObject({
    plans: [{ status: 'final' }],
    burns: [{ status: 'complete' }],
    speciesEntries: [{ photoId: expect.any(String) }],
  });
  expect(await listUnitNames(deviceA)).toEqual(['After the restore', 'North Pasture']);
});

test('a device that only pulled a lost record resends it with its photo', async () => {
  const { id } = await createTestSpeciesEntry(deviceA, unit.id);
  await syncDevicesInOrder(deviceA, deviceB);
  await fixture.server.restoreBackup(backup);

  await syncDevicesInOrder(deviceB);

  expect((await expectConvergence(deviceB)).speciesEntries).toMatchObject([{ id }]);
});

test('a receipt in the backup keeps its time, and a lost one gets the time of the resend', async () => {
  await finalizeTestDraft(deviceA, draft);
  await syncDevicesInOrder(deviceA);
  const laterBackup = await fixture.server.createBackup();
  await createTestAudit(deviceA, unit.id);
  await syncDevicesInOrder(deviceA);
  const originalRecords = await readAllRecords(deviceA);
  await fixture.server.restoreBackup(laterBackup);

  await syncDevicesInOrder(deviceA);

  const { plans, audits } = await expectConvergence(deviceA);
  expect(plans).toEqual(originalRecords.plans);
  expect(Date.parse(audits[0].digestReceivedAt)).toBeGreaterThan(
    Date.parse(originalRecords.audits[0].digestReceivedAt),
  );
});

test('signing out after the restore erases nothing', async () => {
  const { id } = await createTestAudit(deviceA, unit.id);
  await syncDevicesInOrder(deviceA);
  await fixture.server.restoreBackup(backup);

  await deviceA.engine.signOut();
  await fixture.signInDevice(deviceA);

  expect((await expectConvergence(deviceA)).audits).toMatchObject([{ id }]);
});

test.each([
  { missingRow: 'session', emailPrefix: '' },
  { missingRow: 'account', emailPrefix: 'new-' },
])(
  'a device whose $missingRow is not in the backup resends after a sign-in',
  async ({ emailPrefix }) => {
    fixture.email = emailPrefix + fixture.email;
    const device = await fixture.addDevice();
    const { id } = await createTestSpeciesEntry(device, (await createTestUnit(device)).id);
    await syncDevicesInOrder(device);
    await fixture.server.restoreBackup(backup);
    await syncDevicesInOrder(device);
    expect(device.engine.getActivity()).toBe('unauthorized');

    await fixture.signInDevice(device);

    expect((await expectConvergence(device)).speciesEntries).toMatchObject([{ id }]);
  },
);

test('a second restore of the same backup is detected too', async () => {
  const { id } = await createTestAudit(deviceA, unit.id);
  await syncDevicesInOrder(deviceA);
  await fixture.server.restoreBackup(backup);
  await syncDevicesInOrder(deviceA);

  await fixture.server.restoreBackup(backup);
  await syncDevicesInOrder(deviceA);

  expect((await expectConvergence(deviceA)).audits).toMatchObject([{ id }]);
});

describe.each(['A', 'B'])('when %s syncs first after the restore', firstName => {
  async function restoreAndSync() {
    await fixture.server.restoreBackup(backup);
    const [firstDevice, secondDevice] = firstName === 'A' ? [deviceA, deviceB] : [deviceB, deviceA];
    await syncDevicesInOrder(firstDevice, secondDevice, firstDevice);
    return expectConvergence(deviceA, deviceB);
  }

  test('B’s outdated version of a Draft creates no conflict copy', async () => {
    await updateTestDraft(deviceA, draft.id, { title: 'Earlier' });
    await syncDevicesInOrder(deviceA, deviceB);
    await updateTestDraft(deviceA, draft.id, { title: 'Later' });
    await syncDevicesInOrder(deviceA);

    expect((await restoreAndSync()).plans).toMatchObject([{ title: 'Later' }]);
  });

  test('A’s lost edit and B’s pending edit of one Draft both survive', async () => {
    await updateTestDraft(deviceA, draft.id, { title: 'Lost' });
    await syncDevicesInOrder(deviceA);
    await updateTestDraft(deviceB, draft.id, { title: 'Pending' });

    const { plans } = await restoreAndSync();

    expect(plans.map(plan => plan.title).sort()).toEqual(['Lost', 'Pending']);
  });

  test('B’s losing edit survives although B did not pull its conflict copy', async () => {
    await finalizeTestDraft(deviceA, draft);
    await updateTestDraft(deviceB, draft.id, { title: 'Edited on B' });
    jest.spyOn(deviceB.apiClient, 'get').mockRejectedValueOnce(new AxiosError('Network Error'));
    await syncDevicesInOrder(deviceA, deviceB);

    const { plans } = await restoreAndSync();

    expect(plans.map(plan => plan.title).sort()).toEqual(['Edited on B', draft.title]);
  });

  test('A’s lost deletion of a unit stands against B’s outdated records', async () => {
    await createTestAudit(deviceA, unit.id);
    await syncDevicesInOrder(deviceA, deviceB);
    await updateTestDraft(deviceA, draft.id, { title: 'Later' });
    await deleteTestRecord(deviceA, 'units', unit.id);
    await syncDevicesInOrder(deviceA);

    expect(await restoreAndSync()).toMatchObject({
      units: [{ deleted: true }],
      plans: [{ title: 'Later' }],
    });
  });

  test('B’s outdated deletion of a unit that A restored shows no notice', async () => {
    await deleteTestRecord(deviceA, 'units', unit.id);
    await syncDevicesInOrder(deviceA, deviceB);
    await updateTestRecord(deviceA, 'units', unit.id, { deleted: false });
    await syncDevicesInOrder(deviceA);

    expect((await restoreAndSync()).units).toMatchObject([{ deleted: false }]);
  });
});
