import {
  addToCollection,
  COLLECTION_COLORS,
  createCollection,
  editCollection,
  findMark,
  updateCollectionSettings,
} from '../collections/collectionRules';
import {
  createGroup,
  createPlaylist,
  toggleCollectionInGroup,
  togglePlaylistInGroup,
} from '../playlists/playlistRules';
import {
  deleteItem,
  removeVerb,
  renameItem,
  reorderItem,
  reorderVerb,
  sortItems,
} from './itemRules';
import { addVerbs, restoreItem, restoreMark, restoreVerb } from './membershipRules';
import { EMPTY_ORGANIZER } from './organizerStore';
import { ITEM_KINDS } from './schemas';
import { listDownloadedSourceVerbIds, listItemVerbIds, sourceSchema } from './sources';

const color = COLLECTION_COLORS.teal;
const GROUP_SOURCE = { kind: 'groups', id: 'summer' };

const STATE = [
  (state) => addToCollection(state, 'new', ['ser', 'ir', 'dar']),
  (state) => createCollection(state, { id: 'trip', name: 'Trip', color }),
  (state) => addVerbs(state, 'collections', 'trip', ['ir', 'ser']),
  (state) => createPlaylist(state, { id: 'bus', name: 'Bus' }),
  (state) => createPlaylist(state, { id: 'gym', name: 'Gym' }),
  (state) => addVerbs(state, 'playlists', 'bus', ['dar', 'ser', 'ver']),
  (state) => createGroup(state, { id: 'summer', name: 'Summer' }),
  (state) => toggleCollectionInGroup(state, 'summer', 'trip'),
  (state) => toggleCollectionInGroup(state, 'summer', 'hard'),
  (state) => togglePlaylistInGroup(state, 'summer', 'bus'),
].reduce((state, applyRule) => applyRule(state), EMPTY_ORGANIZER);

const createErrorMatcher = (code) => expect.objectContaining({ code });
const listPlaylistIds = (state) => sortItems(state.playlists).map((playlist) => playlist.id);

describe('collections', () => {
  test('marking moves a verb, and leaves it in user collections', () => {
    const { collections } = addToCollection(STATE, 'easy', ['ir']);

    expect(collections.easy.verbIds).toEqual(['ir']);
    expect(collections.new.verbIds).toEqual(['ser', 'dar']);
    expect(collections.trip).toBe(STATE.collections.trip);
  });

  test('adding to a user collection keeps the mark and adds no duplicate', () => {
    const state = addToCollection(STATE, 'trip', ['dar', 'ir']);

    expect(state.collections.trip.verbIds).toEqual(['ir', 'ser', 'dar']);
    expect(findMark(state, 'dar')).toBe('new');
  });

  test('a system collection can be neither renamed nor deleted', () => {
    expect(() => editCollection(STATE, { id: 'easy', name: 'Done', color })).toThrow('System');
    expect(() => deleteItem(STATE, 'collections', 'easy')).toThrow('System');
  });

  test('deleting one keeps its verbs and takes it out of its groups', () => {
    const state = deleteItem(STATE, 'collections', 'trip');

    expect(state.collections.new).toBe(STATE.collections.new);
    expect(state.groups.summer.collectionIds).toEqual(['hard']);
  });

  test('each keeps its own settings', () => {
    const { collections } = updateCollectionSettings(STATE, 'hard', { exampleCount: 0 });

    expect(collections.hard.settings).toEqual({ ...collections.new.settings, exampleCount: 0 });
    expect(collections.new.settings.exampleCount).toBe(2);
  });
});

describe('names', () => {
  test('are unique per kind', () => {
    expect(() => createPlaylist(STATE, { id: 'other', name: 'BUS' })).toThrow(
      createErrorMatcher('nameTaken'),
    );
    expect(createGroup(STATE, { id: 'other', name: 'Bus' }).groups.other.name).toBe('Bus');
  });

  test('cannot be the displayed name of a system collection', () => {
    const draft = { id: 'other', name: 'facile', color, reservedNames: ['Facile'] };

    expect(() => createCollection(STATE, draft)).toThrow(createErrorMatcher('nameTaken'));
  });

  test('can change only their case', () => {
    const state = renameItem(STATE, 'playlists', { id: 'bus', name: 'BUS' });

    expect(state.playlists.bus.name).toBe('BUS');
  });
});

describe('playlists and groups', () => {
  test('playlists can be reordered', () => {
    expect(listPlaylistIds(reorderItem(STATE, 'playlists', 'gym', 0))).toEqual(['gym', 'bus']);
  });

  test('the verbs of a playlist can be reordered', () => {
    const state = reorderVerb(STATE, 'playlists', 'bus', 'dar', 2);

    expect(state.playlists.bus.verbIds).toEqual(['ser', 'ver', 'dar']);
  });

  test('a group holds the union of its members without duplicates', () => {
    expect(listItemVerbIds(STATE, GROUP_SOURCE)).toEqual(['ir', 'ser', 'dar', 'ver']);
  });

  test('a source plays only its downloaded verbs, in its own order', () => {
    expect(listDownloadedSourceVerbIds(STATE, GROUP_SOURCE, ['ver', 'ir'])).toEqual(['ir', 'ver']);
  });

  test('deleting a group keeps its members', () => {
    const state = deleteItem(STATE, 'groups', 'summer');

    expect(state.playlists.bus).toEqual({ ...STATE.playlists.bus, groupId: null });
    expect(state.collections).toBe(STATE.collections);
  });

  test('a change to a deleted item is refused', () => {
    expect(() => addVerbs(STATE, 'playlists', 'deleted', ['ir'])).toThrow(
      createErrorMatcher('itemDeleted'),
    );
  });

  test('"constructor" is not accepted as an id', () => {
    const playlist = { ...STATE.playlists.bus, id: 'constructor' };

    expect(ITEM_KINDS.playlists.schema.safeParse(playlist).success).toBe(false);
    expect(sourceSchema.safeParse({ kind: 'playlists', id: 'constructor' }).success).toBe(false);
  });
});

describe('Undo', () => {
  test.each([
    ['collections', 'trip'],
    ['playlists', 'bus'],
    ['groups', 'summer'],
  ])('of a deletion in %s restores the item and its memberships', (kind, id) => {
    expect(restoreItem(deleteItem(STATE, kind, id), STATE, kind, id)).toEqual(STATE);
  });

  test('of a deletion has no further effect when it runs twice', () => {
    expect(restoreItem(STATE, STATE, 'collections', 'trip')).toBe(STATE);
  });

  test('of a deletion drops the reference to a group deleted since', () => {
    const state = deleteItem(deleteItem(STATE, 'playlists', 'bus'), 'groups', 'summer');

    expect(restoreItem(state, STATE, 'playlists', 'bus').playlists.bus.groupId).toBeNull();
  });

  test('of a mark restores the index, and keeps a download that finished since', () => {
    const state = addToCollection(addToCollection(STATE, 'hard', ['ir']), 'new', ['ver']);

    const { collections } = restoreMark(state, STATE, 'ir');

    expect(collections.new.verbIds).toEqual(['ser', 'ir', 'dar', 'ver']);
    expect(collections.hard.verbIds).toEqual([]);
  });

  test('of a first mark puts the verb into New', () => {
    const state = restoreMark(addToCollection(STATE, 'hard', ['ver']), STATE, 'ver');

    expect(findMark(state, 'ver')).toBe('new');
  });

  test('of a removal restores the index of the verb', () => {
    const state = removeVerb(STATE, 'playlists', 'bus', 'ser');

    expect(restoreVerb(state, STATE, 'playlists', 'bus', 'ser')).toEqual(STATE);
  });

  test('of a repeated removal appends the verb', () => {
    const state = removeVerb(STATE, 'playlists', 'bus', 'dar');

    const { playlists } = restoreVerb(state, state, 'playlists', 'bus', 'dar');

    expect(playlists.bus.verbIds).toEqual(['ser', 'ver', 'dar']);
  });
});

test('items with one position have the same order whatever the order of loading', () => {
  const { bus } = STATE.playlists;
  const gym = { ...STATE.playlists.gym, position: bus.position };

  expect(sortItems({ gym, bus })).toEqual(sortItems({ bus, gym }));
});
