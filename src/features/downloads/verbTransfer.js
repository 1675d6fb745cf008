import pLimit from 'p-limit';

import { AppError, getErrorCode } from '../../utils/AppError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { getFileName, listMediaPaths } from '../verbs/verbMedia';

export const MAX_CONNECTIONS = 6;

/**
 * Returns a function that downloads one verb and resolves to the size of its media in bytes. All
 * its calls share one first-in, first-out connection pool, so an earlier verb finishes first.
 */
export function createVerbTransfer({ contentClient, fileStore, verbs }) {
  const runWithConnection = pLimit(MAX_CONNECTIONS);
  // Otherwise the files of whichever text arrives first would enter the pool first.
  const runInCallOrder = pLimit(1);

  async function transferFile(verbId, mediaPath, signal) {
    let bytes;
    try {
      bytes = await contentClient.fetchFile(mediaPath, { signal });
    } catch (error) {
      // One missing clip greys its speaker; it does not fail the verb.
      if (getErrorCode(error) === 'notFound') return;
      throw error;
    }
    try {
      await fileStore.writeFile(verbId, getFileName(mediaPath), bytes);
    } catch (cause) {
      throw new AppError('storage', `Cannot store ${mediaPath}: ${cause.message}`, { cause });
    }
  }

  async function transferMissingFiles(verb, { signal, onProgress }) {
    const storedNames = new Set(await fileStore.listFiles(verb.id));
    const mediaPaths = listMediaPaths(verb);
    const missingPaths = mediaPaths.filter((path) => !storedNames.has(getFileName(path)));
    const startedTransfers = [];
    let remainingCount = missingPaths.length;
    let hasEnded = false;

    const transfers = missingPaths.map((mediaPath) =>
      runWithConnection(async () => {
        if (hasEnded || signal.aborted) return;
        const transfer = transferFile(verb.id, mediaPath, signal);
        startedTransfers.push(transfer);
        await transfer;
        remainingCount -= 1;
        if (!hasEnded) onProgress(1 - remainingCount / mediaPaths.length);
      }),
    );
    try {
      await rejectOnAbort(Promise.all(transfers), signal);
    } finally {
      hasEnded = true;
      // No file may be written after a removal. Transfers still in the queue do nothing.
      await Promise.allSettled(startedTransfers);
    }
  }

  return async function transferVerb(verbId, { signal, onProgress }) {
    const request = runInCallOrder(() => contentClient.getVerb(verbId, { signal }));
    const verb = await rejectOnAbort(request, signal);
    await transferMissingFiles(verb, { signal, onProgress });
    await verbs.saveVerb(verbId, verb);
    return fileStore.getDirectorySize(verbId);
  };
}
