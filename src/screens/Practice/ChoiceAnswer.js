import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SPANISH_PROPS, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';
import { VERDICT_ICONS, VERDICT_TONES } from './practiceLabels';

// Two columns need this much of the window's width per letter of the longest option.
const WINDOW_WIDTH_PER_LETTER = 34;

function Option({ text, verdict, isAnswered, isHalfWidth, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const tone = VERDICT_TONES[verdict];
  const color = tone ? `${tone}Text` : 'text';
  const optionColors = {
    backgroundColor: colors[tone ? `${tone}Background` : 'rowBackground'],
    borderColor: colors[tone ? color : 'outline'],
  };
  return (
    <Touchable
      testID="option"
      aria-label={text}
      accessibilityHint={verdict && t(`practice.verdicts.${verdict}`)}
      disabled={isAnswered && !verdict}
      onPress={onPress}
      style={[styles.option, isHalfWidth && styles.halfWidth, optionColors]}
      {...SPANISH_PROPS}
    >
      {verdict && <Icon name={VERDICT_ICONS[verdict]} size={18} color={color} />}
      <Text variant="heading" color={color} isCentered>
        {text}
      </Text>
    </Touchable>
  );
}

export function ChoiceAnswer({ question: { form, options }, result, onSubmit }) {
  const { width, fontScale } = useWindowDimensions();
  const letterCount = Math.max(...options.map((text) => text.length));
  const hasTwoColumns = letterCount * WINDOW_WIDTH_PER_LETTER * fontScale <= width;

  function getVerdict(text) {
    if (!result) return undefined;
    if (text === form.text) return 'correct';
    return text === result.answer ? 'incorrect' : undefined;
  }

  return (
    <View style={styles.options}>
      {options.map((text) => (
        <Option
          key={text}
          text={text}
          verdict={getVerdict(text)}
          isAnswered={Boolean(result)}
          isHalfWidth={hasTwoColumns}
          onPress={() => onSubmit(text)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 6,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
  halfWidth: { flexBasis: '40%', minHeight: 60 },
});
