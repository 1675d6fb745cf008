const PRONOUNS = {
  yo: 'yo',
  tu: 'tú',
  el: 'él',
  nosotros: 'nosotros',
  vosotros: 'vosotros',
  ellos: 'ellos',
};
const PERSON_LABELS = { ...PRONOUNS, el: 'él, ella, usted', ellos: 'ellos, ellas, ustedes' };
const COMMAND_PRONOUNS = { ...PRONOUNS, el: 'usted', ellos: 'ustedes' };

export const THIRD_PERSONS = ['el', 'ellos'];

export function isCommand(tenseId) {
  return tenseId === 'imperative' || tenseId === 'negativeImperative';
}

/** Whether `verb` takes a personal subject; llover and ocurrir do not. */
export function hasPersonalSubject(verb) {
  return verb.kind !== 'impersonal' && verb.kind !== 'thirdPerson';
}

/** Returns the one pronoun that stands for `person`, such as "él", or "usted" in a command. */
export function getPronoun(person, tenseId) {
  return (isCommand(tenseId) ? COMMAND_PRONOUNS : PRONOUNS)[person];
}

/** Returns every pronoun of `person`, such as "él, ella, usted". */
export function getPersonLabel(person, tenseId) {
  return (isCommand(tenseId) ? COMMAND_PRONOUNS : PERSON_LABELS)[person];
}

/** Whether the subject of `verb` is normally a thing or nothing: gustar, ocurrir, llover. */
export function hasInanimateSubject(verb) {
  return verb.kind === 'gustar' || !hasPersonalSubject(verb);
}

/** Returns the pronoun that goes with `form`, or null for an inanimate subject. */
export function getSubjectPronoun(verb, form) {
  const isInanimate = hasInanimateSubject(verb) && THIRD_PERSONS.includes(form.person);
  return isInanimate ? null : getPronoun(form.person, form.tenseId);
}

/** Returns the pronoun that the clip of `form` says, or null when it says none. */
export function getSpokenPronoun(verb, form) {
  return isCommand(form.tenseId) ? null : getSubjectPronoun(verb, form);
}

export function getSpokenText(verb, form) {
  const pronoun = getSpokenPronoun(verb, form);
  return pronoun ? `${pronoun} ${form.text}` : form.text;
}
