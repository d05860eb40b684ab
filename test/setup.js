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

// These library components update their own state on real timers, which no test can wrap in act().
const SELF_UPDATING_COMPONENTS = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (message, ...values) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (!isActWarning || !SELF_UPDATING_COMPONENTS.includes(values[0])) {
    logError(message, ...values);
  }
};
