import { assert, asyncProperty, constantFrom, nat, subarray } from 'fast-check';

import {
  createHistory,
  createRandom,
  createScheduledCard,
  getPlayableVerb,
  getSelection,
  TODAY,
} from '../../../tests/support/practiceFixtures';
import { addDays } from './localDates';
import { planRound, ROUND_SIZE } from './planRound';

const VERB_IDS = ['hablar', 'comer', 'tener', 'pensar', 'gustar', 'llover'];
const VERBS = new Map(VERB_IDS.map((verbId) => [verbId, getPlayableVerb(verbId)]));
const ESENCIAL = getSelection('esencial');

function planSampleRound(scope, options) {
  return planRound(
    {
      history: createHistory(),
      today: TODAY,
      dailyNewLimit: 10,
      verbIds: VERB_IDS,
      selection: ESENCIAL,
      ...scope,
    },
    {
      hardVerbIds: [],
      loadVerb: async (verbId) => VERBS.get(verbId),
      getRandom: createRandom(),
      ...options,
    },
  );
}

/** Returns a history in which every Esencial tense of each verb is due on the verb's date. */
function createDueHistory(dueDatesByVerbId) {
  const entries = Object.entries(dueDatesByVerbId).map(([verbId, dueDate]) => [
    verbId,
    Object.fromEntries(ESENCIAL.tenseIds.map((tenseId) => [tenseId, createScheduledCard(dueDate)])),
  ]);
  return createHistory(Object.fromEntries(entries));
}

const listVerbIds = (questions) => questions.map(({ verb }) => verb.id);

test('introduces only what remains of the daily limit', async () => {
  const history = createHistory({}, { [TODAY]: { newCount: 7 } });

  expect(await planSampleRound({ history })).toHaveLength(3);
});

describe('after a week away', () => {
  const weekAgo = addDays(TODAY, -7);
  const history = createDueHistory({
    hablar: TODAY,
    comer: weekAgo,
    tener: weekAgo,
    pensar: weekAgo,
  });

  test('asks one round of the oldest reviews and nothing new', async () => {
    const verbIds = listVerbIds(await planSampleRound({ history }));

    expect(verbIds).toHaveLength(ROUND_SIZE);
    expect(new Set(verbIds)).toEqual(new Set(['comer', 'tener', 'pensar']));
  });

  test('asks a Hard verb before older reviews', async () => {
    const questions = await planSampleRound({ history }, { hardVerbIds: ['hablar'] });

    expect(listVerbIds(questions).slice(0, 5)).toEqual(Array(5).fill('hablar'));
  });
});

describe('with nothing due', () => {
  const scope = { history: createDueHistory({ hablar: addDays(TODAY, 1) }), verbIds: ['hablar'] };

  test('asks nothing', async () => {
    expect(await planSampleRound(scope)).toEqual([]);
  });

  test('extra practice fills a round from one verb', async () => {
    expect(await planSampleRound(scope, { hasExtraPractice: true })).toHaveLength(ROUND_SIZE);
  });
});

test('verbs without forms for the persons use none of the daily limit', async () => {
  const scope = {
    verbIds: ['llover', 'gustar', 'hablar', 'comer'],
    selection: getSelection('yoTu'),
  };

  const verbIds = listVerbIds(await planSampleRound(scope));

  expect(verbIds).toHaveLength(10);
  expect(new Set(verbIds)).toEqual(new Set(['hablar', 'comer']));
});

test('any round keeps to its preset and size, and repeats no form', async () => {
  const presetIds = constantFrom('yoTu', 'esencial', 'a1', 'a2');
  await assert(
    asyncProperty(subarray(VERB_IDS), presetIds, nat(), async (verbIds, presetId, seed) => {
      const selection = getSelection(presetId);

      const questions = await planSampleRound(
        { verbIds, selection },
        { hasExtraPractice: true, getRandom: createRandom(seed) },
      );

      const forms = questions.map(({ form }) => form);
      expect(forms.length).toBeLessThanOrEqual(ROUND_SIZE);
      expect(new Set(forms).size).toBe(forms.length);
      for (const { tenseId, person } of forms) {
        expect(selection.tenseIds).toContain(tenseId);
        expect(selection.persons).toContain(person);
      }
    }),
  );
});
