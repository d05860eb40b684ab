import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { listDeletedRecords } from '../../src/features/settings/settings.repository';
import { calculateDaysLeft } from '../../src/features/settings/settings.rules';
import { createFakeClock, TEST_START_TIME } from '../../test/fakeClock';
import { createTestDraft } from '../../test/planHelpers';
import { renderApp, tapControl } from '../../test/renderApp';
import {
  createConfirmedSpeciesEntry,
  createTestTree,
  createTestWaterObservation,
} from '../../test/stewardshipHelpers';
import {
  createSyncingDevice,
  deleteTestRecord,
  findRow,
  syncDevicesInOrder,
} from '../../test/syncHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

async function createDeletedUnit(device) {
  const unit = await createTestUnit(device);
  await deleteTestRecord(device, 'trees', (await createTestTree(device, unit.id)).id);
  await deleteTestRecord(device, 'units', unit.id);
}

test.each([
  [0, 30],
  [1, 29],
  [29.5, 1],
  [45, 1],
  [-365, 30],
])('%d days after a deletion, %d are left', (elapsedDays, expectedDays) => {
  const now = new Date(Date.parse(TEST_START_TIME) + elapsedDays * millisecondsInDay);

  expect(calculateDaysLeft(TEST_START_TIME, now)).toBe(expectedDays);
});

test.each([
  ['units', 'North Pasture', (_device, unit) => unit],
  ['plans', 'Spring burn', createTestDraft],
  ['trees', 'Post oak', (device, unit) => createTestTree(device, unit.id)],
  ['waterObservations', 'Clear', (device, unit) => createTestWaterObservation(device, unit.id)],
  [
    'speciesEntries',
    'Purple coneflower',
    (device, unit) => createConfirmedSpeciesEntry(device, unit.id),
  ],
])(
  'a deleted record of %s shows its days left, and can be restored',
  async (table, name, createRecord) => {
    const device = await createTestDevice();
    const { id } = await createRecord(device, await createTestUnit(device));
    await deleteTestRecord(device, table, id);
    device.clock.advanceTime(12.5 * millisecondsInDay);
    await renderApp(device);
    await tapControl('Settings');
    await tapControl(/^Recently deleted/);
    expect(await screen.findByText('18 days left')).toBeVisible();

    await tapControl(`Restore ${name}`);

    expect(await screen.findByText('Nothing deleted')).toBeVisible();
    expect(await findRow(device, table, id)).toMatchObject({ deleted: false });
  },
);

test('the records of a deleted unit are not listed by themselves', async () => {
  const device = await createTestDevice();

  await createDeletedUnit(device);

  expect(await listDeletedRecords(device.store.database)).toMatchObject([{ recordTable: 'units' }]);
});

test('a synced deletion is dated by the server’s clock', async () => {
  const device = await createSyncingDevice({ clock: createFakeClock('2028-01-09T16:00:00Z') });
  await createDeletedUnit(device);

  await syncDevicesInOrder(device);

  expect(await listDeletedRecords(device.store.database)).toMatchObject([
    { deletedAt: expect.stringMatching(/^2027/) },
  ]);
});

test('a signed-out account’s deletions are not listed', async () => {
  const device = await createSyncingDevice();
  await createDeletedUnit(device);

  await device.engine.signOut();

  expect(await listDeletedRecords(device.store.database)).toEqual([]);
});
