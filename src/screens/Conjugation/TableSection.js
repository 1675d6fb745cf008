import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { SentenceRow } from '../../components/SentenceRow';
import { Text } from '../../components/Text';
import { UsageNote } from '../../components/UsageNote';
import {
  getPersonLabel,
  hasPersonalSubject,
  isCommand,
  THIRD_PERSONS,
} from '../../features/conjugation/persons';
import { selectActiveStep } from '../../features/playback/clipPlayer';
import { createFormClip } from '../../features/playback/clips';
import { useSetting, useStores, useStoreState } from '../../hooks/useStores';
import { getTenseName } from '../../i18n/labels';
import { FormRow } from './FormRow';

function PlaySectionButton({ verb, section, title }) {
  const { t } = useTranslation();
  const { clipPlayer } = useStores();
  const language = useSetting('translationLanguage');
  const listId = `${verb.id}/${section.key}`;
  const isPlaying = useStoreState(
    'clipPlayer',
    (state) => selectActiveStep(state)?.listId === listId,
  );

  function playSection() {
    const clips = section.forms.map((form) => createFormClip(verb, form, language));
    clipPlayer.playClips(clips, listId);
  }

  return (
    <IconButton
      icon={isPlaying ? 'stop-circle' : 'play-circle'}
      size={36}
      color="accent"
      label={isPlaying ? t('player.stop') : t('conjugation.playSection', { name: title })}
      onPress={isPlaying ? clipPlayer.stop : playSection}
    />
  );
}

/** One tense with its persons, or one person with its tenses. */
export const TableSection = memo(function TableSection({ verb, section, tenses }) {
  const { t, i18n } = useTranslation();
  const hideExamples = useSetting('hideExamples');
  const [isUsageShown, setIsUsageShown] = useState(false);
  const { tense, person } = section;
  const personTitle = verb.kind === 'impersonal' ? verb.infinitive : getPersonLabel(person);
  const title = tense ? getTenseName(tense, i18n.language) : personTitle;

  function getRowLabel(form) {
    if (tense) return hasPersonalSubject(verb) ? getPersonLabel(form.person, form.tenseId) : null;
    const formTense = tenses.find(({ id }) => id === form.tenseId);
    const tenseName = getTenseName(formTense, i18n.language);
    // A third-person command is for usted or ustedes only, unlike the rest of its section.
    const isFormalCommand = isCommand(form.tenseId) && THIRD_PERSONS.includes(person);
    return isFormalCommand ? `${tenseName} · ${getPersonLabel(person, form.tenseId)}` : tenseName;
  }

  return (
    <Card testID={`section-${section.key}`} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" isSpanish={!tense}>
            {title}
          </Text>
          {tense && (
            <Text variant="caption" color="textSecondary" isSpanish>
              {tense.spanishName}
            </Text>
          )}
          {tense?.rare && <Pill label={t('conjugation.rare')} tone="warning" />}
        </View>
        {tense && (
          <IconButton
            icon={isUsageShown ? 'information' : 'information-outline'}
            color="textSecondary"
            label={t('conjugation.usage', { name: title })}
            aria-expanded={isUsageShown}
            onPress={() => setIsUsageShown(!isUsageShown)}
          />
        )}
        <PlaySectionButton verb={verb} section={section} title={title} />
      </View>
      {isUsageShown && <UsageNote note={tense.usage} />}
      {section.forms.map((form) => (
        <FormRow
          key={`${form.tenseId}/${form.person}`}
          verb={verb}
          form={form}
          label={getRowLabel(form)}
          isTenseLabel={!tense}
        />
      ))}
      {!hideExamples &&
        section.examples.map((example) => (
          <SentenceRow key={example.id} verb={verb} sentence={example} tint="exampleBackground" />
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 12, paddingTop: 8, gap: 5, marginBottom: 12 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, marginRight: -4 },
  titles: { flex: 1, alignItems: 'flex-start' },
});
