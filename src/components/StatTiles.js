import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { Text } from './Text';

const MIN_TILE_WIDTH = 100;

/** Shows each of `tiles`, a `{ label, value, tone }`, as a tinted figure. */
export function StatTiles({ tiles }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_TILE_WIDTH * fontScale;
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis, backgroundColor: colors[`${tone}Background`] }]}
        >
          <Text variant="hero" color={`${tone}Text`}>
            {value}
          </Text>
          <Text variant="captionStrong" color={`${tone}Text`}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: RADIUS.button,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
});
