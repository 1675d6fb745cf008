import { addToCollection } from '../../src/features/collections/collectionRules';
import { getCollectionVerbIds, getJob, listMissingPaths } from '../support/downloadState';
import { createFakeDevice } from '../support/fakeDevice';
import { createGeneratedContent } from '../support/sampleContent';
import { flushPromises, seedDevice, startStores } from '../support/startStores';
import { failWrites, fillDisk } from '../support/storageFaults';

jest.useFakeTimers();

const { content, verbIds } = createGeneratedContent(2);
const [downloadedId, otherId] = verbIds;
// Two staged collections and the commit marker.
const MOVE_WRITE_COUNT = 3;
// The queued job, five files, the text, the New collection and the finished job.
const DOWNLOAD_WRITE_COUNT = 9;

let device;
let stores;

const listIndexes = (count) => Array.from({ length: count }, (_, index) => index);

async function moveToHard() {
  const update = stores.organizer.update((state) => addToCollection(state, 'hard', [downloadedId]));
  const isSaved = await stores.notices.reportFailure(update);
  await flushPromises();
  return isSaved;
}

async function restartStores() {
  stores.stop();
  stores = await startStores(device);
}

beforeEach(async () => {
  device = await seedDevice(createFakeDevice({ content }), { verbIds: [downloadedId] });
  stores = await startStores(device);
});

afterEach(() => stores.stop());

test('a setting that cannot be stored is rejected and not applied', async () => {
  fillDisk(device);

  await expect(stores.settings.update({ theme: 'dark' })).rejects.toMatchObject({
    code: 'storage',
  });
  expect(stores.settings.getState().theme).toBe('system');
});

test.each(listIndexes(MOVE_WRITE_COUNT))(
  'a move that fails after %i writes shows a message and changes nothing',
  async (writeCount) => {
    const storedValues = new Map(device.keyValueStore.values);
    fillDisk(device, writeCount);

    expect(await moveToHard()).toBe(false);

    expect(stores.notices.getState().notice.messageKey).toBe('errors.storage');
    expect(getCollectionVerbIds(stores, 'new')).toEqual([downloadedId]);
    expect(device.keyValueStore.values).toEqual(storedValues);
  },
);

describe.each([0, 1])('a disk that fills %i writes after a move is committed', (writeCount) => {
  let freeDisk;

  beforeEach(async () => {
    freeDisk = fillDisk(device, MOVE_WRITE_COUNT + writeCount);
    await moveToHard();
  });

  test('still starts the app, with the move', async () => {
    await restartStores();

    expect(getCollectionVerbIds(stores, 'hard')).toEqual([downloadedId]);
    expect(getCollectionVerbIds(stores, 'new')).toEqual([]);
  });

  test('still opens a verb', async () => {
    expect(await listMissingPaths(stores, downloadedId)).toEqual([]);
  });

  test('does not replay the move over a later change', async () => {
    freeDisk();

    await stores.organizer.update((state) => addToCollection(state, 'hard', [otherId]));
    await restartStores();

    expect(getCollectionVerbIds(stores, 'hard')).toEqual([downloadedId, otherId]);
  });
});

test('a download that cannot be queued is rejected', async () => {
  fillDisk(device);

  await expect(stores.downloads.enqueue([otherId])).rejects.toMatchObject({ code: 'storage' });
  expect(getJob(stores, otherId)).toBeUndefined();
});

test.each(listIndexes(DOWNLOAD_WRITE_COUNT).slice(1))(
  'a download that fails after %i writes gives the reason, and finishes once there is space',
  async (writeCount) => {
    const freeDisk = fillDisk(device, writeCount);
    await stores.downloads.enqueue([otherId]);
    await flushPromises();
    expect(getJob(stores, otherId)).toMatchObject({ state: 'queued', lastError: 'storage' });

    freeDisk();
    await jest.advanceTimersByTimeAsync(5_000);
    await flushPromises();

    expect(getJob(stores, otherId).state).toBe('done');
    expect(await listMissingPaths(stores, otherId)).toEqual([]);
  },
);

test('a download on a disk that stays full ends as failed', async () => {
  fillDisk(device, 1);
  await stores.downloads.enqueue([otherId]);

  await jest.runAllTimersAsync();

  expect(getJob(stores, otherId)).toMatchObject({ state: 'failed', lastError: 'storage' });
});

test('a download can be removed when only its own files can free space', async () => {
  const { directories } = device.fileStore;
  failWrites(device, ({ isRemoval }) => !isRemoval && directories.has(downloadedId));

  await stores.downloads.remove(downloadedId);

  expect(getJob(stores, downloadedId)).toBeUndefined();
});

test('a catalogue that cannot be stored gives the reason and keeps the cache', async () => {
  const { summaries } = stores.catalogue.getState();
  device.contentClient.getCatalogue = async () => [{ ...summaries[0], id: 'published' }];
  fillDisk(device);

  await stores.catalogue.refresh();

  expect(stores.catalogue.getState()).toMatchObject({ errorCode: 'storage', summaries });
});

test('a corrupt record does not keep the app from starting', async () => {
  device.keyValueStore.values.set('collection/hard', '{');
  fillDisk(device);

  await restartStores();

  expect(getCollectionVerbIds(stores, 'new')).toEqual([downloadedId]);
});
