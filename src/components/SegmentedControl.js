import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A choice of one of a few short `options` (`{ value, label }`), side by side. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.background }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.primary }]}>
              <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.row },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.chip, paddingHorizontal: 4 },
});
