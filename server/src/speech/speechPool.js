import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

// Each worker holds its own copy of the engine, so the thread count bounds memory.
const THREAD_COUNT = Math.min(availableParallelism(), 4);
const IDLE_TIMEOUT_MS = 60_000;

function createWorkers() {
  return new Piscina({
    filename: new URL('./renderClip.js', import.meta.url).href,
    name: 'renderClip',
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
}

/**
 * Renders clips in worker threads, which start on the first request. The workers are replaced
 * after every `recycleClipCount` clips, because WebAssembly memory never shrinks.
 */
export function createSpeechPool({ recycleClipCount = 2000 } = {}) {
  // Clips queue here rather than in Piscina, so retired workers have no backlog to finish.
  const limitRenders = pLimit(THREAD_COUNT);
  let workers = createWorkers();
  let clipCount = 0;
  let retiredWorkersClosed = Promise.resolve();

  function recycleWorkers() {
    retiredWorkersClosed = Promise.all([retiredWorkersClosed, workers.close()]);
    workers = createWorkers();
    clipCount = 0;
  }

  function runWorker(spokenText) {
    if (clipCount === recycleClipCount) recycleWorkers();
    clipCount += 1;
    return workers.run(spokenText);
  }

  return {
    /** @returns {Promise<Uint8Array>} MP3 bytes. */
    renderClip(spokenText) {
      return limitRenders(runWorker, spokenText);
    },

    async close() {
      await Promise.all([retiredWorkersClosed, workers.close()]);
    },
  };
}
