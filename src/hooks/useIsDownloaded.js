import { isDownloaded } from '../features/downloads/jobRules';
import { useStoreState } from './useStores';

export function useIsDownloaded(verbId) {
  return useStoreState('downloads', ({ jobs }) => isDownloaded(jobs[verbId]));
}
