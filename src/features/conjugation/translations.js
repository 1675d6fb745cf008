import { FALLBACK_LANGUAGE } from '../settings/languages';
import { hasPersonalSubject, isCommand } from './persons';

// prettier-ignore
const PRONOUNS_BY_LANGUAGE = {
  bg: { yo: 'аз', tu: 'ти', el: 'той', nosotros: 'ние', vosotros: 'вие', ellos: 'те' },
  de: { yo: 'ich', tu: 'du', el: 'er', nosotros: 'wir', vosotros: 'ihr', ellos: 'sie' },
  en: { yo: 'I', tu: 'you', el: 'he', nosotros: 'we', vosotros: 'you all', ellos: 'they' },
  fr: { yo: 'je', tu: 'tu', el: 'il', nosotros: 'nous', vosotros: 'vous', ellos: 'ils' },
  it: { yo: 'io', tu: 'tu', el: 'lui', nosotros: 'noi', vosotros: 'voi', ellos: 'loro' },
  pt: { yo: 'eu', tu: 'você', el: 'ele', nosotros: 'nós', vosotros: 'vocês', ellos: 'eles' },
  ru: { yo: 'я', tu: 'ты', el: 'он', nosotros: 'мы', vosotros: 'вы', ellos: 'они' },
};

// In commands the third persons address the listener: usted and ustedes.
const FORMAL_PRONOUNS_BY_LANGUAGE = {
  bg: { el: 'Вие', ellos: 'вие' },
  de: { el: 'Sie', ellos: 'Sie' },
  en: { el: 'you', ellos: 'you all' },
  fr: { el: 'vous', ellos: 'vous' },
  it: { el: 'Lei', ellos: 'voi' },
  pt: { el: 'o senhor', ellos: 'os senhores' },
  ru: { el: 'Вы', ellos: 'вы' },
};

function pickLanguage(valuesByLanguage, language) {
  const hasValue = valuesByLanguage[language]?.length > 0;
  const value = valuesByLanguage[hasValue ? language : FALLBACK_LANGUAGE];
  return { value, isFallback: !hasValue && value?.length > 0 };
}

// The functions below return a translation: `{ text, isFallback }`, where `isFallback` means that
// `text` is English because `language` is missing.

export function translateText(textByLanguage, language) {
  const { value, isFallback } = pickLanguage(textByLanguage, language);
  return { text: value ?? '', isFallback };
}

export function listMeanings(verb, language) {
  return pickLanguage(verb.translations, language).value ?? [];
}

export function translateVerb(verb, language, meaningCount = Infinity) {
  const { value, isFallback } = pickLanguage(verb.translations, language);
  return { text: (value ?? []).slice(0, meaningCount).join(', '), isFallback };
}

/** Without a translation of `form` itself, gives pronoun and meaning, never a guessed inflection. */
export function translateForm(verb, form, language) {
  const [meaning] = verb.translations[language] ?? [];
  if (form.translations[language] || !meaning) return translateText(form.translations, language);
  if (!hasPersonalSubject(verb)) return { text: meaning, isFallback: false };

  const formalPronoun =
    isCommand(form.tenseId) && FORMAL_PRONOUNS_BY_LANGUAGE[language][form.person];
  const pronoun = formalPronoun || PRONOUNS_BY_LANGUAGE[language][form.person];
  return { text: `${pronoun} · ${meaning}`, isFallback: false };
}

/** Returns a translation as plain text, for places that cannot style its "EN" mark. */
export function formatTranslation({ text, isFallback }) {
  return isFallback ? `${text} EN` : text;
}
