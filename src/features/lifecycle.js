import { reconcileDownloads } from './downloads/reconcileDownloads';
import { listReferencedVerbIds } from './organizer/sources';

/** Loads the few records that the first screen needs. It reads no verb and sends no request. */
export async function loadEssentials({ records, settings, organizer, catalogue }) {
  await records.open();
  await settings.load();
  await organizer.load();
  await catalogue.loadTenses();
}

/** Catches up on what happened while the app was closed, in the background or offline. */
export async function resumeWork({ network, downloads, catalogue }) {
  await network.refresh();
  downloads.scheduleJobs();
  await catalogue.refresh();
}

/** Loads everything that can wait for the first frame, then resumes downloads. */
export async function loadRemainder(stores) {
  const { catalogue, downloads, network, notices, records, services, tensePlayer } = stores;
  await Promise.all([
    network.refresh(),
    downloads.load(),
    catalogue.loadSummaries(),
    tensePlayer.load(),
    stores.practice.load(),
  ]);
  if (records.getState().quarantinedCount > 0) notices.showNotice('storage.recordSetAside');
  await notices.reportFailure(reconcileDownloads({ ...stores, fileStore: services.fileStore }));
  await resumeWork(stores);
}

/** Connects the stores to each other and to the network. Returns a function that stops them. */
export function connectStores(stores) {
  const { clipPlayer, downloads, network, notices, organizer, tensePlayer, verbs } = stores;

  downloads.start();
  verbs.setTextMissingHandler((verbId) => notices.reportFailure(downloads.repair([verbId])));
  const unsubscribers = [
    network.watch(),
    network.subscribe(({ isConnected }) => {
      if (isConnected) resumeWork(stores);
    }),
    // Every verb in a collection or playlist is downloaded, or on its way.
    organizer.subscribe((state) => {
      notices.reportFailure(downloads.enqueueMissing(listReferencedVerbIds(state)));
    }),
  ];

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    downloads.stop();
    clipPlayer.stop();
    tensePlayer.queue.stop();
  };
}
