import { open } from 'react-native-nitro-sqlite';
import { sqliteDriver } from '../../src/services/platform/sqliteDriver';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

const nativeConnection = { executeAsync: jest.fn(), close: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  open.mockReturnValue(nativeConnection);
});

test('binds the parameters and returns the rows as an array', async () => {
  const rows = [{ name: 'North Pasture' }];
  nativeConnection.executeAsync.mockResolvedValue({ rows: { _array: rows, length: 1 } });
  const connection = await sqliteDriver.openConnection();

  await expect(connection.executeQuery('SELECT ?, ?', [40, null])).resolves.toEqual(rows);
  expect(nativeConnection.executeAsync).toHaveBeenCalledWith('SELECT ?, ?', [40, null]);
});

test('rejects when the synchronous open throws', async () => {
  open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqliteDriver.openConnection()).rejects.toThrow('unable to open database file');
});

test('closes the native connection', async () => {
  const connection = await sqliteDriver.openConnection();

  connection.close();

  expect(nativeConnection.close).toHaveBeenCalledTimes(1);
});
