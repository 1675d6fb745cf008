export const PERSONS = ['yo', 'tu', 'el', 'nosotros', 'vosotros', 'ellos'];

export const TENSE_IDS = [
  'present',
  'preterite',
  'imperfect',
  'future',
  'presentProgressive',
  'presentPerfect',
  'nearFuture',
  'imperative',
  'presentSubjunctive',
  'conditional',
  'pluperfect',
  'futurePerfect',
  'negativeImperative',
  'imperfectProgressive',
  'conditionalPerfect',
  'imperfectSubjunctive',
  'presentPerfectSubjunctive',
  'pluperfectSubjunctive',
  'preteritePerfect',
  'futureSubjunctive',
  'futurePerfectSubjunctive',
];

export const PERSONS_BY_KIND = {
  impersonal: ['el'],
  thirdPerson: ['el', 'ellos'],
  gustar: PERSONS,
};

export function isCommandTense(tenseId) {
  return tenseId === 'imperative' || tenseId === 'negativeImperative';
}

export function isReflexive(infinitive) {
  return infinitive.endsWith('se');
}

/** Returns `infinitive` without its reflexive pronoun: levantarse → levantar. */
export function getBaseInfinitive(infinitive) {
  return infinitive.replace(/se$/, '');
}
