import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { gradeAnswer } from '../../features/practice/grading';
import { addResult, removeListening } from '../../features/practice/roundRules';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useStopClipsOnLeave } from '../../hooks/useStopClipsOnLeave';
import { useStores } from '../../hooks/useStores';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { QuestionView } from './QuestionView';
import { RoundSummary } from './RoundSummary';

function RoundBar({ round, index, onStop }) {
  const { t } = useTranslation();
  const total = round.questions.length;
  return (
    <View style={styles.bar}>
      <HeaderButton icon="close" label={t('practice.stop')} onPress={onStop} />
      <ProgressBar
        progress={round.results.length / total}
        label={t('practice.roundProgress')}
        style={styles.progress}
      />
      <Text variant="captionStrong" color="onHeader">
        {t('common.position', { number: index + 1, total })}
      </Text>
    </View>
  );
}

export function Round({ questions, onRestart }) {
  const navigation = useNavigation();
  const { notices, practice, tensePlayer } = useStores();
  const isKeyboardOpen = useKeyboardHeight(0) > 0;
  const [round, setRound] = useState({ questions, results: [] });
  const [index, setIndex] = useState(0);
  const [isStopped, setIsStopped] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const submittedIndex = useRef(null);
  const question = round.questions[index];
  const isFinished = round.results.length === round.questions.length;

  useStopClipsOnLeave(`${index}/${isStopped}`);
  useHardwareBack(!isStopped && Boolean(question), stopRound);
  // The mini player is hidden during a round, so nothing could stop it.
  useEffect(() => tensePlayer.queue.pause(), [tensePlayer]);

  async function submitAnswer(answer) {
    if (submittedIndex.current === index) return;
    submittedIndex.current = index;
    const grade = gradeAnswer(question, answer);
    const isSaved = await notices.reportFailure(practice.saveAnswer(question.form, grade.verdict));
    if (isSaved) setRound((current) => addResult(current, { question, answer, grade }));
    else submittedIndex.current = null;
  }

  function stopRound() {
    if (round.results.length === 0) navigation.goBack();
    else setIsStopped(true);
  }

  function resumeRound() {
    setIndex(round.results.length);
    setIsStopped(false);
  }

  if (isStopped || !question) {
    return (
      <RoundSummary
        results={round.results}
        isFinished={isFinished}
        onContinue={isFinished ? onRestart : resumeRound}
      />
    );
  }
  return (
    <Screen
      isImmersive
      hasMiniPlayer={false}
      titleBar={<RoundBar round={round} index={index} onStop={stopRound} />}
    >
      <QuestionView
        key={index}
        question={question}
        result={round.results[index]}
        isKeyboardOpen={isKeyboardOpen}
        onSubmit={submitAnswer}
        onSkipListening={() => setRound(removeListening)}
        onContinue={() => setIndex(index + 1)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: 4,
    paddingRight: SCREEN_MARGIN,
  },
  progress: { flex: 1, marginLeft: 4, marginRight: 14 },
});
