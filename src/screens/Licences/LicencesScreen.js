import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import licences from './licences.json';

/** The licence of everything that ships in the app; `npm run licences` writes the list. */
export function LicencesScreen() {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState(null);
  return (
    <Screen title={t('about.licences')}>
      <FlatList
        data={licences.entries}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.licence} onPress={() => setOpenEntry(item)} />
        )}
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.list]}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <View tabIndex={0} style={styles.licence}>
            <Text variant="caption" color="textSecondary" accessibilityLanguage="en">
              {licences.texts[openEntry.textIndex]}
            </Text>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  licence: { paddingRight: 8 },
  list: { gap: 8 },
});
