import { z } from 'zod';

export const LANGUAGES = ['en', 'bg', 'de', 'fr', 'it', 'pt', 'ru'];

const CYRILLIC_LANGUAGES = ['bg', 'ru'];

export const textSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, 'must not be empty');

function rejectScript(scriptName) {
  const letter = new RegExp(`\\p{Script=${scriptName}}`, 'u');
  const findWord = (text) => text.split(' ').find((word) => letter.test(word));
  return textSchema.refine((text) => !letter.test(text), {
    error: ({ input }) => `"${findWord(input)}" contains ${scriptName} letters`,
  });
}

export const latinTextSchema = rejectScript('Cyrillic');

const cyrillicTextSchema = rejectScript('Latin');

/** Returns an object shape with one field per language, each built from that language's text. */
export function createLanguageShape(createField = (schema) => schema) {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      createField(CYRILLIC_LANGUAGES.includes(language) ? cyrillicTextSchema : latinTextSchema),
    ]),
  );
}

export const translationsSchema = z.strictObject(createLanguageShape());
