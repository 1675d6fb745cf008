const COMMIT_KEY = 'journal';
const STAGED_PREFIX = 'journal/';

/**
 * Makes a write of several keys atomic, which AsyncStorage does not do on iOS. Values are staged
 * under their own keys, because Android limits the size of one value. The write counts from the
 * moment its commit marker is stored. Calls must not overlap.
 */
export function createJournal(keyValueStore) {
  let pendingCommit = null;

  async function applyPendingCommit() {
    if (!pendingCommit) return;
    const { writtenKeys, removedKeys } = pendingCommit;
    const stagedKeys = writtenKeys.map((key) => STAGED_PREFIX + key);
    const values = await keyValueStore.getValues(stagedKeys);
    const entries = writtenKeys.map((key, index) => [key, values[index]]);
    await keyValueStore.setValues(entries.filter(([, value]) => value !== null));
    await keyValueStore.removeValues(removedKeys);
    await keyValueStore.removeValues([COMMIT_KEY]);
    pendingCommit = null;
    await keyValueStore.removeValues(stagedKeys);
  }

  return {
    applyPendingCommit,

    async commitChanges(entries, removedKeys) {
      const commit = { writtenKeys: entries.map(([key]) => key), removedKeys };
      await keyValueStore.setValues(entries.map(([key, value]) => [STAGED_PREFIX + key, value]));
      await keyValueStore.setValues([[COMMIT_KEY, JSON.stringify(commit)]]);
      pendingCommit = commit;
    },

    /** Completes or discards an interrupted write, and resolves to the keys stored afterwards. */
    async recoverKeys() {
      const keys = await keyValueStore.listKeys();
      const journalKeys = keys.filter((key) => key.startsWith(COMMIT_KEY));
      if (journalKeys.length === 0) return keys;

      const [marker] = await keyValueStore.getValues([COMMIT_KEY]);
      try {
        pendingCommit = JSON.parse(marker);
      } catch {
        // An incomplete marker means that the write was never confirmed.
        pendingCommit = null;
      }
      await applyPendingCommit();
      await keyValueStore.removeValues(journalKeys);
      return keyValueStore.listKeys();
    },
  };
}
