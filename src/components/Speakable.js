import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClip } from '../hooks/useClip';
import { useColors } from '../theme/themes';
import { Icon } from './Icon';
import { useRowStyle } from './ListRow';
import { SPANISH_PROPS, Text } from './Text';
import { Touchable } from './Touchable';

function SpeakerIcon({ isPlaying, isAvailable, color, size }) {
  if (!isAvailable) return <Icon name="volume-off" size={size} color="disabled" />;
  return (
    <Icon
      name={isPlaying ? 'waveform' : 'volume-high'}
      size={size}
      color={isPlaying ? 'accent' : color}
    />
  );
}

/** A speaker on its own, beside large text. */
export function SpeakerButton({ clip }) {
  const { t } = useTranslation();
  const { isPlaying, isAvailable, playClip } = useClip(clip);
  return (
    <Touchable
      aria-label={isAvailable ? t('audio.listen', { text: clip.text }) : t('audio.unavailable')}
      onPress={playClip}
      style={styles.button}
    >
      <SpeakerIcon isPlaying={isPlaying} isAvailable={isAvailable} color="accent" size={28} />
    </Touchable>
  );
}

/**
 * A row that plays `clip` when tapped. `tint` names a background token; `hint` is what a screen
 * reader says after the Spanish.
 */
export function SpeakableRow({ clip, alternatives = [], tint, hint, leading, style, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const rowStyle = useRowStyle();
  const { isPlaying, isAvailable, playClip } = useClip(clip);
  return (
    <Touchable
      aria-label={[clip.text, ...alternatives].join(', ')}
      accessibilityHint={isAvailable ? hint : t('audio.unavailable')}
      onPress={playClip}
      style={[
        rowStyle,
        styles.row,
        tint && { backgroundColor: colors[tint], borderColor: colors[tint] },
        isPlaying && { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
        style,
      ]}
      {...SPANISH_PROPS}
    >
      {leading}
      <View style={styles.content}>
        {children}
        {!isAvailable && (
          <Text variant="badge" color="textSecondary">
            {t('audio.unavailable')}
          </Text>
        )}
      </View>
      <SpeakerIcon
        isPlaying={isPlaying}
        isAvailable={isAvailable}
        color="textSecondary"
        size={22}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  row: { gap: 6, paddingVertical: 6 },
  // With `flexGrow`, Yoga measures a wrapping row of these as one line more than it draws.
  content: { flexShrink: 1, marginRight: 'auto' },
});
