import { getParadigm } from './paradigm.js';

const estar = getParadigm('estar').rows;
const haber = getParadigm('haber').rows;
const ir = getParadigm('ir').rows;

const goingTo = Object.fromEntries(
  Object.entries(ir.present).map(([person, word]) => [person, `${word} a`]),
);

/**
 * How each tense is built. `source` names the paradigm row or the nonfinite form that gives the
 * main word, and `auxiliaries` holds the rows that can precede it, the usual one first.
 * `pronounPositions` lists where a reflexive pronoun can go, the usual position first.
 */
const STRUCTURES = {
  present: { source: 'present' },
  preterite: { source: 'preterite' },
  imperfect: { source: 'imperfect' },
  future: { source: 'future' },
  conditional: { source: 'conditional' },
  presentSubjunctive: { source: 'presentSubjunctive' },
  imperfectSubjunctive: { source: 'imperfectSubjunctive' },
  futureSubjunctive: { source: 'futureSubjunctive' },
  imperative: { source: 'imperative', pronounPositions: ['attached'] },
  negativeImperative: { source: 'presentSubjunctive', isNegated: true },
  presentProgressive: {
    source: 'gerund',
    auxiliaries: [estar.present],
    pronounPositions: ['before', 'attached'],
  },
  imperfectProgressive: {
    source: 'gerund',
    auxiliaries: [estar.imperfect],
    pronounPositions: ['before', 'attached'],
  },
  nearFuture: {
    source: 'infinitive',
    auxiliaries: [goingTo],
    pronounPositions: ['attached', 'before'],
  },
  presentPerfect: { source: 'participle', auxiliaries: [haber.present] },
  pluperfect: { source: 'participle', auxiliaries: [haber.imperfect] },
  preteritePerfect: { source: 'participle', auxiliaries: [haber.preterite] },
  futurePerfect: { source: 'participle', auxiliaries: [haber.future] },
  conditionalPerfect: { source: 'participle', auxiliaries: [haber.conditional] },
  presentPerfectSubjunctive: { source: 'participle', auxiliaries: [haber.presentSubjunctive] },
  pluperfectSubjunctive: {
    source: 'participle',
    auxiliaries: [haber.imperfectSubjunctive, haber.imperfectSubjunctiveSe],
  },
  futurePerfectSubjunctive: { source: 'participle', auxiliaries: [haber.futureSubjunctive] },
};

export function getTenseStructure(tenseId, person) {
  const {
    source,
    auxiliaries = [],
    pronounPositions = ['before'],
    isNegated = false,
  } = STRUCTURES[tenseId];
  // Only tú and vosotros have commands of their own; the other persons use the subjunctive.
  const usesSubjunctive = source === 'imperative' && person !== 'tu' && person !== 'vosotros';
  return {
    source: usesSubjunctive ? 'presentSubjunctive' : source,
    auxiliaries: auxiliaries.map((row) => row[person]),
    pronounPositions,
    isNegated,
  };
}

export function isSimpleTense(tenseId) {
  return STRUCTURES[tenseId].auxiliaries === undefined;
}
