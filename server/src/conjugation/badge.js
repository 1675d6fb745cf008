import { SPELLING, UNIQUE_FORMS, classifyChange } from './classifyChange.js';

const MAX_CHANGE_TYPE_TOKENS = 2;

/** Lists the words of a paradigm, starting with those that show a verb's pattern best. */
function listWords(paradigm, regularParadigm) {
  const readCell = (source, person) => ({
    source,
    word: paradigm.rows[source][person],
    regularWord: regularParadigm.rows[source][person],
  });
  const readNonfinite = (source) => ({
    source,
    word: paradigm[source],
    regularWord: regularParadigm[source],
  });
  return [
    readCell('present', 'el'),
    readCell('present', 'yo'),
    readCell('preterite', 'el'),
    readCell('future', 'el'),
    readNonfinite('participle'),
    readNonfinite('gerund'),
    readCell('imperative', 'tu'),
    readCell('presentSubjunctive', 'el'),
    readCell('imperfect', 'el'),
  ].filter(({ word }) => word !== undefined);
}

/** Returns a verb's `irregularity` and `changeType`. Spelling changes count as regular. */
export function getBadge(paradigm, regularParadigm) {
  const changes = new Set(
    listWords(paradigm, regularParadigm).map((word) => classifyChange(word, paradigm)),
  );
  const patterns = [...changes].filter(
    (change) => ![null, SPELLING, UNIQUE_FORMS].includes(change),
  );
  const hasUniqueForms = changes.has(UNIQUE_FORMS);
  if (patterns.length === 0 && !hasUniqueForms)
    return { irregularity: 'regular', changeType: null };

  const tokens = hasUniqueForms ? [...patterns, UNIQUE_FORMS] : patterns;
  return {
    irregularity: patterns.length === 1 && !hasUniqueForms ? 'oneException' : 'irregular',
    changeType: tokens.slice(0, MAX_CHANGE_TYPE_TOKENS).join(', '),
  };
}
