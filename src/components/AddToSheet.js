import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasAllVerbs, sortItems } from '../features/organizer/itemRules';
import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { useStoreState } from '../hooks/useStores';
import { getItemName } from '../i18n/labels';
import { Button } from './Button';
import { ItemEditorSheet } from './ItemEditorSheet';
import { ItemIcon } from './ItemIcon';
import { CheckRow, ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

function KindSection({ kind, verbIds, onCreate }) {
  const { t } = useTranslation();
  const { toggleVerbs } = useOrganizerActions();
  const items = useStoreState('organizer', (state) => state[kind]);

  return (
    <>
      <Text role="heading" variant="label" color="textSecondary">
        {t(`items.${kind}.title`)}
      </Text>
      {sortItems(items).map((item) => (
        <CheckRow
          key={item.id}
          title={getItemName(t, item)}
          leading={<ItemIcon kind={kind} item={item} />}
          isChecked={hasAllVerbs(item, verbIds)}
          onPress={() => toggleVerbs(kind, item.id, verbIds)}
        />
      ))}
      <ListRow icon="plus" title={t(`items.${kind}.create`)} trailing={null} onPress={onCreate} />
    </>
  );
}

/** Adds `verbIds` to collections and playlists, or takes them out, with each tap. */
export function AddToSheet({ verbIds, onClose }) {
  const { t } = useTranslation();
  const { toggleVerbs } = useOrganizerActions();
  const [newItemKind, setNewItemKind] = useState(null);

  if (newItemKind) {
    return (
      <ItemEditorSheet
        kind={newItemKind}
        onSaved={(id) => toggleVerbs(newItemKind, id, verbIds)}
        onClose={() => setNewItemKind(null)}
      />
    );
  }
  return (
    <Sheet
      title={t('items.addTo')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {['collections', 'playlists'].map((kind) => (
        <KindSection
          key={kind}
          kind={kind}
          verbIds={verbIds}
          onCreate={() => setNewItemKind(kind)}
        />
      ))}
    </Sheet>
  );
}
