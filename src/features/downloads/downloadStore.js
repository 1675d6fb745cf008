import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '../../utils/AppError';
import { indexBy, removeDuplicates } from '../../utils/arrays';
import { omitKey } from '../../utils/objects';
import { markNewIfUnmarked } from '../collections/collectionRules';
import { removeVerbEverywhere } from '../organizer/itemRules';
import { createDownloadScheduler } from './downloadScheduler';
import {
  canRetry,
  completeJob,
  createJob,
  failAttempt,
  isDownloaded,
  jobSchema,
  listDownloadedVerbIds,
  restartJob,
  startAttempt,
} from './jobRules';
import { createVerbTransfer } from './verbTransfer';

const JOB_PREFIX = 'download/';

// Coarse steps keep a 130-file verb from rendering its row 130 times.
const PROGRESS_STEP_COUNT = 20;

/**
 * Holds a job per requested verb, and runs them. The "downloading" state is never stored, so an
 * attempt that the app did not survive is queued again at the next start.
 */
export function createDownloadStore({ records, organizer, verbs, network, ...services }) {
  const { contentClient, fileStore } = services;
  const store = createStore(() => ({ isLoaded: false, jobs: {}, downloadedVerbIds: [] }));
  // A separate store, so that progress does not run the selectors of everything that reads jobs.
  const progress = createStore(() => ({}));
  const transferVerb = createVerbTransfer({ contentClient, fileStore, verbs });
  const runSerially = pLimit(1);
  let isRunning = false;

  const getJobs = () => store.getState().jobs;
  const scheduler = createDownloadScheduler({
    getJobs,
    canRun: () => isRunning && network.getState().isConnected,
    runJob,
  });

  function publishJobs(jobs) {
    const currentIds = store.getState().downloadedVerbIds;
    const nextIds = listDownloadedVerbIds(jobs);
    const downloadedVerbIds = nextIds.join() === currentIds.join() ? currentIds : nextIds;
    store.setState({ isLoaded: true, jobs, downloadedVerbIds });
  }

  function publishJob(job) {
    publishJobs({ ...getJobs(), [job.verbId]: job });
  }

  async function saveJobs(jobs) {
    await records.writeRecords(
      Object.fromEntries(jobs.map((job) => [JOB_PREFIX + job.verbId, job])),
    );
    publishJobs({ ...getJobs(), ...indexBy(jobs, 'verbId') });
  }

  function setProgress(verbId, fraction) {
    const steppedFraction = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (progress.getState()[verbId] !== steppedFraction) {
      progress.setState({ [verbId]: steppedFraction });
    }
  }

  // A request can fail before the system reports that the network is gone. Once it has reported
  // that, it is not asked again, because Android can still answer with the network that it lost.
  async function checkIsConnected() {
    if (network.getState().isConnected) await network.refresh();
    return network.getState().isConnected;
  }

  async function runJob(queuedJob, signal) {
    const { verbId } = queuedJob;
    const job = startAttempt(queuedJob);
    publishJob(job);
    try {
      const onProgress = (fraction) => setProgress(verbId, fraction);
      const byteCount = await transferVerb(verbId, { signal, onProgress });
      if (!job.isRepair) await organizer.update((state) => markNewIfUnmarked(state, verbId));
      await saveJobs([completeJob(job, byteCount)]);
    } catch (error) {
      if (signal.aborted || !(await checkIsConnected())) {
        publishJob(queuedJob);
      } else {
        const failedJob = failAttempt(job, getErrorCode(error), Date.now());
        // On a full disk the failure cannot be stored, but it must still be shown.
        await saveJobs([failedJob]).catch(() => publishJob(failedJob));
      }
    }
    progress.setState((fractions) => omitKey(fractions, verbId), true);
  }

  const getNextPosition = () =>
    Math.max(-1, ...Object.values(getJobs()).map((job) => job.position)) + 1;

  /** Queues each of `verbIds` whose job, undefined when it has none, passes `shouldQueue`. */
  function queueJobs(verbIds, shouldQueue) {
    return runSerially(async () => {
      const jobs = getJobs();
      const queuedIds = removeDuplicates(verbIds.filter((verbId) => shouldQueue(jobs[verbId])));
      if (queuedIds.length === 0) return;
      const nextPosition = getNextPosition();
      await saveJobs(
        queuedIds.map((verbId, index) =>
          jobs[verbId] ? restartJob(jobs[verbId]) : createJob(verbId, nextPosition + index),
        ),
      );
      scheduler.scheduleJobs();
    });
  }

  const listIdsWithoutJob = (verbIds) => verbIds.filter((verbId) => !getJobs()[verbId]);

  return {
    ...store,
    progress,
    scheduleJobs: scheduler.scheduleJobs,

    /** Answers from the keys alone, so that Home can be drawn before the jobs are loaded. */
    hasStoredJobs: () => records.listKeys(JOB_PREFIX).length > 0,

    load() {
      return runSerially(async () => {
        publishJobs(indexBy(await records.readRecords(JOB_PREFIX, jobSchema), 'verbId'));
      });
    },

    /** Queues the verbs that have no job yet. */
    enqueueMissing: (verbIds) => queueJobs(verbIds, (job) => !job),

    /** Queues verbs at the learner's request, which also retries failed ones at once. */
    enqueue: (verbIds) => queueJobs(verbIds, (job) => !job || canRetry(job)),

    /** Queues downloaded verbs again, to fetch only the files or text that they lack. */
    repair: (verbIds) =>
      queueJobs(verbIds, (job) => isDownloaded(job) && (job.state === 'done' || canRetry(job))),

    /**
     * Cancels or removes a download, and takes the verb out of all collections and playlists. What
     * can be fetched again goes first, because on a full disk the later writes need its space. The
     * job goes last, so that the next start repairs an interrupted removal.
     */
    remove(verbId) {
      return scheduler.runWithJobStopped(verbId, async () => {
        await verbs.removeMedia(verbId);
        await verbs.saveVerb(verbId, null);
        await organizer.update((state) => removeVerbEverywhere(state, verbId));
        await runSerially(async () => {
          await records.writeRecords({ [JOB_PREFIX + verbId]: null });
          publishJobs(omitKey(getJobs(), verbId));
        });
      });
    },

    /** Gives a finished job to those of `verbIds`, whose text is stored, that lost theirs. */
    recoverJobs(verbIds) {
      return runSerially(async () => {
        for (const verbId of listIdsWithoutJob(verbIds)) {
          const byteCount = await fileStore.getDirectorySize(verbId);
          await saveJobs([completeJob(createJob(verbId, getNextPosition()), byteCount)]);
        }
      });
    },

    /** Frees the files of those of `verbIds` that have no job. */
    removeOrphans(verbIds) {
      return runSerially(async () => {
        for (const verbId of listIdsWithoutJob(verbIds)) await verbs.removeMedia(verbId);
      });
    },

    start() {
      isRunning = true;
    },

    stop() {
      isRunning = false;
      scheduler.abortAll();
    },
  };
}
