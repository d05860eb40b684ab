import { act, screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { TAPPED_MAP_COORDINATES } from '../../test/fakeViews';
import { fillField, renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

afterEach(() => jest.restoreAllMocks());

async function fillNewUnit() {
  await renderApp(device);
  await tapControl('New unit');
  await fillField('Name', 'Creek Bottom');
  await fillField('Acres', '40');
}

async function saveAndGetUnit() {
  await tapControl('Save unit');
  return (await listRows(device, 'units')).at(-1);
}

test.each([
  ['Acres', ' 1,200 ', { acres: 1200 }],
  ['State', 'missouri', { state: 'MO' }],
  ['State', 'Ga.', { state: 'GA' }],
  ['County', '  ', { county: null }],
  ['Coordinates', '30.5 N, 84.25 W', { lat: 30.5, lon: -84.25 }],
])('%s typed as "%s" is stored as %j', async (label, text, expectedFields) => {
  await fillNewUnit();

  await fillField(label, text);

  expect(await saveAndGetUnit()).toMatchObject(expectedFields);
});

test.each([
  ['Name', ' ', 'Name is required'],
  ['Acres', '', 'Acres is required'],
  ['Acres', '100,001', 'Acres must be at most 100,000'],
  ['Acres', '1234,567', /can be read more than one way/],
  ['State', 'Misouri', /isn’t a US state/],
  ['Coordinates', '38.95, 92.33', /west or east/],
])('%s typed as "%s" is refused and kept', async (label, text, expectedMessage) => {
  await fillNewUnit();
  await fillField(label, text);

  await tapControl('Save unit');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage, { exact: false });
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

test('the current location becomes the center point', async () => {
  await fillNewUnit();

  await tapControl('My location');

  expect(await saveAndGetUnit()).toMatchObject(TEST_COORDINATES);
});

test('a late location does not replace typed coordinates', async () => {
  let resolveLocation;
  device.services.location.getCurrentLocation = () =>
    new Promise(resolve => (resolveLocation = resolve));
  await fillNewUnit();
  await tapControl('My location');
  await fillField('Coordinates', '30.5, -84.25');

  await act(async () =>
    resolveLocation({ status: 'found', coordinates: TEST_COORDINATES, accuracyMeters: 5 }),
  );

  expect(await saveAndGetUnit()).toMatchObject({ lat: 30.5, lon: -84.25 });
});

test('with location denied, the pin is placed by hand', async () => {
  device.services.location.getCurrentLocation = async () => ({ status: 'denied' });
  await fillNewUnit();
  await tapControl('My location');
  expect(screen.getByText('Location is off for Emberlog')).toBeVisible();

  await tapControl('Place pin');
  await tapControl('Map');
  await tapControl('Use this point');

  expect(await saveAndGetUnit()).toMatchObject(TAPPED_MAP_COORDINATES);
});

test('a phone without maps offers no pin', async () => {
  device.services.MapView = null;

  await fillNewUnit();

  expect(screen.queryByRole('button', { name: 'Place pin' })).toBeNull();
});

test('a client of an earlier unit is suggested', async () => {
  await createTestUnit(device, { clientName: 'Cedar Hill Farm' });
  await fillNewUnit();

  await fillField('Owner or client', 'ced');
  await tapControl('Cedar Hill Farm');

  expect(await saveAndGetUnit()).toMatchObject({
    name: 'Creek Bottom',
    clientName: 'Cedar Hill Farm',
  });
});

test('an edit rewrites no field that the user did not touch', async () => {
  const preciseFields = { acres: 40.123456, lat: 38.12345678, lon: -92.12345678 };
  await createTestUnit(device, preciseFields);
  await renderApp(device);
  await tapControl('North Pasture');
  await tapControl('More actions');
  await tapControl('Edit unit');

  await fillField('Name', 'South Pasture');

  expect(await saveAndGetUnit()).toMatchObject({ name: 'South Pasture', ...preciseFields });
});

test('choosing to keep editing keeps the typed text', async () => {
  await fillNewUnit();

  await tapControl('Close');
  await tapControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Creek Bottom');
});

test('a failed save is shown and keeps the typed text', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await sql`CREATE TRIGGER fail_insert BEFORE INSERT ON units BEGIN SELECT RAISE(ABORT, 'disk full'); END`.execute(
    device.store.database,
  );
  await fillNewUnit();

  await tapControl('Save unit');

  expect(await screen.findByText(/didn’t go through/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Creek Bottom');
});
