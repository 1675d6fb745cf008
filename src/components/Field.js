import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN, TOUCH_TARGET } from '../theme/tokens';
import { ChipGroup } from './ChipGroup';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

const MAX_SEGMENT_FONT_SCALE = 1.2;

/** A control under its label. */
export function Field({ label, children }) {
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** A labelled choice of one of `values`, each shown as `formatValue(value)`. */
export function ChoiceField({ label, values, formatValue = String, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  // Chips wrap, so they take over where segments would be too narrow to tap or to read.
  const hasWidthForSegments = values.length * TOUCH_TARGET <= width - 4 * SCREEN_MARGIN;
  const Control =
    hasWidthForSegments && fontScale <= MAX_SEGMENT_FONT_SCALE ? SegmentedControl : ChipGroup;
  const options = values.map((value) => ({ value, label: formatValue(value) }));
  return (
    <Field label={label}>
      <Control label={label} options={options} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4, paddingTop: 4 },
});
