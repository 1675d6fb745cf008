import { LANGUAGES } from '../features/settings/languages';
import { createI18n, MESSAGES_BY_LANGUAGE } from './createI18n';

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

const getMessages = (language) => new Map(listEntries(MESSAGES_BY_LANGUAGE[language]));
const listPlaceholders = (message) => (message.match(/{{.*?}}/g) ?? []).sort();

/** Returns English's keys, with each plural key in every plural category of `language`. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...getMessages('en').keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)];
}

describe.each(LANGUAGES)('%s messages', (language) => {
  const messages = getMessages(language);

  test('have the English keys, in the plural categories of the language', () => {
    // i18next accepts a message for zero in any language; Portuguese needs it for "0 verbos".
    const keys = [...messages.keys()].filter((key) => !key.endsWith('_zero'));

    expect(keys.sort()).toEqual(listExpectedKeys(language).sort());
  });

  test('are not blank', () => {
    expect([...messages].filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  test('use typographic quotation marks and apostrophes', () => {
    expect([...messages].filter(([, message]) => /["']/.test(message))).toEqual([]);
  });

  test.each(['{{count}}', '{{name}}', '$t(common.back)', '<b>', 'Tom & Ana’s', '$& $1 $$'])(
    'show the name %s as typed',
    (name) => {
      const { t } = createI18n(language);

      const text = t('items.deleted', { name, count: 2 });

      expect(text).toBe(messages.get('items.deleted').split('{{name}}').join(name));
    },
  );
});

test.each(TRANSLATED_LANGUAGES)('%s messages have the English placeholders', (language) => {
  const englishMessages = getMessages('en');

  const mismatches = [...getMessages(language)].filter(([key, message]) => {
    const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
    return listPlaceholders(message).join() !== listPlaceholders(englishMessage).join();
  });

  expect(mismatches).toEqual([]);
});

test('French has a no-break space inside guillemets and before : ; ? and !', () => {
  const missingNoBreakSpace = /«(?!\u00a0)|(?<!\u00a0)[»:;?!]/;

  const violations = [...getMessages('fr')].filter(([, text]) => missingNoBreakSpace.test(text));

  expect(violations).toEqual([]);
});

test.each([
  [1, '1 глагол'],
  [2, '2 глагола'],
  [5, '5 глаголов'],
  [11, '11 глаголов'],
  [21, '21 глагол'],
])('Russian selects the plural form for %i', (count, expected) => {
  expect(createI18n('ru').t('items.verbCount', { count })).toBe(expected);
});
