import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import { RADIUS, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted status message above a list; tappable when it has `onPress`. */
export function Banner({
  message,
  tone,
  icon,
  leading,
  trailingIcon = 'chevron-right',
  onPress,
  ...props
}) {
  const colors = useColors();
  const Container = onPress ? Touchable : View;
  const color = tone ? `${tone}Text` : 'text';
  const backgroundColor = colors[tone ? `${tone}Background` : 'exampleBackground'];
  return (
    <Container onPress={onPress} style={[styles.banner, { backgroundColor }]} {...props}>
      {icon ? <Icon name={icon} size={22} color={color} /> : leading}
      <Text variant={tone ? 'captionStrong' : 'bodyStrong'} color={color} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name={trailingIcon} size={22} color={color} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.row,
  },
  message: { flex: 1 },
});
