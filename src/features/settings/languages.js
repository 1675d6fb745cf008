export const FALLBACK_LANGUAGE = 'en';

/** Each language's own name, in the order of the picker. */
export const LANGUAGE_NAMES = {
  bg: 'Български',
  de: 'Deutsch',
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
  ru: 'Русский',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** Returns the device's most preferred supported language, or null when it has none. */
export function findSuggestedLanguage(deviceLanguageCodes) {
  return deviceLanguageCodes.find((code) => LANGUAGES.includes(code)) ?? null;
}
