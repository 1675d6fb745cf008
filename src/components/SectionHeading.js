import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export function SectionHeading({ title, action }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 0, maxWidth: '100%' },
});
