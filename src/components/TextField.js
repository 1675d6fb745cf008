import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONTS, RADIUS, TOUCH_TARGET } from '../theme/tokens';

/** A one-line input. `borderColor` names a colour token and overrides the focus colour. */
export function TextField({ label, leading, trailing, borderColor, inputStyle, ref, ...props }) {
  const { colors, dark: isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameColors = {
    backgroundColor: colors.rowBackground,
    borderColor: colors[borderColor ?? (isFocused ? 'primary' : 'outline')],
  };
  return (
    <View style={[styles.frame, frameColors]}>
      {leading}
      <TextInput
        ref={ref}
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }, inputStyle]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
