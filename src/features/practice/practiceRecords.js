import { z } from 'zod';

import { PERSONS, verbIdSchema } from '../../services/contentSchemas';

const tenseIdSchema = z.string().regex(/^\w+$/);
const personSchema = z.enum(PERSONS);
const countSchema = z.int().min(0);
const totalsShape = { answerCount: countSchema, correctCount: countSchema };

// The numeric bounds are the ones outside which ts-fsrs throws.
const scheduleSchema = z.object({
  reviewDate: z.iso.date(),
  dueDate: z.iso.date(),
  stability: z.number().min(0.001),
  difficulty: z.number().min(1).max(10),
});

/** A card is one verb in one tense. Its `schedule` is null until it is introduced. */
const cardSchema = z.object({
  ...totalsShape,
  schedule: scheduleSchema.nullable(),
  missWeights: z.partialRecord(personSchema, countSchema),
});

/** The two kinds of practice record. A record's key is `keyPrefix + getId(record)`. */
export const PRACTICE_RECORD_KINDS = {
  verbs: {
    keyPrefix: 'practice/verb/',
    schema: z.object({
      verbId: verbIdSchema,
      cards: z.record(tenseIdSchema, cardSchema),
      // The persons of each tense that lacks some, so that Home can count without loading the verb.
      defectiveTenses: z.record(tenseIdSchema, z.array(personSchema)),
    }),
    getId: (record) => record.verbId,
  },
  days: {
    keyPrefix: 'practice/day/',
    schema: z.object({ ...totalsShape, date: z.iso.date(), newCount: countSchema }),
    getId: (record) => record.date,
  },
};

export const EMPTY_CARD = { answerCount: 0, correctCount: 0, schedule: null, missWeights: {} };

export function getVerbRecord(history, verbId) {
  return history.verbs.get(verbId) ?? { verbId, cards: {}, defectiveTenses: {} };
}

export function getDayRecord(history, date) {
  return history.days.get(date) ?? { date, answerCount: 0, correctCount: 0, newCount: 0 };
}

export function getCard(history, verbId, tenseId) {
  return history.verbs.get(verbId)?.cards[tenseId] ?? EMPTY_CARD;
}
