import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { SpanishText } from '../../components/SpanishText';
import { SpeakerButton } from '../../components/Speakable';
import { Text } from '../../components/Text';
import { UsageNote } from '../../components/UsageNote';
import { getSpokenPronoun } from '../../features/conjugation/persons';
import {
  findSpellingChange,
  listIrregularAndAccentRanges,
} from '../../features/practice/formChanges';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSetting, useStores } from '../../hooks/useStores';
import { useTenseName } from '../../hooks/useTenseName';
import { getChangeLabel } from '../../i18n/labels';
import { useColors } from '../../theme/themes';
import { CONTENT_COLUMN, RADIUS, SCREEN_MARGIN } from '../../theme/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';
import {
  createQuestionClip,
  getSubjectLabel,
  VERDICT_ICONS,
  VERDICT_TONES,
} from './practiceLabels';

const MAX_HERO_LENGTH = 12;

function describeChange(t, form) {
  if (!form.change) return t('practice.regularForm', { form: form.text });
  if (form.change !== 'spelling') {
    return t('practice.irregularForm', { form: form.text, change: getChangeLabel(t, form.change) });
  }
  const change = findSpellingChange(form);
  return change ? t('practice.letterChange', { change }) : t('practice.spellingChange');
}

function Explanation({ result: { question, grade } }) {
  const { t } = useTranslation();
  const { verb, form } = question;
  const { otherForm, reason } = grade;
  const tense = useTenseName(otherForm?.tenseId);
  const subject = otherForm && getSubjectLabel(t, verb, otherForm);
  const otherFormKey = subject ? 'practice.otherForm' : 'practice.otherTense';

  const sentences = [
    otherForm && t(otherFormKey, { form: otherForm.text, subject, tense }),
    reason && t(`practice.reasons.${reason}`),
    describeChange(t, form),
  ];
  return <Text color="textSecondary">{sentences.filter(Boolean).join(' ')}</Text>;
}

function VerdictPill({ verdict, label }) {
  const colors = useColors();
  const tone = VERDICT_TONES[verdict];
  return (
    <View style={[styles.verdict, { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon name={VERDICT_ICONS[verdict]} size={16} color={`${tone}Text`} />
      <Text variant="captionStrong" color={`${tone}Text`}>
        {label}
      </Text>
    </View>
  );
}

/** Shows the verdict and the correct form, and speaks the form once. */
export function FeedbackPanel({ result, onContinue }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { clipPlayer } = useStores();
  const language = useSetting('translationLanguage');
  const hideTranslations = useSetting('hideTranslations');
  const { verb, form } = result.question;
  const { verdict } = result.grade;
  const clip = createQuestionClip(result.question, language);
  const verdictLabel = t(`practice.verdicts.${result.answer === '' ? 'skipped' : verdict}`);
  const pronoun = getSpokenPronoun(verb, form);
  const shouldShowNote = verb.kind === 'gustar' && verdict !== 'correct' && !hideTranslations;

  useAnnouncement(verdictLabel);
  const playAnswer = useEffectEvent(() => {
    if (clip.source !== null) clipPlayer.playClips([clip]);
  });
  useEffect(() => playAnswer(), []);

  // The panel continues under the home bar, which `Screen` otherwise leaves free.
  const panelStyle = {
    backgroundColor: colors.surface,
    marginBottom: -insets.bottom,
    paddingBottom: insets.bottom + 12,
  };
  return (
    <Entrance style={[styles.panel, panelStyle]}>
      <ScrollView contentContainerStyle={styles.content}>
        <VerdictPill verdict={verdict} label={verdictLabel} />
        <View style={styles.formRow}>
          <SpanishText
            testID="correct-form"
            prefix={pronoun ? `${pronoun} ` : null}
            text={form.text}
            ranges={
              verdict === 'almost' ? listIrregularAndAccentRanges(form) : form.irregularRanges
            }
            variant={form.text.length > MAX_HERO_LENGTH ? 'title' : 'hero'}
            style={styles.form}
          />
          <SpeakerButton clip={clip} />
        </View>
        {form.alternatives.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('conjugation.also', { forms: form.alternatives.join(', ') })}
          </Text>
        )}
        <Explanation result={result} />
        {shouldShowNote && <UsageNote note={verb.note} />}
      </ScrollView>
      <DoubleTapGuard>
        <Button label={t('practice.continue')} onPress={onContinue} style={styles.button} />
      </DoubleTapGuard>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 0,
    maxHeight: '70%',
    paddingTop: 16,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 4 },
  verdict: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: 10,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  formRow: { flexDirection: 'row', alignItems: 'center' },
  form: { flex: 1 },
  button: { marginTop: 12, marginHorizontal: SCREEN_MARGIN },
});
