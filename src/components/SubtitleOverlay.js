import { StyleSheet, View } from 'react-native';

import { selectActiveStep } from '../features/playback/clipPlayer';
import { useSetting, useStoreState } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { TranslationText } from './Translation';

/** Shows the translation of the clip that is playing, even when translations are hidden. */
export function SubtitleOverlay() {
  const colors = useColors();
  const hasSubtitles = useSetting('subtitles');
  const translation = useStoreState(
    'clipPlayer',
    (state) => selectActiveStep(state)?.clip.translation,
  );
  if (!hasSubtitles || !translation?.text) return null;

  return (
    <View
      testID="subtitle"
      pointerEvents="none"
      style={[styles.subtitle, { backgroundColor: colors.inverseBackground }]}
    >
      <TranslationText translation={translation} variant="heading" color="inverseText" isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    alignSelf: 'center',
    borderRadius: RADIUS.button,
    paddingHorizontal: 20,
    paddingVertical: 12,
  },
});
