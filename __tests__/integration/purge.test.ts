import { waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { executeStatement } from '../../dev/server/postgres';
import { RECORD_TABLES } from '../../src/services/records';
import { completeTestBurn, createTestBurn } from '../../test/burnHelpers';
import { readAllRecords, setUpRealServer } from '../../test/integrationHelpers';
import { createTestSpeciesEntry, createTestTree } from '../../test/stewardshipHelpers';
import {
  deleteTestRecord,
  listNoticeKinds,
  listUnitNames,
  syncDevicesInOrder,
} from '../../test/syncHelpers';
import { createTestUnit, listRows } from '../../test/testDevice';

const PURGE_TIMEOUT_MS = 30_000;

const fixture = setUpRealServer();
let deviceA;
let deviceB;
let unit;

/** Moves the deletion 45 days into the past. The server runs its purge at startup. */
async function purgeDeletedUnit() {
  await executeStatement(
    fixture.server.databaseUrl,
    `UPDATE records SET server_updated_at = now() - interval '45 days' WHERE id = '${unit.id}'`,
  );
  await fixture.server.restart();
  await waitFor(
    async () => {
      const { changes } = (await deviceA.apiClient.get('/sync/pull')).data;
      expect(changes).toContainEqual(expect.objectContaining({ recordId: unit.id, record: null }));
    },
    { timeout: PURGE_TIMEOUT_MS },
  );
}

beforeEach(async () => {
  deviceA = await fixture.addDevice();
  unit = await createTestUnit(deviceA);
  await completeTestBurn(deviceA, (await createTestBurn(deviceA, unit.id)).id);
  await createTestSpeciesEntry(deviceA, unit.id);
  await syncDevicesInOrder(deviceA);
  deviceB = await fixture.addDevice();
  await deleteTestRecord(deviceA, 'units', unit.id);
  await syncDevicesInOrder(deviceA);
  await purgeDeletedUnit();
  deviceB.clock.advanceTime(45 * millisecondsInDay);
});

describe('when B returns 45 days after A deleted a unit', () => {
  test('the unit disappears from B with its records and photo files', async () => {
    expect(await listUnitNames(deviceB)).toEqual(['North Pasture']);

    await syncDevicesInOrder(deviceB);

    for (const table of [...RECORD_TABLES, 'syncQueue']) {
      expect(await listRows(deviceB, table)).toEqual([]);
    }
    expect(await deviceB.services.files.listFiles('photos')).toEqual([]);
  });

  test('B’s unsynced work brings the whole unit back to A', async () => {
    await createTestTree(deviceB, unit.id);

    await syncDevicesInOrder(deviceA, deviceB, deviceA);

    expect(await listNoticeKinds(deviceB)).toEqual(['unit_restored']);
    expect(await listRows(deviceA, 'burns')).toMatchObject([{ status: 'complete' }]);
    expect(await readAllRecords(deviceA)).toEqual(await readAllRecords(deviceB));
    expect(await deviceA.services.files.listFiles('photos')).toHaveLength(1);
  });
});
