import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LoadingState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { BackButton, LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSetting, useStores, useStoreState, useUpdateSettings } from '../../hooks/useStores';
import { useTenseName } from '../../hooks/useTenseName';
import { getSourceName } from '../../i18n/labels';
import { NowPlayingCard } from './NowPlayingCard';
import { PlayerControls } from './PlayerControls';
import { PlayerEndState } from './PlayerEndState';
import { PlayerOptionsSheet } from './PlayerOptionsSheet';

function QueueProgress({ session, itemIndex, repeatIndex }) {
  const { t } = useTranslation();
  const total = session.queuedVerbIds.length;
  const verbPosition = t('player.verbPosition', { number: itemIndex + 1, total });
  const repeatTotal = Math.max(session.options.repeatCount, repeatIndex + 1);
  return (
    <View style={styles.progress}>
      <ProgressBar label={verbPosition} progress={(itemIndex + 1) / total} />
      <View style={styles.progressLabels}>
        <Text variant="captionStrong" color="onHeader">
          {verbPosition}
        </Text>
        {repeatTotal > 1 && (
          <Text variant="captionStrong" color="onHeader">
            {t('player.repeatPosition', { number: repeatIndex + 1, total: repeatTotal })}
          </Text>
        )}
      </View>
    </View>
  );
}

function SessionScreen({ session }) {
  const { t } = useTranslation();
  const { tensePlayer } = useStores();
  const updateSettings = useUpdateSettings();
  const { status, item: verb, itemIndex, step } = useStore(tensePlayer.queue);
  const tenseName = useTenseName(session.tenseId);
  const sourceName = useStoreState('organizer', (state) => getSourceName(t, state, session.source));
  const hasSubtitles = useSetting('subtitles');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const isActive = status === 'playing' || status === 'paused';
  const openOptions = () => setAreOptionsOpen(true);

  const actions = isActive && (
    <>
      <HeaderButton
        role="switch"
        aria-checked={hasSubtitles}
        icon={hasSubtitles ? 'subtitles' : 'subtitles-outline'}
        label={t('display.subtitles')}
        onPress={() => updateSettings({ subtitles: !hasSubtitles })}
      />
      <HeaderButton icon="tune-variant" label={t('player.options')} onPress={openOptions} />
    </>
  );
  const footer = isActive && (
    <>
      <QueueProgress session={session} itemIndex={itemIndex} repeatIndex={step?.repeatIndex ?? 0} />
      <PlayerControls
        isPlaying={status === 'playing'}
        options={session.options}
        onOpenOptions={openOptions}
      />
    </>
  );

  return (
    <Screen
      isImmersive
      hasMiniPlayer={false}
      leading={<BackButton icon="chevron-down" />}
      title={tenseName}
      subtitle={sourceName}
      actions={actions}
      footer={footer}
    >
      {isActive ? (
        <ScrollView tabIndex={0} contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}>
          {step ? <NowPlayingCard verb={verb} step={step} session={session} /> : <LoadingState />}
        </ScrollView>
      ) : (
        <PlayerEndState status={status} session={session} />
      )}
      {isActive && areOptionsOpen && (
        <PlayerOptionsSheet session={session} onClose={() => setAreOptionsOpen(false)} />
      )}
    </Screen>
  );
}

export function PlayerScreen() {
  const session = useStoreState('tensePlayer', (state) => state.session);
  return session && <SessionScreen session={session} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 8 },
  progress: { gap: 6 },
  progressLabels: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
});
