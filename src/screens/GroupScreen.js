import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ItemIcon } from '../components/ItemIcon';
import { ItemMenuButton } from '../components/ItemMenuButton';
import { CheckRow } from '../components/ListRow';
import { Screen, ScreenContent } from '../components/Screen';
import { StudyActions } from '../components/StudyActions';
import { Text } from '../components/Text';
import { sortItems } from '../features/organizer/itemRules';
import { listItemVerbIds } from '../features/organizer/sources';
import {
  toggleCollectionInGroup,
  togglePlaylistInGroup,
} from '../features/playlists/playlistRules';
import { useItem } from '../hooks/useItem';
import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { useStoreState } from '../hooks/useStores';
import { getItemName } from '../i18n/labels';

function MemberCard({ kind, groupId, isMember, toggleMember }) {
  const { t } = useTranslation();
  const { applyChange } = useOrganizerActions();
  const items = sortItems(useStoreState('organizer', (state) => state[kind]));
  const groups = useStoreState('organizer', (state) => state.groups);
  if (items.length === 0) return null;

  function describeItem(item) {
    const verbCount = t('items.verbCount', { count: item.verbIds.length });
    const otherGroup = item.groupId !== groupId && groups[item.groupId];
    return otherGroup
      ? `${verbCount} · ${t('organizer.inGroup', { name: otherGroup.name })}`
      : verbCount;
  }

  return (
    <Card title={t(`items.${kind}.title`)}>
      {items.map((item) => (
        <CheckRow
          key={item.id}
          title={getItemName(t, item)}
          subtitle={describeItem(item)}
          leading={<ItemIcon kind={kind} item={item} />}
          isChecked={isMember(item)}
          onPress={() => applyChange((state) => toggleMember(state, groupId, item.id))}
        />
      ))}
    </Card>
  );
}

export function GroupScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const group = useItem('groups', id);
  const source = { kind: 'groups', id };
  const verbCount = useStoreState('organizer', (state) => listItemVerbIds(state, source).length);

  return (
    <Screen
      title={group.name}
      subtitle={t('items.verbCount', { count: verbCount })}
      actions={<ItemMenuButton kind="groups" item={group} />}
      footer={verbCount > 0 && <StudyActions source={source} />}
    >
      <ScreenContent>
        <Text color="textSecondary">{t('organizer.groupHint')}</Text>
        <MemberCard
          kind="collections"
          groupId={id}
          isMember={(collection) => group.collectionIds.includes(collection.id)}
          toggleMember={toggleCollectionInGroup}
        />
        <MemberCard
          kind="playlists"
          groupId={id}
          isMember={(playlist) => playlist.groupId === id}
          toggleMember={togglePlaylistInGroup}
        />
      </ScreenContent>
    </Screen>
  );
}
