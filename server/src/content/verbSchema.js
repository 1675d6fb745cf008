import { z } from 'zod';
import { PERSONS, PERSONS_BY_KIND, TENSE_IDS } from '../conjugation/grammar.js';
import { isKnownVerb } from '../conjugation/paradigm.js';
import { hasEmoji } from '../images/emoji.js';
import { createLanguageShape, latinTextSchema, textSchema, noteSchema } from './fieldSchemas.js';

const MARKED_SENTENCE = /^[^_]*_[^_ ]([^_]*[^_ ])?_[^_]*$/;
const MODAL_VERB = /^(can|could|may|might|must|shall|should|would)( |$)/;

export function getEmojiName(imageSpecifier) {
  return imageSpecifier.replace(/ mirrored$/, '');
}

const tenseIdSchema = z.enum(TENSE_IDS);

const infinitiveSchema = textSchema.regex(
  /^[a-zñü]*(ar|er|ir|ír)(se)?$/,
  'must be one Spanish infinitive in lower case',
);

const imageSpecifierSchema = textSchema.refine((text) => hasEmoji(getEmojiName(text)), {
  error: ({ input }) => `unknown emoji "${input}"`,
});

const englishSchema = z
  .array(latinTextSchema)
  .length(5, 'must be [base, third person, past, participle, -ing]')
  .refine(
    ([base]) => !MODAL_VERB.test(base),
    'a modal has no principal parts: use a paraphrase such as "be able", and englishByTense',
  );

const cellSchema = textSchema
  .regex(/^\w+ \w+$/, 'must be "<tenseId> <person>"')
  .transform((text) => text.split(' '))
  .pipe(z.tuple([tenseIdSchema, z.enum(PERSONS)]));

const exampleSchema = z
  .strictObject({
    form: cellSchema,
    es: latinTextSchema.regex(MARKED_SENTENCE, 'must mark exactly one span with _underscores_'),
    ...createLanguageShape(),
  })
  .transform(({ form: [tenseId, person], es, ...translations }) => {
    const [before, marked, after] = es.split('_');
    const formRange = [before.length, before.length + marked.length];
    return { tenseId, person, es: before + marked + after, formRange, translations };
  });

const phraseSchema = z
  .strictObject({ es: latinTextSchema, ...createLanguageShape() })
  .transform(({ es, ...translations }) => ({ es, translations }));

const relatedVerbsSchema = z.array(infinitiveSchema).min(1).max(3).default([]);

export const scheduleShape = {
  rank: z.int().positive(),
  publishedAt: z.iso.date('must be a date as YYYY-MM-DD'),
};

export const verbSchema = z
  .strictObject({
    infinitive: infinitiveSchema.refine(isKnownVerb, {
      error: ({ input }) => `the conjugator does not know "${input}"`,
    }),
    ...scheduleShape,
    image: z.array(imageSpecifierSchema).min(1).max(2),
    english: englishSchema,
    englishByTense: z.partialRecord(tenseIdSchema, latinTextSchema).default({}),
    englishSubject: z.enum(['he', 'it']).default('he'),
    kind: z.enum(Object.keys(PERSONS_BY_KIND)).nullable().default(null),
    omitTenses: z.array(tenseIdSchema).default([]),
    note: noteSchema.nullable().default(null),
    meanings: z.strictObject(createLanguageShape((text) => z.array(text).min(1).max(3))),
    reflexive: infinitiveSchema.nullable().default(null),
    synonyms: relatedVerbsSchema,
    antonyms: relatedVerbsSchema,
    examples: z.array(exampleSchema).min(3),
    phrases: z.array(phraseSchema).min(1).max(2),
  })
  .refine(({ kind, note }) => kind !== 'gustar' || note !== null, {
    path: ['note'],
    error: 'is required when kind is gustar',
  })
  .refine(({ infinitive, reflexive }) => reflexive === null || reflexive === `${infinitive}se`, {
    path: ['reflexive'],
    error: 'must be the infinitive followed by "se"',
  });
