import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, TYPOGRAPHY } from '../theme/tokens';
import { splitByRanges } from '../utils/text';
import { Text, TextRun } from './Text';

// A generous average letter width of Montserrat ExtraBold, in ems.
const LETTER_WIDTH_EM = 0.66;
const CARD_INSET = 4 * SCREEN_MARGIN;
const LONG_TEXT_LENGTH = 16;
const LONG_TEXT_FONT_SIZE = 26;

/** Spanish `text` with its `ranges`, such as irregular letters, in the accent colour. */
export function SpanishText({ text, ranges = [], variant = 'bodyStrong', prefix, ...props }) {
  return (
    <Text variant={variant} isSpanish {...props}>
      {prefix}
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          <TextRun key={index} color="accent">
            {segment.text}
          </TextRun>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

/** The largest Spanish text, sized so that no word breaks in a card, less `reservedWidth`. */
export function SpanishHeadline({ text, reservedWidth = 0, style, ...props }) {
  const { width } = useWindowDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - CARD_INSET - reservedWidth;
  const longestWordLength = Math.max(...text.split(' ').map((word) => word.length));
  const fontSize = Math.min(
    text.length > LONG_TEXT_LENGTH ? LONG_TEXT_FONT_SIZE : TYPOGRAPHY.display.fontSize,
    Math.floor(availableWidth / (longestWordLength * LETTER_WIDTH_EM)),
  );
  return (
    <SpanishText
      text={text}
      variant="display"
      isCentered
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.25) }, style]}
      {...props}
    />
  );
}
