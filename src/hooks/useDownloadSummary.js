import { useTranslation } from 'react-i18next';

import { formatMegabytes } from '../i18n/labels';
import { useStoreState } from './useStores';

/** Returns the number of downloaded verbs and the storage that they use: "20 verbs · 14 MB". */
export function useDownloadSummary() {
  const { t, i18n } = useTranslation();
  const count = useStoreState('downloads', (state) => state.downloadedVerbIds.length);
  const byteCount = useStoreState('downloads', ({ jobs }) =>
    Object.values(jobs).reduce((total, job) => total + job.byteCount, 0),
  );
  return `${t('items.verbCount', { count })} · ${formatMegabytes(t, byteCount, i18n.language)}`;
}
