import { CamelCasePlugin, Kysely, Migrator } from 'kysely';
import { columnTypesPlugin } from '../../src/services/database/columnTypes.plugin';
import { createDialect } from '../../src/services/database/dialect';
import { MIGRATIONS } from '../../src/services/database/migrations';
import { openDatabase } from '../../src/services/database/openDatabase';
import type { Tables } from '../../src/services/database/tables';
import { createRecordStore, RECORD_TABLES } from '../../src/services/records';
import { completeTestBurn, createTestBurn } from '../../test/burnHelpers';
import { createFakeClock } from '../../test/fakeClock';
import { createFakeServices } from '../../test/fakeServices';
import { createTestFinalPlan } from '../../test/planHelpers';
import { createTestUnit, listRows } from '../../test/testDevice';

/** Returns a device with a Complete burn in a database that is migrated up to `migrationName`. */
async function createDeviceAtMigration(migrationName) {
  const services = await createFakeServices();
  const database = new Kysely<Tables>({
    dialect: createDialect(await services.sqlite.openConnection()),
    plugins: [new CamelCasePlugin(), columnTypesPlugin],
  });
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: database, provider }).migrateTo(migrationName);

  const clock = createFakeClock();
  const device = { services, clock, store: createRecordStore(database, clock) };
  const unit = await createTestUnit(device);
  const plan = await createTestFinalPlan(device, unit);
  const burn = await createTestBurn(device, unit.id, { planId: plan.id });
  await completeTestBurn(device, burn.id);
  return device;
}

function listStoredRows(device) {
  return Promise.all([...RECORD_TABLES, 'syncQueue'].map(table => listRows(device, table)));
}

describe('an upgrade from 0001_initial', () => {
  let device;

  beforeEach(async () => {
    device = await createDeviceAtMigration('0001_initial');
  });

  test('keeps every record and queue item', async () => {
    const expectedRows = await listStoredRows(device);

    await openDatabase(device.services.sqlite);

    expect(await listStoredRows(device)).toMatchObject(expectedRows);
  });

  test('adds the entry_drafts table', async () => {
    await expect(listRows(device, 'entryDrafts')).rejects.toThrow('no such table');

    await openDatabase(device.services.sqlite);

    expect(await listRows(device, 'entryDrafts')).toEqual([]);
  });
});
