import { listReferencedVerbIds } from '../organizer/sources';
import { listJobVerbIds } from './jobRules';

/** Brings jobs, stored text and files back into agreement after a kill or a device restore. */
export async function reconcileDownloads({ downloads, organizer, verbs, fileStore }) {
  // Text is stored after the last file and removed before the job, so it proves a finished job.
  await downloads.recoverJobs(verbs.listStoredVerbIds());
  await downloads.enqueueMissing(listReferencedVerbIds(organizer.getState()));

  // Listed before the files, so that a download that finishes meanwhile is not taken as damaged.
  const finishedIds = listJobVerbIds(downloads.getState().jobs, ['done']);
  const idsWithFiles = new Set(await fileStore.listDirectories());
  const idsWithText = new Set(verbs.listStoredVerbIds());
  await downloads.removeOrphans([...idsWithFiles]);
  await downloads.repair(
    finishedIds.filter((verbId) => !idsWithFiles.has(verbId) || !idsWithText.has(verbId)),
  );
}
