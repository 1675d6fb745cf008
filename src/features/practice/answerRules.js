import { fsrs, Rating } from 'ts-fsrs';

import { addDays, countDaysBetween } from './localDates';
import { getCard, getDayRecord, getVerbRecord } from './practiceRecords';

// The round itself repeats a missed question, so FSRS schedules whole days only.
const scheduler = fsrs({ enable_short_term: false, maximum_interval: 365 });

const RATINGS = { correct: Rating.Good, almost: Rating.Hard, incorrect: Rating.Again };

// A miss outweighs one correct answer, so that it survives its repetition within the round.
const MISS_WEIGHT = 2;
const MAX_MISS_WEIGHT = 6;

export function isCardDue({ schedule }, today) {
  return schedule !== null && schedule.dueDate <= today;
}

export function countRemainingNewCards({ history, today, dailyNewLimit }) {
  return Math.max(0, dailyNewLimit - getDayRecord(history, today).newCount);
}

function computeSchedule(schedule, verdict, today) {
  const elapsedDays = schedule ? Math.max(0, countDaysBetween(schedule.reviewDate, today)) : 0;
  const { stability, difficulty } = scheduler.next_state(schedule, elapsedDays, RATINGS[verdict]);
  const dueDate = addDays(today, scheduler.next_interval(stability, elapsedDays));
  return { reviewDate: today, dueDate, stability, difficulty };
}

function updateMissWeights(missWeights, person, isCorrect) {
  const weight = (missWeights[person] ?? 0) + (isCorrect ? -1 : MISS_WEIGHT);
  const { [person]: previousWeight, ...otherWeights } = missWeights;
  if (weight <= 0) return otherWeights;
  return { ...otherWeights, [person]: Math.min(weight, MAX_MISS_WEIGHT) };
}

function addToTotals({ answerCount, correctCount }, isCorrect) {
  return { answerCount: answerCount + 1, correctCount: correctCount + Number(isCorrect) };
}

/**
 * Returns the `verbRecord` and `dayRecord` after an answer about `form`. Only a due card, or a new
 * one within `dailyNewLimit`, is scheduled; any other answer changes the statistics alone.
 */
export function applyAnswer({ history, today, dailyNewLimit }, form, verdict) {
  const verbRecord = getVerbRecord(history, form.verbId);
  const dayRecord = getDayRecord(history, today);
  const card = getCard(history, form.verbId, form.tenseId);
  const isCorrect = verdict === 'correct';
  const isIntroduced =
    card.schedule === null && countRemainingNewCards({ history, today, dailyNewLimit }) > 0;
  const shouldSchedule = isIntroduced || isCardDue(card, today);

  const nextCard = {
    ...addToTotals(card, isCorrect),
    schedule: shouldSchedule ? computeSchedule(card.schedule, verdict, today) : card.schedule,
    missWeights: updateMissWeights(card.missWeights, form.person, isCorrect),
  };
  return {
    verbRecord: { ...verbRecord, cards: { ...verbRecord.cards, [form.tenseId]: nextCard } },
    dayRecord: {
      date: today,
      ...addToTotals(dayRecord, isCorrect),
      newCount: dayRecord.newCount + Number(isIntroduced),
    },
  };
}
