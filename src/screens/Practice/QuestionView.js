import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Entrance } from '../../components/Entrance';
import { CONTENT_COLUMN, SCREEN_MARGIN, TOUCH_TARGET } from '../../theme/tokens';
import { ChoiceAnswer } from './ChoiceAnswer';
import { FeedbackPanel } from './FeedbackPanel';
import { PromptCard } from './PromptCard';
import { TypedAnswer } from './TypedAnswer';

const MIN_HEIGHT_FOR_FULL_PROMPT = 740;
const CONTENT_GAP = 12;

/** One question, and the feedback on it once `result` is set. */
export function QuestionView({
  question,
  result,
  isKeyboardOpen,
  onSubmit,
  onSkipListening,
  onContinue,
}) {
  const { height, fontScale } = useWindowDimensions();
  const scrollRef = useRef(null);
  const heightsRef = useRef({ contentHeight: 0, viewportHeight: 0 });
  const isChoice = question.kind === 'choice';
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_PROMPT || isKeyboardOpen;

  // The keyboard and the feedback take room from below, where the answer is. The row under the
  // accent keys may stay behind the keyboard, to keep more of the prompt in view.
  function scrollToAnswer(measurement) {
    const { contentHeight, viewportHeight } = Object.assign(heightsRef.current, measurement);
    if (!isKeyboardOpen && !result) return;
    const hiddenHeight = result ? 0 : TOUCH_TARGET + CONTENT_GAP;
    const y = Math.max(0, contentHeight - viewportHeight - hiddenHeight);
    scrollRef.current.scrollTo({ y, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        style={styles.scroll}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => scrollToAnswer({ viewportHeight: event.nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => scrollToAnswer({ contentHeight })}
        contentContainerStyle={styles.content}
      >
        <Entrance>
          <PromptCard question={question} isCompact={isCompact} isAnswered={Boolean(result)} />
        </Entrance>
        {isChoice ? (
          <ChoiceAnswer question={question} result={result} onSubmit={onSubmit} />
        ) : (
          <TypedAnswer
            question={question}
            result={result}
            isKeyboardOpen={isKeyboardOpen}
            onSubmit={onSubmit}
            onSkipListening={onSkipListening}
          />
        )}
      </ScrollView>
      {result && <FeedbackPanel result={result} onContinue={onContinue} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: CONTENT_GAP,
    gap: CONTENT_GAP,
  },
});
