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

export function buildSummary(verb, mediaLibrary) {
  return {
    ...buildSharedFields(verb, mediaLibrary),
    searchForms: listSearchForms(verb.conjugation),
  };
}

/** Returns the API's record of `verb`, and registers its clips with `mediaLibrary`. */
export function buildVerb(verb, mediaLibrary) {
  const { gerund, participle, participleAlternatives, forms } = verb.conjugation;
  return {
    ...buildSharedFields(verb, mediaLibrary),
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

export function buildTenses(tenses) {
  const { forms } = conjugateVerb({ infinitive: SAMPLE_INFINITIVE });
  return tenses.map((tense, index) => ({
    ...tense,
    order: index + 1,
    sample: getSpokenText(forms.find((form) => form.tenseId === tense.id)),
  }));
}

/** Returns every record for the result of `loadContent`, scheduled verbs included. */
export function buildCatalogue({ verbs, tenses }, mediaLibrary) {
  return {
    summaries: verbs.map((verb) => buildSummary(verb, mediaLibrary)),
    verbs: verbs.map((verb) => buildVerb(verb, mediaLibrary)),
    tenses: buildTenses(tenses),
  };
}
