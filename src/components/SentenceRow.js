import { StyleSheet } from 'react-native';

import { createSentenceClip } from '../features/playback/clips';
import { useSetting } from '../hooks/useStores';
import { SpanishText } from './SpanishText';
import { SpeakableRow } from './Speakable';
import { TranslationText } from './Translation';

/** An example, with its verb form highlighted, or a phrase. */
export function SentenceRow({ verb, sentence, tint }) {
  const clip = createSentenceClip(verb, sentence, useSetting('translationLanguage'));
  const shouldTranslate = !useSetting('hideTranslations');
  return (
    <SpeakableRow
      clip={clip}
      tint={tint}
      hint={shouldTranslate ? clip.translation.text : undefined}
      style={styles.row}
    >
      <SpanishText text={sentence.es} ranges={sentence.formRange ? [sentence.formRange] : []} />
      {shouldTranslate && <TranslationText translation={clip.translation} />}
    </SpeakableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
});
