import { z } from 'zod';

import { removeDuplicates } from '../../utils/arrays';
import { parseJson } from '../../utils/parseJson';

const COMMIT_KEY = 'journal';
const STAGED_PREFIX = 'journal/';

// iOS keeps a longer value in a file of its own, and deletes that file before it stores a shorter
// value, so a kill in between loses the record unless the write is staged.
const MAX_INLINE_LENGTH = 1024;

const commitSchema = z.object({
  writtenKeys: z.array(z.string()),
  removedKeys: z.array(z.string()),
});
const EMPTY_COMMIT = { writtenKeys: [], removedKeys: [] };

const getStagedKey = (key) => STAGED_PREFIX + key;
const isJournalKey = (key) => key === COMMIT_KEY || key.startsWith(STAGED_PREFIX);

/**
 * Makes a write of several keys atomic, which AsyncStorage does not do on iOS. Values are staged
 * under their own keys, because Android limits the size of one value. The write counts from the
 * moment its commit marker is stored. Calls must not overlap.
 */
export function createJournal(keyValueStore) {
  // The commit that is not yet copied to its keys, and the `stagedKeys` to remove afterwards.
  let pendingCommit = null;
  const keysWithLongValue = new Set();

  const isPendingWrite = (key) => pendingCommit?.writtenKeys.includes(key);
  const isPendingRemoval = (key) => pendingCommit?.removedKeys.includes(key);

  const isLong = (value) => value?.length > MAX_INLINE_LENGTH;
  const isShrinking = ([key, value]) => keysWithLongValue.has(key) && !isLong(value);

  function recordLength(key, value) {
    if (isLong(value)) keysWithLongValue.add(key);
    else keysWithLongValue.delete(key);
  }

  async function applyPendingCommit() {
    if (!pendingCommit) return;
    const { writtenKeys, removedKeys, stagedKeys } = pendingCommit;
    const values = await keyValueStore.getValues(writtenKeys.map(getStagedKey));
    const entries = writtenKeys.map((key, index) => [key, values[index]]);
    await keyValueStore.setValues(entries.filter(([, value]) => value !== null));
    await keyValueStore.removeValues(removedKeys);
    await keyValueStore.removeValues([COMMIT_KEY]);
    pendingCommit = null;
    await keyValueStore.removeValues(stagedKeys);
  }

  /** Never rejects: the commit is durable already, and the next write applies it again. */
  const tryApplyPendingCommit = () => applyPendingCommit().catch(() => {});

  async function commitChanges(entries, removedKeys) {
    const commit = { writtenKeys: entries.map(([key]) => key), removedKeys };
    const stagedKeys = commit.writtenKeys.map(getStagedKey);
    // iOS can persist a rejected value later, so after a failure the marker must be removed too.
    pendingCommit = { ...EMPTY_COMMIT, stagedKeys };
    await keyValueStore.setValues(entries.map(([key, value]) => [getStagedKey(key), value]));
    await keyValueStore.setValues([[COMMIT_KEY, JSON.stringify(commit)]]);
    pendingCommit = { ...commit, stagedKeys };
  }

  return {
    tryApplyPendingCommit,

    /** Reads through a pending commit, so that a full disk does not prevent reading. */
    async getValues(keys) {
      const values = await keyValueStore.getValues(
        keys.map((key) => (isPendingWrite(key) ? getStagedKey(key) : key)),
      );
      keys.forEach((key, index) => recordLength(key, values[index]));
      return keys.map((key, index) => (isPendingRemoval(key) ? null : values[index]));
    },

    /** Stores `entries` and removes `removedKeys`: all of them or none. */
    async writeChanges(entries, removedKeys) {
      const isSingleKey = entries.length + removedKeys.length === 1;
      if (isSingleKey && entries.length === 0 && !isPendingWrite(removedKeys[0])) {
        // A removal goes first, because it can free the space that the pending commit needs.
        await keyValueStore.removeValues(removedKeys);
        return;
      }
      await applyPendingCommit();
      if (!isSingleKey || entries.some(isShrinking)) await commitChanges(entries, removedKeys);
      else if (entries.length === 1) await keyValueStore.setValues(entries);
      else await keyValueStore.removeValues(removedKeys);
      entries.forEach(([key, value]) => recordLength(key, value));
    },

    /** Completes or discards an interrupted write, and resolves to the keys stored afterwards. */
    async recoverKeys() {
      const keys = await keyValueStore.listKeys();
      if (!keys.some(isJournalKey)) return keys;

      const [marker] = await keyValueStore.getValues([COMMIT_KEY]);
      // An absent or invalid marker means that the write was never confirmed.
      const commit = parseJson(marker, commitSchema) ?? EMPTY_COMMIT;
      pendingCommit = {
        ...commit,
        stagedKeys: keys.filter((key) => key.startsWith(STAGED_PREFIX)),
      };
      await tryApplyPendingCommit();
      return removeDuplicates([...keys, ...commit.writtenKeys]).filter(
        (key) => !isJournalKey(key) && !commit.removedKeys.includes(key),
      );
    },
  };
}
