import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { SpanishHeadline, SpanishText } from '../../components/SpanishText';
import { Text, TextRun } from '../../components/Text';
import { TranslationPill } from '../../components/Translation';
import { VerbImage } from '../../components/VerbImage';
import {
  getPronoun,
  getSubjectPronoun,
  hasPersonalSubject,
  isCommand,
} from '../../features/conjugation/persons';
import { listTenseForms } from '../../features/playback/tenseSteps';
import { useSetting } from '../../hooks/useStores';
import { useColors } from '../../theme/themes';
import { TYPOGRAPHY } from '../../theme/tokens';

// A shorter window gets a thumbnail, so that the form and the controls stay in view.
const MIN_HEIGHT_FOR_PICTURE = 740;

function PersonPills({ persons, tenseId, currentPerson }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.persons}>
      {persons.map((person) => {
        const isCurrent = person === currentPerson;
        const backgroundColor = isCurrent ? colors.primary : colors.infoBackground;
        return (
          <View key={person} style={[styles.person, { backgroundColor }]}>
            <Text variant="badge" color={isCurrent ? 'onPrimary' : 'infoText'}>
              {getPronoun(person, tenseId)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function SpokenText({ verb, step }) {
  const { form, example, isPrompt } = step;
  if (example)
    return (
      <SpanishText variant="title" isCentered text={example.es} ranges={[example.formRange]} />
    );

  const pronoun = getSubjectPronoun(verb, form);
  const prefix = pronoun && (
    <TextRun color="textSecondary" style={styles.pronoun}>
      {isCommand(form.tenseId) ? `(${pronoun}) ` : `${pronoun} `}
    </TextRun>
  );
  return isPrompt ? (
    <SpanishHeadline prefix={prefix} text="…" />
  ) : (
    <SpanishHeadline prefix={prefix} text={form.text} ranges={form.irregularRanges} />
  );
}

export function NowPlayingCard({ verb, step, session }) {
  const { height, fontScale } = useWindowDimensions();
  const hasSubtitles = useSetting('subtitles');
  const { tenseId, options } = session;
  const persons = listTenseForms(verb, tenseId, options.persons).map((form) => form.person);

  return (
    <Card style={styles.card}>
      {height / fontScale < MIN_HEIGHT_FOR_PICTURE ? (
        <VerbImage verb={verb} size={64} style={styles.thumbnail} />
      ) : (
        <VerbImage verb={verb} style={styles.picture} />
      )}
      <View style={styles.spokenText}>
        <Text variant="label" color="textSecondary" isCentered isSpanish>
          {verb.infinitive}
        </Text>
        <View testID="now-playing">
          <SpokenText verb={verb} step={step} />
        </View>
      </View>
      {hasSubtitles && <TranslationPill testID="subtitle" translation={step.clip.translation} />}
      {hasPersonalSubject(verb) && (
        <PersonPills persons={persons} tenseId={tenseId} currentPerson={step.form?.person} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  thumbnail: { alignSelf: 'center' },
  picture: { aspectRatio: 1.5 },
  spokenText: { flexGrow: 1, minHeight: 88, justifyContent: 'center', gap: 4 },
  pronoun: { fontFamily: TYPOGRAPHY.body.fontFamily, fontSize: TYPOGRAPHY.title.fontSize },
  persons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 4,
    marginTop: 4,
  },
  person: { borderRadius: 10, paddingHorizontal: 8, paddingVertical: 3 },
});
