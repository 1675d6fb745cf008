import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = 'text', size = 24, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

export function HeaderButton(props) {
  return <IconButton color="onHeader" {...props} />;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
