import { isCommandTense } from '../conjugation/grammar.js';

const SUBJECT_PRONOUNS = {
  yo: 'yo',
  tu: 'tú',
  el: 'él',
  nosotros: 'nosotros',
  vosotros: 'vosotros',
  ellos: 'ellos',
};

const KINDS_WITHOUT_PRONOUN = ['impersonal', 'thirdPerson'];

/** Returns a form as it is recited: "yo hablo", but "habla" as a command and "llueve". */
export function getSpokenText({ tenseId, person, text }, kind = null) {
  const hasPronoun = !isCommandTense(tenseId) && !KINDS_WITHOUT_PRONOUN.includes(kind);
  return hasPronoun ? `${SUBJECT_PRONOUNS[person]} ${text}` : text;
}
