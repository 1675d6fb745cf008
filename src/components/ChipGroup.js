import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import { RADIUS, SCREEN_MARGIN } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected, role = 'radio', ...props }) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.rowBackground, borderColor: colors.outline };
  return (
    <Touchable role={role} aria-label={label} aria-checked={isSelected} {...props}>
      <View style={[styles.chip, colorStyle]}>
        <Text variant="caption" color={isSelected ? 'onPrimary' : 'text'} isCentered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * A choice of one of `options` (`{ value, label }`). It wraps, or with `isScrollable` stays on one
 * line that runs to the edges of its padded parent.
 */
export function ChipGroup({ label, options, value, onChange, isScrollable }) {
  const scroller = useRef(null);
  // The last chip starts out of view on a narrow screen, where its selection would not be seen.
  const isLastSelected = options.at(-1).value === value;
  useEffect(() => {
    if (isLastSelected) scroller.current?.scrollToEnd();
  }, [isLastSelected]);

  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !isScrollable && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      onContentSizeChange={() =>
        isLastSelected && scroller.current.scrollToEnd({ animated: false })
      }
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.chip, borderWidth: 1, paddingHorizontal: 12, paddingVertical: 10 },
  row: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
  scroller: { marginHorizontal: -SCREEN_MARGIN, flexGrow: 0, flexShrink: 0 },
  scrollerContent: { paddingHorizontal: SCREEN_MARGIN },
});
