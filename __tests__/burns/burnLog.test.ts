import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatShortFingerprint } from '../../src/shared/utils/format.utils';
import {
  addTestEntry,
  addTestReading,
  completeTestBurn,
  correctTestEntry,
  createBurnFixture,
  setTestBurnStatus,
} from '../../test/burnHelpers';
import { selectMenuItem, openBurnLog } from '../../test/burnSteps';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { createFakeWeather, TEST_OBSERVATION } from '../../test/fakeWeather';
import { createTestFinalPlan } from '../../test/planHelpers';
import { fillField, tapControl } from '../../test/renderApp';
import { listRows } from '../../test/testDevice';

let device;
let unit;
let burn;

beforeEach(async () => {
  ({ device, unit, burn } = await createBurnFixture({
    unitOverrides: TEST_COORDINATES,
    endpoints: [createFakeWeather().handleRequest],
  }));
});

test('the header does not call a burn with a spot fire unlit', async () => {
  await addTestEntry(device, burn.id, { kind: 'spot' });

  await openBurnLog(device);

  expect(screen.getByText('No ignition logged')).toBeVisible();
});

test('logging ignition replaces the prompt with the time since ignition', async () => {
  await openBurnLog(device);

  await tapControl('Log ignition start');
  await tapControl('Save entry');

  expect(await screen.findByText('0 min since ignition')).toBeVisible();
  expect(screen.queryByText('Log ignition start')).toBeNull();
});

describe('"Record weather" with a fresh observation', () => {
  beforeEach(async () => {
    await openBurnLog(device);
    await screen.findByText(/Test Airport/);
    await tapControl('Record weather');
    await screen.findByRole('button', { name: 'Weather' });
  });

  test('saves it in one tap', async () => {
    expect(await listRows(device, 'logEntries')).toMatchObject([
      { ...TEST_OBSERVATION, weatherSource: 'live' },
    ]);
  });

  test('ignores a second tap that follows the finished write', async () => {
    await act(async () => device.clock.advanceTime(250));

    await tapControl('Record weather');

    expect(await listRows(device, 'logEntries')).toHaveLength(1);
  });

  test.each(['Add note', 'Note the action taken'])(
    'offers "%s" until a note follows',
    async label => {
      await tapControl(label);
      await fillField('Notes', 'Held ignition');
      await tapControl('Save entry');

      expect(await screen.findByText('Held ignition')).toBeVisible();
      expect(screen.queryByText(label)).toBeNull();
    },
  );
});

describe('the timeline', () => {
  test('heads each day with its date in the zone of the burn', async () => {
    await addTestEntry(device, burn.id, { kind: 'spot', at: '2027-01-09T05:30:00.000Z' });
    await addTestEntry(device, burn.id, { kind: 'spot', at: '2027-01-09T06:30:00.000Z' });

    await openBurnLog(device);

    expect(screen.getByText('Jan 8, 2027 · CST')).toBeVisible();
    expect(screen.getByText('Jan 9, 2027 · CST')).toBeVisible();
  });

  test('loads older entries only when its end is reached', async () => {
    for (let entryIndex = 0; entryIndex < 45; entryIndex += 1) {
      await addTestEntry(device, burn.id, { kind: 'spot' });
    }
    await openBurnLog(device);
    expect(screen.getByTestId('timeline').props.data).toHaveLength(30);

    await act(async () => fireEvent(screen.getByTestId('timeline'), 'endReached'));

    await waitFor(() => expect(screen.getByTestId('timeline').props.data).toHaveLength(45));
  });

  test('shows the chart on request', async () => {
    await addTestReading(device, burn.id, { windMph: 18 });
    await openBurnLog(device);

    await tapControl('Show weather chart');

    expect(
      await screen.findByLabelText('Wind speed, mph: 1 reading, 1 out of range'),
    ).toBeVisible();
  });
});

describe('the status', () => {
  async function openCompletion() {
    await addTestEntry(device, burn.id, { kind: 'smoke' });
    await setTestBurnStatus(device, burn.id, 'mopup');
    await openBurnLog(device);
    await tapControl('Complete', 'radio');
  }

  test.each(['Mop-up', 'Complete'])(
    'moves from Active to Mop-up after a tap on %s',
    async label => {
      await openBurnLog(device);

      await tapControl(label, 'radio');
      await tapControl('Start mop-up');

      expect(await screen.findByRole('radio', { name: 'Mop-up', checked: true })).toBeVisible();
    },
  );

  test('returns to Active when a Cancelled burn is reopened', async () => {
    await openBurnLog(device);
    await selectMenuItem('Cancel burn');
    await tapControl('Cancel burn');

    await tapControl('Reopen burn');

    expect(await screen.findByRole('radio', { name: 'Active' })).toBeChecked();
  });

  test.each(['behavior', 'spot', 'mopup'])('has no Cancel action after a %s entry', async kind => {
    await addTestEntry(device, burn.id, { kind });
    await openBurnLog(device);

    await tapControl('More');

    expect(await screen.findByRole('button', { name: 'Note' })).toBeOnTheScreen();
    expect(screen.queryByText('Cancel burn')).toBeNull();
  });

  test('can become Cancelled after its only fire entry is corrected to a note', async () => {
    const entry = await addTestEntry(device, burn.id, { kind: 'spot' });
    await correctTestEntry(device, entry.id, { kind: 'note' });
    await openBurnLog(device);

    await selectMenuItem('Cancel burn');
    await tapControl('Cancel burn');

    expect(await listRows(device, 'burns')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('moves to Mop-up without advice to cancel after a spot entry', async () => {
    await addTestEntry(device, burn.id, { kind: 'spot' });
    await openBurnLog(device);

    await tapControl('Mop-up', 'radio');

    expect(await screen.findByText(/^You can still log every kind of entry/)).toBeOnTheScreen();
  });

  test('stays Mop-up if the acres exceed the unit', async () => {
    await openCompletion();

    await fillField('Acres burned', '41');
    await tapControl('Complete and lock');

    expect(await screen.findByRole('alert')).toHaveTextContent(/more than the unit’s 40 acres/);
    expect(await listRows(device, 'burns')).toMatchObject([{ status: 'mopup' }]);
  });

  test('becomes Complete with the acres, a late permit and the fingerprint', async () => {
    await openCompletion();

    await tapControl('Whole unit, 40 acres');
    await fillField('Permit number', 'MO-17');
    await tapControl('Complete and lock');

    const [storedBurn] = await listRows(device, 'burns');
    expect(storedBurn).toMatchObject({
      status: 'complete',
      acresBurned: 40,
      permitNumber: 'MO-17',
    });
    expect(
      await screen.findByText(`Fingerprint ${formatShortFingerprint(storedBurn.digest)}`),
    ).toBeVisible();
  });
});

test('an entry can follow completion, and is labeled', async () => {
  await completeTestBurn(device, burn.id);
  device.clock.advanceTime(60_000);
  await openBurnLog(device);

  await tapControl('Add entry');
  await tapControl('Mop-up');
  await tapControl('Save entry');

  expect(await screen.findByText('Added after completion')).toBeVisible();
});

describe('the details', () => {
  test('accept a permit after the start', async () => {
    await openBurnLog(device);
    await tapControl('Burn details');

    await tapControl('Edit details');
    await fillField('Permit number', 'MO-17');
    await tapControl('Save details');

    expect(await screen.findByText('MO-17')).toBeVisible();
  });

  test('cannot be edited once the burn is Complete', async () => {
    await completeTestBurn(device, burn.id);
    await openBurnLog(device);

    await tapControl('Burn details');

    await screen.findByText('Checked against');
    expect(screen.queryByText('Edit details')).toBeNull();
  });

  test('show the plan with the stored digest, even if planId names another', async () => {
    const otherPlan = await createTestFinalPlan(device, unit, { title: 'Winning version' });
    await device.store.write(async ({ transaction }) => {
      await transaction.updateTable('lockOverride').set({ isEnabled: true }).execute();
      await transaction.updateTable('burns').set({ planId: otherPlan.id }).execute();
    });
    await openBurnLog(device);

    await tapControl('Burn details');

    expect(await screen.findByText('Spring burn')).toBeVisible();
  });
});
