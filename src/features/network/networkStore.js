import { createStore } from 'zustand/vanilla';

export function createNetworkStore({ networkMonitor }) {
  const store = createStore(() => ({ isConnected: true }));
  let reportCount = 0;

  function setIsConnected(isConnected) {
    reportCount += 1;
    if (isConnected !== store.getState().isConnected) store.setState({ isConnected });
  }

  return {
    ...store,

    /** When the system gives no answer, requests are allowed to find out. */
    async refresh() {
      const previousReportCount = reportCount;
      const isConnected = await networkMonitor.checkConnection().catch(() => true);
      // A change reported during the check is more recent than its result.
      if (reportCount === previousReportCount) setIsConnected(isConnected);
    },

    /** Follows the system's changes and returns a function that stops doing so. */
    watch: () => networkMonitor.subscribe(setIsConnected),
  };
}
