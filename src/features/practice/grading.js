import { normalizeText, removeTilde, stripAccents } from '../../utils/text';
import {
  getPersonLabel,
  hasInanimateSubject,
  hasPersonalSubject,
  isCommand,
} from '../conjugation/persons';
import { listFormTexts } from './practiceForms';

const FEMININE_PRONOUNS = { nosotros: ['nosotras'], vosotros: ['vosotras'] };
const INDIRECT_OBJECT_PRONOUNS = ['me', 'te', 'le', 'nos', 'os', 'les'];
const SUBJECT_PRONOUN_PATTERN = /^(yo|t[uú]|[eé]l|ellas?|ellos|usted(es)?|[nv]osotr[oa]s) /;
const REFLEXIVE_PRONOUN_PATTERN = /^(no )?(me|te|se|nos|os) /;

/** Phone keyboards turn a doubled space into a full stop, so outer punctuation is ignored too. */
export function normalizeAnswer(text) {
  return normalizeText(text.toLowerCase()).replace(/^[¡¿ ]+|[.!? ]+$/g, '');
}

// The tilde is on the accent keys too, so a missing one is the same kind of error.
function stripDiacritics(text) {
  return removeTilde(stripAccents(text));
}

/** Maps spellings that sound alike in Peninsular Spanish to one key: tuvo, tubo. */
function getSoundKey(text) {
  return text
    .replace(/ch/g, 'č')
    .replace(/h/g, '')
    .replace(/v/g, 'b')
    .replace(/ll/g, 'y')
    .replace(/g(?=[eéií])/g, 'j')
    .replace(/c(?=[eéií])/g, 'z');
}

function listOptionalPronouns(verb, { person, tenseId }) {
  const subjects = hasPersonalSubject(verb) ? getPersonLabel(person, tenseId).split(', ') : [];
  const objects = hasInanimateSubject(verb) ? INDIRECT_OBJECT_PRONOUNS : [];
  return [...subjects, ...(FEMININE_PRONOUNS[person] ?? []), ...objects];
}

function listAcceptedTexts(verb, form) {
  const pronouns = listOptionalPronouns(verb, form);
  return listFormTexts(form).flatMap((text) => [
    text,
    ...pronouns.map((pronoun) => `${pronoun} ${text}`),
    ...(isCommand(form.tenseId) ? pronouns.map((pronoun) => `${text} ${pronoun}`) : []),
  ]);
}

/** One text can fill several cells (hablaba), so the cell nearest to `form` is preferred. */
function findOtherForm(verb, form, text) {
  if (listFormTexts(form).includes(text)) return null;
  const matches = verb.forms.filter((candidate) => listFormTexts(candidate).includes(text));
  const nearest =
    matches.find((match) => match.tenseId === form.tenseId) ??
    matches.find((match) => match.person === form.person) ??
    matches[0];
  return nearest ? { text, tenseId: nearest.tenseId, person: nearest.person } : null;
}

function classifyError(form, text) {
  if (listFormTexts(form).includes(text)) return 'subjectPronoun';
  if (text === form.regularText) return 'regularized';
  if (text === form.text.replace(REFLEXIVE_PRONOUN_PATTERN, '$1')) return 'reflexivePronoun';
  return null;
}

/**
 * Grades `answer` as `{ verdict, reason, otherForm }`. `verdict` is "correct", "almost" or
 * "incorrect", `reason` names a recognised error or is null, and `otherForm` is the `{ text,
 * tenseId, person }` of the form that `answer` spells instead, or null.
 */
export function gradeAnswer({ verb, form, kind }, answer) {
  const text = normalizeAnswer(answer);
  const acceptedTexts = listAcceptedTexts(verb, form);
  if (acceptedTexts.includes(text)) return { verdict: 'correct', reason: null, otherForm: null };

  const matchesBy = (getKey) => acceptedTexts.map(getKey).includes(getKey(text));
  if (kind === 'listening' && matchesBy(getSoundKey)) {
    return { verdict: 'correct', reason: 'homophone', otherForm: null };
  }

  const bareText = text.replace(SUBJECT_PRONOUN_PATTERN, '');
  const otherForm = findOtherForm(verb, form, bareText);
  const getLenientKey = (value) =>
    stripDiacritics(kind === 'listening' ? getSoundKey(value) : value);
  if (kind !== 'choice' && matchesBy(getLenientKey)) {
    return { verdict: 'almost', reason: null, otherForm };
  }
  return { verdict: 'incorrect', reason: classifyError(form, bareText), otherForm };
}
