import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { resolveSelection } from '../features/conjugation/presets';
import { useStoreState } from './useStores';

const selectPresetSettings = ({ defaultPresetId, customTenseIds, customPersons }) => ({
  defaultPresetId,
  customTenseIds,
  customPersons,
});

/** Returns the tenses and persons that apply; see `resolveSelection`. */
export function useSelection({ presetId, collectionId }) {
  const settings = useStoreState('settings', useShallow(selectPresetSettings));
  const tenses = useStoreState('catalogue', (state) => state.tenses);
  const collection = useStoreState('organizer', (state) => state.collections[collectionId]);
  return useMemo(
    () => resolveSelection({ presetId, collection, settings, tenses }),
    [presetId, collection, settings, tenses],
  );
}
