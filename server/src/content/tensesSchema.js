import { z } from 'zod';
import { TENSE_IDS } from '../conjugation/grammar.js';
import { createLanguageShape, latinTextSchema, noteSchema } from './fieldSchemas.js';

const tenseSchema = z.strictObject({
  spanishName: latinTextSchema,
  mood: z.enum(['indicative', 'subjunctive', 'conditional', 'imperative']),
  compound: z.boolean().default(false),
  progressive: z.boolean().default(false),
  rare: z.boolean().default(false),
  name: z.strictObject(createLanguageShape()),
  usage: noteSchema,
});

export const tensesSchema = z
  .strictObject(Object.fromEntries(TENSE_IDS.map((id) => [id, tenseSchema])))
  .transform((tensesById) => TENSE_IDS.map((id) => ({ id, ...tensesById[id] })));
