import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

// A worker takes about 35 MB, so these two values bound the pool's share of the process's memory.
const THREAD_COUNT = Math.min(availableParallelism(), 3);
const YOUNG_GENERATION_MEGABYTES = 2;
const IDLE_TIMEOUT_MS = 60_000;

function createWorkers() {
  return new Piscina({
    filename: new URL('./renderClip.js', import.meta.url).href,
    name: 'renderClip',
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES },
  });
}

/** The old workers exit first, so that two sets are never in memory together. */
async function replaceWorkers(workersPromise) {
  await (await workersPromise).close();
  return createWorkers();
}

/**
 * Renders clips in worker threads, which start on the first request. The workers are replaced
 * after every `recycleClipCount` clips, because WebAssembly memory never shrinks.
 */
export function createSpeechPool({ recycleClipCount = 5000 } = {}) {
  // Clips queue here rather than in Piscina, so old workers have no backlog to finish.
  const limitRenders = pLimit(THREAD_COUNT);
  let workersPromise = Promise.resolve(createWorkers());
  let clipCount = 0;

  async function runWorker(spokenText) {
    if (clipCount === recycleClipCount) {
      workersPromise = replaceWorkers(workersPromise);
      clipCount = 0;
    }
    clipCount += 1;
    return (await workersPromise).run(spokenText);
  }

  return {
    /** @returns {Promise<Uint8Array>} MP3 bytes. */
    renderClip(spokenText) {
      return limitRenders(runWorker, spokenText);
    },

    async close() {
      await (await workersPromise).close();
    },
  };
}
