import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'infoBackground', foreground: 'infoText' },
  danger: { background: 'errorBackground', foreground: 'errorText' },
  plain: { foreground: 'text' },
};

/** Unlike Paper's button, it wraps a long label instead of cutting it off. */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy,
  style,
  ...props
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
      disabled={props.disabled || isBusy}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} isCentered>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.button,
  },
});
