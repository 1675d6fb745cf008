import { conjugateVerb } from '../conjugation/conjugateVerb.js';
import { isSimpleTense } from '../conjugation/tenseStructures.js';
import { translateForm } from '../conjugation/translateForm.js';
import { getSpokenText } from './spokenText.js';

const SAMPLE_INFINITIVE = 'hablar';

function listSearchForms({ forms, gerund, participle, participleAlternatives }) {
  const texts = forms
    .filter((form) => isSimpleTense(form.tenseId))
    .flatMap((form) => [form.text, ...form.alternatives]);
  const words = texts.map((text) => text.slice(text.lastIndexOf(' ') + 1));
  return [...new Set([...words, gerund, participle, ...participleAlternatives])];
}

function buildSharedFields(verb, mediaLibrary) {
  return {
    id: verb.id,
    infinitive: verb.infinitive,
    translations: verb.meanings,
    irregularity: verb.conjugation.irregularity,
    changeType: verb.conjugation.changeType,
    publishedAt: verb.publishedAt,
    reflexive: verb.reflexive,
    imageUrl: mediaLibrary.registerImage(verb.image),
    frequencyRank: verb.rank,
  };
}

function buildDetailFields(verb, mediaLibrary) {
  const { gerund, participle, participleAlternatives, forms } = verb.conjugation;
  return {
    gerund,
    participle,
    participleAlternatives,
    kind: verb.kind,
    note: verb.note,
    synonyms: verb.synonyms,
    antonyms: verb.antonyms,
    audioUrls: {
      infinitive: mediaLibrary.registerAudio(verb.infinitive),
      gerund: mediaLibrary.registerAudio(gerund),
      participle: mediaLibrary.registerAudio(participle),
      reflexive: verb.reflexive && mediaLibrary.registerAudio(verb.reflexive),
    },
    forms: forms.map((form) => ({
      verbId: verb.id,
      ...form,
      translations: { en: translateForm(verb, form) },
      audioUrl: mediaLibrary.registerAudio(getSpokenText(form, verb.kind)),
    })),
    examples: verb.examples.map((example, index) => ({
      id: `${verb.id}-${index + 1}`,
      verbId: verb.id,
      ...example,
      audioUrl: mediaLibrary.registerAudio(example.es),
    })),
    phrases: verb.phrases.map((phrase) => ({
      ...phrase,
      audioUrl: mediaLibrary.registerAudio(phrase.es),
    })),
  };
}

function buildTenses(tenses) {
  const { forms } = conjugateVerb({ infinitive: SAMPLE_INFINITIVE });
  return tenses.map((tense, index) => ({
    ...tense,
    order: index + 1,
    sample: getSpokenText(forms.find((form) => form.tenseId === tense.id)),
  }));
}

/**
 * Returns the API's `summaries`, `verbs` and `tenses` for the result of `loadContent`, scheduled
 * verbs included. It registers every clip and image, so any media URL resolves from then on.
 */
export function buildCatalogue(content, mediaLibrary) {
  const summaries = [];
  const verbs = [];
  for (const verb of content.verbs) {
    const sharedFields = buildSharedFields(verb, mediaLibrary);
    summaries.push({ ...sharedFields, searchForms: listSearchForms(verb.conjugation) });
    verbs.push({ ...sharedFields, ...buildDetailFields(verb, mediaLibrary) });
  }
  return { summaries, verbs, tenses: buildTenses(content.tenses) };
}
