import { screen } from '@testing-library/react-native';
import { insertRecord } from '../../src/services/records';
import { addTestEntry, correctTestEntry, createBurnFixture } from '../../test/burnHelpers';
import { openBurnLog, selectMenuItem } from '../../test/burnSteps';
import { pickDateTime, tapControl } from '../../test/renderApp';
import { listRows } from '../../test/testDevice';

// The burn starts at 10:00 AM CST on January 9, 2027.
const SEVEN_AM = '2027-01-09T13:00:00.000Z';
const EIGHT_AM = '2027-01-09T14:00:00.000Z';
const NINE_AM = '2027-01-09T15:00:00.000Z';
const YEAR_EARLIER = '2026-01-09T16:00:00.000Z';

let device;
let burn;

beforeEach(async () => {
  ({ device, burn } = await createBurnFixture());
});

function addEntry(kind, at, overrides = {}) {
  return addTestEntry(device, burn.id, { kind, at, ...overrides });
}

/** Stores an entry without the time checks, as a pull does. */
function insertUncheckedEntry(kind, at) {
  const content = { unitId: burn.unitId, burnId: burn.id, kind, at, text: '' };
  return device.store.write(context => insertRecord(context, 'logEntries', content));
}

describe('an ignition end', () => {
  test('is refused before the first start', async () => {
    await addEntry('ignition_start', NINE_AM);

    await expect(addEntry('ignition_end', EIGHT_AM)).rejects.toThrow(
      'can’t end before it started on Jan 9, 2027, 9:00 AM CST',
    );
  });

  test('is accepted in the minute of the start', async () => {
    await addEntry('ignition_start', '2027-01-09T15:00:40.000Z');

    expect(await addEntry('ignition_end', NINE_AM)).toMatchObject({ at: NINE_AM });
  });

  test('is accepted between the first start and a relight', async () => {
    await addEntry('ignition_start', SEVEN_AM);
    await addEntry('ignition_start', NINE_AM);

    expect(await addEntry('ignition_end', EIGHT_AM)).toMatchObject({ at: EIGHT_AM });
  });

  test('is accepted before a start that was corrected to a note', async () => {
    const start = await addEntry('ignition_start', NINE_AM);
    await correctTestEntry(device, start.id, { kind: 'note' });

    expect(await addEntry('ignition_end', EIGHT_AM)).toMatchObject({ at: EIGHT_AM });
  });
});

describe('an ignition start after an end', () => {
  beforeEach(() => addEntry('ignition_end', EIGHT_AM));

  test('is refused as the first start', async () => {
    await expect(addEntry('ignition_start', NINE_AM)).rejects.toThrow(
      'can’t start after it ended on Jan 9, 2027, 8:00 AM CST',
    );
  });

  test('is refused as a correction of the first start', async () => {
    const start = await addEntry('ignition_start', SEVEN_AM);

    await expect(
      correctTestEntry(device, start.id, { kind: 'ignition_start', at: NINE_AM }),
    ).rejects.toThrow('can’t start after it ended');
  });

  test('is accepted as a relight', async () => {
    await addEntry('ignition_start', SEVEN_AM);

    expect(await addEntry('ignition_start', NINE_AM)).toMatchObject({ at: NINE_AM });
  });
});

describe('a date before the start of the log', () => {
  test('is accepted 14 days earlier', async () => {
    const at = '2026-12-26T16:00:00.000Z';

    expect(await addEntry('note', at)).toMatchObject({ at });
  });

  test('is refused 15 days earlier', async () => {
    await expect(addEntry('note', '2026-12-25T16:00:00.000Z')).rejects.toThrow(
      '15 days before this log starts on Jan 9, 2027',
    );
  });

  test('needs one confirmation for a whole transcribed log', async () => {
    await addEntry('ignition_start', YEAR_EARLIER, { isDateConfirmed: true });
    const at = '2026-01-08T20:00:00.000Z';

    expect(await addEntry('note', at)).toMatchObject({ at });
  });

  test('is refused again after the confirmed date is corrected', async () => {
    const entry = await addEntry('note', YEAR_EARLIER, { isDateConfirmed: true });
    await correctTestEntry(device, entry.id, { kind: 'note', at: NINE_AM });

    await expect(addEntry('note', YEAR_EARLIER)).rejects.toThrow('365 days before');
  });
});

describe('a synced entry with an invalid time', () => {
  let ignitionEnd;

  beforeEach(async () => {
    await addEntry('ignition_start', NINE_AM);
    ignitionEnd = await insertUncheckedEntry('ignition_end', YEAR_EARLIER);
  });

  test('appears in the log', async () => {
    await openBurnLog(device);

    expect(screen.getByRole('button', { name: 'Ignition end' })).toBeVisible();
  });

  test('keeps its time in a correction of its text', async () => {
    const replacement = { kind: 'ignition_end', text: 'North line' };

    expect(await correctTestEntry(device, ignitionEnd.id, replacement)).toMatchObject({
      at: YEAR_EARLIER,
    });
  });
});

describe('the form', () => {
  async function saveAtTime(at) {
    await tapControl(/^Time, date/);
    await pickDateTime(at);
    await tapControl('Save entry');
  }

  test('shows an ignition order error beside the time, with no confirmation', async () => {
    await addEntry('ignition_start', NINE_AM);
    await openBurnLog(device);
    await selectMenuItem('Ignition end');

    await saveAtTime(YEAR_EARLIER);

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t end before it started/);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('stores an early date once it is confirmed', async () => {
    await openBurnLog(device);
    await tapControl('Spot fire');
    await saveAtTime(YEAR_EARLIER);
    expect(await screen.findByRole('alert')).toHaveTextContent(/365 days before this log starts/);

    await tapControl('This date is right', 'checkbox');
    await tapControl('Save entry');

    expect(await listRows(device, 'logEntries')).toMatchObject([{ at: YEAR_EARLIER }]);
  });

  test('drops the confirmation when the date changes', async () => {
    await openBurnLog(device);
    await tapControl('Spot fire');
    await saveAtTime(YEAR_EARLIER);
    await tapControl('This date is right', 'checkbox');

    await saveAtTime('2025-01-09T16:00:00.000Z');

    expect(await screen.findByRole('alert')).toHaveTextContent(/730 days before this log starts/);
  });
});
