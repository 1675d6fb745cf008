import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** A disk cache of immutable files. Writes are atomic, so a file that exists is complete. */
export function createFileCache(cacheDirectory) {
  const pendingWritesByPath = new Map();

  async function writeFile(filePath, renderBytes) {
    const bytes = await renderBytes();
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFileAtomic(filePath, bytes);
  }

  return {
    /** Returns the absolute path. Concurrent callers share one call of `renderBytes`. */
    async ensureFile(relativePath, renderBytes) {
      const filePath = path.join(path.resolve(cacheDirectory), relativePath);
      // The check is synchronous so that no write can finish between it and the map update.
      if (!pendingWritesByPath.has(filePath) && !existsSync(filePath)) {
        pendingWritesByPath.set(
          filePath,
          writeFile(filePath, renderBytes).finally(() => pendingWritesByPath.delete(filePath)),
        );
      }
      await pendingWritesByPath.get(filePath);
      return filePath;
    },

    async waitForWrites() {
      await Promise.allSettled(pendingWritesByPath.values());
    },
  };
}
