import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../../shared/platform/platformServices';

const SERVICE = 'com.emberlog.app.session';
// Android rejects an empty username.
const USERNAME = 'session';

export const keychain: Keychain = {
  async getToken() {
    try {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    } catch {
      // An invalidated Android Keystore key fails every read. Signing in again replaces the entry.
      return null;
    }
  },

  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Sync detects conflicts per session, so a backup must not copy the token to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${SERVICE}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
