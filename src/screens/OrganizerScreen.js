import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ItemEditorSheet } from '../components/ItemEditorSheet';
import { ItemIcon } from '../components/ItemIcon';
import { ListRow, useRowStyle } from '../components/ListRow';
import { ReorderHandle, ReorderList } from '../components/ReorderList';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { reorderItem, sortItems } from '../features/organizer/itemRules';
import { listItemVerbIds } from '../features/organizer/sources';
import { useItem } from '../hooks/useItem';
import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { useStoreState } from '../hooks/useStores';

const TABS = {
  playlists: { routeName: 'Playlist', illustration: 'playlist' },
  groups: { routeName: 'Group', illustration: 'collection' },
};

function ItemRow({ kind, id, index, itemCount, onOpen, onEdit, onMove }) {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const { deleteItem } = useOrganizerActions();
  const item = useItem(kind, id);
  const verbCount = useStoreState(
    'organizer',
    (state) => listItemVerbIds(state, { kind, id }).length,
  );
  const extraActions = [
    { title: t(`items.${kind}.edit`), icon: 'pencil-outline', onPress: () => onEdit(item) },
    {
      title: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteItem(kind, item),
    },
  ];
  return (
    <View style={[rowStyle, styles.row]}>
      <ListRow
        title={item.name}
        subtitle={t('items.verbCount', { count: verbCount })}
        leading={<ItemIcon kind={kind} item={item} />}
        trailing={null}
        onPress={() => onOpen(id)}
        style={styles.rowButton}
      />
      <ReorderHandle
        name={item.name}
        index={index}
        itemCount={itemCount}
        onMove={(toIndex) => onMove(id, toIndex)}
        extraActions={extraActions}
      />
    </View>
  );
}

/** The lists of playlists and of groups, behind More on Home. */
export function OrganizerScreen({ navigation }) {
  const { t } = useTranslation();
  const { applyChange } = useOrganizerActions();
  const [kind, setKind] = useState('playlists');
  // `{ item }` while the editor is open; `item` is undefined for a new one.
  const [editor, setEditor] = useState(null);
  const ids = sortItems(useStoreState('organizer', (state) => state[kind])).map((item) => item.id);

  const openItem = (id) => navigation.navigate(TABS[kind].routeName, { id });
  const moveItem = (id, toIndex) => applyChange((state) => reorderItem(state, kind, id, toIndex));
  const createButton = (
    <Button icon="plus" label={t(`items.${kind}.create`)} onPress={() => setEditor({})} />
  );

  return (
    <Screen
      title={t('organizer.title')}
      headerContent={
        <SegmentedControl
          label={t('organizer.title')}
          options={Object.keys(TABS).map((value) => ({ value, label: t(`items.${value}.title`) }))}
          value={kind}
          onChange={setKind}
        />
      }
      footer={ids.length > 0 && createButton}
    >
      {ids.length > 0 ? (
        <ReorderList
          key={kind}
          ids={ids}
          onMove={moveItem}
          renderRow={(id, index) => (
            <ItemRow
              kind={kind}
              id={id}
              index={index}
              itemCount={ids.length}
              onOpen={openItem}
              onEdit={(item) => setEditor({ item })}
              onMove={moveItem}
            />
          )}
        />
      ) : (
        <EmptyState
          illustration={TABS[kind].illustration}
          title={t(`organizer.empty.${kind}.title`)}
          message={t(`organizer.empty.${kind}.message`)}
        >
          {createButton}
        </EmptyState>
      )}
      {editor && (
        <ItemEditorSheet
          kind={kind}
          item={editor.item}
          onSaved={editor.item ? undefined : openItem}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0, gap: 0, marginBottom: 8 },
  rowButton: { flex: 1, borderWidth: 0, paddingVertical: 12, paddingRight: 0 },
});
