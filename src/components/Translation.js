import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import { RADIUS, TYPOGRAPHY } from '../theme/tokens';
import { Text, TextRun } from './Text';

/** Shows a `{ text, isFallback }` translation, marked "EN" when it fell back to English. */
export function TranslationText({
  translation,
  variant = 'caption',
  color = 'translationText',
  ...props
}) {
  if (!translation.text) return null;
  return (
    <Text variant={variant} color={color} {...props}>
      {translation.text}
      {translation.isFallback && (
        <TextRun color={color} style={styles.marker}>
          {' EN'}
        </TextRun>
      )}
    </Text>
  );
}

/** The rose pill that carries the main translation of a card. */
export function TranslationPill({ translation, style, ...props }) {
  const colors = useColors();
  return (
    <View
      style={[styles.pill, { backgroundColor: colors.translationBackground }, style]}
      {...props}
    >
      <TranslationText translation={translation} variant="heading" isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { fontFamily: TYPOGRAPHY.badge.fontFamily, fontSize: TYPOGRAPHY.badge.fontSize },
  pill: { borderRadius: RADIUS.row, paddingHorizontal: 16, paddingVertical: 10 },
});
