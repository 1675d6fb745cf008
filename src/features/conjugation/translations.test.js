import { getSampleForm, getSampleVerb } from '../../../tests/support/sampleContent';
import { LANGUAGES } from '../settings/languages';
import { translateForm, translateText, translateVerb } from './translations';

const hablar = getSampleVerb('hablar');
const englishOnlyVerb = { ...hablar, translations: { en: ['to speak', 'to talk'], fr: [] } };

describe('translateText', () => {
  test.each([
    ['the chosen language', { en: 'Hello', fr: 'Salut' }, { text: 'Salut', isFallback: false }],
    ['English when it is missing', { en: 'Hello' }, { text: 'Hello', isFallback: true }],
    ['English when it is empty', { en: 'Hello', fr: '' }, { text: 'Hello', isFallback: true }],
    ['no text when English is missing too', {}, { text: '', isFallback: false }],
  ])('gives %s', (name, textByLanguage, expectedTranslation) => {
    expect(translateText(textByLanguage, 'fr')).toEqual(expectedTranslation);
  });

  test('does not mark English as a fallback for English', () => {
    expect(translateText({ en: 'Hello' }, 'en').isFallback).toBe(false);
  });
});

describe('translateVerb', () => {
  test('joins the meanings', () => {
    expect(translateVerb(hablar, 'de')).toEqual({ text: 'sprechen, reden', isFallback: false });
  });

  test.each(['fr', 'de'])('falls back to English without a meaning in %s', (language) => {
    expect(translateVerb(englishOnlyVerb, language)).toEqual({
      text: 'to speak, to talk',
      isFallback: true,
    });
  });
});

describe('translateForm', () => {
  test.each([
    ['hablar', 'preterite', 'el', 'en', 'he spoke'],
    ['hablar', 'preterite', 'el', 'ru', 'он · говорить'],
    ['hablar', 'imperative', 'el', 'de', 'Sie · sprechen'],
    ['hablar', 'negativeImperative', 'tu', 'de', 'du · sprechen'],
    ['llover', 'present', 'el', 'fr', 'pleuvoir'],
  ])('gives %s, %s, %s in %s as "%s"', (verbId, tenseId, person, language, text) => {
    const form = getSampleForm(verbId, tenseId, person);

    expect(translateForm(getSampleVerb(verbId), form, language)).toEqual({
      text,
      isFallback: false,
    });
  });

  test('falls back to the English form when the verb has no meaning in the language', () => {
    expect(translateForm(englishOnlyVerb, hablar.forms[0], 'fr')).toEqual({
      text: 'I speak',
      isFallback: true,
    });
  });

  test.each(LANGUAGES)('has a pronoun in %s for every form', (language) => {
    for (const form of hablar.forms) {
      const { text } = translateForm(hablar, { ...form, translations: {} }, language);

      expect(text).toMatch(/^(?!undefined).+ · .+/);
    }
  });
});
