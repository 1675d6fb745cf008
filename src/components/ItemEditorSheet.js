import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  COLLECTION_COLORS,
  createCollection,
  editCollection,
  SYSTEM_COLLECTION_IDS,
} from '../features/collections/collectionRules';
import { renameItem } from '../features/organizer/itemRules';
import { createGroup, createPlaylist } from '../features/playlists/playlistRules';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStores } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { getColorTone } from '../theme/tones';
import { getErrorCode } from '../utils/AppError';
import { Button } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const RULES_BY_KIND = {
  collections: { create: createCollection, edit: editCollection },
  playlists: {
    create: createPlaylist,
    edit: (state, draft) => renameItem(state, 'playlists', draft),
  },
  groups: { create: createGroup, edit: (state, draft) => renameItem(state, 'groups', draft) },
};

function ColorPicker({ value, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Field label={t('collections.color')}>
      <View role="radiogroup" aria-label={t('collections.color')} style={styles.swatches}>
        {Object.entries(COLLECTION_COLORS).map(([name, color]) => {
          const tone = getColorTone(color);
          const swatchColors = {
            backgroundColor: colors[`${tone}Background`],
            borderColor: color === value ? colors[`${tone}Text`] : color,
          };
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`collections.colors.${name}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={styles.swatchTarget}
            >
              <View style={[styles.swatch, swatchColors]}>
                {color === value && <Icon name="check-bold" size={20} color={`${tone}Text`} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

/** Creates an item of `kind`, or edits `item`. `onSaved` receives its id. */
export function ItemEditorSheet({ kind, item, onSaved, onClose }) {
  const { t } = useTranslation();
  const { organizer, services } = useStores();
  const [name, setName] = useState(item?.name ?? '');
  const [color, setColor] = useState(item?.color ?? COLLECTION_COLORS.yellow);
  const [errorCode, setErrorCode] = useState(null);
  // A ref, because a second tap can arrive before the next render.
  const isSaving = useRef(false);
  const errorMessage = errorCode && t(`errors.${errorCode}`);
  useAnnouncement(errorMessage);
  const isCollection = kind === 'collections';

  async function saveItem() {
    if (isSaving.current) return;
    isSaving.current = true;
    const id = item?.id ?? services.createId();
    const systemNames = SYSTEM_COLLECTION_IDS.map((mark) => t(`collections.system.${mark}`));
    const draft = { id, name, color, reservedNames: isCollection ? systemNames : [] };
    try {
      await organizer.update((state) =>
        RULES_BY_KIND[kind][item ? 'edit' : 'create'](state, draft),
      );
    } catch (error) {
      isSaving.current = false;
      setErrorCode(getErrorCode(error));
      return;
    }
    onClose();
    onSaved?.(id);
  }

  function changeName(text) {
    setName(text);
    setErrorCode(null);
  }

  return (
    <Sheet
      title={t(item ? `items.${kind}.edit` : `items.${kind}.create`)}
      onClose={onClose}
      footer={<Button label={t(item ? 'common.save' : 'common.create')} onPress={saveItem} />}
    >
      <Field label={t('items.name')}>
        <TextField
          autoFocus
          label={t('items.name')}
          // Uncontrolled: a portal renders a frame late, which makes a controlled cursor jump.
          defaultValue={item?.name}
          onChangeText={changeName}
          onSubmitEditing={saveItem}
          submitBehavior="submit"
          returnKeyType="done"
          borderColor={errorCode ? 'errorText' : undefined}
        />
        {errorCode && (
          <Text role="alert" variant="caption" color="errorText">
            {errorMessage}
          </Text>
        )}
      </Field>
      {isCollection && <ColorPicker value={color} onChange={setColor} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatchTarget: { width: '25%', alignItems: 'center' },
  swatch: {
    width: '88%',
    height: 40,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
