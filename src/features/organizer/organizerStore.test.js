import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';

import { createMemoryKeyValueStore } from '../../../dev/fakes/memoryStores';
import { createFakeDevice } from '../../../tests/support/fakeDevice';
import { createGeneratedContent } from '../../../tests/support/sampleContent';
import { flushPromises, startStores } from '../../../tests/support/startStores';
import { AppError } from '../../utils/AppError';
import { removeDuplicates } from '../../utils/arrays';
import { mapValues } from '../../utils/objects';
import {
  addToCollection,
  COLLECTION_COLORS,
  createCollection,
  SYSTEM_COLLECTION_IDS,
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
import { listReferencedVerbIds } from './sources';

jest.useFakeTimers();

const { content, verbIds } = createGeneratedContent(4);
const CREATE_RULES = {
  collections: (state, draft) =>
    createCollection(state, { ...draft, color: COLLECTION_COLORS.teal }),
  playlists: createPlaylist,
  groups: createGroup,
};

/** Returns the operations of the screens, by name, on one running app. */
function createOperations({ organizer, downloads, services }) {
  const undoRules = [];

  const pickId = (kind, index, isEligible = () => true) => {
    const items = sortItems(organizer.getState()[kind]).filter(isEligible);
    return items[index % items.length]?.id ?? 'deleted';
  };
  const pickUserId = (kind, index) => pickId(kind, index, (item) => !item.system);

  async function applyUndoable(applyRule, undoRule) {
    const previousState = await organizer.update(applyRule);
    undoRules.push((state) => undoRule(state, previousState));
  }

  return {
    create: ({ kind, name }) =>
      organizer.update((state) => CREATE_RULES[kind](state, { id: services.createId(), name })),
    rename: ({ kind, index, name }) =>
      organizer.update((state) => renameItem(state, kind, { id: pickUserId(kind, index), name })),
    reorder: ({ kind, index, otherIndex }) =>
      organizer.update((state) => reorderItem(state, kind, pickId(kind, index), otherIndex)),
    delete({ kind, index }) {
      const id = pickUserId(kind, index);
      return applyUndoable(
        (state) => deleteItem(state, kind, id),
        (state, previousState) => restoreItem(state, previousState, kind, id),
      );
    },
    addVerb: ({ listKind, index, verbId }) =>
      organizer.update((state) => addVerbs(state, listKind, pickId(listKind, index), [verbId])),
    reorderVerb: ({ listKind, index, verbId, otherIndex }) =>
      organizer.update((state) =>
        reorderVerb(state, listKind, pickId(listKind, index), verbId, otherIndex),
      ),
    removeVerb({ listKind, index, verbId }) {
      const id = pickId(listKind, index);
      return applyUndoable(
        (state) => removeVerb(state, listKind, id, verbId),
        (state, previousState) => restoreVerb(state, previousState, listKind, id, verbId),
      );
    },
    mark: ({ mark, verbId }) =>
      applyUndoable(
        (state) => addToCollection(state, mark, [verbId]),
        (state, previousState) => restoreMark(state, previousState, verbId),
      ),
    configure: ({ index, otherIndex }) =>
      organizer.update((state) =>
        updateCollectionSettings(state, pickId('collections', index), { exampleCount: otherIndex }),
      ),
    groupCollection: ({ index, otherIndex }) =>
      organizer.update((state) =>
        toggleCollectionInGroup(state, pickId('groups', otherIndex), pickId('collections', index)),
      ),
    groupPlaylist: ({ index, otherIndex }) =>
      organizer.update((state) =>
        togglePlaylistInGroup(state, pickId('groups', otherIndex), pickId('playlists', index)),
      ),
    // Any earlier Undo, also twice, which covers more than the screens offer.
    undo: ({ index }) =>
      undoRules.length > 0 && organizer.update(undoRules[index % undoRules.length]),
    download: ({ verbId }) => downloads.enqueue([verbId]),
    removeDownload: ({ verbId }) => downloads.remove(verbId),
  };
}

const OPERATION_NAMES = Object.keys(createOperations({}));
const stepArbitrary = record({
  operationName: constantFrom(...OPERATION_NAMES, 'create', 'create', 'undo'),
  kind: constantFrom(...Object.keys(CREATE_RULES)),
  listKind: constantFrom('collections', 'playlists'),
  name: constantFrom('Trip', 'TRIP', 'Автобус', '🙂', '{{count}}', 'constructor', ''),
  mark: constantFrom(...SYSTEM_COLLECTION_IDS),
  verbId: constantFrom(...verbIds),
  index: nat(11),
  otherIndex: nat(3),
});

async function runStep(operations, step) {
  try {
    await operations[step.operationName](step);
  } catch (error) {
    const isRefusal = error instanceof AppError && /^(name|itemDeleted)/.test(error.code);
    if (!isRefusal) throw error;
  }
  await flushPromises();
}

function expectNoDuplicates(values) {
  expect(values).toEqual(removeDuplicates(values));
}

function expectConsistentState({ organizer, downloads }) {
  const state = organizer.getState();
  const { collections, playlists, groups } = state;

  expectNoDuplicates(SYSTEM_COLLECTION_IDS.flatMap((id) => collections[id].verbIds));
  for (const itemsById of Object.values(state)) {
    expectNoDuplicates(Object.values(itemsById).map((item) => item.name.toLowerCase()));
  }
  for (const { collectionIds } of Object.values(groups)) {
    expectNoDuplicates(collectionIds);
    expect(Object.keys(collections)).toEqual(expect.arrayContaining(collectionIds));
  }
  for (const { groupId } of Object.values(playlists)) {
    expect([null, ...Object.keys(groups)]).toContain(groupId);
  }
  expect(downloads.getState().downloadedVerbIds).toEqual(
    expect.arrayContaining(listReferencedVerbIds(state)),
  );
}

function getVisibleState({ organizer, downloads }) {
  return { items: mapValues(organizer.getState(), sortItems), downloads: downloads.getState() };
}

test('random operations keep the state consistent, and a restart does not change it', () =>
  assert(
    asyncProperty(array(stepArbitrary, { minLength: 25, maxLength: 50 }), async (steps) => {
      const device = createFakeDevice({ content });
      const stores = await startStores(device);
      const operations = createOperations(stores);
      for (const step of steps) {
        await runStep(operations, step);
        expectConsistentState(stores);
      }
      stores.stop();

      // A phone lists its keys in no particular order.
      const reversedValues = new Map([...device.keyValueStore.values].reverse());
      device.keyValueStore = createMemoryKeyValueStore(reversedValues);
      const restartedStores = await startStores(device);

      expect(getVisibleState(restartedStores)).toEqual(getVisibleState(stores));
      expect(restartedStores.records.getState().quarantinedCount).toBe(0);
    }),
    { numRuns: 20 },
  ));

test('overlapping updates each build on the one before', async () => {
  const { organizer } = await startStores(createFakeDevice({ content }));

  await Promise.all(
    verbIds.map((verbId) => organizer.update((state) => addToCollection(state, 'hard', [verbId]))),
  );

  expect(organizer.getState().collections.hard.verbIds).toEqual(verbIds);
});

test('an update writes only the items that it changes', async () => {
  const { organizer, records } = await startStores(createFakeDevice({ content }));
  const writeRecords = jest.spyOn(records, 'writeRecords');

  await organizer.update((state) => createGroup(state, { id: 'summer', name: 'Summer' }));

  expect(Object.keys(writeRecords.mock.lastCall[0])).toEqual(['group/summer']);
});
