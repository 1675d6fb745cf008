import { PERSONS } from '../../services/contentSchemas';
import { hasInanimateSubject, isCommand, THIRD_PERSONS } from '../conjugation/persons';

const COMMAND_PERSONS = PERSONS.filter((person) => person !== 'yo');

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
