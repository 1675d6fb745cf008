import { addToCollection, createCollection } from '../../src/features/collections/collectionRules';
import { deleteItem } from '../../src/features/organizer/itemRules';
import { listReferencedVerbIds } from '../../src/features/organizer/sources';
import { createGroup, toggleCollectionInGroup } from '../../src/features/playlists/playlistRules';
import {
  getCollectionVerbIds,
  getJob,
  listMissingPaths,
  spyOnRequests,
} from '../support/downloadState';
import { createFakeDevice } from '../support/fakeDevice';
import { createGeneratedContent } from '../support/sampleContent';
import { flushPromises, seedDevice, startStores } from '../support/startStores';
import { recordKillPoints } from '../support/storageFaults';

jest.useFakeTimers();

const { content, verbIds } = createGeneratedContent(3);
const [verbId] = verbIds;

function createDeviceWith(storage, switches) {
  return Object.assign(createFakeDevice({ content, switches }), storage);
}

async function recordOperation(seed, runOperation, checkIsConfirmed) {
  const device = await seedDevice(createFakeDevice({ content }), seed);
  const stores = await startStores(device);
  const killPoints = await recordKillPoints(
    device,
    async () => {
      await runOperation(stores);
      await flushPromises();
    },
    () => checkIsConfirmed(stores),
  );
  stores.stop();
  expect(killPoints.map(({ wasConfirmed }) => wasConfirmed)).toEqual(
    expect.arrayContaining([false, true]),
  );
  return killPoints;
}

describe('a kill at any write of a download', () => {
  const recordDownload = (checkIsConfirmed) =>
    recordOperation({}, (stores) => stores.downloads.enqueue(verbIds), checkIsConfirmed);
  const checkIsQueued = (stores) => getJob(stores, verbId) !== undefined;
  const checkIsDone = (stores) => getJob(stores, verbId)?.state === 'done';

  test('queues all verbs or none, and finishes them after the restart', async () => {
    for (const { storage, wasConfirmed } of await recordDownload(checkIsQueued)) {
      const stores = await startStores(createDeviceWith(storage));

      const { downloadedVerbIds } = stores.downloads.getState();
      expect(wasConfirmed ? [verbIds] : [verbIds, []]).toContainEqual(downloadedVerbIds);
      expect([...getCollectionVerbIds(stores, 'new')].sort()).toEqual(downloadedVerbIds);
      for (const id of downloadedVerbIds) expect(await listMissingPaths(stores, id)).toEqual([]);
    }
  });

  test('keeps a finished verb, and counts no unfinished one as downloaded', async () => {
    for (const { storage, wasConfirmed } of await recordDownload(checkIsDone)) {
      const stores = await startStores(createDeviceWith(storage, { isOffline: true }));

      const { downloadedVerbIds } = stores.downloads.getState();
      if (wasConfirmed) expect(downloadedVerbIds).toContain(verbId);
      for (const id of downloadedVerbIds) expect(await listMissingPaths(stores, id)).toEqual([]);
    }
  });

  test('fetches no stored file again', async () => {
    const killPoints = await recordDownload(checkIsQueued);
    const countFiles = ({ fileStore }) =>
      [...fileStore.directories.values()].reduce((total, files) => total + files.size, 0);

    for (const { storage } of killPoints) {
      const storedCount = countFiles(storage);
      const device = createDeviceWith(storage);
      const requests = spyOnRequests(device);

      await startStores(device);

      expect(requests.listMediaPaths()).toHaveLength(countFiles(storage) - storedCount);
    }
  });
});

describe('a kill at any write of a move between collections', () => {
  const MOVED = { new: verbIds.slice(1), hard: [verbId] };
  const UNMOVED = { new: verbIds, hard: [] };
  const getMarks = (stores) => ({
    new: getCollectionVerbIds(stores, 'new'),
    hard: getCollectionVerbIds(stores, 'hard'),
  });
  const recordMove = () =>
    recordOperation(
      { verbIds },
      (stores) => stores.organizer.update((state) => addToCollection(state, 'hard', [verbId])),
      (stores) => getMarks(stores).hard.length > 0,
    );

  test('leaves the verb in exactly one, and in the new one once confirmed', async () => {
    for (const { storage, wasConfirmed } of await recordMove()) {
      const stores = await startStores(createDeviceWith(storage));

      expect(wasConfirmed ? [MOVED] : [MOVED, UNMOVED]).toContainEqual(getMarks(stores));
      expect((await storage.keyValueStore.listKeys()).join()).not.toContain('journal');
    }
  });

  test('has the same result after a second kill at any write of the recovery', async () => {
    for (const { storage } of await recordMove()) {
      const device = createDeviceWith(storage);
      let expectedMarks;
      const secondKillPoints = await recordKillPoints(device, async () => {
        expectedMarks = getMarks(await startStores(device));
      });

      for (const killPoint of secondKillPoints) {
        const stores = await startStores(createDeviceWith(killPoint.storage));
        expect(getMarks(stores)).toEqual(expectedMarks);
      }
    }
  });
});

test('a kill at any write of a deletion keeps a collection in its group or deletes both', async () => {
  const applyRule = (state) => {
    const withCollection = createCollection(state, { id: 'trip', name: 'Trip', color: '#F2C14E' });
    const withGroup = createGroup(withCollection, { id: 'summer', name: 'Summer' });
    return toggleCollectionInGroup(withGroup, 'summer', 'trip');
  };
  const checkIsDeleted = (stores) => !stores.organizer.getState().collections.trip;
  const killPoints = await recordOperation(
    { applyRule },
    (stores) => stores.organizer.update((state) => deleteItem(state, 'collections', 'trip')),
    checkIsDeleted,
  );

  for (const { storage, wasConfirmed } of killPoints) {
    const stores = await startStores(createDeviceWith(storage));

    const { collectionIds } = stores.organizer.getState().groups.summer;
    expect(collectionIds).toEqual(checkIsDeleted(stores) ? [] : ['trip']);
    if (wasConfirmed) expect(checkIsDeleted(stores)).toBe(true);
  }
});

test('a kill at any write of a removal ends with the verb complete or gone', async () => {
  const killPoints = await recordOperation(
    { verbIds },
    (stores) => stores.downloads.remove(verbId),
    (stores) => !getJob(stores, verbId),
  );

  for (const { storage, wasConfirmed } of killPoints) {
    const stores = await startStores(createDeviceWith(storage));

    const { downloadedVerbIds } = stores.downloads.getState();
    expect(downloadedVerbIds).toEqual(wasConfirmed ? verbIds.slice(1) : verbIds);
    expect((await storage.fileStore.listDirectories()).sort()).toEqual(downloadedVerbIds);
    expect(stores.verbs.listStoredVerbIds().sort()).toEqual(downloadedVerbIds);
    expect(downloadedVerbIds).toEqual(
      expect.arrayContaining(listReferencedVerbIds(stores.organizer.getState())),
    );
  }
});
