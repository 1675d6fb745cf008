import { createMemoryKeyValueStore } from '../../../dev/fakes/memoryStores';
import {
  createRandom,
  getPlayableVerb,
  getSelection,
} from '../../../tests/support/practiceFixtures';
import { EMPTY_ORGANIZER } from '../organizer/organizerStore';
import { createRecordStore } from '../storage/recordStore';
import { getLocalDate } from './localDates';
import { ROUND_SIZE } from './planRound';
import { createPracticeStore } from './practiceStore';
import { getStreak } from './statistics';

jest.useFakeTimers();

const VERB_IDS = Array.from({ length: 500 }, (_, index) => `verb-${index}`);
const DAY_COUNT = 365;
const DAY_MS = 86_400_000;
const ACCURACY = 0.9;

const templateVerb = getPlayableVerb('tener');
const selection = getSelection('esencial');
const keyValueStore = createMemoryKeyValueStore();
const statistics = { answerCount: 0, writeCount: 0, maxLoadCount: 0 };
let loadCount = 0;

function createVerb(verbId) {
  const forms = templateVerb.forms.filter((form) => selection.tenseIds.includes(form.tenseId));
  return { ...templateVerb, id: verbId, forms: forms.map((form) => ({ ...form, verbId })) };
}

async function openPracticeStore() {
  const records = createRecordStore({
    ...keyValueStore,
    setValues(entries) {
      statistics.writeCount += entries.length;
      return keyValueStore.setValues(entries);
    },
  });
  await records.open();
  const practice = createPracticeStore({
    records,
    settings: { getState: () => ({ dailyNewLimit: 40 }) },
    organizer: { getState: () => EMPTY_ORGANIZER },
    catalogue: { getState: () => ({ tenses: selection.tenseIds.map((id) => ({ id })) }) },
    verbs: {
      async loadVerb(verbId) {
        loadCount += 1;
        return createVerb(verbId);
      },
    },
  });
  await practice.load();
  return practice;
}

async function playRound(practice, verbIds, getRandom) {
  loadCount = 0;
  const questions = await practice.planQuestions({ verbIds, selection, getRandom });
  statistics.maxLoadCount = Math.max(statistics.maxLoadCount, loadCount);
  for (const { form } of questions) {
    await practice.saveAnswer(form, getRandom() < ACCURACY ? 'correct' : 'incorrect');
    statistics.answerCount += 1;
  }
}

// Each day has a round from Home and one from the next two verbs, so that every verb gets records.
beforeAll(async () => {
  const practice = await openPracticeStore();
  const getRandom = createRandom();
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    jest.setSystemTime(Date.parse('2027-01-01T12:00Z') + dayIndex * DAY_MS);
    const startIndex = (2 * dayIndex) % VERB_IDS.length;
    await playRound(practice, VERB_IDS, getRandom);
    await playRound(practice, VERB_IDS.slice(startIndex, startIndex + 2), getRandom);
  }
});

test('a year of practice reloads with every verb and its streak', async () => {
  const { history } = (await openPracticeStore()).getState();

  expect(history.verbs.size).toBe(VERB_IDS.length);
  expect(getStreak(history, getLocalDate(Date.now()))).toBe(DAY_COUNT);
});

// Records hold only ASCII, so a character is a byte.
test('every key stays far below 1 MB', () => {
  const byteCounts = [...keyValueStore.values.values()].map((value) => value.length);

  expect(Math.max(...byteCounts)).toBeLessThan(2_000);
});

test('every answer writes two keys', () => {
  expect(statistics.writeCount).toBe(2 * statistics.answerCount);
});

test('no round loads more verbs than it has questions', () => {
  expect(statistics.maxLoadCount).toBeLessThanOrEqual(ROUND_SIZE);
});
