import { transcribeText } from '../speech/transcribeText.js';
import { listSpanishTexts } from './spanishTexts.js';

/** Returns an issue for every Spanish text that the speech synthesiser cannot pronounce. */
export function checkTranscription(verbs) {
  return verbs.flatMap(listSpanishTexts).flatMap(({ file, field, text }) => {
    try {
      transcribeText(text);
      return [];
    } catch (error) {
      return [{ file, field, message: error.message }];
    }
  });
}
