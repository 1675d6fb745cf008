import { countRemainingNewCards, isCardDue } from './answerRules';
import { listDefaultPersons } from './practiceForms';
import { getCard } from './practiceRecords';

// A `scope` is what can be practised: `{ history, today, dailyNewLimit, verbIds, selection }`.

// A verb's next tense is introduced this many verbs later, so that a day mixes verbs and tenses.
const TENSE_STRIDE = 2;

function hasSelectedPerson({ history, selection }, verbId, tenseId) {
  const persons =
    history.verbs.get(verbId)?.defectiveTenses[tenseId] ?? listDefaultPersons(tenseId);
  return persons.some((person) => selection.persons.includes(person));
}

/** Returns the cards of `scope` as `{ verbId, tenseId, card, order }`, without loading a verb. */
export function listCardEntries(scope) {
  const entries = [];
  scope.verbIds.forEach((verbId, verbIndex) => {
    scope.selection.tenseIds.forEach((tenseId, tenseIndex) => {
      if (!hasSelectedPerson(scope, verbId, tenseId)) return;
      const card = getCard(scope.history, verbId, tenseId);
      entries.push({ verbId, tenseId, card, order: verbIndex + TENSE_STRIDE * tenseIndex });
    });
  });
  return entries;
}

/** Returns `{ dueCount, hasNewCards, nextDueDate }`; the date is null without a future review. */
export function summarizeQueue(scope) {
  const cards = listCardEntries(scope).map((entry) => entry.card);
  const futureDates = cards
    .filter((card) => card.schedule !== null && !isCardDue(card, scope.today))
    .map((card) => card.schedule.dueDate);
  return {
    dueCount: cards.filter((card) => isCardDue(card, scope.today)).length,
    hasNewCards: countRemainingNewCards(scope) > 0 && cards.some((card) => card.schedule === null),
    nextDueDate: futureDates.reduce((first, date) => (first && first < date ? first : date), null),
  };
}

function sumMissWeights(card) {
  return Object.values(card.missWeights).reduce((total, weight) => total + weight, 0);
}

/**
 * Returns the entries of `scope` in three queues, each with the verbs of `hardVerbIds` first:
 * `due` by date, `unscheduled` in order of introduction, and `extra`, which holds every entry that
 * is not due: missed cards, then scheduled ones, then the least answered.
 */
export function buildQueues(scope, hardVerbIds) {
  const hardIdSet = new Set(hardVerbIds);
  const entries = listCardEntries(scope);
  const buildQueue = (isIncluded, compareCards) =>
    entries
      .filter((entry) => isIncluded(entry.card))
      .sort(
        (first, second) =>
          hardIdSet.has(second.verbId) - hardIdSet.has(first.verbId) ||
          compareCards(first.card, second.card) ||
          first.order - second.order,
      );

  return {
    due: buildQueue(
      (card) => isCardDue(card, scope.today),
      (first, second) => Date.parse(first.schedule.dueDate) - Date.parse(second.schedule.dueDate),
    ),
    unscheduled: buildQueue(
      (card) => card.schedule === null,
      () => 0,
    ),
    extra: buildQueue(
      (card) => !isCardDue(card, scope.today),
      (first, second) =>
        sumMissWeights(second) - sumMissWeights(first) ||
        (first.schedule === null) - (second.schedule === null) ||
        first.answerCount - second.answerCount,
    ),
  };
}
