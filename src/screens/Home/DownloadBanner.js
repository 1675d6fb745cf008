import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { countJobs } from '../../features/downloads/jobRules';
import { useStoreState } from '../../hooks/useStores';

/** Says that downloads are under way or have failed, and leads to their list. */
export function DownloadBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useStoreState('network', (state) => state.isConnected);
  const pendingCount = useStoreState('downloads', ({ jobs }) =>
    countJobs(jobs, ['queued', 'downloading']),
  );
  const failedCount = useStoreState('downloads', ({ jobs }) => countJobs(jobs, ['failed']));
  const openDownloads = () => navigation.navigate('Downloads');

  if (pendingCount > 0) {
    const message = t(isConnected ? 'downloads.pending' : 'downloads.pendingOffline', {
      count: pendingCount,
    });
    return <Banner tone="info" icon="tray-arrow-down" message={message} onPress={openDownloads} />;
  }
  if (failedCount > 0) {
    const message = t('downloads.failed', { count: failedCount });
    return (
      <Banner tone="error" icon="alert-circle-outline" message={message} onPress={openDownloads} />
    );
  }
  return null;
}
