import { Platform } from 'react-native';
import Config from 'react-native-config';

// Gradle and Xcode compile .env into the binary, and this module reads the values from there.
// They are not part of the JavaScript bundle, so they always match the Android manifest.
// The module is native: import it only from index.js and src/services/platform/.

// The Android emulator reaches the host's loopback interface at 10.0.2.2.
const DEVELOPMENT_API_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:8080' : 'http://127.0.0.1:8080';

/** Has no trailing slash. scripts/checkReleaseConfig.js fails a release build that sets none. */
export const API_URL = Config.EMBERLOG_API_URL?.trim().replace(/\/+$/, '') || DEVELOPMENT_API_URL;

export const HAS_GOOGLE_MAPS_API_KEY = Boolean(Config.GOOGLE_MAPS_API_KEY?.trim());
