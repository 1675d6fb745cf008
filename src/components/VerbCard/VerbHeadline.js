import { StyleSheet, View } from 'react-native';

import { createNonfiniteClip } from '../../features/playback/clips';
import { useSetting } from '../../hooks/useStores';
import { TOUCH_TARGET } from '../../theme/tokens';
import { IrregularityBadge } from '../IrregularityBadge';
import { SpanishHeadline } from '../SpanishText';
import { SpeakerButton } from '../Speakable';

/** The infinitive with its speaker and badge. `hidesMeaning` keeps it out of the subtitle too. */
export function VerbHeadline({ verb, hidesMeaning }) {
  const clip = createNonfiniteClip(verb, 'infinitive', useSetting('translationLanguage'));
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <SpanishHeadline role="heading" text={verb.infinitive} reservedWidth={TOUCH_TARGET} />
        <SpeakerButton clip={hidesMeaning ? { ...clip, translation: null } : clip} />
      </View>
      <IrregularityBadge verb={verb} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: 4, paddingBottom: 4 },
  line: { flexDirection: 'row', alignItems: 'center' },
});
