import { useTranslation } from 'react-i18next';

import { useStoreState } from '../hooks/useStores';
import { Button } from './Button';
import { EmptyState, LoadingState } from './EmptyState';

/** What stands in for a verb that `useVerb` has not delivered. */
export function VerbLoadState({ errorCode, retry, isInsideCard }) {
  const { t } = useTranslation();
  const isConnected = useStoreState('network', (state) => state.isConnected);
  if (!errorCode) return <LoadingState />;

  return (
    <EmptyState
      isInsideCard={isInsideCard}
      illustration={isConnected ? 'error' : 'offline'}
      title={t('verb.loadFailed')}
      message={isConnected ? t(`errors.${errorCode}`) : t('verb.notDownloaded')}
    >
      <Button label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}
