import { assert, asyncProperty, string } from 'fast-check';

import { buildSearchIndex, searchIndex } from './search';

const createSummary = (infinitive, searchForms, translations) => ({
  infinitive,
  searchForms,
  translations,
});

const SUMMARIES = [
  createSummary('servir', ['sirvo'], { en: ['to serve', 'to have a use'] }),
  createSummary('ser', ['soy', 'fui', 'fuimos'], { en: ['to be'], fr: ['être'] }),
  createSummary('haber', ['hay'], { en: ['to have (auxiliary)'] }),
  createSummary('ir', ['voy', 'fui'], { en: ['to go'], ru: ['идти', 'пойти'] }),
  createSummary('soñar', ['sueño'], { en: ['to dream'] }),
  createSummary('sonar', ['sueno'], { en: ['to sound'] }),
  createSummary('reír', ['río'], { en: ['to laugh'], de: ['lachen'] }),
  createSummary('cerrar', ['cierro'], { en: ['to close'], de: ['schließen'] }),
  createSummary('regar', ['riego'], { en: ['to water'], ru: ['поить'] }),
  createSummary('levantarse', ['levantes'], { en: ['to get up'], fr: ['se lever'] }),
  createSummary('llamarse', ['llamo'], { en: ['to be called'], fr: ['s’appeler'] }),
];

async function searchInfinitives(input, language = 'en') {
  const index = await buildSearchIndex(SUMMARIES, language);
  return searchIndex(index, input).map((summary) => summary.infinitive);
}

test.each([
  ['an infinitive', 'haber', ['haber']],
  ['the start of an infinitive', 'lev', ['levantarse']],
  ['a meaning', 'to dream', ['soñar']],
  ['a meaning without "to"', 'dream', ['soñar']],
  ['a later word of a meaning', 'called', ['llamarse']],
  ['a form of two verbs', 'fui', ['ser', 'ir']],
  ['the start of a form', 'cier', ['cerrar']],
  ['a form with its pronouns', '¡No te levantes!', ['levantarse']],
  ['upper case and outer spaces', '  HABER ', ['haber']],
  ['a missing accent', 'reir', ['reír']],
  ['a surplus accent', 'hábér', ['haber']],
  ['a decomposed accent', 'rei\u0301r', ['reír']],
  ['n for ñ, after the exact spelling', 'sonar', ['sonar', 'soñar']],
  ['n for ñ in a form', 'sueno', ['soñar', 'sonar']],
  ['ñ only as itself', 'soñar', ['soñar']],
  ['a decomposed upper-case Ñ', 'SON\u0303AR', ['soñar']],
  ['an exact infinitive before a more frequent prefix', 'ser', ['ser', 'servir']],
  ['an exact meaning, with a gloss, before a more frequent prefix', 'have', ['haber', 'servir']],
  ['nothing for an unknown word', 'xyz', []],
  ['nothing across two forms', 'soy|fui', []],
  ['nothing for pattern syntax', '[a-z]*', []],
])('finds %s', async (name, input, expectedInfinitives) => {
  expect(await searchInfinitives(input)).toEqual(expectedInfinitives);
});

test.each([
  ['fr', 'etre', ['ser']],
  ['fr', "s'appeler", ['llamarse']],
  ['fr', 'appeler', ['llamarse']],
  ['de', 'schliessen', ['cerrar']],
  ['ru', 'ИДТИ', ['ir']],
  ['ru', 'пой', ['ir']],
  ['de', 'dream', ['soñar']],
  ['de', 'laugh', []],
])('in %s, "%s" finds %j by the displayed meaning', async (language, input, expectedResult) => {
  expect(await searchInfinitives(input, language)).toEqual(expectedResult);
});

test('lists every verb for a blank query', async () => {
  expect(await searchInfinitives('  ')).toEqual(SUMMARIES.map((summary) => summary.infinitive));
});

test('gives the same result for any text in either Unicode composition, with outer spaces', () =>
  assert(
    asyncProperty(string({ unit: 'grapheme', maxLength: 3 }), async (suffix) => {
      const input = `soñ${suffix}`;

      expect(await searchInfinitives(` ${input.normalize('NFD')} `)).toEqual(
        await searchInfinitives(input.normalize('NFC')),
      );
    }),
  ));
