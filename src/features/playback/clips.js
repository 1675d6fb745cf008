import { getSpokenText } from '../conjugation/persons';
import { translateForm, translateText, translateVerb } from '../conjugation/translations';

// A clip is one thing that can be heard: `{ id, verbId, source, text, translation }`. `source` is
// null when the audio is missing, and `translation` is what the subtitle shows.

export function createFormClip(verb, form, language) {
  return {
    id: `${verb.id}/${form.tenseId}/${form.person}`,
    verbId: verb.id,
    source: form.audioUri,
    text: getSpokenText(verb, form),
    translation: translateForm(verb, form, language),
  };
}

/** `sentence` is an example or a phrase. */
export function createSentenceClip(verb, sentence, language) {
  return {
    id: `${verb.id}/${sentence.es}`,
    verbId: verb.id,
    source: sentence.audioUri,
    text: sentence.es,
    translation: translateText(sentence.translations, language),
  };
}

/** `formName` is "infinitive", "gerund", "participle" or "reflexive". */
export function createNonfiniteClip(verb, formName, language) {
  return {
    id: `${verb.id}/${formName}`,
    verbId: verb.id,
    source: verb.audioUris[formName],
    text: verb[formName],
    // The reflexive can mean something else (ir, irse), so the verb's meaning is not shown for it.
    translation: formName === 'reflexive' ? null : translateVerb(verb, language),
  };
}
