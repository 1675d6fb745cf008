import { useEffect, useState } from 'react';

import { getErrorCode } from '../utils/AppError';
import { useStores, useStoreState } from './useStores';

/** Loads a full verb. `verb` and `errorCode` are both null while it loads. */
export function useVerb(verbId) {
  const { verbs } = useStores();
  const revision = useStoreState('verbs', (state) => state.revisions[verbId]);
  const isConnected = useStoreState('network', (state) => state.isConnected);
  const [result, setResult] = useState(() => ({ verb: verbs.getCachedVerb(verbId) }));
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    verbs.loadVerb(verbId).then(
      (verb) => isCurrent && setResult((current) => (current.verb === verb ? current : { verb })),
      (error) =>
        isCurrent && setResult(({ verb }) => ({ verb, errorCode: getErrorCode(error), verbId })),
    );
    return () => {
      isCurrent = false;
    };
  }, [verbs, verbId, revision, isConnected, retryCount]);

  return {
    verb: result.verb?.id === verbId ? result.verb : null,
    errorCode: result.verbId === verbId ? result.errorCode : null,
    retry() {
      setResult({ verb: null });
      setRetryCount(retryCount + 1);
    },
  };
}
