import { listMediaPaths } from '../src/features/verbs/verbMedia';
import { REQUEST_TIMEOUT_MS } from '../src/services/contentClient';
import { AppError } from '../src/utils/AppError';
import { rejectOnAbort } from '../src/utils/rejectOnAbort';
import bundledContent from './fakeContentData.json';

const decodeBase64 = (base64) =>
  Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

async function waitForDelay(delayMs) {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

function indexFiles(entries) {
  const filesByPath = new Map();
  for (const { verb, image, clip } of entries) {
    const clipFile = { type: 'audio/mpeg', base64: clip };
    for (const mediaPath of listMediaPaths(verb)) filesByPath.set(mediaPath, clipFile);
    filesByPath.set(verb.imageUrl, { type: 'image/webp', base64: image });
  }
  return filesByPath;
}

/**
 * Creates a `contentClient` on bundled content, where every clip of a verb says its infinitive,
 * and a `networkMonitor` that follows the offline switch. `setSwitches` takes `delayMs`,
 * `failingVerbId`, `isOffline` and `missingPaths` (media that get a 404).
 */
export function createFakeContent(initialSwitches = {}, { tenses, entries } = bundledContent) {
  const switches = {
    delayMs: 0,
    failingVerbId: null,
    isOffline: false,
    missingPaths: [],
    ...initialSwitches,
  };
  const filesByPath = indexFiles(entries);
  const networkListeners = new Set();

  async function simulateRequest(description, signal) {
    const { delayMs } = switches;
    await rejectOnAbort(waitForDelay(Math.min(delayMs, REQUEST_TIMEOUT_MS)), signal);
    if (delayMs >= REQUEST_TIMEOUT_MS) throw new AppError('timeout', `${description}: timed out`);
    if (switches.isOffline) throw new AppError('unreachable', `${description}: offline`);
  }

  const contentClient = {
    async getCatalogue({ since = '' } = {}) {
      await simulateRequest('getCatalogue');
      return entries
        .map((entry) => entry.summary)
        .filter((summary) => summary.publishedAt >= since);
    },

    async getVerb(verbId, { signal } = {}) {
      await simulateRequest(`getVerb("${verbId}")`, signal);
      if (verbId === switches.failingVerbId) {
        throw new AppError('refused', `Verb "${verbId}" is set to fail`);
      }
      const entry = entries.find(({ verb }) => verb.id === verbId);
      if (!entry) throw new AppError('notFound', `No verb "${verbId}"`);
      return entry.verb;
    },

    async getTenses() {
      await simulateRequest('getTenses');
      return tenses;
    },

    async fetchFile(mediaPath, { signal } = {}) {
      await simulateRequest(`fetchFile("${mediaPath}")`, signal);
      const file = !switches.missingPaths.includes(mediaPath) && filesByPath.get(mediaPath);
      if (!file) throw new AppError('notFound', `No file "${mediaPath}"`);
      file.bytes ??= decodeBase64(file.base64);
      return file.bytes;
    },

    getFileUri(mediaPath) {
      const file = filesByPath.get(mediaPath);
      return `data:${file?.type};base64,${file?.base64}`;
    },
  };

  const networkMonitor = {
    checkConnection: async () => !switches.isOffline,

    subscribe(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
  };

  function setSwitches(changes) {
    Object.assign(switches, changes);
    networkListeners.forEach((listener) => listener(!switches.isOffline));
  }

  return { contentClient, networkMonitor, setSwitches };
}
