import { createStore } from 'zustand/vanilla';

export function createNetworkStore({ networkMonitor }) {
  const store = createStore(() => ({ isConnected: true }));

  function setIsConnected(isConnected) {
    if (isConnected !== store.getState().isConnected) store.setState({ isConnected });
  }

  return {
    ...store,

    /** When the system gives no answer, requests are allowed to find out. */
    async refresh() {
      setIsConnected(await networkMonitor.checkConnection().catch(() => true));
    },

    /** Follows the system's changes and returns a function that stops doing so. */
    watch: () => networkMonitor.subscribe(setIsConnected),
  };
}
