import { shuffleItems } from '../../utils/arrays';
import { countRemainingNewCards } from './answerRules';
import { buildQueue, listCardEntries } from './cardQueue';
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
  const hardIdSet = new Set(hardVerbIds);
  const queueSource = { entries: listCardEntries(scope), today: scope.today, hardIdSet };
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

  const hasCapacity = () => questions.length < ROUND_SIZE;
  await addQuestions(buildQueue('due', queueSource));
  if (hasCapacity()) {
    await addQuestions(buildQueue('unscheduled', queueSource), countRemainingNewCards(scope));
  }
  if (hasCapacity() && hasExtraPractice) {
    const extraEntries = buildQueue('extra', queueSource);
    await addQuestions(extraEntries.filter((entry) => !takenEntries.has(entry)));
    // Each pass adds one more person of every card.
    for (let pass = 1; pass < persons.length; pass += 1) await addQuestions([...takenEntries]);
  }

  const isHard = (question) => hardIdSet.has(question.verb.id);
  return shuffleItems(questions, getRandom).sort((first, second) => isHard(second) - isHard(first));
}
