import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useStores } from '../../hooks/useStores';

/** What the player shows for the queue's "finished", "unavailable" and "empty" statuses. */
export function PlayerEndState({ status, session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloads, notices, tensePlayer } = useStores();
  const verbIds = session.sourceVerbIds;
  const doneButton = (
    <Button variant="plain" label={t('common.done')} onPress={() => navigation.goBack()} />
  );

  async function fetchAudioAgain() {
    if (await notices.reportFailure(downloads.repair(verbIds))) navigation.replace('Downloads');
  }

  if (status === 'finished') {
    return (
      <EmptyState
        illustration="finished"
        title={t('player.finishedTitle')}
        message={t('player.finishedMessage')}
      >
        <Button icon="replay" label={t('player.playAgain')} onPress={tensePlayer.play} />
        {doneButton}
      </EmptyState>
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        illustration="error"
        title={t('audio.unavailable')}
        message={t('player.unavailableMessage')}
      >
        <Button label={t('audio.fetchAgain')} onPress={fetchAudioAgain} />
        {doneButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="player"
      title={t('player.emptyTitle')}
      message={t(verbIds.length === 0 ? 'player.noVerbsMessage' : 'player.noFormsMessage')}
    >
      <Button label={t('home.openLibrary')} onPress={() => navigation.replace('Library')} />
      {doneButton}
    </EmptyState>
  );
}
