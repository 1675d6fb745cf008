import { array, assert, constantFrom, integer, property, tuple } from 'fast-check';

import { createHistory, createScheduledCard, TODAY } from '../../../tests/support/practiceFixtures';
import { applyAnswer } from './answerRules';
import { addDays } from './localDates';
import { PRACTICE_RECORD_KINDS } from './practiceRecords';

const FORM = { verbId: 'hablar', tenseId: 'present', person: 'yo' };

function answerCard(card, verdict, { today = TODAY, newCount = 0 } = {}) {
  const history = createHistory(card && { hablar: { present: card } }, { [today]: { newCount } });
  const records = applyAnswer({ history, today, dailyNewLimit: 10 }, FORM, verdict);
  return { ...records, card: records.verbRecord.cards.present };
}

test('a new card is scheduled and counts towards the daily limit', () => {
  const { card, dayRecord } = answerCard(undefined, 'incorrect');

  expect(card.schedule.dueDate).toBe(addDays(TODAY, 1));
  expect(dayRecord.newCount).toBe(1);
});

test('a new card beyond the daily limit stays unscheduled', () => {
  const { card, dayRecord } = answerCard(undefined, 'correct', { newCount: 10 });

  expect(card).toMatchObject({ schedule: null, answerCount: 1 });
  expect(dayRecord.newCount).toBe(10);
});

test.each(['correct', 'almost', 'incorrect'])(
  'an early %s answer keeps the schedule',
  (verdict) => {
    const card = createScheduledCard(addDays(TODAY, 1));

    expect(answerCard(card, verdict).card.schedule).toEqual(card.schedule);
  },
);

test('a better verdict gives a later review', () => {
  const [incorrect, almost, correct] = ['incorrect', 'almost', 'correct'].map((verdict) =>
    Date.parse(answerCard(createScheduledCard(TODAY), verdict).card.schedule.dueDate),
  );

  expect(incorrect).toBeLessThan(almost);
  expect(almost).toBeLessThan(correct);
});

test('an almost answer does not count as correct', () => {
  expect(answerCard(undefined, 'almost').card.correctCount).toBe(0);
});

test('a missed person stays favoured until it is answered correctly twice', () => {
  const missedCard = answerCard(undefined, 'incorrect').card;
  const repeatedCard = answerCard(missedCard, 'correct').card;

  expect(repeatedCard.missWeights).toEqual({ yo: 1 });
  expect(answerCard(repeatedCard, 'correct').card.missWeights).toEqual({});
});

test('any answers, even with the clock set back, leave a valid card that is not due', () => {
  const steps = tuple(
    integer({ min: -3, max: 400 }),
    constantFrom('correct', 'almost', 'incorrect'),
  );
  assert(
    property(array(steps, { maxLength: 40 }), (answers) => {
      let today = TODAY;
      let card;
      for (const [dayCount, verdict] of answers) {
        today = addDays(today, dayCount);
        const result = answerCard(card, verdict, { today });
        card = result.card;

        expect(PRACTICE_RECORD_KINDS.verbs.schema.parse(result.verbRecord)).toEqual(
          result.verbRecord,
        );
        expect(Date.parse(card.schedule.dueDate)).toBeGreaterThan(Date.parse(today));
      }
    }),
  );
});
