import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { translateVerb } from '../../features/conjugation/translations';
import { createNonfiniteClip } from '../../features/playback/clips';
import { useSetting } from '../../hooks/useStores';
import { SentenceRow } from '../SentenceRow';
import { SpanishText } from '../SpanishText';
import { SpeakableRow } from '../Speakable';
import { Text } from '../Text';
import { TranslationPill } from '../Translation';
import { UsageNote } from '../UsageNote';
import { VerbImage } from '../VerbImage';
import { VerbHeadline } from './VerbHeadline';

function NonfiniteForm({ verb, formName, alternatives = [] }) {
  const { t } = useTranslation();
  const clip = createNonfiniteClip(verb, formName, useSetting('translationLanguage'));
  const label = t(`verb.${formName}`);
  return (
    <SpeakableRow
      clip={clip}
      alternatives={alternatives}
      tint="background"
      hint={label}
      style={styles.nonfiniteForm}
    >
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <SpanishText text={[clip.text, ...alternatives].join(', ')} />
    </SpeakableRow>
  );
}

/** The picture side of a medium or full card. `content` comes from `resolveCardContent`. */
export function CardFront({ verb, content, isCompact }) {
  const language = useSetting('translationLanguage');
  return (
    <>
      {!isCompact && <VerbImage verb={verb} />}
      <VerbHeadline verb={verb} />
      {content.showMeanings && <TranslationPill translation={translateVerb(verb, language)} />}
      {content.showForms && (
        <View style={styles.nonfiniteForms}>
          <NonfiniteForm verb={verb} formName="gerund" />
          <NonfiniteForm
            verb={verb}
            formName="participle"
            alternatives={verb.participleAlternatives}
          />
          {verb.reflexive && <NonfiniteForm verb={verb} formName="reflexive" />}
        </View>
      )}
      {verb.examples.slice(0, content.exampleCount).map((example) => (
        <SentenceRow key={example.id} verb={verb} sentence={example} />
      ))}
      {content.showMeanings && <UsageNote note={verb.note} />}
    </>
  );
}

const styles = StyleSheet.create({
  nonfiniteForms: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  nonfiniteForm: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
