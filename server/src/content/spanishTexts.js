/** Lists the Spanish text that was written for a verb, each with its file and field. */
export function listSpanishTexts({ file, examples, phrases, synonyms, antonyms }) {
  return [
    ...examples.map(({ es }, index) => ({ field: `examples[${index}].es`, text: es })),
    ...phrases.map(({ es }, index) => ({ field: `phrases[${index}].es`, text: es })),
    ...synonyms.map((text, index) => ({ field: `synonyms[${index}]`, text })),
    ...antonyms.map((text, index) => ({ field: `antonyms[${index}]`, text })),
  ].map((entry) => ({ file, ...entry }));
}
