import { UNIQUE_FORMS, classifyChange } from './classifyChange.js';
import { REFLEXIVE_PRONOUNS, attachPronoun } from './clitics.js';
import { isReflexive } from './grammar.js';
import { findIrregularRanges } from './irregularRanges.js';
import { getTenseStructure } from './tenseStructures.js';

// Cells that no rule gives. Each list holds every standard text, the usual one first.
const SPECIAL_CELLS = {
  haber: { present: { el: ['ha', 'hay'] } },
  ir: { imperative: { nosotros: ['vamos', 'vayamos'] } },
  irse: { imperative: { nosotros: ['vámonos', 'vayámonos'], vosotros: ['idos', 'iros'] } },
};

const REGULAR_CELL = { irregularRanges: [], regularText: null, change: null };

function getWord(paradigm, source, person) {
  return source in paradigm.rows ? paradigm.rows[source][person] : paradigm[source];
}

function getAlternativeWords(paradigm, source, person) {
  if (source === 'participle') return paradigm.participleAlternatives;
  if (source === 'imperfectSubjunctive') return [paradigm.rows.imperfectSubjunctiveSe[person]];
  return [];
}

/** Returns every text for `words` in a tense's structure, the usual one first. */
function composeTexts(words, { auxiliaries, pronounPositions, isNegated }, pronoun) {
  const negation = isNegated ? 'no ' : '';
  const prefixes = auxiliaries.length > 0 ? auxiliaries.map((text) => `${text} `) : [''];
  const texts = [];
  for (const word of words) {
    for (const prefix of prefixes) {
      if (!pronoun) {
        texts.push(negation + prefix + word);
        continue;
      }
      for (const position of pronounPositions) {
        texts.push(
          position === 'attached'
            ? prefix + attachPronoun(word, pronoun)
            : `${negation}${pronoun} ${prefix}${word}`,
        );
      }
    }
  }
  return texts;
}

function describeIrregularity({ text, regularText, word, regularWord, source }, paradigm) {
  // Equal words mean that the text comes from SPECIAL_CELLS: idos.
  const change = classifyChange({ word, regularWord, source }, paradigm) ?? UNIQUE_FORMS;
  const wordStart = text.lastIndexOf(' ') + 1;
  const comparedWords =
    change === UNIQUE_FORMS
      ? { word: text.slice(wordStart), regularWord: regularText.slice(wordStart) }
      : { word, regularWord };
  const ranges = findIrregularRanges({ ...comparedWords, change }, paradigm.infinitive);
  return {
    irregularRanges: ranges.map(([start, end]) => [wordStart + start, wordStart + end]),
    regularText,
    change,
  };
}

/** Returns one cell of a verb's table, or null if the verb lacks the word for it. */
export function buildForm({ infinitive, paradigm, regularParadigm }, tenseId, person) {
  const structure = getTenseStructure(tenseId, person);
  const { source } = structure;
  const word = getWord(paradigm, source, person);
  if (word === undefined) return null;

  const pronoun = isReflexive(infinitive) ? REFLEXIVE_PRONOUNS[person] : null;
  const texts =
    SPECIAL_CELLS[infinitive]?.[tenseId]?.[person] ??
    composeTexts([word, ...getAlternativeWords(paradigm, source, person)], structure, pronoun);
  const [text, ...alternatives] = texts;

  const regularWord = getWord(regularParadigm, source, person);
  const [regularText] = composeTexts([regularWord], structure, pronoun);
  const irregularity = texts.includes(regularText)
    ? REGULAR_CELL
    : describeIrregularity({ text, regularText, word, regularWord, source }, paradigm);

  return { tenseId, person, text, alternatives, ...irregularity };
}
