import { resolveCardContent } from '../features/collections/cardContent';
import { DEFAULT_COLLECTION_SETTINGS } from '../features/collections/collectionRules';
import { useSetting, useStoreState } from './useStores';

/** Returns what a card of `size` shows in the given collection, or outside any. */
export function useCardContent(size, collectionId) {
  const collectionSettings = useStoreState(
    'organizer',
    (state) => state.collections[collectionId]?.settings ?? DEFAULT_COLLECTION_SETTINGS,
  );
  const hideTranslations = useSetting('hideTranslations');
  const hideExamples = useSetting('hideExamples');
  return resolveCardContent({ size, collectionSettings, hideTranslations, hideExamples });
}
