import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { normalizeAnswer } from '../../features/practice/grading';
import { FONTS, TOUCH_TARGET } from '../../theme/tokens';
import { AccentKeys } from './AccentKeys';
import { VERDICT_TONES } from './practiceLabels';

const MAX_ANSWER_LENGTH = 60;
// With larger text the keyboard would hide the prompt before it has been read.
const MAX_FONT_SCALE_FOR_AUTO_FOCUS = 1.3;

/** With the keyboard open, Check moves into the field, to leave room for the prompt. */
export function TypedAnswer({ question, result, isKeyboardOpen, onSubmit, onSkipListening }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState('');
  const inputRef = useRef(null);
  const selectionRef = useRef(null);
  const isBlank = normalizeAnswer(text) === '';
  const hasInlineCheck = isKeyboardOpen && !result;

  function insertLetter(letter) {
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    setText(text.slice(0, start) + letter + text.slice(end));
    selectionRef.current &&= { start: start + 1, end: start + 1 };
    inputRef.current.focus();
  }

  function submitAnswer(answer) {
    Keyboard.dismiss();
    onSubmit(answer);
  }

  const checkProps = { label: t('practice.check'), disabled: isBlank };
  const checkText = () => !isBlank && submitAnswer(text);

  return (
    <View style={styles.answer}>
      <TextField
        ref={inputRef}
        label={t('practice.answer')}
        placeholder={result ? undefined : t('practice.answer')}
        value={text}
        onChangeText={setText}
        onSelectionChange={(event) => (selectionRef.current = event.nativeEvent.selection)}
        onSubmitEditing={checkText}
        readOnly={Boolean(result)}
        autoFocus={fontScale <= MAX_FONT_SCALE_FOR_AUTO_FOCUS}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        submitBehavior="submit"
        maxLength={MAX_ANSWER_LENGTH}
        maxFontSizeMultiplier={1.3}
        borderColor={result && `${VERDICT_TONES[result.grade.verdict]}Text`}
        inputStyle={[styles.input, hasInlineCheck && styles.inputBesideCheck]}
        trailing={
          hasInlineCheck && (
            <IconButton icon="arrow-right-circle" size={32} {...checkProps} onPress={checkText} />
          )
        }
      />
      {!result && <AccentKeys verb={question.verb} onInsert={insertLetter} />}
      {!result && (
        <View style={styles.actions}>
          <View style={styles.secondaryActions}>
            <TextButton
              color="onHeader"
              label={t('practice.giveUp')}
              onPress={() => submitAnswer('')}
            />
            {question.kind === 'listening' && (
              <TextButton
                color="onHeader"
                label={t('practice.cannotListen')}
                onPress={onSkipListening}
              />
            )}
          </View>
          {!hasInlineCheck && <Button {...checkProps} onPress={checkText} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, gap: 8 },
  input: { minHeight: 54, fontFamily: FONTS.bold, fontSize: 20, textAlign: 'center' },
  inputBesideCheck: { paddingLeft: TOUCH_TARGET, paddingRight: 0 },
  actions: { flexGrow: 1, justifyContent: 'flex-end' },
  secondaryActions: { flexDirection: 'row', justifyContent: 'space-evenly', gap: 16 },
});
