import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ItemEditorSheet } from '../../components/ItemEditorSheet';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { sortItems } from '../../features/organizer/itemRules';
import { useStoreState } from '../../hooks/useStores';
import { getItemName } from '../../i18n/labels';
import { useColors } from '../../theme/themes';
import { RADIUS, SCREEN_MARGIN } from '../../theme/tokens';
import { getColorTone, getItemIcon } from '../../theme/tones';

const MAX_TILE_WIDTH = 220;

function CollectionTile({ collection, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const maxWidth = MAX_TILE_WIDTH * useWindowDimensions().fontScale;
  const tone = getColorTone(collection.color);
  const name = getItemName(t, collection);
  const count = collection.verbIds.length;
  return (
    <Touchable
      aria-label={`${name}, ${t('items.verbCount', { count })}`}
      onPress={onPress}
      style={[styles.tile, { maxWidth, backgroundColor: colors[`${tone}Background`] }]}
    >
      <Text variant="captionStrong" color={`${tone}Text`} numberOfLines={3}>
        {name}
      </Text>
      <View style={styles.tileTop}>
        <Text variant="hero" color={`${tone}Text`}>
          {count}
        </Text>
        <Icon name={getItemIcon('collections', collection)} size={20} color={`${tone}Text`} />
      </View>
    </Touchable>
  );
}

export function CollectionStrip() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const collections = useStoreState('organizer', (state) => state.collections);
  const [isCreating, setIsCreating] = useState(false);
  const openCollection = (id) => navigation.navigate('Collection', { id });

  return (
    <View style={styles.block}>
      <SectionHeading
        title={t('items.collections.title')}
        action={
          <TextButton label={t('library.title')} onPress={() => navigation.navigate('Library')} />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {sortItems(collections).map((collection) => (
          <CollectionTile
            key={collection.id}
            collection={collection}
            onPress={() => openCollection(collection.id)}
          />
        ))}
        <Touchable
          aria-label={t('items.collections.create')}
          onPress={() => setIsCreating(true)}
          style={[styles.createTile, { borderColor: colors.textSecondary }]}
        >
          <Icon name="plus" />
        </Touchable>
      </ScrollView>
      {isCreating && (
        <ItemEditorSheet
          kind="collections"
          onSaved={openCollection}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: -12 },
  strip: { marginHorizontal: -SCREEN_MARGIN },
  stripContent: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  tile: {
    minWidth: 94,
    // The name comes first for screen readers, and stands under the count.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  tileTop: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  createTile: {
    width: 52,
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
