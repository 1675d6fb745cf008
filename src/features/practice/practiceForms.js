import { PERSONS } from '../../services/contentSchemas';
import { getPronoun, hasPersonalSubject, isCommand } from '../conjugation/persons';

const THIRD_PERSONS = ['el', 'ellos'];
const COMMAND_PERSONS = PERSONS.filter((person) => person !== 'yo');

/** Whether the subject of `verb` is normally a thing or nothing: gustar, ocurrir, llover. */
export function hasInanimateSubject(verb) {
  return verb.kind === 'gustar' || !hasPersonalSubject(verb);
}

/** Returns the pronoun that practice shows with `form`, or null for an inanimate subject. */
export function getSubjectPronoun(verb, form) {
  const isInanimate = hasInanimateSubject(verb) && THIRD_PERSONS.includes(form.person);
  return isInanimate ? null : getPronoun(form.person, form.tenseId);
}

export function listFormTexts(form) {
  return [form.text, ...form.alternatives];
}

/** Returns the forms of a tense that practice asks for. It omits forms such as "yo duelo". */
export function listPracticeForms(verb, tenseId) {
  const persons = hasInanimateSubject(verb) ? THIRD_PERSONS : PERSONS;
  return verb.forms.filter((form) => form.tenseId === tenseId && persons.includes(form.person));
}

/** Returns the persons that a tense has in a verb that is not defective. */
export function listDefaultPersons(tenseId) {
  return isCommand(tenseId) ? COMMAND_PERSONS : PERSONS;
}

/** Returns the practised persons of each of `tenseIds` in which `verb` lacks a default person. */
export function findDefectiveTenses(verb, tenseIds) {
  const entries = tenseIds.map((tenseId) => [
    tenseId,
    listPracticeForms(verb, tenseId).map((form) => form.person),
  ]);
  return Object.fromEntries(
    entries.filter(([tenseId, persons]) => persons.length < listDefaultPersons(tenseId).length),
  );
}
