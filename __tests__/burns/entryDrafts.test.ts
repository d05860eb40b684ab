import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { AppState } from 'react-native';
import { listEntryDrafts, saveEntryDraft } from '../../src/features/burns/entryDrafts.repository';
import { getEntryFormInput } from '../../src/features/burns/logEntries.form';
import { listPhotoFileIds } from '../../src/services/photos/photoFiles';
import { updateRecord } from '../../src/services/records';
import { saveSetting } from '../../src/services/settings/settings.repository';
import {
  activateAccount,
  deactivateAccount,
  removeAccount,
} from '../../src/services/sync/accounts.repository';
import { purgeExpiredData } from '../../src/services/sync/purge';
import { AUTOSAVE_DELAY_MS } from '../../src/shared/forms';
import { addTestEntry, createBurnFixture, importTestPhoto, US_UNITS } from '../../test/burnHelpers';
import { openBurnLog } from '../../test/burnSteps';
import { TEST_START_TIME } from '../../test/fakeClock';
import { fillField, openUnitTab, pickDateTime, renderApp, tapControl } from '../../test/renderApp';
import { listRows } from '../../test/testDevice';

let device;
let burn;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  ({ device, burn } = await createBurnFixture());
});

function runAutosave() {
  return act(async () => device.clock.advanceTime(AUTOSAVE_DELAY_MS));
}

async function killApp() {
  await runAutosave();
  screen.unmount();
  device.clock.advanceTime(600_000);
}

describe('an open entry form', () => {
  beforeEach(async () => {
    await openBurnLog(device);
    await tapControl('Spot fire');
  });

  test('keeps its text, photo and time through a restart', async () => {
    await fillField('Notes', 'East line');
    await tapControl('Library');
    await killApp();
    await openBurnLog(device);

    await tapControl('Continue');
    await tapControl('Save entry');

    expect(await listRows(device, 'logEntries')).toMatchObject([
      { kind: 'spot', text: 'East line', at: TEST_START_TIME, photoId: expect.any(String) },
    ]);
    expect(screen.queryByText('Unsaved entry')).toBeNull();
  });

  test('is offered on the Burns tab after a restart, even if unedited', async () => {
    await killApp();

    await renderApp(device);
    await openUnitTab('Burns');

    expect(await screen.findByText(/^Spot fire.*10:00 AM CST$/)).toBeVisible();
  });

  test('can be resumed from the unit list after a restart', async () => {
    await fillField('Notes', 'East line');
    await killApp();
    await renderApp(device);

    await tapControl('Continue');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('East line');
  });

  test('is stored without delay when the app leaves the foreground', async () => {
    await fillField('Notes', 'East line');

    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener('background')));

    expect(await listRows(device, 'entryDrafts')).toMatchObject([
      { json: expect.stringContaining('East line') },
    ]);
  });

  test('leaves no draft once saved', async () => {
    await runAutosave();
    await fillField('Notes', 'East line');

    await tapControl('Save entry');
    await runAutosave();

    expect(await listRows(device, 'entryDrafts')).toEqual([]);
  });

  test('keeps its draft if the save is refused', async () => {
    await tapControl(/^Time, date/);
    await pickDateTime('2028-01-09T16:00:00Z');
    await runAutosave();

    await tapControl('Save entry');

    expect(await listRows(device, 'entryDrafts')).toHaveLength(1);
  });

  test('leaves no draft once discarded', async () => {
    await runAutosave();
    await fillField('Notes', 'East line');

    await tapControl('Close');
    await tapControl('Discard');
    await screen.findByText('Timeline');
    await runAutosave();

    expect(await listRows(device, 'entryDrafts')).toEqual([]);
  });

  test('keeps its draft if the user keeps editing', async () => {
    await fillField('Notes', 'East line');
    await runAutosave();

    await tapControl('Close');
    await tapControl('Keep editing');

    expect(await listRows(device, 'entryDrafts')).toHaveLength(1);
  });

  test('leaves no draft once closed unedited', async () => {
    await runAutosave();

    await tapControl('Close');

    expect(await listRows(device, 'entryDrafts')).toEqual([]);
  });

  test('can be discarded from the log after a restart', async () => {
    await killApp();
    await openBurnLog(device);

    await tapControl('Discard');
    await tapControl('Discard entry');

    expect(await listRows(device, 'entryDrafts')).toEqual([]);
    expect(screen.queryByText('Unsaved entry')).toBeNull();
  });

  test('asks before it closes unedited after a restart', async () => {
    await killApp();
    await openBurnLog(device);
    await tapControl('Continue');

    await tapControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a resumed reading keeps the units in which it was typed', async () => {
  await openBurnLog(device);
  await tapControl('Record weather');
  await fillField('Temperature', '45');
  await killApp();
  await device.store.write(context => saveSetting(context, 'temperatureUnit', 'celsius'));
  await openBurnLog(device);

  await tapControl('Continue');
  expect(await screen.findByText('°F')).toBeVisible();
  await tapControl('Save entry');

  expect(await listRows(device, 'logEntries')).toMatchObject([{ tempF: 45 }]);
});

test('a resumed correction corrects its original', async () => {
  const original = await addTestEntry(device, burn.id, { kind: 'note', text: 'West line' });
  await openBurnLog(device);
  await tapControl('Note');
  await tapControl('Correct entry');
  await fillField('Reason for the correction', 'Wrong line');
  await killApp();
  await renderApp(device);
  await openUnitTab('Burns');

  await tapControl('Continue');
  await tapControl('Save correction');

  expect(await listRows(device, 'logEntries')).toContainEqual(
    expect.objectContaining({ correctsEntryId: original.id, correctionReason: 'Wrong line' }),
  );
  expect(await screen.findByText('Correction: Wrong line')).toBeVisible();
});

test('a correction that is written again removes its earlier draft', async () => {
  async function startCorrection() {
    await openBurnLog(device);
    await tapControl(/West line/);
    await tapControl('Correct entry');
    await fillField('Reason for the correction', 'Wrong line');
  }
  await addTestEntry(device, burn.id, { kind: 'note', text: 'West line' });
  await startCorrection();
  await killApp();

  await startCorrection();
  await tapControl('Save correction');

  expect(await listRows(device, 'entryDrafts')).toEqual([]);
});

describe('a draft', () => {
  const DRAFT_ID = '7b1c2f0e-3d4a-4b5c-8d6e-9f0a1b2c3d4e';

  function saveDraft(photo = null) {
    const keys = { id: DRAFT_ID, burnId: burn.id, correctsEntryId: null };
    const values = { ...getEntryFormInput({ kind: 'spot' }, US_UNITS, device.clock.now()), photo };
    return device.store.write(context =>
      saveEntryDraft(context, keys, { values, units: US_UNITS }),
    );
  }

  function switchAccount(id) {
    return device.store.write(context =>
      activateAccount(context, { id, email: `${id}@example.com` }),
    );
  }

  test('is not queued for sync', async () => {
    const expectedItems = await listRows(device, 'syncQueue');

    await saveDraft();

    expect(await listRows(device, 'syncQueue')).toEqual(expectedItems);
  });

  test('keeps its photo file past the retention period', async () => {
    const photo = await importTestPhoto(device);
    await saveDraft(photo);
    await purgeExpiredData(device, [photo.id]);

    device.clock.advanceTime(31 * millisecondsInDay);
    await purgeExpiredData(device, [photo.id]);

    expect(await listPhotoFileIds(device.services.files)).toContain(photo.id);
  });

  test('has its photo listed for deletion with its account', async () => {
    const photo = await importTestPhoto(device);
    await switchAccount('first');
    await saveDraft(photo);

    const photoIds = await device.store.write(context => removeAccount(context, 'first'));

    expect(photoIds).toContain(photo.id);
  });

  test('is not stored after its entry', async () => {
    await addTestEntry(device, burn.id, { id: DRAFT_ID, kind: 'spot' });

    await saveDraft();

    expect(await listRows(device, 'entryDrafts')).toEqual([]);
  });

  test('is listed only for its own account', async () => {
    await switchAccount('first');
    await saveDraft();

    await switchAccount('second');
    expect(await listEntryDrafts(device.store.database)).toEqual([]);

    await switchAccount('first');
    expect(await listEntryDrafts(device.store.database)).toHaveLength(1);
  });

  test('returns after a sign-out with everything synced', async () => {
    await switchAccount('first');
    await device.store.database.deleteFrom('syncQueue').execute();
    await saveDraft();

    await device.store.write(context => deactivateAccount(context, 'first', true));
    await switchAccount('first');

    expect(await listEntryDrafts(device.store.database)).toHaveLength(1);
  });

  test('is not listed while its unit is deleted', async () => {
    await saveDraft();

    await device.store.write(context =>
      updateRecord(context, 'units', burn.unitId, { deleted: true }),
    );

    expect(await listEntryDrafts(device.store.database)).toEqual([]);
  });

  test('is erased with its account, and a late autosave does not restore it', async () => {
    await switchAccount('first');
    await saveDraft();

    await device.store.write(context => removeAccount(context, 'first'));
    await saveDraft();

    expect(await listRows(device, 'entryDrafts')).toEqual([]);
  });
});
