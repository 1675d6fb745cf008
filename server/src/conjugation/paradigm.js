import { Conjugator } from '@jirimracek/conjugate-esp';
import { detachPronoun } from './clitics.js';
import { PERSONS, getBaseInfinitive, isReflexive } from './grammar.js';

const ABSENT_CELL = '-';

// The library lists a rare homonym of these verbs first (apostar, "to station": aposto).
const MODEL_BY_INFINITIVE = { apostar: 'contar' };

// conjugateSync calls getVerbListSync, which sorts 12,000 verbs: 3 s for the whole catalogue.
class CachingConjugator extends Conjugator {
  #verbList;

  getVerbListSync() {
    this.#verbList ??= super.getVerbListSync();
    return this.#verbList;
  }
}

const conjugator = new CachingConjugator();

export function isKnownVerb(infinitive) {
  return conjugator.getVerbListSync().includes(infinitive);
}

function lookUpTables(infinitive) {
  const results = conjugator.conjugateSync(infinitive, 'castellano');
  if (typeof results === 'string') {
    throw new Error(`Cannot conjugate "${infinitive}": ${results}`);
  }
  const model = MODEL_BY_INFINITIVE[infinitive] ?? results[0].info.model;
  return results.filter(({ info }) => info.model === model).map((result) => result.conjugation);
}

/** Maps each person to the last word of its cell, which drops a reflexive pronoun. */
function readRow(cells) {
  const row = {};
  PERSONS.forEach((person, index) => {
    const cell = cells[index];
    if (cell !== ABSENT_CELL) row[person] = cell.slice(cell.lastIndexOf(' ') + 1);
  });
  return row;
}

function readParticiples(tables) {
  // After a slash comes a regional spelling: descrito/descripto.
  const participles = tables.map((table) => table.Impersonal.Participio.split('/')[0]);
  return [...new Set(participles)].filter((participle) => participle !== ABSENT_CELL);
}

function readCommands(table, infinitive) {
  const { tu } = readRow(table.Imperativo.Afirmativo);
  if (!tu) return {};
  return {
    tu: isReflexive(infinitive) ? detachPronoun(tu, 'te') : tu,
    vosotros: getBaseInfinitive(infinitive).replace(/r$/, 'd'),
  };
}

/**
 * Returns the single words, without pronouns, from which every tense of `infinitive` is built.
 * Each row maps a person to a word, and lacks the persons that a defective verb lacks.
 */
export function getParadigm(infinitive) {
  const tables = lookUpTables(infinitive);
  const [table] = tables;
  const { Indicativo, Subjuntivo, Impersonal } = table;
  const [participle, ...participleAlternatives] = readParticiples(tables);
  return {
    infinitive: getBaseInfinitive(infinitive),
    gerund: isReflexive(infinitive)
      ? detachPronoun(Impersonal.Gerundio, 'se')
      : Impersonal.Gerundio,
    participle,
    participleAlternatives,
    rows: {
      present: readRow(Indicativo.Presente),
      preterite: readRow(Indicativo.PreteritoIndefinido),
      imperfect: readRow(Indicativo.PreteritoImperfecto),
      future: readRow(Indicativo.FuturoImperfecto),
      conditional: readRow(Indicativo.CondicionalSimple),
      presentSubjunctive: readRow(Subjuntivo.Presente),
      imperfectSubjunctive: readRow(Subjuntivo.PreteritoImperfectoRa),
      imperfectSubjunctiveSe: readRow(Subjuntivo.PreteritoImperfectoSe),
      futureSubjunctive: readRow(Subjuntivo.FuturoImperfecto),
      imperative: readCommands(table, infinitive),
    },
  };
}
