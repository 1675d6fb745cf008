import { useState } from 'react';

import { useStoreState } from './useStores';

/** Returns an organizer item. A deleted one keeps its last value, for its screen's exit animation. */
export function useItem(kind, id) {
  const item = useStoreState('organizer', (state) => state[kind][id]);
  const [lastItem, setLastItem] = useState(item);
  if (item && item !== lastItem) setLastItem(item);
  return item ?? lastItem;
}
