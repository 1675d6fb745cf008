import { getFileName, listMediaPaths } from '../../src/features/verbs/verbMedia';

export function getJob(stores, verbId) {
  return stores.downloads.getState().jobs[verbId];
}

export function getCollectionVerbIds(stores, collectionId) {
  return stores.organizer.getState().collections[collectionId].verbIds;
}

/** Resolves to the media paths of `verbId` that have no stored file. */
export async function listMissingPaths(stores, verbId) {
  const fileNames = await stores.services.fileStore.listFiles(verbId);
  const mediaPaths = listMediaPaths(await stores.verbs.loadVerb(verbId));
  return mediaPaths.filter((mediaPath) => !fileNames.includes(getFileName(mediaPath)));
}

/** Spies on the client of `device`, and returns functions that list what it requests from now. */
export function spyOnRequests({ contentClient }) {
  const spyOnMethod = (methodName) => {
    const spy = jest.spyOn(contentClient, methodName).mockClear();
    return () => spy.mock.calls.map(([firstArgument]) => firstArgument);
  };
  return { listVerbIds: spyOnMethod('getVerb'), listMediaPaths: spyOnMethod('fetchFile') };
}
