import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { openDatabase } from '../../src/services/database/openDatabase';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';
import { createTestSqlite } from '../../test/testSqlite';

afterEach(() => jest.restoreAllMocks());

test('the welcome screen appears only once', async () => {
  const device = await createTestDevice({ isFreshInstall: true });
  await renderApp(device);
  await tapControl('Continue without account');
  screen.unmount();

  await renderApp(device);

  expect(await screen.findByText('No burn units yet')).toBeVisible();
});

test('a database that fails to open is reported, and opens whole on a retry', async () => {
  const device = await createTestDevice();
  await createTestUnit(device);
  jest
    .spyOn(device.services.sqlite, 'openConnection')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(device);
  expect(screen.getByText('Couldn’t open your records')).toBeVisible();

  await tapControl('Try again');

  expect(await screen.findByText('North Pasture')).toBeVisible();
});

test('a database from a newer release is refused and left whole', async () => {
  const device = await createTestDevice();
  await createTestUnit(device);
  await sql`INSERT INTO kysely_migration VALUES ('9999_future', '2999-01-01')`.execute(
    device.store.database,
  );

  await expect(openDatabase(device.services.sqlite)).rejects.toThrow('9999_future');

  expect(await listRows(device, 'units')).toHaveLength(1);
});

test('an interrupted migration runs again from the start', async () => {
  const sqlite = await createTestSqlite();
  const connection = await sqlite.openConnection();
  const executeQuery = (statement, parameters) =>
    statement.startsWith('CREATE TRIGGER')
      ? Promise.reject(new Error('database or disk is full'))
      : connection.executeQuery(statement, parameters);
  const failingSqlite = { openConnection: async () => ({ ...connection, executeQuery }) };
  await expect(openDatabase(failingSqlite)).rejects.toThrow('disk is full');

  const database = await openDatabase(sqlite);

  expect(await database.selectFrom('lockOverride').selectAll().execute()).toEqual([
    { isEnabled: false },
  ]);
});

test('after a screen crashes, the user can return to the units', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createTestDevice();
  await createTestUnit(device, TEST_COORDINATES);
  device.services.MapView = () => {
    throw new Error('map failed to render');
  };
  await renderApp(device);
  await tapControl('North Pasture');
  await tapControl('Map');

  await tapControl('Try again');

  expect(await screen.findByRole('button', { name: 'North Pasture' })).toBeVisible();
});
