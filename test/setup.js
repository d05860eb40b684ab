import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The modal's animations run on real timers. The browser tests exercise the real component.
jest.mock('react-native-modal', () => require('react-native').View);

// React Native defines `navigator`, and jsPDF reads it on import. Node 20 does not define it.
global.navigator ??= { product: 'ReactNative' };

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive after the event that caused them has returned.
notifyManager.setNotifyFunction(notify => act(notify));

// Navigation, lists and sync finish their work after act() returns. Tests wait for the result with
// findBy queries, so React's warning about those updates is dropped.
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('not wrapped in act')) {
    logError(message, ...values);
  }
};
