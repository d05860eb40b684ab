import { sql } from 'kysely';
import { insertRecord, updateRecord } from '../../src/services/records';
import { TEST_START_TIME } from '../../test/fakeClock';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function renameUnit(unit, name) {
  return device.store.write(context => updateRecord(context, 'units', unit.id, { name }));
}

test('a new record gets a queue item', async () => {
  const unit = await createTestUnit(device);

  expect(await listRows(device, 'syncQueue')).toMatchObject([
    { recordTable: 'units', recordId: unit.id, op: 'upsert' },
  ]);
});

test('a record is not stored if its queue item cannot be', async () => {
  await sql`DROP TABLE sync_queue`.execute(device.store.database);

  await expect(createTestUnit(device)).rejects.toThrow('sync_queue');

  expect(await listRows(device, 'units')).toEqual([]);
});

test('a record that the server would reject is not stored', async () => {
  await expect(createTestUnit(device, { acres: 100_001 })).rejects.toThrow(
    'invalid units record: acres',
  );

  expect(await listRows(device, 'units')).toEqual([]);
});

test('a record over the size limit is refused with advice', async () => {
  const unit = await createTestUnit(device);
  const steps = Array.from({ length: 60 }, () => ({ step: 'x'.repeat(20_000) }));
  const plan = {
    unitId: unit.id,
    templateId: 'GA',
    status: 'draft',
    rxWindDirs: [],
    fields: { steps },
  };

  await expect(device.store.write(context => insertRecord(context, 'plans', plan))).rejects.toThrow(
    'Shorten its longest notes.',
  );
});

test('an edit moves the record to the end of the queue', async () => {
  const firstUnit = await createTestUnit(device);
  const secondUnit = await createTestUnit(device);

  await renameUnit(firstUnit, 'Renamed');

  const items = await listRows(device, 'syncQueue');
  expect(items.map(item => item.recordId)).toEqual([secondUnit.id, firstUnit.id]);
});

test('updatedAt increases even if the clock moves back', async () => {
  const unit = await createTestUnit(device);
  device.clock.advanceTime(-60_000);

  const renamedUnit = await renameUnit(unit, 'Renamed');

  expect(Date.parse(renamedUnit.updatedAt)).toBe(Date.parse(TEST_START_TIME) + 1);
});
