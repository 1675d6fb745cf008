import { createHistory, createScheduledCard, TODAY } from '../../../tests/support/practiceFixtures';
import { getLongestStreak, getStreak, listTenseTotals, listWeakestVerbs } from './statistics';

describe('streaks', () => {
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-02-28', '2027-03-01'];
  const history = createHistory({}, Object.fromEntries(dates.map((date) => [date, {}])));

  test.each([
    ['2027-03-01', 2],
    ['2027-03-02', 2],
    ['2027-03-03', 0],
  ])('the streak on %s is %i', (today, expected) => {
    expect(getStreak(history, today)).toBe(expected);
  });

  test('the longest streak may lie in the past', () => {
    expect(getLongestStreak(history)).toBe(3);
  });
});

describe('accuracy', () => {
  const createCard = (correctCount) =>
    createScheduledCard(TODAY, { answerCount: 10, correctCount });
  const history = createHistory({
    hablar: { present: createCard(10) },
    tener: { present: createCard(6) },
    ser: { preterite: createCard(2) },
  });

  test('is summed per tense, without unpractised tenses', () => {
    const totals = listTenseTotals(history, [{ id: 'present' }, { id: 'future' }]);

    expect(totals).toEqual([
      { tense: { id: 'present' }, answerCount: 20, correctCount: 16, accuracy: 0.8 },
    ]);
  });

  test('ranks weak verbs, without known and unpractised ones', () => {
    const weakestVerbs = listWeakestVerbs(history, ['hablar', 'tener', 'ser', 'ir']);

    expect(weakestVerbs.map(({ verbId }) => verbId)).toEqual(['ser', 'tener']);
  });
});
