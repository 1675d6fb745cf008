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

const QUEUE_RULES = {
  due: {
    isIncluded: isCardDue,
    compareCards: ({ schedule: first }, { schedule: second }) =>
      (first.dueDate > second.dueDate) - (first.dueDate < second.dueDate),
  },
  unscheduled: { isIncluded: (card) => card.schedule === null, compareCards: () => 0 },
  extra: {
    isIncluded: (card, today) => !isCardDue(card, today),
    compareCards: (first, second) =>
      sumMissWeights(second) - sumMissWeights(first) ||
      (first.schedule === null) - (second.schedule === null) ||
      first.answerCount - second.answerCount,
  },
};

/** Returns the `entries` of the queue `queueName` in order, with the verbs of `hardIdSet` first. */
export function buildQueue(queueName, { entries, today, hardIdSet }) {
  const { isIncluded, compareCards } = QUEUE_RULES[queueName];
  return entries
    .filter((entry) => isIncluded(entry.card, today))
    .sort(
      (first, second) =>
        hardIdSet.has(second.verbId) - hardIdSet.has(first.verbId) ||
        compareCards(first.card, second.card) ||
        first.order - second.order,
    );
}
