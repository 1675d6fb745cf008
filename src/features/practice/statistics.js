import { addDays } from './localDates';
import { getVerbRecord } from './practiceRecords';

const WEAK_VERB_COUNT = 5;
const WEAK_ACCURACY = 0.85;

/** Returns `{ answerCount, correctCount, accuracy }` over cards or days; `accuracy` is 0 to 1. */
export function sumTotals(totalsList) {
  const answerCount = totalsList.reduce((sum, totals) => sum + totals.answerCount, 0);
  const correctCount = totalsList.reduce((sum, totals) => sum + totals.correctCount, 0);
  return { answerCount, correctCount, accuracy: correctCount / Math.max(1, answerCount) };
}

function countDaysEndingOn(days, lastDate) {
  let dayCount = 0;
  while (days.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/**
 * Returns the number of consecutive active days. A streak lasts until `today` is over, and after a
 * flight west it can end on the next date.
 */
export function getStreak({ days }, today) {
  const lastDate = [addDays(today, 1), today, addDays(today, -1)].find((date) => days.has(date));
  return lastDate ? countDaysEndingOn(days, lastDate) : 0;
}

export function getLongestStreak({ days }) {
  const lastDates = [...days.keys()].filter((date) => !days.has(addDays(date, 1)));
  return Math.max(0, ...lastDates.map((date) => countDaysEndingOn(days, date)));
}

/** Returns `{ tense, ...totals }` for each of `tenses` that has an answer. */
export function listTenseTotals(history, tenses) {
  const records = [...history.verbs.values()];
  return tenses
    .map((tense) => ({
      tense,
      ...sumTotals(records.flatMap((record) => record.cards[tense.id] ?? [])),
    }))
    .filter((totals) => totals.answerCount > 0);
}

/** Returns `{ verbId, ...totals }` for the least accurate of `verbIds`, the weakest first. */
export function listWeakestVerbs(history, verbIds) {
  return verbIds
    .map((verbId) => ({
      verbId,
      ...sumTotals(Object.values(getVerbRecord(history, verbId).cards)),
    }))
    .filter((totals) => totals.answerCount > 0 && totals.accuracy < WEAK_ACCURACY)
    .sort((first, second) => first.accuracy - second.accuracy)
    .slice(0, WEAK_VERB_COUNT);
}
