import { getBadge } from './badge.js';
import { buildForm } from './buildForm.js';
import { attachPronoun } from './clitics.js';
import { PERSONS, PERSONS_BY_KIND, TENSE_IDS, isCommandTense, isReflexive } from './grammar.js';
import { getParadigm } from './paradigm.js';
import { getRegularParadigm } from './regularParadigm.js';

function listPersons(tenseId, kind, paradigm) {
  if (!isCommandTense(tenseId)) return PERSONS_BY_KIND[kind] ?? PERSONS;

  const hasCommands = !kind && 'tu' in paradigm.rows.imperative;
  return hasCommands ? PERSONS.filter((person) => person !== 'yo') : [];
}

/**
 * Returns a verb's nonfinite forms, badge and table, with `forms` in tense order and then person
 * order. Throws if `infinitive` is unknown.
 */
export function conjugateVerb({ infinitive, kind = null, omitTenses = [] }) {
  const paradigm = getParadigm(infinitive);
  const regularParadigm = getRegularParadigm(paradigm.infinitive);
  const verb = { infinitive, paradigm, regularParadigm };

  const forms = TENSE_IDS.filter((tenseId) => !omitTenses.includes(tenseId)).flatMap((tenseId) =>
    listPersons(tenseId, kind, paradigm)
      .map((person) => buildForm(verb, tenseId, person))
      .filter((form) => form !== null),
  );

  return {
    gerund: isReflexive(infinitive) ? attachPronoun(paradigm.gerund, 'se') : paradigm.gerund,
    participle: paradigm.participle,
    participleAlternatives: paradigm.participleAlternatives,
    ...getBadge(paradigm, regularParadigm),
    forms,
  };
}
