/** Returns what a card of `size` shows, given the collection's and the app's display settings. */
export function resolveCardContent({ size, collectionSettings, hideTranslations, hideExamples }) {
  const isFull = size === 'full';
  const exampleCount = isFull ? Infinity : collectionSettings.exampleCount;
  return {
    showMeanings: !hideTranslations && (isFull || collectionSettings.showMeanings),
    exampleCount: hideExamples ? 0 : exampleCount,
    showForms: isFull || collectionSettings.showForms,
    showSynonyms: isFull || collectionSettings.showSynonyms,
    showPhrases: isFull || collectionSettings.showPhrases,
  };
}
