import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// Android reports a LAN without internet as not reachable, although the service can be on it, and
// a transport that expo-network does not know, such as USB, as reachable but not connected.
function getIsConnected({ isConnected, isInternetReachable }) {
  return isConnected !== false || isInternetReachable === true;
}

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
