import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton, IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStores } from '../../hooks/useStores';
import { formatRepeatCount, formatSpeed } from '../../i18n/labels';
import { useColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

function ToggleButton({ icon, label, isOn, onChange }) {
  const colors = useColors();
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      color={isOn ? 'text' : 'onHeader'}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isOn && { backgroundColor: colors.infoBackground }]}
    />
  );
}

function OptionTile({ label, value, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {label}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
    </Touchable>
  );
}

export function PlayerControls({ isPlaying, options, onOpenOptions }) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const { tensePlayer } = useStores();
  const { queue } = tensePlayer;

  return (
    <>
      <View style={styles.transport}>
        <ToggleButton
          icon="shuffle-variant"
          label={t('player.shuffle')}
          isOn={options.isShuffled}
          onChange={(isShuffled) => tensePlayer.updateOptions({ isShuffled })}
        />
        <HeaderButton
          icon="skip-previous"
          size={40}
          label={t('player.previous')}
          onPress={queue.skipToPrevious}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          size={44}
          color="onPrimary"
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={isPlaying ? queue.pause : tensePlayer.play}
          style={[styles.playButton, { backgroundColor: colors.primary }]}
        />
        <HeaderButton
          icon="skip-next"
          size={40}
          label={t('player.next')}
          onPress={queue.skipToNext}
        />
        <ToggleButton
          icon="repeat"
          label={t('player.loop')}
          isOn={options.isLooping}
          onChange={(isLooping) => tensePlayer.updateOptions({ isLooping })}
        />
      </View>
      <View style={styles.tiles}>
        <OptionTile
          label={t('player.repeat')}
          value={formatRepeatCount(options.repeatCount)}
          onPress={onOpenOptions}
        />
        <OptionTile
          label={t('player.gap')}
          value={t('units.seconds', { seconds: options.gapSeconds })}
          onPress={onOpenOptions}
        />
        <OptionTile
          label={t('player.speed')}
          value={formatSpeed(options.speed, i18n.language)}
          onPress={onOpenOptions}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  toggle: { borderRadius: 24 },
  playButton: { width: 76, height: 76, borderRadius: 38 },
  tiles: { flexDirection: 'row', gap: 8, marginTop: 4 },
  tile: { flex: 1, alignItems: 'center', paddingVertical: 8, borderRadius: RADIUS.button },
});
