import bundledContent from '../../../dev/fakeContentData.json';
import { getSampleVerb } from '../../../tests/support/sampleContent';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { isSelectionValid, resolveSelection } from './presets';
import { buildTableSections } from './tableSections';

const { tenses } = bundledContent;
const settings = {
  ...DEFAULT_SETTINGS,
  defaultPresetId: 'a1',
  customTenseIds: ['future'],
  customPersons: ['yo'],
};
const createCollection = (presetId) => ({
  settings: { presetId, customTenseIds: ['imperfect'], customPersons: ['ellos'] },
});
const resolveWith = (options) => resolveSelection({ settings, tenses, ...options });

test.each([
  ['yoTu', 5, 10],
  ['esencial', 5, 30],
  ['a1', 8, 47],
  ['a2', 12, 71],
  ['all', 21, 124],
])('%s shows %i tenses in %i rows', (presetId, expectedTenseCount, expectedRowCount) => {
  const selection = resolveWith({ presetId });
  const verb = getSampleVerb('hablar');

  const sections = buildTableSections({ verb, tenses, selection, mode: 'tense' });

  expect(sections).toHaveLength(expectedTenseCount);
  expect(sections.flatMap((section) => section.forms)).toHaveLength(expectedRowCount);
});

test.each([
  ['a chosen preset', { presetId: 'yoTu', collection: createCollection('a2') }, 'yoTu'],
  ['the collection’s preset', { collection: createCollection('a2') }, 'a2'],
  ['the default for a collection without one', { collection: createCollection(null) }, 'a1'],
  ['the default without a collection', {}, 'a1'],
])('applies %s', (name, options, expectedPresetId) => {
  expect(resolveWith(options).presetId).toBe(expectedPresetId);
});

test('Custom is the collection’s selection when the collection is set to Custom', () => {
  expect(resolveWith({ collection: createCollection('custom') })).toMatchObject({
    tenseIds: ['imperfect'],
    persons: ['ellos'],
  });
});

test('Custom is otherwise the selection shared by Home and Settings', () => {
  expect(resolveWith({ presetId: 'custom', collection: createCollection('a2') })).toMatchObject({
    tenseIds: ['future'],
    persons: ['yo'],
  });
});

test.each([
  [['present'], ['yo'], true],
  [[], ['yo'], false],
  [['present'], [], false],
])('a selection of %j and %j is valid: %s', (tenseIds, persons, expectedIsValid) => {
  expect(isSelectionValid({ tenseIds, persons })).toBe(expectedIsValid);
});
