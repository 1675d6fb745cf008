import { StyleSheet, View } from 'react-native';

import { translateText } from '../features/conjugation/translations';
import { useSetting } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { TranslationText } from './Translation';

/** Shows a note, given as text by language, in the interface language; nothing without one. */
export function UsageNote({ note }) {
  const colors = useColors();
  const language = useSetting('uiLanguage');
  if (!note) return null;
  return (
    <View style={[styles.note, { backgroundColor: colors.infoBackground }]}>
      <Icon name="lightbulb-on-outline" size={20} color="infoText" />
      <TranslationText translation={translateText(note, language)} color="infoText" />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: RADIUS.row },
});
