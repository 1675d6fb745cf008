import { findStressIndex, spellWithStress } from './stress.js';

export const REFLEXIVE_PRONOUNS = {
  yo: 'me',
  tu: 'te',
  el: 'se',
  nosotros: 'nos',
  vosotros: 'os',
  ellos: 'se',
};

/** Appends `pronoun` to `word` and keeps its stress: seca + te → sécate, mantén + te → mantente. */
export function attachPronoun(word, pronoun) {
  // Commands drop their last consonant before these two pronouns: sentémonos, sentaos.
  const isShortened =
    (pronoun === 'nos' && word.endsWith('mos')) || (pronoun === 'os' && word.endsWith('d'));
  const host = isShortened ? word.slice(0, -1) : word;
  return spellWithStress(host + pronoun, findStressIndex(word));
}

/** Removes a final `pronoun` from `word` and keeps its stress: mantente → mantén. */
export function detachPronoun(word, pronoun) {
  return spellWithStress(word.slice(0, -pronoun.length), findStressIndex(word));
}
