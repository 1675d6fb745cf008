import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// `isInternetReachable` is not used: Android reports false on a LAN that does reach the service.
const getIsConnected = (networkState) => networkState.isConnected !== false;

export function createNetworkMonitor() {
  return {
    checkConnection: async () => getIsConnected(await getNetworkStateAsync()),

    /** Calls `listener(isConnected)` on every change and returns a function that unsubscribes. */
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(getIsConnected(state)));
      return () => subscription.remove();
    },
  };
}
