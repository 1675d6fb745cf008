import { createPracticeRecords } from '../support/sampleRecords.js';
import * as steps from './steps.js';

// The lowest value picks a typing question; the highest a gap, or without examples listening.
const fixRandom = (value) => (app) =>
  app.page.evaluate((fixedValue) => {
    Math.random = () => fixedValue;
  }, value);

const startRound = [steps.tapButton('home.start'), steps.tapButton('items.practise')];
const answerChoice = (text) => [steps.tapControl(text), steps.waitForButton('practice.continue')];
const answerTyping = (text) => [
  steps.fillField('practice.answer', text),
  steps.tapButton('practice.check'),
  steps.waitForButton('practice.continue'),
];
const openProgress = (captionKey, values) => (app) =>
  app.page.getByRole('button', { name: app.t(captionKey, values) }).click();
const openProgressWithStreak = openProgress('progress.streak', { count: 4 });

/** Returns the settings under which a round on Home's verb has exactly one question. */
function selectForm(homeVerbId, tenseId, person) {
  return { homeVerbId, homePresetId: 'custom', customTenseIds: [tenseId], customPersons: [person] };
}

const TENGO = selectForm('tener', 'present', 'yo');
const LONGEST_FORM = selectForm('arrepentirse', 'pluperfectSubjunctive', 'nosotros');
const WITH_HISTORY = { records: createPracticeRecords(), prepare: steps.setClockToCatalogueDate };

export const PRACTICE_SCENES = {
  'home-practice-due': {
    ...WITH_HISTORY,
    steps: [steps.waitForMessage('progress.streak', { count: 4 })],
  },
  'practice-choice': { settings: TENGO, steps: [startRound, steps.waitForControl('tengo')] },
  'practice-choice-correct': { settings: TENGO, steps: [startRound, answerChoice('tengo')] },
  'practice-choice-incorrect': { settings: TENGO, steps: [startRound, answerChoice('teno')] },
  'practice-long-content': {
    settings: LONGEST_FORM,
    steps: [startRound, answerChoice('nos hubiéramos arrepentido')],
  },
  'practice-typing': {
    ...WITH_HISTORY,
    settings: TENGO,
    steps: [fixRandom(0), startRound, steps.waitForMessage('practice.instructions.typing')],
  },
  'practice-typing-almost': {
    ...WITH_HISTORY,
    settings: selectForm('tener', 'future', 'yo'),
    steps: [fixRandom(0), startRound, answerTyping('tendre')],
  },
  'practice-gap': {
    ...WITH_HISTORY,
    settings: TENGO,
    steps: [fixRandom(0.99), startRound, steps.waitForMessage('practice.instructions.gap')],
  },
  'practice-listening': {
    ...WITH_HISTORY,
    settings: { ...TENGO, hideExamples: true },
    steps: [fixRandom(0.99), startRound, steps.waitForButton('practice.cannotListen')],
  },
  'practice-finished': {
    settings: TENGO,
    steps: [
      startRound,
      answerChoice('tengo'),
      steps.tapButton('practice.continue'),
      steps.waitForMessage('practice.finishedTitle'),
    ],
  },
  'practice-stopped': {
    settings: TENGO,
    steps: [
      startRound,
      answerChoice('teno'),
      steps.tapButton('practice.stop'),
      steps.waitForMessage('practice.stoppedTitle'),
    ],
  },
  'practice-nothing-due': {
    ...WITH_HISTORY,
    settings: selectForm('tener', 'imperfect', 'yo'),
    steps: [steps.tapButton('items.practise'), steps.waitForButton('practice.practiseAnyway')],
  },
  'practice-no-forms': {
    settings: selectForm('llover', 'present', 'yo'),
    steps: [startRound, steps.waitForMessage('practice.noFormsMessage')],
  },
  progress: { ...WITH_HISTORY, steps: [openProgressWithStreak] },
  'progress-end': {
    ...WITH_HISTORY,
    steps: [openProgressWithStreak, steps.scrollToButton('progress.practiseWeakest')],
  },
  'progress-empty': {
    steps: [openProgress('progress.title'), steps.waitForMessage('progress.emptyTitle')],
  },
};
