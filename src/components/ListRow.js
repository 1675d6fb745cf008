import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Returns the style of the white bordered row that lists are made of. */
export function useRowStyle() {
  const colors = useColors();
  return [styles.row, { backgroundColor: colors.rowBackground, borderColor: colors.outline }];
}

/** A tappable row. `trailing` replaces the default chevron; pass null for nothing. */
export function ListRow({ title, subtitle, icon, color, leading, trailing, style, ...props }) {
  const rowStyle = useRowStyle();
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      style={[rowStyle, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={22} color={color} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? <Icon name="chevron-right" size={22} /> : trailing}
    </Touchable>
  );
}

/** The whole row is the control, so the switch inside it only shows the state. */
export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden inert pointerEvents="none">
          <Switch value={isOn} />
        </View>
      }
      {...props}
    />
  );
}

const CHECK_ICONS = {
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline' },
  radio: { true: 'radiobox-marked', false: 'radiobox-blank' },
};

export function CheckIcon({ role = 'checkbox', isChecked }) {
  return (
    <Icon name={CHECK_ICONS[role][isChecked]} color={isChecked ? 'primary' : 'textSecondary'} />
  );
}

/** `role` is "checkbox" or "radio". */
export function CheckRow({ role = 'checkbox', isChecked, ...props }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<CheckIcon role={role} isChecked={isChecked} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
});
