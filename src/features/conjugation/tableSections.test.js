import { assert, constantFrom, property, record, shuffledSubarray } from 'fast-check';

import bundledContent from '../../../dev/fakeContentData.json';
import { getSampleVerb } from '../../../tests/support/sampleContent';
import { PERSONS } from '../../services/contentSchemas';
import { buildTableSections } from './tableSections';

const { tenses, entries } = bundledContent;
const hablar = getSampleVerb('hablar');
const selection = { tenseIds: ['preterite', 'present'], persons: ['tu', 'yo'] };

const buildSections = (options) =>
  buildTableSections({ verb: hablar, tenses, selection, mode: 'tense', ...options });
const listTexts = (sections) =>
  sections.map(({ key, forms }) => [key, forms.map((form) => form.text)]);

test('groups by tense, in grammatical order whatever the order of the selection', () => {
  expect(listTexts(buildSections())).toEqual([
    ['present', ['hablo', 'hablas']],
    ['preterite', ['hablé', 'hablaste']],
  ]);
});

test('groups by person', () => {
  expect(listTexts(buildSections({ mode: 'person' }))).toEqual([
    ['yo', ['hablo', 'hablé']],
    ['tu', ['hablas', 'hablaste']],
  ]);
});

test('both modes hold the same forms, and no empty section', () => {
  const optionsArbitrary = record({
    verb: constantFrom(...entries.map((entry) => entry.verb)),
    selection: record({
      tenseIds: shuffledSubarray(tenses.map((tense) => tense.id)),
      persons: shuffledSubarray(PERSONS),
    }),
  });
  const listCells = (sections) =>
    sections.flatMap(({ forms }) => forms.map((form) => `${form.tenseId} ${form.person}`)).sort();

  assert(
    property(optionsArbitrary, (options) => {
      const byTense = buildSections(options);
      const byPerson = buildSections({ ...options, mode: 'person' });

      expect(listCells(byPerson)).toEqual(listCells(byTense));
      expect([...byTense, ...byPerson].filter(({ forms }) => forms.length === 0)).toEqual([]);
    }),
  );
});

test('has no section for a cell that does not exist', () => {
  expect(buildSections({ selection: { tenseIds: ['imperative'], persons: ['yo'] } })).toEqual([]);
});

test('gives each section the examples of its tense', () => {
  const exampleTenseIds = buildSections().map(({ examples }) =>
    examples.map((example) => example.tenseId),
  );

  expect(exampleTenseIds).toEqual([['present'], ['preterite']]);
});

test.each(['recentPast', 'constructor'])(
  'leaves out a form of the unlisted tense %s',
  (tenseId) => {
    const verb = { ...hablar, forms: [{ ...hablar.forms[0], tenseId }] };
    const options = { verb, selection: { tenseIds: [tenseId], persons: PERSONS }, mode: 'person' };

    expect(buildSections(options)).toEqual([]);
  },
);
