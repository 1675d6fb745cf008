import {
  createRandom,
  createSampleQuestion,
  createScheduledCard,
  getPlayableVerb,
  TODAY,
} from '../../../tests/support/practiceFixtures';
import { listPracticeForms } from './practiceForms';
import { EMPTY_CARD } from './practiceRecords';
import { buildOptions, createQuestion, findGapExample } from './questions';

function sampleQuestions({ verb = getPlayableVerb('hablar'), ...changes } = {}) {
  const getRandom = createRandom();
  const request = {
    verb,
    forms: listPracticeForms(verb, 'present'),
    card: createScheduledCard(TODAY),
    tenseIds: ['present', 'preterite'],
    ...changes,
  };
  return Array.from({ length: 200 }, () => createQuestion(request, getRandom));
}

const listKinds = (questions) => [...new Set(questions.map(({ kind }) => kind))].sort();

test('new material is asked by choice', () => {
  expect(listKinds(sampleQuestions({ card: EMPTY_CARD }))).toEqual(['choice']);
});

test('material that was answered correctly is typed', () => {
  expect(listKinds(sampleQuestions())).toEqual(['gap', 'listening', 'typing']);
});

test('a form without audio gets no listening question', () => {
  const verb = getPlayableVerb('hablar');
  const forms = listPracticeForms(verb, 'present').map((form) => ({ ...form, audioUri: null }));

  expect(listKinds(sampleQuestions({ forms }))).toEqual(['gap', 'typing']);
});

test('hidden examples give no gap question', () => {
  expect(listKinds(sampleQuestions({ hideExamples: true }))).toEqual(['listening', 'typing']);
});

test('a gustar-type verb is asked in the third persons only', () => {
  const questions = sampleQuestions({ verb: getPlayableVerb('gustar') });

  expect(new Set(questions.map(({ form }) => form.person))).toEqual(new Set(['el', 'ellos']));
});

test('a missed person is asked more often than all others together', () => {
  const card = createScheduledCard(TODAY, { missWeights: { vosotros: 2 } });

  const questions = sampleQuestions({ card });

  const missedCount = questions.filter(({ form }) => form.person === 'vosotros').length;
  expect(missedCount).toBeGreaterThan(questions.length / 2);
});

test('the options of an irregular form include its regularised form', () => {
  const question = createSampleQuestion('tener present yo');

  const options = buildOptions({ ...question, tenseIds: ['present'] }, createRandom());

  expect(options).toEqual(expect.arrayContaining(['tengo', 'teno']));
});

test.each([
  ['Hablo poco.', true],
  ['Hablo y hablo sin parar.', false],
])('"%s" is usable as a gap: %s', (es, isUsable) => {
  const { verb, form } = createSampleQuestion('hablar present yo');
  const example = { es, tenseId: 'present', person: 'yo', formRange: [0, 5] };

  expect(findGapExample({ ...verb, examples: [example] }, form) === example).toBe(isUsable);
});
