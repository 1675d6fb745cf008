import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import { CARD_SHADOW, RADIUS } from '../theme/tokens';
import { SectionHeading } from './SectionHeading';

/** The cream panel that holds a block of content, under an optional `title` and its `action`. */
export function Card({ title, action, style, children, ...props }) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, action && styles.withAction, { backgroundColor: colors.surface }, style]}
      {...props}
    >
      {title && <SectionHeading title={title} action={action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SHADOW, borderRadius: RADIUS.card, padding: 16, gap: 8 },
  withAction: { paddingTop: 4 },
});
