import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { summarizeQueue } from '../features/practice/cardQueue';
import { getStreak } from '../features/practice/statistics';
import { useSelection } from './useSelection';
import { useSetting, useStoreState } from './useStores';
import { useToday } from './useToday';

/**
 * Returns the `streak` and the `summarizeQueue` result of all downloaded verbs, or null while they
 * load. It visits every card, so it is updated only while its screen has the focus.
 */
export function usePracticeOverview(presetId) {
  const today = useToday();
  const selection = useSelection({ presetId });
  const dailyNewLimit = useSetting('dailyNewLimit');
  const history = useStoreState('practice', (state) => state.isLoaded && state.history);
  const verbIds = useStoreState('downloads', (state) => state.isLoaded && state.downloadedVerbIds);
  const [overview, setOverview] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (!history || !verbIds) return;
      setOverview({
        ...summarizeQueue({ history, today, dailyNewLimit, verbIds, selection }),
        hasVerbs: verbIds.length > 0,
        streak: getStreak(history, today),
      });
    }, [history, today, dailyNewLimit, verbIds, selection]),
  );

  return overview;
}
