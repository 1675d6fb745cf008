import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { VerbList } from '../../components/VerbList';
import { cancelPendingDownloads } from '../../features/downloads/cancelPendingDownloads';
import { isDownloaded, listJobVerbIds } from '../../features/downloads/jobRules';
import { listReferencedVerbIds } from '../../features/organizer/sources';
import { useDownloadSummary } from '../../hooks/useDownloadSummary';
import { useStores, useStoreState } from '../../hooks/useStores';
import { JobRow } from './JobRow';

function useJobIds(states) {
  const selectIds = ({ jobs }) => listJobVerbIds(jobs, states);
  return useStoreState('downloads', useShallow(selectIds));
}

export function DownloadsScreen({ navigation }) {
  const { t } = useTranslation();
  const { downloads, notices, organizer } = useStores();
  const summary = useDownloadSummary();
  const failedIds = useJobIds(['failed']);
  const pendingIds = useJobIds(['downloading', 'queued']);
  const verbIds = [...failedIds, ...pendingIds, ...useJobIds(['done'])];
  const [isCancellingAll, setIsCancellingAll] = useState(false);
  const [verbToRemove, setVerbToRemove] = useState(null);

  const openCard = useCallback((verbId) => navigation.navigate('Cards', { verbId }), [navigation]);

  // Cancelling a download that is in no collection or playlist loses nothing, so it does not ask.
  const requestRemoval = useCallback(
    (verb) => {
      const isStored = isDownloaded(downloads.getState().jobs[verb.id]);
      const isReferenced = listReferencedVerbIds(organizer.getState()).includes(verb.id);
      if (isStored || isReferenced) setVerbToRemove(verb);
      else notices.reportFailure(downloads.remove(verb.id));
    },
    [downloads, notices, organizer],
  );

  return (
    <Screen
      title={t('downloads.title')}
      subtitle={summary}
      actions={
        pendingIds.length > 1 && (
          <HeaderButton
            icon="close-box-multiple-outline"
            label={t('downloads.cancelAll')}
            onPress={() => setIsCancellingAll(true)}
          />
        )
      }
      footer={
        failedIds.length > 0 && (
          <Button
            icon="refresh"
            label={t('downloads.retryAll')}
            onPress={() => notices.reportFailure(downloads.enqueue(failedIds))}
          />
        )
      }
    >
      {verbIds.length > 0 ? (
        <VerbList
          verbIds={verbIds}
          renderVerb={(verbId) => (
            <JobRow verbId={verbId} onOpen={openCard} onRemove={requestRemoval} />
          )}
        />
      ) : (
        <EmptyState
          illustration="library"
          title={t('downloads.emptyTitle')}
          message={t('home.emptyMessage')}
        >
          <Button label={t('home.openLibrary')} onPress={() => navigation.navigate('Library')} />
        </EmptyState>
      )}
      {isCancellingAll && (
        <ConfirmSheet
          title={t('downloads.cancelAllTitle')}
          message={t('downloads.cancelAllMessage')}
          confirmLabel={t('downloads.cancelAll')}
          onConfirm={() => notices.reportFailure(cancelPendingDownloads(downloads))}
          onClose={() => setIsCancellingAll(false)}
        />
      )}
      {verbToRemove && (
        <ConfirmSheet
          title={t('downloads.removeTitle', { verb: verbToRemove.infinitive })}
          message={t('downloads.removeMessage')}
          confirmLabel={t('downloads.remove')}
          onConfirm={() => notices.reportFailure(downloads.remove(verbToRemove.id))}
          onClose={() => setVerbToRemove(null)}
        />
      )}
    </Screen>
  );
}
