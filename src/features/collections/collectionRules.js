import { indexBy } from '../../utils/arrays';
import {
  appendVerbs,
  createItem,
  getItem,
  removeVerb,
  renameItem,
  updateItem,
} from '../organizer/itemRules';
import { collectionSettingsSchema } from '../organizer/schemas';

/** Stored collection colours by name. The theme maps each to a light and a dark tint. */
export const COLLECTION_COLORS = {
  yellow: '#F2C14E',
  orange: '#F29A5B',
  pink: '#E58BB0',
  violet: '#A68BE5',
  teal: '#4FBDB5',
  blue: '#6FA3DC',
  green: '#5DBB7B',
  red: '#E5715F',
};

export const SYSTEM_COLLECTION_IDS = ['easy', 'new', 'hard'];
export const DEFAULT_COLLECTION_SETTINGS = collectionSettingsSchema.parse({});

const SYSTEM_COLORS = {
  easy: COLLECTION_COLORS.green,
  new: COLLECTION_COLORS.blue,
  hard: COLLECTION_COLORS.red,
};

// A system collection is displayed under its translated name, not under `name`.
export const EMPTY_SYSTEM_COLLECTIONS = indexBy(
  SYSTEM_COLLECTION_IDS.map((id, position) => ({
    id,
    name: id,
    position,
    color: SYSTEM_COLORS[id],
    system: true,
    verbIds: [],
    settings: DEFAULT_COLLECTION_SETTINGS,
  })),
  'id',
);

export function createCollection(state, { id, name, color, reservedNames }) {
  return createItem(state, 'collections', {
    id,
    name,
    reservedNames,
    color,
    system: false,
    verbIds: [],
    settings: DEFAULT_COLLECTION_SETTINGS,
  });
}

export function editCollection(state, { id, name, color, reservedNames }) {
  const renamedState = renameItem(state, 'collections', { id, name, reservedNames });
  return updateItem(renamedState, 'collections', id, { color });
}

export function updateCollectionSettings(state, id, changes) {
  const { settings } = getItem(state, 'collections', id);
  return updateItem(state, 'collections', id, { settings: { ...settings, ...changes } });
}

/** Returns the id of the system collection that holds `verbId`, or null. */
export function findMark(state, verbId) {
  return SYSTEM_COLLECTION_IDS.find((id) => state.collections[id].verbIds.includes(verbId)) ?? null;
}

/** Adds `verbIds` to a collection. A system collection takes them out of the other two. */
export function addToCollection(state, collectionId, verbIds) {
  let nextState = appendVerbs(state, 'collections', collectionId, verbIds);
  if (!SYSTEM_COLLECTION_IDS.includes(collectionId)) return nextState;

  for (const otherId of SYSTEM_COLLECTION_IDS.filter((id) => id !== collectionId)) {
    for (const verbId of verbIds) nextState = removeVerb(nextState, 'collections', otherId, verbId);
  }
  return nextState;
}

export function markNewIfUnmarked(state, verbId) {
  return findMark(state, verbId) ? state : addToCollection(state, 'new', [verbId]);
}
