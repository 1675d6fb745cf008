import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkMonitor } from './networkMonitor';

// The package's own mock has no network state and emits no events.
jest.mock('expo-network');

test.each([
  ['Wi-Fi with internet', { isConnected: true, isInternetReachable: true }, true],
  ['a LAN without internet', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown transport with internet', { isConnected: false, isInternetReachable: true }, true],
  ['an unknown state', {}, true],
  ['airplane mode', { isConnected: false, isInternetReachable: false }, false],
])('reports the connection on %s', async (name, networkState, expectedIsConnected) => {
  getNetworkStateAsync.mockResolvedValue(networkState);

  expect(await createNetworkMonitor().checkConnection()).toBe(expectedIsConnected);
});

test('passes changes to the listener', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes the native subscription', () => {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValueOnce(subscription);
  const unsubscribe = createNetworkMonitor().subscribe(() => {});

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
