import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

/** A control under its label. */
export function Field({ label, children }) {
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** A labelled choice of one of `values`, each shown as `formatValue(value)`. */
export function ChoiceField({ label, values, formatValue = String, ...props }) {
  const options = values.map((value) => ({ value, label: formatValue(value) }));
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4, paddingTop: 4 },
});
