import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { getColorTone, getItemIcon } from '../theme/tones';
import { Icon } from './Icon';

/** The tinted tile that stands for a collection, playlist or group in a row. */
export function ItemIcon({ kind, item }) {
  const colors = useColors();
  const tone = getColorTone(item.color);
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon name={getItemIcon(kind, item)} size={20} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
