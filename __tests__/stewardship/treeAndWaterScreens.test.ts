import { act, screen } from '@testing-library/react-native';
import { updateRecord } from '../../src/services/records';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { TAPPED_MAP_COORDINATES } from '../../test/fakeViews';
import { fillField, pickDateTime, tapControl } from '../../test/renderApp';
import {
  createConfirmedSpeciesEntry,
  createTestTree,
  createTestWaterObservation,
} from '../../test/stewardshipHelpers';
import { openStewardshipList } from '../../test/stewardshipSteps';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device, unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

async function startTree() {
  await openStewardshipList(device, 'Trees');
  await tapControl('Add trees');
  await fillField('Species', ' Post  oak ');
  await fillField('DBH', '14,5');
}

test('a new tree is listed and added to the total of its species', async () => {
  await createTestTree(device, unit.id, { species: 'post oak', dbhIn: 10, count: 2 });
  await startTree();
  await fillField('Count', '3');
  await tapControl('Dead', 'radio');
  await tapControl('Save');

  expect(await screen.findByText('14.5 in DBH · 3 stems')).toBeVisible();
  expect(screen.getByText('5 stems, including 3 dead')).toBeVisible();
  expect(screen.getAllByText('4.53 sq ft')).toHaveLength(2);
});

test.each([
  ['Species', ' ', 'Species is required'],
  ['DBH', '0', 'DBH must be greater than 0'],
  ['Count', '2.5', 'Count must be a whole number'],
  ['Count', '', 'Count is required'],
])('%s "%s" is refused with "%s"', async (label, text, expectedMessage) => {
  await startTree();
  await fillField(label, text);
  await tapControl('Save');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(await listRows(device, 'trees')).toEqual([]);
});

test('species are suggested from other units, but not from hidden ones', async () => {
  const otherUnit = await createTestUnit(device, { name: 'Creek Bottom' });
  const deletedUnit = await createTestUnit(device, { name: 'Old Field' });
  await createTestTree(device, otherUnit.id, { species: 'Bur oak' });
  await createTestTree(device, deletedUnit.id, { species: 'Pin oak' });
  await device.store.write(context =>
    updateRecord(context, 'units', deletedUnit.id, { deleted: true }),
  );
  await startTree();
  await fillField('Species', 'oak');

  expect(await screen.findByRole('button', { name: 'Bur oak' })).toBeVisible();
  expect(screen.queryByText('Pin oak')).toBeNull();
});

test('"Save and add another" keeps the species but not the measurements or the point', async () => {
  await startTree();
  await fillField('Count', '4');
  await tapControl('Poor', 'radio');
  await tapControl('My location');
  await tapControl('Save and add another');
  await screen.findByText('Post oak saved');
  await fillField('DBH', '8');
  await tapControl('Save');

  expect(await listRows(device, 'trees')).toMatchObject([
    { species: 'Post oak', dbhIn: 14.5, count: 4, condition: 'poor', ...TEST_COORDINATES },
    { species: 'Post oak', dbhIn: 8, count: 1, condition: 'good', lat: null, lon: null },
  ]);
});

test('a location requested for one tree never reaches the next', async () => {
  let deliverLocation;
  device.services.location.getCurrentLocation = () =>
    new Promise(resolve => (deliverLocation = resolve));
  await startTree();
  await tapControl('My location');
  await tapControl('Save and add another');
  await screen.findByText('Post oak saved');

  await act(async () =>
    deliverLocation({ status: 'found', coordinates: TEST_COORDINATES, accuracyMeters: 5 }),
  );

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('');
});

test('"Save and add another" keeps a date that the user chose', async () => {
  const observedAt = '2027-01-02T15:00:00.000Z';
  await startTree();
  await tapControl(/^Observed, date/);
  await pickDateTime(observedAt);
  await tapControl('Save and add another');
  await fillField('DBH', '8');
  await tapControl('Save');

  expect(await listRows(device, 'trees')).toMatchObject([{ observedAt }, { observedAt }]);
});

test('closing after "Save and add another" needs no confirmation', async () => {
  await startTree();
  await tapControl('Save and add another');
  await tapControl('Close');

  expect(await screen.findByText('14.5 in DBH · 1 stem')).toBeVisible();
});

test('editing a tree changes neither its point nor its date', async () => {
  const untouchedFields = { lat: 30.123456789, lon: -84.987654321, observedAt: null };
  await createTestTree(device, unit.id, untouchedFields);
  await openStewardshipList(device, 'Trees');
  await tapControl('Post oak');
  await fillField('DBH', '15');
  await tapControl('Save');

  expect(await listRows(device, 'trees')).toMatchObject([{ dbhIn: 15, ...untouchedFields }]);
});

test('a denied location offers the map', async () => {
  device.services.location.getCurrentLocation = async () => ({ status: 'denied' });
  await startTree();
  await tapControl('My location');
  await screen.findByText('Place the pin on the map or type the coordinates.');
  await tapControl('Place pin');
  await tapControl(/map/i);
  await tapControl('Use this point');
  await tapControl('Save');

  expect(await listRows(device, 'trees')).toMatchObject([TAPPED_MAP_COORDINATES]);
});

test('a water observation saves its type, condition, notes and date', async () => {
  const observedAt = '2027-01-02T15:00:00.000Z';
  await openStewardshipList(device, 'Water');
  await tapControl('Add observation');
  await tapControl('Spring', 'radio');
  await tapControl('Low');
  await fillField('Notes', 'Barely running');
  await tapControl(/^Observed, date/);
  await pickDateTime(observedAt);
  await tapControl('Save observation');

  expect(await listRows(device, 'waterObservations')).toMatchObject([
    { type: 'spring', condition: 'Low', notes: 'Barely running', observedAt },
  ]);
});

test('saving an observation keeps a field that changed while its form was open', async () => {
  const { id } = await createTestWaterObservation(device, unit.id);
  await openStewardshipList(device, 'Water');
  await tapControl('Pond');
  await fillField('Notes', 'Wood ducks');
  await act(() =>
    device.store.write(context =>
      updateRecord(context, 'waterObservations', id, { condition: 'Muddy' }),
    ),
  );
  await tapControl('Save observation');

  expect(await listRows(device, 'waterObservations')).toMatchObject([
    { condition: 'Muddy', notes: 'Wood ducks' },
  ]);
});

test.each([
  ['Trees', createTestTree, 'Post oak', 'No trees yet'],
  ['Water', createTestWaterObservation, 'Pond', 'No water observations yet'],
  ['Species', createConfirmedSpeciesEntry, 'Purple coneflower', 'No species yet'],
])('Undo restores a record deleted from %s', async (listName, createRecord, title, emptyTitle) => {
  await createRecord(device, unit.id);
  await openStewardshipList(device, listName);
  await tapControl(title);
  await tapControl(/^Delete/);
  await screen.findByText(emptyTitle);

  await tapControl('Undo');

  expect(await screen.findByRole('button', { name: title })).toBeVisible();
});
