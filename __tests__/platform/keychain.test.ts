import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from '../../src/services/platform/keychain';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(async ({ service }) => mockEntries.get(service) ?? false),
  setGenericPassword: jest.fn(async (username, password, { service, accessible }) => {
    mockEntries.set(service, { username, password, accessible });
    return { service, storage: 'keychain' };
  }),
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
}));

beforeEach(() => mockEntries.clear());

test('returns the stored token', async () => {
  await keychain.setToken('session-token');

  await expect(keychain.getToken()).resolves.toBe('session-token');
});

test('returns null after the token is cleared', async () => {
  await keychain.setToken('session-token');
  await keychain.clearToken();

  await expect(keychain.getToken()).resolves.toBeNull();
});

test('restricts the token to this device', async () => {
  await keychain.setToken('session-token');

  expect([...mockEntries.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
});

test('returns null when the token cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('E_STORAGE_ACCESS_ERROR'));

  await expect(keychain.getToken()).resolves.toBeNull();
});

test('rejects when the token is not stored', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.setToken('session-token')).rejects.toThrow('returned false');
});
