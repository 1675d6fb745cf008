import { shuffleItems } from '../../utils/arrays';

// A round is `{ questions, results }`. `results[index]` is `{ question, answer, grade }` for
// `questions[index]`, so the first question without a result is the next one.

const MAX_ATTEMPT_COUNT = 3;

/** Returns `round` with `result` recorded, and a missed question appended for another attempt. */
export function addResult({ questions, results }, result, getRandom) {
  const { question, grade } = result;
  const attemptCount = question.attemptCount + 1;
  const shouldRepeat = grade.verdict !== 'correct' && attemptCount < MAX_ATTEMPT_COUNT;
  const options = question.options && shuffleItems(question.options, getRandom);
  return {
    questions: shouldRepeat ? [...questions, { ...question, options, attemptCount }] : questions,
    results: [...results, result],
  };
}

/** Returns `round` with each listening question turned into a typing question. */
export function removeListening(round) {
  const questions = round.questions.map((question) =>
    question.kind === 'listening' ? { ...question, kind: 'typing' } : question,
  );
  return { ...round, questions };
}

/** Returns the score of the first attempts, and the questions that were missed in them. */
export function summarizeResults(results) {
  const firstResults = results.filter(({ question }) => question.attemptCount === 0);
  const missedQuestions = firstResults
    .filter(({ grade }) => grade.verdict !== 'correct')
    .map(({ question }) => question);
  return {
    answerCount: firstResults.length,
    correctCount: firstResults.length - missedQuestions.length,
    missedQuestions,
  };
}
