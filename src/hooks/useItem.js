import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useStores, useStoreState } from './useStores';

/**
 * Returns an organizer item. It keeps its last value while its screen is covered, so that marking a
 * card does not render the list beneath, and once it is deleted, for the screen's exit animation.
 */
export function useItem(kind, id) {
  const { organizer } = useStores();
  const isFocused = useIsFocused();
  const item = useStoreState('organizer', (state) => (isFocused ? state[kind][id] : undefined));
  const [lastItem, setLastItem] = useState(() => organizer.getState()[kind][id]);
  if (item && item !== lastItem) setLastItem(item);
  return item ?? lastItem;
}
