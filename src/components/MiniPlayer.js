import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores, useStoreState } from '../hooks/useStores';
import { useTenseName } from '../hooks/useTenseName';
import { useColors } from '../theme/themes';
import { CONTENT_COLUMN, RADIUS } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { VerbImage } from './VerbImage';

const RESUMABLE_STATUSES = ['idle', 'playing', 'paused'];

function MiniPlayerBar({ session }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { tensePlayer } = useStores();
  const { status, item: verb, step } = useStore(tensePlayer.queue);
  const tenseName = useTenseName(session.tenseId);
  if (!RESUMABLE_STATUSES.includes(status)) return null;

  const isPlaying = status === 'playing';
  const title = step?.metadata.title ?? t('player.continueListening');

  function openPlayer() {
    if (status === 'idle') tensePlayer.play();
    navigation.navigate('Player');
  }

  return (
    <View style={styles.column}>
      <View style={[styles.bar, { backgroundColor: colors.primary }]}>
        <Touchable
          aria-label={`${t('player.open')}, ${title}, ${tenseName}`}
          onPress={openPlayer}
          style={styles.main}
        >
          {verb && <VerbImage verb={verb} size={40} />}
          <View style={styles.texts}>
            <Text
              variant="bodyStrong"
              color="onPrimary"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            <Text variant="caption" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {tenseName}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          size={28}
          color="onPrimary"
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={isPlaying ? tensePlayer.queue.pause : tensePlayer.play}
        />
        <IconButton
          icon="close"
          color="onPrimary"
          label={t('player.stop')}
          onPress={tensePlayer.close}
        />
      </View>
    </View>
  );
}

/** Leads back to the Tense player while it has a session that can go on. */
export function MiniPlayer() {
  const isFocused = useIsFocused();
  const session = useStoreState('tensePlayer', (state) => state.session);
  return isFocused && session ? <MiniPlayerBar session={session} /> : null;
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: 8, paddingBottom: 8, paddingTop: 4 },
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.button },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8 },
  texts: { flex: 1, paddingLeft: 6 },
});
