import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkStatus } from '../../src/services/platform/networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function emitConnectivity(isConnected) {
  // With the reachability check disabled, iOS always reports isInternetReachable as false.
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const network = createNetworkStatus();

  emitConnectivity(isConnected);

  expect(network.isOnline()).toBe(expectedIsOnline);
});

test('notifies a listener only when the status changes', () => {
  const network = createNetworkStatus();
  const observedValues = [];
  network.subscribe(() => observedValues.push(network.isOnline()));

  [true, false, false, true].forEach(emitConnectivity);

  expect(observedValues).toEqual([false, true]);
});

test('does not notify a listener that unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkStatus().subscribe(listener);

  unsubscribe();
  emitConnectivity(false);

  expect(listener).not.toHaveBeenCalled();
});

test('refreshes the status when the app returns to the foreground', () => {
  createNetworkStatus();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('background');
  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('disables the third-party reachability check', () => {
  createNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
