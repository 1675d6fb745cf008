import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { connectStores, loadEssentials, loadRemainder, resumeWork } from '../features/lifecycle';

/**
 * Loads the stores in two stages, the second after the first screen is drawn, and keeps them
 * running. `failure` is "newerFormat", "storageError" or null.
 */
export function useStartup(stores) {
  const [stage, setStage] = useState('loading');
  const [attemptCount, setAttemptCount] = useState(0);
  const hasNewerFormat = useStore(stores.records, (state) => state.hasNewerFormat);

  useEffect(() => {
    loadEssentials(stores).then(
      () => setStage('ready'),
      () => setStage('failed'),
    );
  }, [stores, attemptCount]);

  useEffect(() => {
    if (stage !== 'ready') return undefined;
    const disconnectStores = connectStores(stores);
    loadRemainder(stores).catch(() => setStage('failed'));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') resumeWork(stores);
    });
    return () => {
      subscription.remove();
      disconnectStores();
    };
  }, [stores, stage]);

  const storageFailure = stage === 'failed' ? 'storageError' : null;
  return {
    isComplete: stage !== 'loading',
    failure: hasNewerFormat ? 'newerFormat' : storageFailure,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
