import { z } from 'zod';

import { createIdSchema } from '../utils/createIdSchema';

export const PERSONS = ['yo', 'tu', 'el', 'nosotros', 'vosotros', 'ellos'];

// Ids name directories and media paths name files and requests, so neither may hold "." segments,
// a scheme or a host.
export const verbIdSchema = createIdSchema(/^[a-z][a-z0-9-]{0,63}$/);
export const mediaPathSchema = z.string().regex(/^\/(audio|images)\/[\w-]{1,128}\.(mp3|webp)$/);

const textByLanguageSchema = z.record(z.string(), z.string());
const rangeSchema = z.tuple([z.int().min(0), z.int().min(0)]);

/** An array schema that drops the elements that fail `itemSchema` and keeps the rest. */
function createLenientArraySchema(itemSchema) {
  return z.array(itemSchema.nullable().catch(null)).transform((items) => items.filter(Boolean));
}

const verbHeadingSchema = z.object({
  id: verbIdSchema,
  infinitive: z.string().min(1),
  translations: z.record(z.string(), z.array(z.string())),
  irregularity: z.enum(['regular', 'oneException', 'irregular']),
  changeType: z.string().nullable(),
  publishedAt: z.iso.date(),
  reflexive: z.string().nullable(),
  imageUrl: mediaPathSchema,
  frequencyRank: z.number(),
});

export const summarySchema = verbHeadingSchema.extend({ searchForms: z.array(z.string()) });

const formSchema = z.object({
  verbId: verbIdSchema,
  tenseId: z.string(),
  person: z.enum(PERSONS),
  text: z.string().min(1),
  alternatives: z.array(z.string()),
  translations: textByLanguageSchema,
  irregularRanges: z.array(rangeSchema),
  regularText: z.string().nullable(),
  change: z.string().nullable(),
  audioUrl: mediaPathSchema,
});

const phraseSchema = z.object({
  es: z.string().min(1),
  translations: textByLanguageSchema,
  audioUrl: mediaPathSchema,
});

const exampleSchema = phraseSchema.extend({
  id: z.string(),
  verbId: verbIdSchema,
  tenseId: z.string().nullable(),
  person: z.enum(PERSONS),
  formRange: rangeSchema,
});

export const verbSchema = verbHeadingSchema.extend({
  gerund: z.string(),
  participle: z.string(),
  participleAlternatives: z.array(z.string()),
  kind: z.string().nullable(),
  note: textByLanguageSchema.nullable(),
  synonyms: z.array(z.string()),
  antonyms: z.array(z.string()),
  audioUrls: z.object({
    infinitive: mediaPathSchema,
    gerund: mediaPathSchema,
    participle: mediaPathSchema,
    reflexive: mediaPathSchema.nullable(),
  }),
  forms: z.array(formSchema).min(1),
  examples: z.array(exampleSchema),
  phrases: z.array(phraseSchema),
});

const tenseSchema = z.object({
  id: createIdSchema(/^\w+$/),
  name: textByLanguageSchema,
  spanishName: z.string(),
  mood: z.string(),
  compound: z.boolean(),
  progressive: z.boolean(),
  rare: z.boolean(),
  order: z.number(),
  usage: textByLanguageSchema,
  sample: z.string(),
});

export const tenseListSchema = createLenientArraySchema(tenseSchema).refine(
  (tenses) => tenses.length > 0,
  'expected at least one valid tense',
);
