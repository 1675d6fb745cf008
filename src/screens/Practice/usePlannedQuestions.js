import { useEffect, useEffectEvent, useState } from 'react';

import {
  ALL_VERBS_SOURCE,
  getSourceCollectionId,
  listDownloadedSourceVerbIds,
} from '../../features/organizer/sources';
import { useSelection } from '../../hooks/useSelection';
import { useStores, useStoreState } from '../../hooks/useStores';
import { getErrorCode } from '../../utils/AppError';

/**
 * Plans a round once, as soon as the stores are loaded. Returns null until then, and afterwards
 * `{ questions, hasVerbs }` or `{ errorCode }`.
 */
export function usePlannedQuestions({ source = ALL_VERBS_SOURCE, hasExtraPractice, ...request }) {
  const { downloads, organizer, practice } = useStores();
  const collectionId = getSourceCollectionId(source) ?? request.collectionId;
  const selection = useSelection({ presetId: request.presetId, collectionId });
  const isHistoryLoaded = useStoreState('practice', (state) => state.isLoaded);
  const areJobsLoaded = useStoreState('downloads', (state) => state.isLoaded);
  const [plan, setPlan] = useState(null);

  const createPlan = useEffectEvent(async () => {
    const { downloadedVerbIds } = downloads.getState();
    const verbIds =
      request.verbIds ??
      listDownloadedSourceVerbIds(organizer.getState(), source, downloadedVerbIds);
    const questions = await practice.planQuestions({ verbIds, selection, hasExtraPractice });
    return { questions, hasVerbs: verbIds.length > 0 };
  });

  useEffect(() => {
    if (!isHistoryLoaded || !areJobsLoaded) return;
    createPlan().then(setPlan, (error) => setPlan({ errorCode: getErrorCode(error) }));
  }, [isHistoryLoaded, areJobsLoaded]);

  return plan;
}
