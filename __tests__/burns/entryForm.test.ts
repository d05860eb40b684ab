import { act, screen } from '@testing-library/react-native';
import { saveSetting } from '../../src/services/settings/settings.repository';
import {
  addTestEntry,
  addTestLiveReading,
  addTestReading,
  createBurnFixture,
  importTestPhoto,
} from '../../test/burnHelpers';
import { selectMenuItem, openBurnLog } from '../../test/burnSteps';
import { TEST_START_TIME } from '../../test/fakeClock';
import { fillField, pickDateTime, tapControl } from '../../test/renderApp';
import { listRows } from '../../test/testDevice';

let device;
let burn;

beforeEach(async () => {
  ({ device, burn } = await createBurnFixture());
});

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}

async function expectRefusal(message) {
  expect(await screen.findByRole('alert')).toHaveTextContent(message, { exact: false });
  expect(await listRows(device, 'logEntries')).toEqual([]);
}

describe('a new entry', () => {
  beforeEach(() => openBurnLog(device));

  test('takes two taps', async () => {
    await tapControl('Spot fire');
    await tapControl('Save entry');

    expect(await listRows(device, 'logEntries')).toMatchObject([{ kind: 'spot' }]);
  });

  test('has the time at which its form opened', async () => {
    await tapControl('Spot fire');
    await fillField('Notes', 'East line');
    await act(async () => device.clock.advanceTime(180_000));
    await tapControl('Save entry');

    expect(await listRows(device, 'logEntries')).toMatchObject([
      { at: TEST_START_TIME, recordedAt: '2027-01-09T16:03:00.000Z' },
    ]);
  });

  test('shows both times if its event was much earlier', async () => {
    await selectMenuItem('Ignition end');
    await tapControl(/^Time, time/);
    await pickDateTime('2027-01-09T15:10:00Z');
    await tapControl('Save entry');

    expect(await screen.findByRole('button', { name: 'Ignition end' })).toHaveTextContent(
      /9:10 AM.*Written 10:00 AM/,
    );
  });

  test('is refused with a future time', async () => {
    await tapControl('Spot fire');
    await tapControl(/^Time, time/);
    await pickDateTime('2027-01-10T04:00:00Z');
    await tapControl('Save entry');

    await expectRefusal('That time is in the future');
  });

  test('is refused as an empty note', async () => {
    await selectMenuItem('Note');
    await tapControl('Save entry');

    await expectRefusal('Write a note or add a photo');
  });

  test('stores its photo', async () => {
    await selectMenuItem('Note');
    await tapControl('Library');
    await tapControl('Save entry');

    const [{ photoId }] = await listRows(device, 'logEntries');
    expect(await listRows(device, 'photos')).toContainEqual(
      expect.objectContaining({ id: photoId }),
    );
  });

  test.each([
    ['Behavior', ['Backing fire', '1–2 ft'], 'Backing fire · 1–2 ft flames'],
    ['Smoke', ['NE', 'Clear', 'No complaints'], 'Moving toward NE · Roads clear · No complaints'],
  ])('shows the quick choices of %s', async (button, choices, expectedSummary) => {
    await tapControl(button);
    for (const choice of choices) {
      await tapControl(choice, 'radio');
    }
    await tapControl('Save entry');

    expect(await screen.findByText(expectedSummary)).toBeVisible();
  });

  test('asks before a choice is discarded', async () => {
    await tapControl('Behavior');
    await tapControl('Head fire', 'radio');
    await tapControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a manual reading', () => {
  beforeEach(async () => {
    await openBurnLog(device);
    await tapControl('Record weather');
  });

  test('stores an empty field as null', async () => {
    await fillField('Wind speed', ' 7,5 ');
    await tapControl('Southwest', 'radio');
    await tapControl('Save entry');

    expect(await screen.findByText('Partly checked')).toBeVisible();
    expect(await listRows(device, 'logEntries')).toMatchObject([
      { tempF: null, rh: null, windMph: 7.5, gustMph: null, windDirDeg: 225 },
    ]);
  });

  test.each([
    [{}, 'Enter at least one weather value'],
    [{ 'Relative humidity': '140' }, 'Relative humidity must be at most 100%'],
    [{ 'Wind speed': '12', Gusts: '8' }, 'Gusts can’t be below the wind speed'],
  ])('of %j is refused', async (texts, expectedMessage) => {
    await fillFields(texts);
    await tapControl('Save entry');

    await expectRefusal(expectedMessage);
  });

  test('gets its RH from the wet bulb', async () => {
    await tapControl('Get RH from wet bulb', 'checkbox');
    await fillFields({ Temperature: '80', 'Wet bulb': '60', Elevation: '5,000' });
    await tapControl('Save entry');

    expect(await listRows(device, 'logEntries')).toMatchObject([
      { rh: 33, kindDetails: { wetBulbF: 60, elevationFt: 5000 } },
    ]);
  });

  test.each([
    [{ Temperature: '60', 'Wet bulb': '65', Elevation: '0' }, 'Wet bulb can’t be above'],
    [{ Temperature: '100', 'Wet bulb': '20', Elevation: '0' }, 'Wet bulb is too far below'],
    [{ Temperature: '60', 'Wet bulb': '50' }, 'Enter the elevation'],
  ])('with the bulb values %j is refused', async (texts, expectedMessage) => {
    await tapControl('Get RH from wet bulb', 'checkbox');
    await fillFields(texts);
    await tapControl('Save entry');

    await expectRefusal(expectedMessage);
  });
});

describe('a correction', () => {
  async function openCorrection(entryTitle) {
    await openBurnLog(device);
    await tapControl(entryTitle);
    await tapControl('Correct entry');
  }

  async function saveCorrection() {
    await fillField('Reason for the correction', 'Misread');
    await tapControl('Save correction');
    await screen.findByText('Correction: Misread');
    return (await listRows(device, 'logEntries')).find(entry => entry.correctsEntryId);
  }

  test('strikes the original through and adds the replacement', async () => {
    await addTestReading(device, burn.id, { windMph: 81 });
    await openCorrection('Weather');

    await fillField('Wind speed', '8');
    await saveCorrection();

    expect(screen.getByText('wind 81 mph · manual')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(screen.getByText('wind 8 mph · manual')).toBeVisible();
  });

  test('needs a reason', async () => {
    await addTestReading(device, burn.id, { windMph: 8 });
    await openCorrection('Weather');

    await tapControl('Save correction');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Say why/);
  });

  test('rewrites no unedited value under metric units', async () => {
    await device.store.write(async context => {
      await saveSetting(context, 'temperatureUnit', 'celsius');
      await saveSetting(context, 'speedUnit', 'kmh');
    });
    await addTestLiveReading(device, burn.id);
    await openCorrection('Weather');
    expect(await screen.findByLabelText('Temperature')).toHaveDisplayValue('14.44');

    expect(await saveCorrection()).toMatchObject({
      tempF: 58,
      windMph: 9,
      windDirDeg: 217,
      weatherSource: 'live',
    });
  });

  test('keeps the photo of the original', async () => {
    const photo = await importTestPhoto(device);
    await addTestEntry(device, burn.id, { kind: 'note', photo });
    await openCorrection('Note');

    expect(await saveCorrection()).toMatchObject({ photoId: photo.id });
  });

  test('to another kind drops the values of the original kind', async () => {
    await addTestReading(device, burn.id, { windMph: 18 });
    await openCorrection('Weather');
    await fillField('Wind speed', 'invalid');

    await tapControl('Weather');
    await tapControl('Note');
    await fillField('Notes', 'Meant for another burn');

    expect(await saveCorrection()).toMatchObject({
      kind: 'note',
      windMph: null,
      rxViolations: null,
    });
  });
});
