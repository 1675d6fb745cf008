import { indexBy } from '../../utils/arrays';
import { findMark } from '../collections/collectionRules';
import { getVerbRecord } from './practiceRecords';

const MAX_SUGGESTION_COUNT = 3;
const HARD_ERROR_COUNT = 2;
const EASY_CARD_COUNT = 3;
const EASY_STABILITY_DAYS = 14;

function suggestMark(verdicts, { cards }) {
  if (verdicts.filter((verdict) => verdict === 'incorrect').length >= HARD_ERROR_COUNT) {
    return 'hard';
  }
  const schedules = Object.values(cards).flatMap((card) => card.schedule ?? []);
  const isKnown =
    verdicts.every((verdict) => verdict === 'correct') &&
    schedules.length >= EASY_CARD_COUNT &&
    schedules.every((schedule) => schedule.stability >= EASY_STABILITY_DAYS);
  return isKnown ? 'easy' : null;
}

/** Returns `{ verb, mark }` for the verbs of a round that seem to belong in Hard or in Easy. */
export function listSuggestedMoves(results, history, organizerState) {
  const verbs = results.map(({ question }) => question.verb);
  return Object.values(indexBy(verbs, 'id'))
    .map((verb) => {
      const verdicts = results
        .filter(({ question }) => question.verb.id === verb.id)
        .map(({ grade }) => grade.verdict);
      return { verb, mark: suggestMark(verdicts, getVerbRecord(history, verb.id)) };
    })
    .filter(({ verb, mark }) => mark !== null && mark !== findMark(organizerState, verb.id))
    .slice(0, MAX_SUGGESTION_COUNT);
}
