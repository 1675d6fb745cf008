import { isDownloaded, listJobVerbIds } from './jobRules';

/** Cancels every waiting or running download. A verb that is stored, or finishes meanwhile, stays. */
export async function cancelPendingDownloads(downloads) {
  const pendingIds = listJobVerbIds(downloads.getState().jobs, ['queued', 'downloading']);
  // The last job goes first, so that cancelling a running one does not start the next.
  for (const verbId of pendingIds.reverse()) {
    if (!isDownloaded(downloads.getState().jobs[verbId])) await downloads.remove(verbId);
  }
}
