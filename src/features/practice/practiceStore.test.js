import { Settings } from 'luxon';

import { createFakeDevice } from '../../../tests/support/fakeDevice';
import { getSelection } from '../../../tests/support/practiceFixtures';
import { getSampleForm } from '../../../tests/support/sampleContent';
import { seedDevice, startStores } from '../../../tests/support/startStores';
import { summarizeQueue } from './cardQueue';
import { getLocalDate } from './localDates';
import { getCard, getDayRecord } from './practiceRecords';
import { getStreak } from './statistics';

jest.useFakeTimers();

const FORM = getSampleForm('hablar', 'present', 'yo');

let device;
let stores;

const getToday = () => getLocalDate(Date.now());
const getHistory = () => stores.practice.getState().history;
const getAnswerCounts = () => ({
  card: getCard(getHistory(), 'hablar', 'present').answerCount,
  day: getDayRecord(getHistory(), getToday()).answerCount,
});

function summarizeVerbs(verbIds, presetId) {
  const selection = getSelection(presetId);
  return summarizeQueue({
    history: getHistory(),
    today: getToday(),
    dailyNewLimit: 10,
    verbIds,
    selection,
  });
}

function planQuestions(verbIds, presetId = 'esencial') {
  return stores.practice.planQuestions({ verbIds, selection: getSelection(presetId) });
}

async function restartStores() {
  stores.stop();
  stores = await startStores(device);
}

/** Lets `successCount` writes through, then runs `interruptWrite` in place of the next one. */
function interruptWriteAfter(successCount, interruptWrite) {
  const { setValues } = device.keyValueStore;
  const spy = jest.spyOn(device.keyValueStore, 'setValues');
  for (let index = 0; index < successCount; index += 1) spy.mockImplementationOnce(setValues);
  spy.mockImplementationOnce(interruptWrite);
}

function moveClock(zone, time) {
  Settings.defaultZone = zone;
  jest.setSystemTime(Date.parse(time));
}

beforeEach(async () => {
  moveClock('UTC', '2027-03-10T12:00Z');
  device = await seedDevice(createFakeDevice(), { verbIds: ['hablar', 'llover'] });
  stores = await startStores(device);
});

afterEach(() => {
  stores.stop();
  Settings.defaultZone = 'system';
});

test('an answer writes the record of its verb, then the totals of the day', async () => {
  const setValues = jest.spyOn(device.keyValueStore, 'setValues');

  await stores.practice.saveAnswer(FORM, 'correct');

  const writtenKeys = setValues.mock.calls.map(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys).toEqual([['practice/verb/hablar'], ['practice/day/2027-03-10']]);
});

test.each([
  [0, { card: 1, day: 1 }],
  [1, { card: 2, day: 1 }],
])(
  'a kill after %i writes of a second answer leaves the counts %j',
  async (writeCount, expected) => {
    await stores.practice.saveAnswer(FORM, 'correct');
    await new Promise((reportKill) => {
      interruptWriteAfter(writeCount, () => new Promise(() => reportKill()));
      stores.practice.saveAnswer(FORM, 'correct');
    });

    await restartStores();

    expect(getAnswerCounts()).toEqual(expected);
    expect(stores.records.getState().quarantinedCount).toBe(0);
  },
);

describe.each([0, 1])('a failure after %i writes', (writeCount) => {
  beforeEach(() => interruptWriteAfter(writeCount, () => Promise.reject(new Error('ENOSPC'))));

  test('rejects and publishes nothing', async () => {
    await expect(stores.practice.saveAnswer(FORM, 'correct')).rejects.toMatchObject({
      code: 'storage',
    });

    expect(getAnswerCounts()).toEqual({ card: 0, day: 0 });
  });

  test('does not count the retried answer twice', async () => {
    await stores.notices.reportFailure(stores.practice.saveAnswer(FORM, 'correct'));

    await stores.practice.saveAnswer(FORM, 'correct');

    await restartStores();
    expect(getAnswerCounts()).toEqual({ card: 1, day: 1 });
  });
});

test('the history survives the removal of a download', async () => {
  await stores.practice.saveAnswer(FORM, 'correct');

  await stores.downloads.remove('hablar');

  await restartStores();
  expect(getAnswerCounts()).toEqual({ card: 1, day: 1 });
});

test('load replaces the history with what is stored', async () => {
  await stores.practice.saveAnswer(FORM, 'correct');
  await stores.records.writeRecords({ 'practice/verb/hablar': null });

  await stores.practice.load();

  expect(getAnswerCounts()).toEqual({ card: 0, day: 1 });
});

test('a card is not due under a preset that has none of its persons', async () => {
  const [{ form }] = await planQuestions(['llover']);
  await stores.practice.saveAnswer(form, 'incorrect');
  moveClock('UTC', '2027-03-11T12:00Z');
  await restartStores();

  expect(summarizeVerbs(['llover'], 'esencial').dueCount).toBe(1);
  expect(summarizeVerbs(['llover'], 'yoTu')).toMatchObject({ dueCount: 0, hasNewCards: false });
});

describe('offline', () => {
  beforeEach(() => device.setSwitches({ isOffline: true }));

  test('a verb that does not load is skipped', async () => {
    expect(await planQuestions(['tener', 'hablar'])).toHaveLength(5);
  });

  test('planning rejects when no verb loads', async () => {
    await expect(planQuestions(['tener'])).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe.each([
  [
    'a 23-hour day',
    'Europe/Madrid',
    '2027-03-27T23:50+01:00',
    'Europe/Madrid',
    '2027-03-28T23:50+02:00',
  ],
  [
    'a 25-hour day',
    'Europe/Madrid',
    '2027-10-30T00:10+02:00',
    'Europe/Madrid',
    '2027-10-31T23:50+01:00',
  ],
  ['midnight', 'Asia/Tokyo', '2027-03-10T23:59+09:00', 'Asia/Tokyo', '2027-03-11T00:01+09:00'],
  [
    'a flight east',
    'America/Lima',
    '2027-03-10T12:00-05:00',
    'Asia/Tokyo',
    '2027-03-11T23:00+09:00',
  ],
])('across %s', (_name, firstZone, firstTime, secondZone, secondTime) => {
  beforeEach(async () => {
    moveClock(firstZone, firstTime);
    await stores.practice.saveAnswer(FORM, 'incorrect');
    moveClock(secondZone, secondTime);
  });

  test('a missed card is due', () => {
    expect(summarizeVerbs(['hablar'], 'esencial').dueCount).toBe(1);
  });

  test('the streak continues', async () => {
    await stores.practice.saveAnswer(FORM, 'correct');

    expect(getStreak(getHistory(), getToday())).toBe(2);
  });
});

test('a flight west into the previous date keeps the streak', async () => {
  moveClock('Asia/Tokyo', '2027-03-11T01:00+09:00');
  await stores.practice.saveAnswer(FORM, 'correct');

  moveClock('Pacific/Honolulu', '2027-03-10T15:00-10:00');

  expect(getStreak(getHistory(), getToday())).toBe(1);
});
