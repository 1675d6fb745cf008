import { COLLECTION_COLORS } from '../features/collections/collectionRules';

// A tone names a pair of colour tokens: `${tone}Background` and `${tone}Text`.

const TONES_BY_COLLECTION_COLOR = {
  [COLLECTION_COLORS.yellow]: 'warning',
  [COLLECTION_COLORS.orange]: 'orange',
  [COLLECTION_COLORS.pink]: 'translation',
  [COLLECTION_COLORS.violet]: 'violet',
  [COLLECTION_COLORS.teal]: 'teal',
  [COLLECTION_COLORS.blue]: 'info',
  [COLLECTION_COLORS.green]: 'success',
  [COLLECTION_COLORS.red]: 'error',
};

const SYSTEM_COLLECTION_ICONS = {
  easy: 'check-circle-outline',
  new: 'star-four-points-outline',
  hard: 'fire',
};
const ICONS_BY_KIND = {
  all: 'bookshelf',
  collections: 'cards-outline',
  playlists: 'playlist-music',
  groups: 'folder-outline',
};

export function getColorTone(color) {
  return TONES_BY_COLLECTION_COLOR[color] ?? 'info';
}

/** Returns the icon of a collection, playlist or group. */
export function getItemIcon(kind, item) {
  return item.system ? SYSTEM_COLLECTION_ICONS[item.id] : ICONS_BY_KIND[kind];
}
