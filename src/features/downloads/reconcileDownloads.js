import { removeDuplicates } from '../../utils/arrays';
import { listReferencedVerbIds } from '../organizer/sources';

/** Brings jobs, stored text and files back into agreement after a kill or a device restore. */
export async function reconcileDownloads({ downloads, organizer, verbs, fileStore }) {
  await downloads.enqueueMissing(listReferencedVerbIds(organizer.getState()));

  const idsWithFiles = new Set(await fileStore.listDirectories());
  const idsWithText = new Set(verbs.listStoredVerbIds());
  const { downloadedVerbIds } = downloads.getState();
  await downloads.repair(
    downloadedVerbIds.filter((verbId) => !idsWithFiles.has(verbId) || !idsWithText.has(verbId)),
  );
  await downloads.removeOrphans(removeDuplicates([...idsWithFiles, ...idsWithText]));
}
