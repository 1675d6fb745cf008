import { isCommandTense } from '../conjugation/grammar.js';

export const SUBJECT_PRONOUNS = {
  yo: 'yo',
  tu: 'tú',
  el: 'él',
  nosotros: 'nosotros',
  vosotros: 'vosotros',
  ellos: 'ellos',
};

const THIRD_PERSONS = ['el', 'ellos'];

/** Returns a form as it is recited: "yo hablo", but "habla" as a command, "llueve" and "gusta". */
export function getSpokenText({ tenseId, person, text }, kind = null) {
  const hasThingSubject = kind !== null && THIRD_PERSONS.includes(person);
  const hasPronoun = !isCommandTense(tenseId) && !hasThingSubject;
  return hasPronoun ? `${SUBJECT_PRONOUNS[person]} ${text}` : text;
}
