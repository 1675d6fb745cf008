import { z } from 'zod';

export const LANGUAGES = ['en', 'bg', 'de', 'fr', 'it', 'pt', 'ru'];

const CYRILLIC_LANGUAGES = ['bg', 'ru'];

export const textSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, 'must not be empty');

function rejectWords(wordPattern, reason) {
  return textSchema.refine((text) => !wordPattern.test(text), {
    error: ({ input }) => `"${input.split(' ').find((word) => wordPattern.test(word))}" ${reason}`,
  });
}

export const latinTextSchema = rejectWords(/\p{Script=Cyrillic}/u, 'contains Cyrillic letters');

const cyrillicTextSchema = rejectWords(/\p{Script=Latin}/u, 'contains Latin letters');

const cyrillicTextWithQuotesSchema = rejectWords(
  /\p{Script=Latin}\p{Script=Cyrillic}|\p{Script=Cyrillic}\p{Script=Latin}/u,
  'mixes Latin and Cyrillic letters',
);

/** Returns an object shape with one field per language, each built from that language's text. */
export function createLanguageShape(createField = (schema) => schema) {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      createField(CYRILLIC_LANGUAGES.includes(language) ? cyrillicTextSchema : latinTextSchema),
    ]),
  );
}

/** A note explains Spanish, so it may quote whole Spanish words in any language. */
export const noteSchema = z.strictObject({
  ...createLanguageShape(),
  bg: cyrillicTextWithQuotesSchema,
  ru: cyrillicTextWithQuotesSchema,
});
