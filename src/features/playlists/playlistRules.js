import { toggleItem } from '../../utils/arrays';
import { createItem, getItem, updateItem } from '../organizer/itemRules';

export function createPlaylist(state, { id, name }) {
  return createItem(state, 'playlists', { id, name, verbIds: [], groupId: null });
}

export function createGroup(state, { id, name }) {
  return createItem(state, 'groups', { id, name, collectionIds: [] });
}

/** Puts a collection into a group, or takes it out. It can be in several groups. */
export function toggleCollectionInGroup(state, groupId, collectionId) {
  const { id } = getItem(state, 'collections', collectionId);
  const collectionIds = toggleItem(getItem(state, 'groups', groupId).collectionIds, id);
  return updateItem(state, 'groups', groupId, { collectionIds });
}

/** Puts a playlist into a group, or takes it out. Joining a group leaves the previous one. */
export function togglePlaylistInGroup(state, groupId, playlistId) {
  const { id } = getItem(state, 'groups', groupId);
  const isMember = getItem(state, 'playlists', playlistId).groupId === id;
  return updateItem(state, 'playlists', playlistId, { groupId: isMember ? null : id });
}
