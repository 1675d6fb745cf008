import { z } from 'zod';

import { removeDuplicates } from '../../utils/arrays';
import { sortItems } from './itemRules';
import { itemIdSchema } from './schemas';

/** A source names a set of verbs: all downloaded ones, or one item of the organizer. */
export const sourceSchema = z.union([
  z.object({ kind: z.literal('all') }),
  z.object({ kind: z.enum(['collections', 'playlists', 'groups']), id: itemIdSchema }),
]);

export const ALL_VERBS_SOURCE = { kind: 'all' };

/** Returns the item that `source` names; undefined for all verbs or for a deleted item. */
export function findSourceItem(state, source) {
  return state[source.kind]?.[source.id];
}

/** Returns the id of the collection whose settings apply to `source`, if it is one. */
export function getSourceCollectionId(source) {
  return source?.kind === 'collections' ? source.id : undefined;
}

export function findSourceCollection(state, source) {
  return getSourceCollectionId(source) && findSourceItem(state, source);
}

/** Returns the verbs of a collection or playlist, or the union of a group's members. */
export function listItemVerbIds(state, source) {
  const item = findSourceItem(state, source);
  if (!item) return [];
  if (source.kind !== 'groups') return item.verbIds;

  const members = [
    ...item.collectionIds.map((id) => state.collections[id]),
    ...sortItems(state.playlists).filter((playlist) => playlist.groupId === item.id),
  ];
  return removeDuplicates(members.flatMap((member) => member.verbIds));
}

/** Returns the verbs of `source` that are among `downloadedVerbIds`, in the source's order. */
export function listDownloadedSourceVerbIds(state, source, downloadedVerbIds) {
  if (source.kind === 'all') return downloadedVerbIds;
  const downloadedIdSet = new Set(downloadedVerbIds);
  return listItemVerbIds(state, source).filter((verbId) => downloadedIdSet.has(verbId));
}

export function listReferencedVerbIds({ collections, playlists }) {
  const lists = [...Object.values(collections), ...Object.values(playlists)];
  return removeDuplicates(lists.flatMap((list) => list.verbIds));
}
