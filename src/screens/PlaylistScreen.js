import { useTranslation } from 'react-i18next';

import { MemberVerbRow } from '../components/MemberVerbRow';
import { ReorderHandle, ReorderList } from '../components/ReorderList';
import { VerbListItemScreen } from '../components/VerbListItemScreen';
import { reorderVerb } from '../features/organizer/itemRules';
import { useItem } from '../hooks/useItem';
import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { useSummary } from '../hooks/useSummary';

const KIND = 'playlists';

function PlaylistRow({ playlist, verbId, index, onMove }) {
  const { t } = useTranslation();
  const { removeVerb } = useOrganizerActions();
  const verb = useSummary(verbId);
  const removeAction = {
    title: t('items.removeVerb', { verb: verb.infinitive }),
    icon: 'minus-circle-outline',
    isDestructive: true,
    onPress: () => removeVerb(KIND, playlist.id, verb),
  };
  const handle = (
    <ReorderHandle
      name={verb.infinitive}
      index={index}
      itemCount={playlist.verbIds.length}
      onMove={(toIndex) => onMove(verbId, toIndex)}
      extraActions={[removeAction]}
    />
  );
  return <MemberVerbRow verb={verb} source={{ kind: KIND, id: playlist.id }} action={handle} />;
}

export function PlaylistScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const playlist = useItem(KIND, id);
  const { applyChange } = useOrganizerActions();
  const moveVerb = (verbId, toIndex) =>
    applyChange((state) => reorderVerb(state, KIND, id, verbId, toIndex));

  return (
    <VerbListItemScreen
      kind={KIND}
      item={playlist}
      emptyState={{ illustration: 'playlist', message: t('organizer.emptyPlaylistMessage') }}
    >
      <ReorderList
        ids={playlist.verbIds}
        onMove={moveVerb}
        renderRow={(verbId, index) => (
          <PlaylistRow playlist={playlist} verbId={verbId} index={index} onMove={moveVerb} />
        )}
      />
    </VerbListItemScreen>
  );
}
