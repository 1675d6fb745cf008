import { useMemo } from 'react';

import { useStoreState } from './useStores';

/** Returns a verb's summary, or one with just its id while the catalogue does not have it. */
export function useSummary(verbId) {
  const summary = useStoreState('catalogue', (state) => state.summariesById[verbId]);
  return useMemo(
    () => summary ?? { id: verbId, infinitive: verbId, translations: {} },
    [summary, verbId],
  );
}
