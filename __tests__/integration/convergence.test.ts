import { AxiosError } from 'axios';
import fc from 'fast-check';
import { restoreRecord } from '../../src/features/settings/settings.repository';
import { selectOwnedUnits, selectVisibleUnits } from '../../src/services/records';
import { createTestAudit } from '../../test/auditHelpers';
import { addTestEntry, completeTestBurn, createTestBurn } from '../../test/burnHelpers';
import { createFakeClock } from '../../test/fakeClock';
import { readAllRecords, setUpRealServer } from '../../test/integrationHelpers';
import { createFilledTestDraft, finalizeTestDraft, updateTestDraft } from '../../test/planHelpers';
import {
  deleteTestRecord,
  getPendingCount,
  startEngine,
  syncDevicesInOrder,
  updateTestRecord,
} from '../../test/syncHelpers';
import { createTestUnit } from '../../test/testDevice';

const SEEDS = [1, 2, 3, 4];
const RESTORE_SEEDS = [3, 5, 7];
/** In each cycle of steps, the server loses those between the backup and the restore. */
const RESTORE_CYCLE = { stepCount: 100, backupIndex: 20, restoreIndex: 60 };
const STEP_COUNT = 300;
const START_TIMES = ['2027-01-09T16:00:00Z', '2028-01-09T16:00:00Z', '2027-01-06T09:00:00Z'];

const fixture = setUpRealServer();
let backup;

/** Returns a record of a visible unit, chosen by the step's `choice`, if there is one. */
async function chooseRecord({ device, choice }, table, status = null) {
  const { database } = device.store;
  const records = await database
    .selectFrom(table)
    .selectAll()
    .where(table === 'units' ? 'id' : 'unitId', 'in', selectVisibleUnits(database).select('id'))
    .$if(status !== null, query => query.where('status', '=', status))
    .orderBy('rowid')
    .execute();
  return records[choice % records.length];
}

/** A device whose clock is a year behind the burn's start must confirm the date of its first entry. */
function addConfirmedNote({ device, marker }, burn) {
  return addTestEntry(device, burn.id, { kind: 'note', text: marker, isDateConfirmed: true });
}

/** `run` receives the record that `target` selects. Its result is kept under the action's name. */
const ACTIONS = {
  renameUnit: {
    weight: 2,
    target: ['units'],
    run: ({ device, marker }, { id }) => updateTestRecord(device, 'units', id, { name: marker }),
  },
  deleteUnit: {
    weight: 1,
    target: ['units'],
    run: ({ device }, { id }) => deleteTestRecord(device, 'units', id),
  },
  restoreUnit: {
    weight: 2,
    async run({ device: { store } }) {
      const [unit] = await selectOwnedUnits(store.database)
        .select('id')
        .where('deleted', '=', true)
        .execute();
      return (
        unit &&
        store.write(context => restoreRecord(context, { recordTable: 'units', id: unit.id }))
      );
    },
  },
  createDraft: {
    weight: 1,
    target: ['units'],
    run: ({ device }, unit) => createFilledTestDraft(device, unit),
  },
  editDraft: {
    weight: 10,
    target: ['plans', 'draft'],
    async run({ device, marker }, { id, fields }) {
      await updateTestDraft(device, id, {
        fields: { objectives: `${fields.objectives} ${marker}` },
      });
      return marker;
    },
  },
  finalizeDraft: {
    weight: 1,
    target: ['plans', 'draft'],
    run: ({ device }, draft) => finalizeTestDraft(device, draft),
  },
  saveAudit: {
    weight: 1,
    target: ['units'],
    run: ({ device }, { id }) => createTestAudit(device, id),
  },
  startBurn: {
    weight: 1,
    target: ['units'],
    run: ({ device }, { id }) => createTestBurn(device, id),
  },
  logEntry: {
    weight: 6,
    target: ['burns'],
    run: addConfirmedNote,
  },
  completeBurn: {
    weight: 2,
    target: ['burns', 'active'],
    async run(step, burn) {
      await addConfirmedNote(step, burn);
      return completeTestBurn(step.device, burn.id);
    },
  },
  sync: { weight: 6, run: ({ device }) => syncDevicesInOrder(device) },
  // The following steps run while its requests are in flight.
  startSync: {
    weight: 2,
    async run({ device }) {
      device.engine.syncNow();
      await new Promise(setImmediate);
    },
  },
  loseResponse: {
    weight: 3,
    run({ device, choice }) {
      device.responsesUntilLoss = 1 + (choice % 2);
      return syncDevicesInOrder(device);
    },
  },
  restart: { weight: 2, run: ({ device }) => startEngine(device) },
};

function generateSteps(seed) {
  const names = Object.entries(ACTIONS).flatMap(([name, { weight }]) => Array(weight).fill(name));
  const step = fc.record({
    name: fc.constantFrom(...names),
    deviceIndex: fc.nat(START_TIMES.length - 1),
    choice: fc.nat(999),
  });
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
}

async function addUnreliableDevice(startTime) {
  const device = await fixture.addDevice({ clock: createFakeClock(startTime) });
  device.responsesUntilLoss = Infinity;
  device.apiClient.interceptors.response.use(response => {
    device.responsesUntilLoss -= 1;
    if (device.responsesUntilLoss === 0) {
      throw new AxiosError('Network Error');
    }
    return response;
  });
  const unit = await createTestUnit(device);
  await createFilledTestDraft(device, unit);
  await createTestBurn(device, unit.id);
  return device;
}

async function runRestoreCycle(stepIndex) {
  const cycleIndex = stepIndex % RESTORE_CYCLE.stepCount;
  if (cycleIndex === RESTORE_CYCLE.backupIndex) {
    backup = await fixture.server.createBackup();
  } else if (cycleIndex === RESTORE_CYCLE.restoreIndex) {
    await fixture.server.restoreBackup(backup);
  }
}

/** Returns the results of the steps, by action name. */
async function runSteps(devices, seed, beforeStep) {
  const results = Object.fromEntries(Object.keys(ACTIONS).map(name => [name, []]));
  for (const [index, { name, deviceIndex, choice }] of generateSteps(seed).entries()) {
    await beforeStep?.(index);
    const { target, run } = ACTIONS[name];
    const step = { device: devices[deviceIndex], choice, marker: `[${index}]` };
    step.device.clock.advanceTime(20);
    const record = target && (await chooseRecord(step, ...target));
    if (record || !target) {
      results[name].push(await run(step, record));
    }
  }
  return results;
}

test.each([
  ...SEEDS.map(seed => ({ seed, title: `seed ${seed}` })),
  ...RESTORE_SEEDS.map(seed => ({
    seed,
    title: `seed ${seed} with server restores`,
    beforeStep: runRestoreCycle,
  })),
])('three devices converge and lose nothing, $title', async ({ seed, beforeStep }) => {
  const devices = [];
  for (const startTime of START_TIMES) {
    devices.push(await addUnreliableDevice(startTime));
  }

  const results = await runSteps(devices, seed, beforeStep);
  devices.forEach(device => (device.responsesUntilLoss = Infinity));
  await syncDevicesInOrder(...devices, ...devices);

  const records = await readAllRecords(await fixture.addDevice());
  for (const device of devices) {
    expect(await getPendingCount(device)).toBe(0);
    expect(await readAllRecords(device)).toEqual(records);
  }
  const planText = records.plans.map(plan => plan.fields.objectives).join();
  expect(results.editDraft.length).toBeGreaterThan(10);
  expect(results.editDraft.filter(marker => !planText.includes(marker))).toEqual([]);
  expect(records.logEntries).toEqual(expect.arrayContaining(results.logEntry));
  for (const audit of results.saveAudit) {
    expect(records.audits).toContainEqual({ ...audit, digestReceivedAt: expect.any(String) });
  }
  for (const { digest, fields, signatures, unitSnapshot } of results.finalizeDraft) {
    expect(records.plans).toContainEqual(
      expect.objectContaining({ status: 'final', digest, fields, signatures, unitSnapshot }),
    );
  }
  for (const { id } of results.completeBurn) {
    const burn = records.burns.find(record => record.id === id);
    expect(results.completeBurn).toContainEqual({ ...burn, digestReceivedAt: null });
  }
});
