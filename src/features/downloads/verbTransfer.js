import pLimit from 'p-limit';

import { AppError, getErrorCode } from '../../utils/AppError';
import { getFileName, listMediaPaths } from '../verbs/verbMedia';

export const MAX_CONNECTIONS = 6;

/**
 * Returns a function that downloads one verb and resolves to the size of its media in bytes. All
 * its calls share one first-in, first-out connection pool, so an earlier verb finishes first.
 */
export function createVerbTransfer({ contentClient, fileStore, verbs }) {
  const runWithConnection = pLimit(MAX_CONNECTIONS);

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

  return async function transferVerb(verbId, { signal, onProgress }) {
    const verb = await contentClient.getVerb(verbId, { signal });
    const storedNames = new Set(await fileStore.listFiles(verbId));
    const mediaPaths = listMediaPaths(verb);
    const missingPaths = mediaPaths.filter((path) => !storedNames.has(getFileName(path)));
    let remainingCount = missingPaths.length;
    let firstError = null;

    // Every started transfer settles before this function does, so none writes after a removal.
    const transfers = missingPaths.map((mediaPath) =>
      runWithConnection(async () => {
        if (firstError || signal.aborted) return;
        try {
          await transferFile(verbId, mediaPath, signal);
          remainingCount -= 1;
          onProgress(1 - remainingCount / mediaPaths.length);
        } catch (error) {
          firstError ??= error;
        }
      }),
    );
    await Promise.all(transfers);
    if (signal.aborted) throw new Error(`Download of "${verbId}" was cancelled`);
    if (firstError) throw firstError;

    await verbs.saveVerb(verbId, verb);
    return fileStore.getDirectorySize(verbId);
  };
}
