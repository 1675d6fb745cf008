import { getVerbFile } from './contentFiles.js';

const FREQUENT_RANK_LIMIT = 100;
const REQUIRED_TENSES = ['present', 'preterite'];
const FREQUENT_VERB_TENSES = [
  ...REQUIRED_TENSES,
  'imperfect',
  'future',
  'presentProgressive',
  'presentSubjunctive',
];

function* checkFileName({ id, file }) {
  if (file !== getVerbFile(id)) {
    yield { field: 'infinitive', message: `the file of this verb must be ${getVerbFile(id)}` };
  }
}

function* checkExampleForms({ examples, conjugation }) {
  for (const [index, { tenseId, person, es, formRange }] of examples.entries()) {
    const form = conjugation.forms.find(
      (candidate) => candidate.tenseId === tenseId && candidate.person === person,
    );
    if (!form) {
      yield { field: `examples[${index}].form`, message: `the verb has no ${tenseId} ${person}` };
      continue;
    }

    const [start, end] = formRange;
    const markedText = es.slice(start, end);
    const field = `examples[${index}].es`;
    if (![form.text, ...form.alternatives].includes(markedText.toLowerCase())) {
      const message = `marks "${markedText}", but ${tenseId} ${person} is "${form.text}"`;
      yield { field, message };
    } else if (/\p{L}/u.test(es.charAt(start - 1) + es.charAt(end))) {
      yield { field, message: `marks "${markedText}", which is only part of a word` };
    }
  }
}

function* checkExampleTenses({ rank, examples, conjugation }) {
  const exampleTenses = new Set(examples.map((example) => example.tenseId));
  const requiredTenses = rank <= FREQUENT_RANK_LIMIT ? FREQUENT_VERB_TENSES : REQUIRED_TENSES;
  for (const tenseId of requiredTenses) {
    if (!exampleTenses.has(tenseId) && conjugation.forms.some((form) => form.tenseId === tenseId)) {
      yield { field: 'examples', message: `needs an example in the tense ${tenseId}` };
    }
  }
  if ([...exampleTenses].every((tenseId) => REQUIRED_TENSES.includes(tenseId))) {
    yield { field: 'examples', message: 'needs a tense other than present and preterite' };
  }
}

/** Returns the issues of one verb that has passed the schema and has its `conjugation`. */
export function checkVerb(verb) {
  return [...checkFileName(verb), ...checkExampleForms(verb), ...checkExampleTenses(verb)].map(
    (issue) => ({ file: verb.file, ...issue }),
  );
}
