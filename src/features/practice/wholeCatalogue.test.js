import { startContentService } from '../../../tests/support/contentService';
import { installNodeFetch } from '../../../tests/support/nodeFetch';
import { createRandom, getSelection } from '../../../tests/support/practiceFixtures';
import { stripAccents } from '../../utils/text';
import { getSubjectPronoun } from '../conjugation/persons';
import { gradeAnswer } from './grading';
import { listFormTexts } from './practiceForms';
import { buildOptions } from './questions';

let cells;

const describeCell = ({ form }) => `${form.verbId} ${form.tenseId} ${form.person}`;
const listFailures = (isValid) => cells.filter((cell) => !isValid(cell)).map(describeCell);
const getVerdict = (cell, answer) => gradeAnswer({ ...cell, kind: 'typing' }, answer).verdict;

beforeAll(async () => {
  installNodeFetch();
  const service = await startContentService({ catalogueDate: '2999-01-01' });
  const fetchJson = async (path) => (await fetch(service.url + path)).json();
  try {
    const verbs = [];
    for (const { id } of await fetchJson('/catalogue')) verbs.push(await fetchJson(`/verbs/${id}`));
    cells = verbs.flatMap((verb) => verb.forms.map((form) => ({ verb, form })));
  } finally {
    await service.close();
  }
});

test('covers the whole catalogue', () => {
  expect(new Set(cells.map(({ verb }) => verb.id)).size).toBeGreaterThanOrEqual(605);
});

test('every form and alternative is correct, with and without its pronoun', () => {
  const failures = listFailures((cell) => {
    const pronoun = getSubjectPronoun(cell.verb, cell.form) ?? '';
    return listFormTexts(cell.form)
      .flatMap((text) => [text, `${pronoun} ${text}`])
      .every((answer) => getVerdict(cell, answer) === 'correct');
  });

  expect(failures).toEqual([]);
});

test('every form without its accents is almost correct', () => {
  const failures = listFailures((cell) => {
    const answer = stripAccents(cell.form.text);
    return answer === cell.form.text || getVerdict(cell, answer) === 'almost';
  });

  expect(failures).toEqual([]);
});

test('every choice question has four options, of which one is correct', () => {
  const getRandom = createRandom();
  const { tenseIds } = getSelection('a2');

  const failures = listFailures((cell) => {
    const options = buildOptions({ ...cell, tenseIds }, getRandom);
    const correctOptions = options.filter((text) => getVerdict(cell, text) === 'correct');
    return new Set(options).size === 4 && correctOptions.length === 1;
  });

  expect(failures).toEqual([]);
});
