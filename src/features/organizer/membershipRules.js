import { insertItem } from '../../utils/arrays';
import { addToCollection, findMark } from '../collections/collectionRules';
import {
  appendVerbs,
  createItem,
  removeDanglingReferences,
  reorderVerb,
  updateItem,
} from './itemRules';

// The `restore` rules implement Undo. Each puts one thing back as it was in `previousState` and
// keeps every other change made since, such as a download that entered New.

/** Adds `verbIds` to a collection or a playlist. */
export function addVerbs(state, kind, id, verbIds) {
  return kind === 'collections'
    ? addToCollection(state, id, verbIds)
    : appendVerbs(state, kind, id, verbIds);
}

export function restoreVerb(state, previousState, kind, id, verbId) {
  const index = previousState[kind][id].verbIds.indexOf(verbId);
  const nextState = addVerbs(state, kind, id, [verbId]);
  return index === -1 ? nextState : reorderVerb(nextState, kind, id, verbId, index);
}

/** A verb that had no mark goes to New, where its download would have put it. */
export function restoreMark(state, previousState, verbId) {
  const previousMark = findMark(previousState, verbId);
  return previousMark
    ? restoreVerb(state, previousState, 'collections', previousMark, verbId)
    : addToCollection(state, 'new', [verbId]);
}

export function restoreItem(state, previousState, kind, id) {
  if (state[kind][id]) return state;

  let nextState = createItem(state, kind, previousState[kind][id]);
  for (const group of Object.values(state.groups)) {
    const index = previousState.groups[group.id]?.collectionIds.indexOf(id) ?? -1;
    if (index !== -1) {
      const collectionIds = insertItem(group.collectionIds, id, index);
      nextState = updateItem(nextState, 'groups', group.id, { collectionIds });
    }
  }
  for (const playlist of Object.values(state.playlists)) {
    if (playlist.groupId === null && previousState.playlists[playlist.id]?.groupId === id) {
      nextState = updateItem(nextState, 'playlists', playlist.id, { groupId: id });
    }
  }
  return removeDanglingReferences(nextState);
}
