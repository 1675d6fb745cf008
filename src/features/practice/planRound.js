import { shuffleItems } from '../../utils/arrays';
import { countRemainingNewCards } from './answerRules';
import { buildQueues } from './cardQueue';
import { listPracticeForms } from './practiceForms';
import { createQuestion } from './questions';

export const ROUND_SIZE = 12;

/**
 * Resolves to the questions of a round on `scope` (see cardQueue.js): due cards, then new ones
 * within the daily limit. `hasExtraPractice` fills the rest with cards that are not due, and with
 * further persons. `loadVerb` is called only for the cards taken, and may resolve to null.
 */
export async function planRound(
  scope,
  { hardVerbIds, hasExtraPractice, hideExamples, loadVerb, getRandom },
) {
  const { persons, tenseIds } = scope.selection;
  const queues = buildQueues(scope, hardVerbIds);
  const questions = [];
  const takenEntries = new Set();

  async function addQuestions(entries, maxCount = ROUND_SIZE) {
    const targetCount = Math.min(ROUND_SIZE, questions.length + maxCount);
    for (const entry of entries) {
      if (questions.length >= targetCount) return;
      const verb = await loadVerb(entry.verbId);
      const forms = (verb ? listPracticeForms(verb, entry.tenseId) : []).filter(
        (form) => persons.includes(form.person) && !questions.some((asked) => asked.form === form),
      );
      if (forms.length === 0) continue;
      takenEntries.add(entry);
      questions.push(
        createQuestion({ verb, forms, card: entry.card, tenseIds, hideExamples }, getRandom),
      );
    }
  }

  await addQuestions(queues.due);
  await addQuestions(queues.unscheduled, countRemainingNewCards(scope));
  if (hasExtraPractice) {
    await addQuestions(queues.extra.filter((entry) => !takenEntries.has(entry)));
    // Each pass adds one more person of every card.
    for (let pass = 1; pass < persons.length; pass += 1) await addQuestions([...takenEntries]);
  }

  const isHard = (question) => hardVerbIds.includes(question.verb.id);
  return shuffleItems(questions, getRandom).sort((first, second) => isHard(second) - isHard(first));
}
