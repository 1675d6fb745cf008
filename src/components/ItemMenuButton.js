import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { HeaderButton } from './IconButton';
import { ItemEditorSheet } from './ItemEditorSheet';
import { MenuSheet } from './MenuSheet';

/** The header menu that renames or deletes the item whose screen is open. */
export function ItemMenuButton({ kind, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteItem } = useOrganizerActions();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function deleteAndLeave() {
    if (await deleteItem(kind, item)) navigation.goBack();
  }

  const actions = [
    {
      title: t(`items.${kind}.edit`),
      icon: 'pencil-outline',
      onPress: () => setOpenSheet('editor'),
    },
    {
      title: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deleteAndLeave,
    },
  ];
  return (
    <>
      <HeaderButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={item.name} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'editor' && <ItemEditorSheet kind={kind} item={item} onClose={closeSheet} />}
    </>
  );
}
