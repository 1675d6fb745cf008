import { getWaitMs, listJobs } from './jobRules';

// A second verb keeps the connections busy while the first one finishes.
const MAX_ACTIVE_JOBS = 2;

/**
 * Decides when queued jobs run. `runJob(job, signal)` must move the job out of the queued state
 * before it first awaits, and must not reject.
 */
export function createDownloadScheduler({ getJobs, canRun, runJob }) {
  const activeRuns = new Map();
  const suspendedVerbIds = new Set();
  let retryTimer = null;

  function startJob(job) {
    const controller = new AbortController();
    const completion = runJob(job, controller.signal).then(() => {
      activeRuns.delete(job.verbId);
      scheduleJobs();
    });
    activeRuns.set(job.verbId, { controller, completion });
  }

  function scheduleJobs() {
    clearTimeout(retryTimer);
    if (!canRun()) return;

    const nowMs = Date.now();
    const waitingJobs = listJobs(getJobs(), ['queued']).filter(
      ({ verbId }) => !activeRuns.has(verbId) && !suspendedVerbIds.has(verbId),
    );
    const dueJobs = waitingJobs.filter((job) => getWaitMs(job, nowMs) === 0);
    dueJobs.slice(0, MAX_ACTIVE_JOBS - activeRuns.size).forEach(startJob);

    const waitsMs = waitingJobs.map((job) => getWaitMs(job, nowMs)).filter((waitMs) => waitMs > 0);
    if (waitsMs.length > 0) retryTimer = setTimeout(scheduleJobs, Math.min(...waitsMs));
  }

  return {
    scheduleJobs,

    /** Aborts the verb's attempt, waits for it, and keeps it from restarting during `operation`. */
    async runWithJobStopped(verbId, operation) {
      suspendedVerbIds.add(verbId);
      try {
        const run = activeRuns.get(verbId);
        run?.controller.abort();
        await run?.completion;
        await operation();
      } finally {
        suspendedVerbIds.delete(verbId);
        scheduleJobs();
      }
    },

    abortAll() {
      clearTimeout(retryTimer);
      activeRuns.forEach((run) => run.controller.abort());
    },
  };
}
