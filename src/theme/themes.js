import { DefaultTheme as NavigationDefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

import { DARK_COLORS, FONTS, LIGHT_COLORS } from './tokens';

function createTheme(baseTheme, tokens) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.semiBold, fontWeight: 'normal' } }),
    // Paper's own roles are mapped too, so that none of its components shows its default purple.
    colors: {
      ...baseTheme.colors,
      ...tokens,
      onSurface: tokens.text,
      onSurfaceVariant: tokens.textSecondary,
      surfaceVariant: tokens.background,
      inverseSurface: tokens.inverseBackground,
      inverseOnSurface: tokens.inverseText,
      inversePrimary: tokens.inverseAccent,
      error: tokens.errorText,
    },
    navigation: {
      ...NavigationDefaultTheme,
      dark: baseTheme.dark,
      colors: { ...NavigationDefaultTheme.colors, background: tokens.background },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function useColors() {
  return useTheme().colors;
}
