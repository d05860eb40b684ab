import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../../shared/platform/platformServices';

/** Call once: the native subscriptions last for the lifetime of the process. */
export function createNetworkStatus(): NetworkStatus {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    // An unknown state counts as online, so that it never blocks a request.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener());
    }
  });

  // iOS delivers no connectivity event to a suspended app.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
