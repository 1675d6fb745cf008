import { resolveCardContent } from './cardContent';

const collectionSettings = {
  showMeanings: false,
  exampleCount: 1,
  showForms: false,
  showSynonyms: true,
  showPhrases: false,
};

test('a medium card follows the collection’s settings', () => {
  expect(resolveCardContent({ size: 'medium', collectionSettings })).toEqual(collectionSettings);
});

test('a full card shows everything', () => {
  expect(resolveCardContent({ size: 'full', collectionSettings })).toEqual({
    showMeanings: true,
    exampleCount: Infinity,
    showForms: true,
    showSynonyms: true,
    showPhrases: true,
  });
});

test('hidden translations keep the examples', () => {
  expect(
    resolveCardContent({ size: 'full', collectionSettings, hideTranslations: true }),
  ).toMatchObject({ showMeanings: false, exampleCount: Infinity });
});

test('hidden examples keep the meanings', () => {
  expect(
    resolveCardContent({ size: 'full', collectionSettings, hideExamples: true }),
  ).toMatchObject({ showMeanings: true, exampleCount: 0 });
});
