import { Text as NativeText } from 'react-native';

import { useColors } from '../theme/themes';
import { TYPOGRAPHY } from '../theme/tokens';

// Type that is large already grows less, as in both platforms' own text styles.
const MAX_FONT_SCALES = { display: 1, hero: 1.3, title: 1.5 };

/** Props that mark an element as Spanish. React Native passes a language to VoiceOver only. */
export const SPANISH_PROPS = { accessibilityLanguage: 'es-ES', lang: 'es' };

/** The app's only text component. `color` names a colour token. */
export function Text({ variant = 'body', color = 'text', isCentered, isSpanish, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...(isSpanish && SPANISH_PROPS)}
      {...props}
    />
  );
}

/** A run of another colour inside a `Text`, whose other styles it inherits. */
export function TextRun({ color, style, ...props }) {
  const colors = useColors();
  return <NativeText style={[{ color: colors[color] }, style]} {...props} />;
}
