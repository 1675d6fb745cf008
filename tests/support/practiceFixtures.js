import { resolveSelection } from '../../src/features/conjugation/presets';
import { EMPTY_CARD } from '../../src/features/practice/practiceRecords';
import { attachMediaUris } from '../../src/features/verbs/verbMedia';
import { getSampleForm, getSampleVerb } from './sampleContent';

export const TODAY = '2027-03-10';

/** Returns a deterministic replacement for `Math.random` (Park–Miller). */
export function createRandom(seed = 1) {
  const modulus = 2 ** 31 - 1;
  let state = 1 + ((seed * 7919) % (modulus - 1));
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function getSelection(presetId) {
  return resolveSelection({ presetId });
}

export function getPlayableVerb(verbId) {
  return attachMediaUris(getSampleVerb(verbId), (mediaPath) => mediaPath);
}

/** `cell` is "verbId tenseId person". */
export function createSampleQuestion(cell, kind = 'typing') {
  const [verbId, tenseId, person] = cell.split(' ');
  const form = getSampleForm(verbId, tenseId, person);
  return { verb: getSampleVerb(verbId), form, kind, options: null, attemptCount: 0 };
}

export function createScheduledCard(dueDate, { stability = 3, ...fields } = {}) {
  const schedule = { reviewDate: '2027-01-01', dueDate, stability, difficulty: 5 };
  return { ...EMPTY_CARD, answerCount: 1, correctCount: 1, schedule, ...fields };
}

/** `cardsByVerbId` maps to cards by tense id, and `daysByDate` to fields of a day record. */
export function createHistory(cardsByVerbId = {}, daysByDate = {}) {
  return {
    verbs: new Map(
      Object.entries(cardsByVerbId).map(([verbId, cards]) => [
        verbId,
        { verbId, cards, defectiveTenses: {} },
      ]),
    ),
    days: new Map(
      Object.entries(daysByDate).map(([date, fields]) => [
        date,
        { date, answerCount: 1, correctCount: 1, newCount: 0, ...fields },
      ]),
    ),
  };
}
