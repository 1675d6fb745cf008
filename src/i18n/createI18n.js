// Hermes has no Intl.PluralRules, without which i18next picks wrong Russian plurals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { FALLBACK_LANGUAGE } from '../features/settings/languages';
import { mapValues } from '../utils/objects';
import bg from './bg.json';
import de from './de.json';
import en from './en.json';
import fr from './fr.json';
import it from './it.json';
import pt from './pt.json';
import ru from './ru.json';

export const MESSAGES_BY_LANGUAGE = { bg, de, en, fr, it, pt, ru };

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: mapValues(MESSAGES_BY_LANGUAGE, (translation) => ({ translation })),
    initAsync: false,
    // React renders every string as text, so escaping would only corrupt names such as "<b>".
    interpolation: { escapeValue: false },
  });
  return i18n;
}
