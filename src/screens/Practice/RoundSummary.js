import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyCard } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { HeaderButton } from '../../components/IconButton';
import { Screen, ScreenContent } from '../../components/Screen';
import { SpanishText } from '../../components/SpanishText';
import { SpeakableRow } from '../../components/Speakable';
import { StatTiles } from '../../components/StatTiles';
import { Text } from '../../components/Text';
import { createFormClip } from '../../features/playback/clips';
import { summarizeResults } from '../../features/practice/roundRules';
import { getStreak } from '../../features/practice/statistics';
import { useSetting, useStoreState } from '../../hooks/useStores';
import { useTenseName } from '../../hooks/useTenseName';
import { useToday } from '../../hooks/useToday';
import { formatPercent } from '../../i18n/labels';
import { DoubleTapGuard } from './DoubleTapGuard';
import { getSubjectLabel } from './practiceLabels';
import { SuggestedMoves } from './SuggestedMoves';

function MissedForm({ question: { verb, form } }) {
  const { t } = useTranslation();
  const language = useSetting('translationLanguage');
  const tenseName = useTenseName(form.tenseId);
  const description = [verb.infinitive, getSubjectLabel(t, verb, form), tenseName]
    .filter(Boolean)
    .join(' · ');
  return (
    <SpeakableRow clip={createFormClip(verb, form, language)} hint={description}>
      <SpanishText text={form.text} ranges={form.irregularRanges} variant="heading" />
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </SpeakableRow>
  );
}

/** The end of a round. `onContinue` starts another round when `isFinished`, and resumes if not. */
export function RoundSummary({ results, isFinished, onContinue }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const history = useStoreState('practice', (state) => state.history);
  const { answerCount, correctCount, missedQuestions } = summarizeResults(results);
  const score = { number: correctCount, total: answerCount };

  const tiles = [
    {
      label: t('progress.accuracy'),
      value: formatPercent(correctCount / answerCount, i18n.language),
      tone: 'success',
    },
    { label: t('progress.currentStreak'), value: getStreak(history, today), tone: 'orange' },
  ];
  const progressButton = (
    <HeaderButton
      icon="chart-bar"
      label={t('progress.open')}
      onPress={() => navigation.popTo('Progress')}
    />
  );
  const footer = (
    <>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      <DoubleTapGuard>
        <Button
          variant="secondary"
          label={t(isFinished ? 'practice.anotherRound' : 'practice.resume')}
          onPress={onContinue}
        />
      </DoubleTapGuard>
    </>
  );

  return (
    <Screen title={t('practice.title')} actions={progressButton} footer={footer}>
      <ScreenContent>
        <Entrance>
          <EmptyCard
            illustration={isFinished ? 'finished' : 'practice'}
            title={t(isFinished ? 'practice.finishedTitle' : 'practice.stoppedTitle')}
            message={
              isFinished ? t('practice.finishedMessage', score) : t('practice.stoppedMessage')
            }
          >
            <StatTiles tiles={tiles} />
          </EmptyCard>
        </Entrance>
        <SuggestedMoves results={results} />
        {missedQuestions.length > 0 && (
          <Card title={t('practice.missedForms')}>
            {missedQuestions.map((question, index) => (
              <MissedForm key={index} question={question} />
            ))}
          </Card>
        )}
      </ScreenContent>
    </Screen>
  );
}
