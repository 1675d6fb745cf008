import QuickLRU from 'quick-lru';
import { createStore } from 'zustand/vanilla';

import { attachMediaUris, getFileName } from './verbMedia';
import { createVerbRecord, verbRecordSchema } from './verbRecord';

export const VERB_PREFIX = 'verb/';

// QuickLRU holds up to twice this number.
const CACHED_VERB_COUNT = 16;

/**
 * Loads full verbs on demand: from storage when downloaded, from the service otherwise. The state
 * holds a revision per verb, which changes when a loaded copy becomes outdated.
 */
export function createVerbStore({ records, fileStore, contentClient }) {
  const store = createStore(() => ({ revisions: {} }));
  const cache = new QuickLRU({ maxSize: CACHED_VERB_COUNT });
  let onTextMissing = () => {};

  const getRevision = (verbId) => store.getState().revisions[verbId] ?? 0;
  const readStoredText = (verbId) => records.readRecord(VERB_PREFIX + verbId, verbRecordSchema);

  function invalidateVerb(verbId) {
    cache.delete(verbId);
    store.setState(({ revisions }) => ({
      revisions: { ...revisions, [verbId]: getRevision(verbId) + 1 },
    }));
  }

  // The directory listing, not a stored path, says which files exist: a restore can lose files.
  async function attachStoredMedia(verb) {
    const fileNames = new Set(await fileStore.listFiles(verb.id));
    return attachMediaUris(verb, (mediaPath) => {
      const fileName = getFileName(mediaPath);
      return fileNames.has(fileName) ? fileStore.getFileUri(verb.id, fileName) : null;
    });
  }

  async function readVerb(verbId) {
    const storedVerb = await readStoredText(verbId);
    if (!storedVerb) onTextMissing(verbId);
    const verb = storedVerb
      ? await attachStoredMedia(storedVerb)
      : attachMediaUris(await contentClient.getVerb(verbId), contentClient.getFileUri);
    return { ...verb, remoteImageUri: contentClient.getFileUri(verb.imageUrl) };
  }

  return {
    ...store,

    getCachedVerb: (verbId) => cache.get(verbId) ?? null,

    async loadVerb(verbId) {
      if (cache.has(verbId)) return cache.get(verbId);
      const revision = getRevision(verbId);
      const verb = await readVerb(verbId);
      if (revision === getRevision(verbId)) cache.set(verbId, verb);
      return verb;
    },

    /** Stores the text of a verb, or removes it when `verb` is null. */
    async saveVerb(verbId, verb) {
      await records.writeRecords({ [VERB_PREFIX + verbId]: verb && createVerbRecord(verb) });
      invalidateVerb(verbId);
    },

    async removeMedia(verbId) {
      await fileStore.removeDirectory(verbId);
      invalidateVerb(verbId);
    },

    hasStoredText: (verbId) => records.hasKey(VERB_PREFIX + verbId),

    listStoredVerbIds: () =>
      records.listKeys(VERB_PREFIX).map((key) => key.slice(VERB_PREFIX.length)),

    /** Sets the function to call with the id of a verb that is loaded without stored text. */
    setTextMissingHandler(handler) {
      onTextMissing = handler;
    },
  };
}
