import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SpanishHeadline } from '../../components/SpanishText';
import { Text, TextRun } from '../../components/Text';
import { TranslationPill, TranslationText } from '../../components/Translation';
import { VerbImage } from '../../components/VerbImage';
import { getSubjectPronoun } from '../../features/conjugation/persons';
import { translateText, translateVerb } from '../../features/conjugation/translations';
import { splitAtGap } from '../../features/practice/questions';
import { useSetting } from '../../hooks/useStores';
import { useTenseName } from '../../hooks/useTenseName';
import { useColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';
import { ListenButton } from './ListenButton';
import { getSubjectLabel } from './practiceLabels';

// One length for every answer, so that the gap is no hint.
const GAP_TEXT = '_____';

function VerbHeading({ verb, isCompact }) {
  const language = useSetting('translationLanguage');
  const hideTranslations = useSetting('hideTranslations');
  const translation = translateVerb(verb, language);

  if (isCompact) {
    return (
      <View style={styles.compactHeading}>
        <VerbImage verb={verb} size={48} />
        <View style={styles.compactTexts}>
          <Text variant="title" isSpanish>
            {verb.infinitive}
          </Text>
          {!hideTranslations && <TranslationText translation={translation} />}
        </View>
      </View>
    );
  }
  return (
    <>
      <VerbImage verb={verb} size={96} />
      <SpanishHeadline text={verb.infinitive} />
      {!hideTranslations && <TranslationPill translation={translation} style={styles.meaning} />}
    </>
  );
}

/** The infinitive follows the gap, because the keyboard can push the heading out of view. */
function GapSentence({ example, infinitive, isAnswered }) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useSetting('translationLanguage');
  const hideTranslations = useSetting('hideTranslations');
  const [before, after] = splitAtGap(example);
  return (
    <View style={[styles.sentence, { backgroundColor: colors.exampleBackground }]}>
      <Text
        testID="gap-sentence"
        aria-label={
          isAnswered ? example.es : `${before}(${t('practice.gap')}: ${infinitive})${after}`
        }
        variant="heading"
        isSpanish
        isCentered
      >
        {before}
        <TextRun color="accent">
          {isAnswered ? example.es.slice(...example.formRange) : `${GAP_TEXT} (${infinitive})`}
        </TextRun>
        {after}
      </Text>
      {!hideTranslations && (
        <TranslationText translation={translateText(example.translations, language)} isCentered />
      )}
    </View>
  );
}

function Cues({ verb, form }) {
  const { t } = useTranslation();
  const colors = useColors();
  const tenseName = useTenseName(form.tenseId);
  const subject = getSubjectLabel(t, verb, form);
  const subjectColors = { backgroundColor: colors.primary, borderColor: colors.primary };
  const tenseColors = { backgroundColor: colors.rowBackground, borderColor: colors.outline };
  return (
    <View style={styles.cues}>
      {subject && (
        <View style={[styles.cue, subjectColors]}>
          <Text
            testID="subject-cue"
            variant="bodyStrong"
            color="onPrimary"
            isSpanish={getSubjectPronoun(verb, form) !== null}
          >
            {subject}
          </Text>
        </View>
      )}
      <View style={[styles.cue, tenseColors]}>
        <Text testID="tense-cue" variant="bodyStrong" isCentered>
          {tenseName}
        </Text>
      </View>
    </View>
  );
}

export function PromptCard({ question, isCompact, isAnswered }) {
  const { t } = useTranslation();
  const { verb, form, kind, example, attemptCount } = question;
  const instruction = t(`practice.instructions.${kind}`);
  return (
    <Card testID={`question-${verb.id}`} style={[styles.card, isCompact && styles.compactCard]}>
      <Text role="heading" variant="label" color="textSecondary" isCentered>
        {attemptCount > 0 ? t('practice.repeated', { instruction }) : instruction}
      </Text>
      <VerbHeading verb={verb} isCompact={isCompact || kind === 'gap'} />
      {example && (
        <GapSentence example={example} infinitive={verb.infinitive} isAnswered={isAnswered} />
      )}
      {kind === 'listening' && !isAnswered ? (
        <ListenButton question={question} />
      ) : (
        <Cues verb={verb} form={form} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10 },
  compactCard: { paddingVertical: 12, gap: 8 },
  compactHeading: { flexDirection: 'row', alignItems: 'center', gap: 12, maxWidth: '100%' },
  compactTexts: { flexShrink: 1 },
  meaning: { paddingVertical: 6, marginTop: -6 },
  sentence: { alignSelf: 'stretch', borderRadius: RADIUS.row, padding: 10, gap: 2 },
  cues: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  cue: {
    maxWidth: '100%',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
