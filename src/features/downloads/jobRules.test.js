import {
  completeJob,
  createJob,
  failAttempt,
  getWaitMs,
  isDownloaded,
  jobSchema,
  listDownloadedVerbIds,
  restartJob,
  startAttempt,
} from './jobRules';

function failRepeatedly(job, failureCount) {
  if (failureCount === 0) return job;
  return failRepeatedly(failAttempt(startAttempt(job), 'timeout', 0), failureCount - 1);
}

const newJob = createJob('ser', 4);
const finishedJob = completeJob(startAttempt(newJob), 700);

test.each([
  [1, { state: 'queued', attempts: 0, nextAttemptAt: 5_000 }],
  [2, { state: 'queued', attempts: 1, nextAttemptAt: 30_000 }],
  [3, { state: 'queued', attempts: 2, nextAttemptAt: 300_000 }],
  [4, { state: 'failed', attempts: 3, nextAttemptAt: null }],
])('after %i failures a job is %j', (failureCount, expectedFields) => {
  expect(failRepeatedly(newJob, failureCount)).toMatchObject({
    ...expectedFields,
    lastError: 'timeout',
  });
});

test('a restart resets the attempts and keeps the position', () => {
  expect(restartJob(failRepeatedly(newJob, 4))).toEqual(newJob);
});

test.each([
  ['before the retry', 1_000, 4_000],
  ['after the retry was due', 6_000, 0],
  ['with the clock set back', -3_600_000, 0],
])('the wait %s', (name, nowMs, expectedWaitMs) => {
  expect(getWaitMs(failRepeatedly(newJob, 1), nowMs)).toBe(expectedWaitMs);
});

test.each([
  ['no job', undefined, false],
  ['a new job', newJob, false],
  ['a failed job', failRepeatedly(newJob, 4), false],
  ['a finished job', finishedJob, true],
  ['a repair', restartJob(finishedJob), true],
  ['a retry of a failed repair', restartJob(failRepeatedly(restartJob(finishedJob), 4)), true],
])('whether a verb with %s is downloaded', (name, job, expectedIsDownloaded) => {
  expect(isDownloaded(job)).toBe(expectedIsDownloaded);
});

test('lists downloaded verbs in the order in which they were requested', () => {
  const jobs = {
    ser: finishedJob,
    dar: createJob('dar', 0),
    ir: completeJob(createJob('ir', 1), 700),
  };

  expect(listDownloadedVerbIds(jobs)).toEqual(['ir', 'ser']);
});

test('a stored job cannot be downloading, since nothing would resume it', () => {
  expect(jobSchema.safeParse(startAttempt(newJob)).success).toBe(false);
});
