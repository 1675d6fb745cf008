import { AppError } from '../../utils/AppError';
import { indexBy, moveItem, removeDuplicates, removeItem } from '../../utils/arrays';
import { mapValues, omitKey } from '../../utils/objects';
import { parseName } from './names';

// Rules shared by collections, playlists and groups. The state is `{ collections, playlists,
// groups }`, each a map by id, and `kind` is one of those keys. A rule returns new state and keeps
// the identity of the items that it does not change, because the store writes only changed items.

/** Undo can give two items one position. The id then decides, so that a restart keeps the order. */
export function sortItems(itemsById) {
  return Object.values(itemsById).sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}

export function getItem(state, kind, id) {
  const item = state[kind][id];
  if (!item) throw new AppError('itemDeleted', `No item "${id}" in ${kind}`);
  return item;
}

function putItem(state, kind, item) {
  return { ...state, [kind]: { ...state[kind], [item.id]: item } };
}

export function updateItem(state, kind, id, changes) {
  return putItem(state, kind, { ...getItem(state, kind, id), ...changes });
}

function assertUserItem(item) {
  if (item.system) throw new Error(`System collection "${item.id}" cannot be renamed or deleted`);
}

function parseItemName(state, kind, { id, name, reservedNames = [] }) {
  const others = Object.values(state[kind]).filter((item) => item.id !== id && !item.system);
  return parseName(name, [...reservedNames, ...others.map((item) => item.name)]);
}

/** Appends a new item. `reservedNames` are refused in addition to the names of its kind. */
export function createItem(state, kind, { reservedNames, ...item }) {
  const name = parseItemName(state, kind, { ...item, reservedNames });
  const position = (sortItems(state[kind]).at(-1)?.position ?? -1) + 1;
  return putItem(state, kind, { position, ...item, name });
}

export function renameItem(state, kind, { id, name, reservedNames }) {
  assertUserItem(getItem(state, kind, id));
  const parsedName = parseItemName(state, kind, { id, name, reservedNames });
  return updateItem(state, kind, id, { name: parsedName });
}

export function reorderItem(state, kind, id, toIndex) {
  const items = moveItem(sortItems(state[kind]), getItem(state, kind, id), toIndex).map(
    (item, position) => (item.position === position ? item : { ...item, position }),
  );
  return { ...state, [kind]: indexBy(items, 'id') };
}

/** Drops references to collections and groups that do not exist. */
export function removeDanglingReferences(state) {
  const { collections, playlists, groups } = state;
  return {
    collections,
    playlists: mapValues(playlists, (playlist) =>
      playlist.groupId === null || playlist.groupId in groups
        ? playlist
        : { ...playlist, groupId: null },
    ),
    groups: mapValues(groups, (group) => {
      const collectionIds = group.collectionIds.filter((id) => id in collections);
      const isUnchanged = collectionIds.length === group.collectionIds.length;
      return isUnchanged ? group : { ...group, collectionIds };
    }),
  };
}

export function deleteItem(state, kind, id) {
  assertUserItem(getItem(state, kind, id));
  return removeDanglingReferences({ ...state, [kind]: omitKey(state[kind], id) });
}

export function hasAllVerbs(item, verbIds) {
  return verbIds.every((verbId) => item.verbIds.includes(verbId));
}

export function appendVerbs(state, kind, id, verbIds) {
  const currentIds = getItem(state, kind, id).verbIds;
  return updateItem(state, kind, id, { verbIds: removeDuplicates([...currentIds, ...verbIds]) });
}

export function removeVerb(state, kind, id, verbId) {
  const { verbIds } = getItem(state, kind, id);
  if (!verbIds.includes(verbId)) return state;
  return updateItem(state, kind, id, { verbIds: removeItem(verbIds, verbId) });
}

export function reorderVerb(state, kind, id, verbId, toIndex) {
  const { verbIds } = getItem(state, kind, id);
  return updateItem(state, kind, id, { verbIds: moveItem(verbIds, verbId, toIndex) });
}

export function removeVerbEverywhere(state, verbId) {
  let nextState = state;
  for (const kind of ['collections', 'playlists']) {
    for (const id of Object.keys(state[kind])) nextState = removeVerb(nextState, kind, id, verbId);
  }
  return nextState;
}
