import { useTranslation } from 'react-i18next';

import { useStores, useStoreState } from '../hooks/useStores';
import { Button } from './Button';
import { EmptyState, LoadingState } from './EmptyState';

/** What a screen shows while no catalogue is cached: loading, or why it cannot be fetched. */
export function CatalogueEmptyState() {
  const { t } = useTranslation();
  const { catalogue } = useStores();
  const isConnected = useStoreState('network', (state) => state.isConnected);
  const errorCode = useStoreState('catalogue', (state) =>
    state.isRefreshing ? null : state.errorCode,
  );
  if (!errorCode) return <LoadingState />;

  return (
    <EmptyState
      illustration="offline"
      title={t(isConnected ? 'library.unavailableTitle' : 'library.offlineTitle')}
      message={isConnected ? t(`errors.${errorCode}`) : t('library.offlineMessage')}
    >
      <Button label={t('common.retry')} onPress={() => catalogue.refresh()} />
    </EmptyState>
  );
}
