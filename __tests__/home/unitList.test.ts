import { screen } from '@testing-library/react-native';
import { insertRecord } from '../../src/services/records';
import { addTestEntry, createTestBurn } from '../../test/burnHelpers';
import { fillField, renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

const SEARCH_LABEL = 'Search name, county or client';

let device;
let block2;

beforeEach(async () => {
  device = await createTestDevice();
  await createTestUnit(device, {
    name: 'Block 10',
    acres: 1200,
    county: 'Leon',
    state: 'FL',
    clientName: 'Gum Creek',
  });
  block2 = await createTestUnit(device, {
    name: 'Block 2',
    county: 'Thomas',
    state: 'GA',
    clientName: 'gum creek',
  });
  await createTestUnit(device, {
    name: 'Block 7',
    county: 'Boone',
    state: 'MO',
    clientName: 'Peña Ranch',
  });
});

function getListedNames() {
  return screen.queryAllByText(/^Block \d+$/).map(element => element.props.children);
}

function insertBurn(content) {
  return device.store.write(context =>
    insertRecord(context, 'burns', { unitId: block2.id, ...content }),
  );
}

test('units are sorted by name, with numbers in numeric order', async () => {
  await renderApp(device);
  await screen.findByLabelText(SEARCH_LABEL);

  expect(getListedNames()).toEqual(['Block 2', 'Block 7', 'Block 10']);
});

test.each([
  [' THOMAS ', ['Block 2']],
  ['pena', ['Block 7']],
  ['florida gum', ['Block 10']],
  ['Boone County, MO', ['Block 7']],
  ['%', []],
])('searching for "%s" lists %j', async (searchText, expectedNames) => {
  await renderApp(device);

  await fillField(SEARCH_LABEL, searchText);

  expect(getListedNames()).toEqual(expectedNames);
});

test('a search also replaces the results below the first screen', async () => {
  for (const name of ['Block 30', 'Block 31', 'Block 32', 'Block 33', 'Block 34']) {
    await createTestUnit(device, { name });
  }
  await renderApp(device);

  await fillField(SEARCH_LABEL, '3');

  expect(getListedNames()).toEqual(['Block 30', 'Block 31', 'Block 32', 'Block 33', 'Block 34']);
});

test('a client chip lists that client’s units in any spelling', async () => {
  await renderApp(device);

  await tapControl(/^gum creek$/i, 'radio');

  expect(getListedNames()).toEqual(['Block 2', 'Block 10']);
});

test('the header totals the acres', async () => {
  await renderApp(device);

  expect(await screen.findByText('1,280')).toBeVisible();
});

test('acres burned counts only burns of the local calendar year', async () => {
  await insertBurn({ status: 'complete', startedAt: '2027-01-01T03:00:00.000Z', acresBurned: 11 });
  await insertBurn({ status: 'complete', startedAt: '2027-01-02T16:00:00.000Z', acresBurned: 35 });

  await renderApp(device);

  expect(await screen.findByText('35')).toBeVisible();
});

test('a burn without a fire entry is not called burning', async () => {
  await createTestBurn(device, block2.id);

  await renderApp(device);

  expect(await screen.findByText('Burn day at Block 2')).toBeVisible();
});

test('the banner of a lit burn opens its log', async () => {
  const burn = await createTestBurn(device, block2.id);
  await addTestEntry(device, burn.id, { kind: 'ignition_start' });
  await renderApp(device);

  await tapControl('Block 2 is burning');

  expect(await screen.findByText('Timeline')).toBeVisible();
});
