import { getCurrentAccount } from '../../src/services/records';
import { restoreUnit } from '../../src/services/sync';
import { TEST_EMAIL } from '../../test/accountHelpers';
import { createTestAudit } from '../../test/auditHelpers';
import { TEST_START_TIME } from '../../test/fakeClock';
import {
  createSyncingDevice,
  listUnitNames,
  runBeforeResponse,
  syncDevicesInOrder,
  updateTestRecord,
} from '../../test/syncHelpers';
import { createTestUnit, listRows } from '../../test/testDevice';

let writer;
let reader;

beforeEach(async () => {
  writer = await createSyncingDevice();
  reader = await createSyncingDevice({ server: writer.server });
});

function watchTable({ store }, table) {
  const listener = jest.fn();
  store.subscribe(changedTables => changedTables.has(table) && listener());
  return listener;
}

test('a pulled version does not replace an edit that was made during the request', async () => {
  const unit = await createTestUnit(writer);
  await syncDevicesInOrder(writer, reader);
  await updateTestRecord(writer, 'units', unit.id, { name: 'Remote' });
  runBeforeResponse(reader, '/sync/pull', () =>
    updateTestRecord(reader, 'units', unit.id, { name: 'Local' }),
  );

  await syncDevicesInOrder(writer, reader);

  expect(await listUnitNames(reader)).toEqual(['Local']);
});

test('a field that was cleared on another device is cleared', async () => {
  const unit = await createTestUnit(writer, { county: 'Boone' });
  await syncDevicesInOrder(writer, reader);

  await updateTestRecord(writer, 'units', unit.id, { county: null });
  await syncDevicesInOrder(writer, reader);

  expect(await listRows(reader, 'units')).toMatchObject([{ county: null }]);
});

test('a page that cannot be stored changes neither records nor the cursor', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const { cursor } = await getCurrentAccount(reader.store.database);
  await createTestUnit(writer);
  await syncDevicesInOrder(writer);
  writer.server
    .getAccount(TEST_EMAIL)
    .storeVersion('trees', 'tree', { id: 'tree', deleted: false });

  await syncDevicesInOrder(reader);

  expect(await listRows(reader, 'units')).toEqual([]);
  expect(await listRows(reader, 'accounts')).toMatchObject([{ cursor }]);
  expect(await listRows(reader, 'lockOverride')).toEqual([{ isEnabled: false }]);
  logError.mockRestore();
});

test('a pulled audit is locked', async () => {
  const audit = await createTestAudit(writer, (await createTestUnit(writer)).id);

  await syncDevicesInOrder(writer, reader);

  await expect(updateTestRecord(reader, 'audits', audit.id, { notes: 'x' })).rejects.toThrow(
    'locked record',
  );
});

test('the device that locked a record receives its receipt', async () => {
  await createTestAudit(writer, (await createTestUnit(writer)).id);

  await syncDevicesInOrder(writer);

  expect(await listRows(writer, 'audits')).toMatchObject([{ digestReceivedAt: TEST_START_TIME }]);
});

test('a queued record still receives its receipt', async () => {
  const unit = await createTestUnit(writer);
  await createTestAudit(writer, unit.id);
  runBeforeResponse(writer, '/sync/pull', () =>
    writer.store.write(context => restoreUnit(context, unit.id)),
  );

  await syncDevicesInOrder(writer, writer);

  expect(await listRows(writer, 'audits')).toMatchObject([{ digestReceivedAt: TEST_START_TIME }]);
});

test('pulling back the device’s own change refreshes no query', async () => {
  await createTestUnit(writer);
  const listener = watchTable(writer, 'units');

  await syncDevicesInOrder(writer);

  expect(listener).not.toHaveBeenCalled();
});

test('pages in quick succession share a refresh', async () => {
  for (let index = 0; index < 20; index += 1) {
    await createTestUnit(writer);
  }
  writer.server.pageSize = 1;
  const listener = watchTable(reader, 'units');

  await syncDevicesInOrder(writer, reader);

  expect(listener).toHaveBeenCalledTimes(3);
  expect(await listUnitNames(reader)).toHaveLength(20);
});
