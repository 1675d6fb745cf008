import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useStores } from '../../hooks/useStores';

const STARTER_VERB_COUNT = 20;

export function EmptyHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalogue, downloads, notices } = useStores();
  const [isStarting, setIsStarting] = useState(false);

  async function downloadStarterVerbs() {
    setIsStarting(true);
    if (catalogue.getState().summaries.length === 0) await catalogue.refresh();
    const { summaries, errorCode } = catalogue.getState();
    const verbIds = summaries.slice(0, STARTER_VERB_COUNT).map((summary) => summary.id);
    if (verbIds.length === 0) notices.showNotice(`errors.${errorCode}`);
    else await notices.reportFailure(downloads.enqueue(verbIds));
    setIsStarting(false);
  }

  return (
    <EmptyState
      illustration="library"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    >
      <Button label={t('home.openLibrary')} onPress={() => navigation.navigate('Library')} />
      <Button
        variant="secondary"
        label={t('home.startWithTopVerbs')}
        isBusy={isStarting}
        onPress={downloadStarterVerbs}
      />
    </EmptyState>
  );
}
