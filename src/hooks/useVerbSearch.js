import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { searchIndex } from '../features/catalogue/search';
import { useSetting, useStores, useStoreState } from './useStores';

/** Returns the summaries that match `query`, or null while the index that it needs is built. */
export function useVerbSearch(query) {
  const { catalogue } = useStores();
  const summaries = useStoreState('catalogue', (state) => state.summaries);
  const language = useSetting('translationLanguage');
  const deferredQuery = useDeferredValue(query);
  const [index, setIndex] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    catalogue.getSearchIndex(language).then((builtIndex) => isCurrent && setIndex(builtIndex));
    return () => {
      isCurrent = false;
    };
  }, [catalogue, summaries, language]);

  return useMemo(() => {
    if (deferredQuery.trim() === '') return summaries;
    return index && searchIndex(index, deferredQuery);
  }, [deferredQuery, index, summaries]);
}
