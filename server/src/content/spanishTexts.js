/** Lists the Spanish text that was written for `verb`, each with the name of its field. */
export function listSpanishTexts({ examples, phrases, synonyms, antonyms }) {
  return [
    ...examples.map(({ es }, index) => ({ field: `examples[${index}].es`, text: es })),
    ...phrases.map(({ es }, index) => ({ field: `phrases[${index}].es`, text: es })),
    ...synonyms.map((text, index) => ({ field: `synonyms[${index}]`, text })),
    ...antonyms.map((text, index) => ({ field: `antonyms[${index}]`, text })),
  ];
}
