import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPANISH_PROPS, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/themes';
import { RADIUS, SCREEN_MARGIN, TOUCH_TARGET } from '../../theme/tokens';

const VOWELS = ['á', 'é', 'í', 'ó', 'ú'];
const RARE_LETTERS = ['ñ', 'ü'];
// The gap is padding inside each key, so that it counts towards the touch target.
const KEY_PADDING = 3;

/** A window too narrow for seven keys gets ñ and ü only when a form of `verb` has them. */
function listLetters(verb, windowWidth) {
  const letters = [...VOWELS, ...RARE_LETTERS];
  const rowWidth = windowWidth - 2 * (SCREEN_MARGIN - KEY_PADDING);
  if (letters.length * TOUCH_TARGET <= rowWidth) return letters;
  const isUsed = (letter) => verb.forms.some((form) => form.text.includes(letter));
  return [...VOWELS, ...RARE_LETTERS.filter(isUsed)];
}

export function AccentKeys({ verb, onInsert }) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const faceColors = { backgroundColor: colors.rowBackground, borderColor: colors.outline };
  return (
    <View style={styles.row}>
      {listLetters(verb, width).map((letter) => (
        <Touchable
          key={letter}
          aria-label={letter}
          onPress={() => onInsert(letter)}
          style={styles.key}
          {...SPANISH_PROPS}
        >
          <View style={[styles.face, faceColors]}>
            <Text variant="title">{letter}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -KEY_PADDING },
  key: { flexGrow: 1, paddingHorizontal: KEY_PADDING },
  face: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
});
