import { screen } from '@testing-library/react-native';
import { startBackgroundIdentification } from '../../src/features/stewardship/backgroundIdentification';
import { updateSpeciesEntry } from '../../src/features/stewardship/species.repository';
import { fetchSpeciesSuggestions } from '../../src/services/api/endpoints/identify.api';
import { getRecord, updateRecord } from '../../src/services/records';
import { createSignedInDevice, syncDevice } from '../../test/accountHelpers';
import { exportCsvRows } from '../../test/exportHelpers';
import { createErrorResponse } from '../../test/fakeApi';
import { FAKE_SUGGESTIONS, handleIdentifyRequest } from '../../test/fakeIdentification';
import { openUnitTab, renderApp, tapControl } from '../../test/renderApp';
import { completeSignIn } from '../../test/signInSteps';
import { createTestSpeciesEntry, importTestPhoto } from '../../test/stewardshipHelpers';
import { createIdentificationDevice } from '../../test/stewardshipSteps';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

const MODEL_UNAVAILABLE = createErrorResponse(503, 'model_unavailable');

let device, entry, abortController;

beforeEach(async () => {
  device = await createIdentificationDevice();
  entry = await createTestSpeciesEntry(device, device.unit.id);
  abortController = new AbortController();
});

afterEach(() => abortController.abort());

async function runBackgroundTask(taskDevice = device) {
  const task = startBackgroundIdentification({
    ...taskDevice,
    signal: abortController.signal,
    fetchSuggestions: request => fetchSpeciesSuggestions(taskDevice.apiClient, request),
  });
  await task.waitUntilIdle();
  return task;
}

function readEntry(entryId = entry.id) {
  return getRecord(device.store.database, 'speciesEntries', entryId);
}

function editEntry({ store }, fields, importedPhoto = null) {
  return store.write(context => updateSpeciesEntry(context, entry.id, { fields, importedPhoto }));
}

function deleteRecord({ store }, table, id) {
  return store.write(context => updateRecord(context, table, id, { deleted: true }));
}

async function replacePhoto(editingDevice) {
  const photo = await importTestPhoto(editingDevice);
  return editEntry(editingDevice, { photoId: photo.id }, photo);
}

const ENTRY_EDITS = [
  ['name', editingDevice => editEntry(editingDevice, { commonName: 'Wiregrass' })],
  ['category', editingDevice => editEntry(editingDevice, { category: 'bird' })],
  ['photo', replacePhoto],
];

test('an "Identify later" entry gains its suggestions and nothing else', async () => {
  await runBackgroundTask();

  expect(await readEntry()).toEqual({ ...entry, aiSuggestions: FAKE_SUGGESTIONS.plant });
  expect(device.handleIdentify).toHaveBeenCalledTimes(1);
});

test('named entries, deleted entries and entries of deleted units are not identified', async () => {
  const deletedUnit = await createTestUnit(device);
  await createTestSpeciesEntry(device, deletedUnit.id);
  await deleteRecord(device, 'units', deletedUnit.id);
  await deleteRecord(device, 'speciesEntries', entry.id);
  await createTestSpeciesEntry(device, device.unit.id, { commonName: 'Wiregrass' });

  await runBackgroundTask();

  expect(device.handleIdentify).not.toHaveBeenCalled();
});

test.each(ENTRY_EDITS)(
  'a reply is dropped if the %s changed during the request',
  async (_field, applyEdit) => {
    let editedEntry;
    device.handleIdentify
      .mockReturnValue(MODEL_UNAVAILABLE)
      .mockImplementationOnce(async request => {
        editedEntry = await applyEdit(device);
        return handleIdentifyRequest(request);
      });

    await runBackgroundTask();

    expect(await readEntry()).toEqual(editedEntry);
  },
);

describe('an earlier change that another device pushes after the identification', () => {
  async function syncAfterIdentification(applyEdit) {
    await syncDevice(device);
    const otherDevice = await createSignedInDevice({ server: device.server });
    const editedRecord = await applyEdit(otherDevice);
    device.clock.advanceTime(60_000);
    await runBackgroundTask();
    abortController.abort();
    for (const syncingDevice of [device, otherDevice, device]) {
      await syncDevice(syncingDevice);
    }
    return editedRecord;
  }

  test.each([
    ...ENTRY_EDITS,
    ['deletion', editingDevice => deleteRecord(editingDevice, 'speciesEntries', entry.id)],
  ])('keeps its %s', async (_field, applyEdit) => {
    const editedEntry = await syncAfterIdentification(applyEdit);

    expect(await readEntry()).toEqual(editedEntry);
  });

  test('still deletes the unit', async () => {
    await syncAfterIdentification(otherDevice => deleteRecord(otherDevice, 'units', entry.unitId));

    expect((await getRecord(device.store.database, 'units', entry.unitId)).deleted).toBe(true);
  });
});

test('suggestions that a pull overwrites are requested exactly once more', async () => {
  await syncDevice(device);
  const otherDevice = await createSignedInDevice({ server: device.server });
  const task = await runBackgroundTask();
  await editEntry(otherDevice, { lat: 30, lon: -84 });

  for (const syncingDevice of [otherDevice, device, otherDevice, device]) {
    await syncDevice(syncingDevice);
    await task.waitUntilIdle();
  }

  expect(await readEntry()).toMatchObject({ lat: 30, aiSuggestions: FAKE_SUGGESTIONS.plant });
  expect(device.handleIdentify).toHaveBeenCalledTimes(2);
});

describe('the export of a second device', () => {
  let secondDevice;

  function exportSpeciesLog() {
    return exportCsvRows(
      secondDevice,
      { kind: 'stewardship', unitId: entry.unitId },
      'Species log',
    );
  }

  beforeEach(async () => {
    await syncDevice(device);
    await runBackgroundTask();
    secondDevice = await createSignedInDevice({
      server: device.server,
      endpoints: [handleIdentifyRequest],
    });
  });

  test('says "Identify later" until that device has suggestions', async () => {
    expect(await exportSpeciesLog()).toMatchObject([
      { Status: 'Identify later', 'Common name': '' },
    ]);
  });

  test('says "Ready to confirm", without a name, after its own request', async () => {
    await runBackgroundTask(secondDevice);

    expect(await exportSpeciesLog()).toMatchObject([
      { Status: 'Ready to confirm', 'Common name': '' },
    ]);
  });

  test('has the confidence of a background suggestion that the first device confirmed', async () => {
    const { photoId, category, aiSuggestions: suggestions } = await readEntry();
    const identification = { photoId, category, suggestions };
    const input = { fields: {}, identification, confirmedSuggestion: suggestions[0] };
    await device.store.write(context => updateSpeciesEntry(context, entry.id, input));

    await syncDevice(device);
    await syncDevice(secondDevice);

    expect(await exportSpeciesLog()).toMatchObject([
      { 'Name source': 'Suggested', 'Confidence (0–1)': '0.87' },
    ]);
  });
});

test('a failure is retried after 5 s and then after 30 s', async () => {
  device.handleIdentify.mockReturnValue(MODEL_UNAVAILABLE);
  const task = await runBackgroundTask();

  const requestCounts = [];
  for (const elapsedMs of [4_999, 1, 29_999, 1]) {
    device.clock.advanceTime(elapsedMs);
    await task.waitUntilIdle();
    requestCounts.push(device.handleIdentify.mock.calls.length);
  }

  expect(requestCounts).toEqual([1, 2, 2, 3]);
});

test('after a server failure, neither other entries nor writes cause a request', async () => {
  device.handleIdentify.mockReturnValue(MODEL_UNAVAILABLE);
  await createTestSpeciesEntry(device, device.unit.id);
  const task = await runBackgroundTask();

  await editEntry(device, { lat: 30, lon: -84 });
  await task.waitUntilIdle();

  expect(device.handleIdentify).toHaveBeenCalledTimes(1);
});

test('a photo that the server lacks does not block another entry', async () => {
  device.handleIdentify.mockReturnValueOnce(createErrorResponse(404, 'not_found'));
  const otherEntry = await createTestSpeciesEntry(device, device.unit.id);

  await runBackgroundTask();

  const entries = [await readEntry(), await readEntry(otherEntry.id)];
  expect(entries.filter(({ aiSuggestions }) => aiSuggestions !== null)).toHaveLength(1);
});

test('signing in on the home screen identifies the entries saved without an account', async () => {
  const endpoints = [handleIdentifyRequest, device.server.handleRequest];
  const localDevice = await createTestDevice({ endpoints });
  await createTestSpeciesEntry(localDevice, (await createTestUnit(localDevice)).id);
  await renderApp(localDevice);
  await tapControl('On this phone only');
  await completeSignIn(device.server);

  await openUnitTab('Stewardship');
  await tapControl('Species', 'radio');

  expect(await screen.findByText('Ready to confirm')).toBeVisible();
});
