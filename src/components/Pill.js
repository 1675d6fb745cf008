import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import { Text } from './Text';

/** A small tinted label. */
export function Pill({ label, tone = 'info', style }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Background`] }, style]}>
      <Text variant="badge" color={`${tone}Text`}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 10, paddingHorizontal: 8, paddingVertical: 3, maxWidth: '100%' },
});
