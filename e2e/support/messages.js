import { createRequire } from 'node:module';

import { createInstance } from 'i18next';

export function readMessages(language) {
  return createRequire(import.meta.url)(`../../src/i18n/${language}.json`);
}

/** Returns i18next's `t` for `language`, with the app's fallback to English. */
export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: readMessages('en') },
      [language]: { translation: readMessages(language) },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
