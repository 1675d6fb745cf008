import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from '../theme/themes';

/** A decorative icon; the control around it carries the label. `color` names a colour token. */
export function Icon({ name, size = 24, color = 'text' }) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
