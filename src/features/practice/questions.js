import { shuffleItems } from '../../utils/arrays';
import { listFormTexts } from './practiceForms';

const OPTION_COUNT = 4;
const SAME_TENSE_DISTRACTOR_COUNT = 2;
const MISSED_PERSON_FACTOR = 5;
const EXAMPLE_PERSON_BONUS = 2;

function pickWeighted(items, getWeight, getRandom) {
  const slots = items.flatMap((item) => Array(getWeight(item)).fill(item));
  return slots[Math.floor(getRandom() * slots.length)];
}

/**
 * Returns four texts in random order, of which exactly one is correct for `form`. Distractors are
 * the regularised form, other persons of the tense and this person in other `tenseIds`.
 */
export function buildOptions({ verb, form, tenseIds }, getRandom) {
  const correctTexts = listFormTexts(form);
  const listTexts = (isCandidate) =>
    shuffleItems(verb.forms.filter(isCandidate), getRandom).map((other) => other.text);
  const sameTenseTexts = listTexts((other) => other.tenseId === form.tenseId && other !== form);

  const candidates = [
    form.regularText,
    ...sameTenseTexts.slice(0, SAME_TENSE_DISTRACTOR_COUNT),
    ...listTexts((other) => other.person === form.person && tenseIds.includes(other.tenseId)),
    ...sameTenseTexts,
  ];
  const options = new Set([form.text]);
  // A verb with one person, under a preset with one tense, needs the rest of its table.
  for (const text of candidates.concat(verb.forms.map((other) => other.text))) {
    if (text !== null && !correctTexts.includes(text)) options.add(text);
    if (options.size === OPTION_COUNT) break;
  }
  return shuffleItems([...options], getRandom);
}

/** Returns the text of `example` before and after its verb form. */
export function splitAtGap({ es, formRange: [start, end] }) {
  return [es.slice(0, start), es.slice(end)];
}

/** Returns an example that spells `form` as the table does, and only once. */
export function findGapExample(verb, form) {
  return verb.examples.find((example) => {
    if (example.tenseId !== form.tenseId || example.person !== form.person) return false;
    const otherWords = splitAtGap(example)
      .join(' ')
      .toLowerCase()
      .split(/[^a-záéíóúüñ]+/);
    return (
      example.es.slice(...example.formRange).toLowerCase() === form.text &&
      !otherWords.includes(form.text.split(' ').at(-1))
    );
  });
}

function pickKind({ form, card, example }, getRandom) {
  if (card.correctCount === 0) return 'choice';
  const weights = { typing: 2, listening: form.audioUri ? 1 : 0, gap: example ? 6 : 0 };
  return pickWeighted(Object.keys(weights), (kind) => weights[kind], getRandom);
}

/**
 * Returns a question about one of `forms`, which share the tense of `card`: `{ verb, form, kind,
 * options, example, attemptCount }`. `kind` is "choice", "typing", "gap" or "listening".
 */
export function createQuestion({ verb, forms, card, tenseIds, hideExamples }, getRandom) {
  const findExample = (form) => (hideExamples ? undefined : findGapExample(verb, form));
  const getPersonWeight = (form) =>
    1 +
    MISSED_PERSON_FACTOR * (card.missWeights[form.person] ?? 0) +
    (findExample(form) ? EXAMPLE_PERSON_BONUS : 0);

  const form = pickWeighted(forms, getPersonWeight, getRandom);
  const example = findExample(form);
  const kind = pickKind({ form, card, example }, getRandom);
  return {
    verb,
    form,
    kind,
    options: kind === 'choice' ? buildOptions({ verb, form, tenseIds }, getRandom) : null,
    example: kind === 'gap' ? example : null,
    attemptCount: 0,
  };
}
