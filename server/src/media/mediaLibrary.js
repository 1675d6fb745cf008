import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { renderImage } from '../images/renderImage.js';
import { createSpeechPool } from '../speech/speechPool.js';
import { createFileCache } from './fileCache.js';
import { loadRecordings } from './recordings.js';

// Clients cache media URLs forever: increment a version whenever its renderer's output changes.
const SPEECH_VERSION = 1;
const IMAGE_VERSION = 1;

const HASH_LENGTH = 24;
// sharp runs on libuv's four threads, which response compression and file reads also need.
const IMAGE_CONCURRENCY = 2;

function hashInput(input) {
  return hash('sha256', input).slice(0, HASH_LENGTH);
}

/**
 * Gives media content-addressed URLs and renders each file on its first request. A URL depends
 * only on its input, so it resolves in every process that has registered the same content.
 */
export async function createMediaLibrary({ cacheDirectory, recordingsDirectory }) {
  const findRecording = loadRecordings(recordingsDirectory);
  const fileCache = createFileCache(cacheDirectory);
  const speechPool = createSpeechPool();
  const limitImageRenders = pLimit(IMAGE_CONCURRENCY);
  const spokenTextsByUrl = new Map();
  const imageSpecifiersByUrl = new Map();

  async function renderAudio(spokenText) {
    const recording = findRecording(spokenText);
    if (!recording) return speechPool.renderClip(spokenText);
    const bytes = await readFile(recording.filePath);
    if (hash('sha256', bytes) !== recording.digest) {
      throw new Error(
        `${recording.filePath} changed after its URL was computed; restart to load it`,
      );
    }
    return bytes;
  }

  async function ensureFile(url, input, render) {
    try {
      return await fileCache.ensureFile(url, () => render(input));
    } catch (error) {
      throw new Error(`Cannot render "${input}": ${error.message}`, { cause: error });
    }
  }

  return {
    registerAudio(spokenText) {
      const source = findRecording(spokenText)?.digest ?? SPEECH_VERSION;
      const url = `/audio/${hashInput(`${source}:${spokenText}`)}.mp3`;
      spokenTextsByUrl.set(url, spokenText);
      return url;
    },

    registerImage(imageSpecifiers) {
      const url = `/images/${hashInput(`${IMAGE_VERSION}:${imageSpecifiers.join()}`)}.webp`;
      imageSpecifiersByUrl.set(url, imageSpecifiers);
      return url;
    },

    getSpokenText(audioUrl) {
      return spokenTextsByUrl.get(audioUrl);
    },

    hasRecording(spokenText) {
      return findRecording(spokenText) !== undefined;
    },

    /** @returns {Promise<string | null>} the file's absolute path, or null for an unregistered URL. */
    async resolveFile(url) {
      if (spokenTextsByUrl.has(url)) return ensureFile(url, spokenTextsByUrl.get(url), renderAudio);
      if (!imageSpecifiersByUrl.has(url)) return null;
      return ensureFile(url, imageSpecifiersByUrl.get(url), (imageSpecifiers) =>
        limitImageRenders(renderImage, imageSpecifiers),
      );
    },

    async close() {
      await fileCache.waitForWrites();
      await speechPool.close();
    },
  };
}
