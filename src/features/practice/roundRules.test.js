import { createRandom, createSampleQuestion } from '../../../tests/support/practiceFixtures';
import { addResult, removeListening, summarizeResults } from './roundRules';

const QUESTIONS = ['hablar present yo', 'tener present yo'].map((cell) =>
  createSampleQuestion(cell, 'listening'),
);

function playRound(verdicts) {
  return verdicts.reduce(
    (round, verdict, index) =>
      addResult(round, { question: round.questions[index], grade: { verdict } }, createRandom()),
    { questions: QUESTIONS, results: [] },
  );
}

const listTexts = (questions) => questions.map(({ form }) => form.text);

test.each(['almost', 'incorrect'])('an %s question returns after the others', (verdict) => {
  expect(listTexts(playRound([verdict]).questions)).toEqual(['hablo', 'tengo', 'hablo']);
});

test('a question is asked three times at most', () => {
  const round = playRound(['correct', 'incorrect', 'incorrect', 'incorrect']);

  expect(listTexts(round.questions)).toEqual(['hablo', 'tengo', 'tengo', 'tengo']);
});

test('the summary scores first attempts only', () => {
  const { results } = playRound(['correct', 'incorrect', 'correct']);

  expect(summarizeResults(results)).toEqual({
    answerCount: 2,
    correctCount: 1,
    missedQuestions: [QUESTIONS[1]],
  });
});

test('removeListening leaves typing questions', () => {
  expect(removeListening(playRound([])).questions.map(({ kind }) => kind)).toEqual([
    'typing',
    'typing',
  ]);
});
