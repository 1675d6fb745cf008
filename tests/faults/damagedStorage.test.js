import { createMemoryFileStore } from '../../dev/fakes/memoryStores';
import { addToCollection } from '../../src/features/collections/collectionRules';
import { addVerbs } from '../../src/features/organizer/membershipRules';
import {
  createGroup,
  createPlaylist,
  togglePlaylistInGroup,
} from '../../src/features/playlists/playlistRules';
import { FORMAT_VERSION, QUARANTINE_PREFIX } from '../../src/features/storage/recordStore';
import {
  getCollectionVerbIds,
  getJob,
  listMissingPaths,
  spyOnRequests,
} from '../support/downloadState';
import { createFakeDevice } from '../support/fakeDevice';
import { createGeneratedContent } from '../support/sampleContent';
import { flushPromises, seedDevice, startStores } from '../support/startStores';
import { copyStorage } from '../support/storageFaults';

jest.useFakeTimers();

const { content, verbIds } = createGeneratedContent(2);
const [hardId, newId] = verbIds;
const STARTUP_KEYS = [
  'settings',
  'tenses',
  'catalogue/0',
  'catalogueStatus',
  'collection/hard',
  'playlist/bus',
  'group/summer',
  `download/${hardId}`,
];

let device;
let values;

function organizeVerbs(state) {
  let nextState = addToCollection(state, 'hard', [hardId]);
  nextState = createPlaylist(nextState, { id: 'bus', name: 'Bus' });
  nextState = addVerbs(nextState, 'playlists', 'bus', verbIds);
  nextState = createGroup(nextState, { id: 'summer', name: 'Summer' });
  return togglePlaylistInGroup(nextState, 'summer', 'bus');
}

const listQuarantinedTexts = () =>
  [...values].filter(([key]) => key.startsWith(QUARANTINE_PREFIX)).map(([, text]) => text);

beforeEach(async () => {
  device = await seedDevice(createFakeDevice({ content }), { verbIds, applyRule: organizeVerbs });
  ({ values } = device.keyValueStore);
});

describe('a corrupt record', () => {
  const CORRUPT_TEXT = '{"version":1,"data":{"id":';

  test.each(STARTUP_KEYS)('at %s is set aside with a message, and the rest load', async (key) => {
    values.set(key, CORRUPT_TEXT);

    const stores = await startStores(device);

    expect(listQuarantinedTexts()).toEqual([CORRUPT_TEXT]);
    expect(stores.notices.getState().notice.messageKey).toBe('storage.recordSetAside');
    expect(getCollectionVerbIds(stores, 'new')).toEqual([newId]);
    expect([...stores.downloads.getState().downloadedVerbIds].sort()).toEqual(verbIds);
    expect(stores.catalogue.getState().summaries).toHaveLength(verbIds.length);
  });

  test('survives a later write to its key', async () => {
    values.set('collection/hard', CORRUPT_TEXT);
    const stores = await startStores(device);

    await stores.organizer.update((state) => addToCollection(state, 'hard', [newId]));

    expect(listQuarantinedTexts()).toEqual([CORRUPT_TEXT]);
  });

  test('of a group leaves its playlist without a group', async () => {
    values.set('group/summer', CORRUPT_TEXT);

    const stores = await startStores(device);

    expect(stores.organizer.getState().playlists.bus).toMatchObject({ groupId: null, verbIds });
  });

  test('of a job leaves the verb downloaded, without a network', async () => {
    values.set(`download/${hardId}`, CORRUPT_TEXT);
    device.setSwitches({ isOffline: true });

    const stores = await startStores(device);

    expect(getJob(stores, hardId)).toMatchObject({
      state: 'done',
      byteCount: await device.fileStore.getDirectorySize(hardId),
    });
  });

  test('of a verb is fetched again when the verb is opened, without its files', async () => {
    values.set(`verb/${hardId}`, CORRUPT_TEXT);
    const stores = await startStores(device);
    const requests = spyOnRequests(device);

    await stores.verbs.loadVerb(hardId);
    await flushPromises();

    expect((await stores.verbs.loadVerb(hardId)).imageUri).toMatch(/^file:/);
    expect(requests.listMediaPaths()).toEqual([]);
  });

  test('with one invalid setting keeps the other settings', async () => {
    const data = { uiLanguage: 'fr', speed: 9, homeVerbId: 'constructor' };
    values.set('settings', JSON.stringify({ version: FORMAT_VERSION, data }));

    const stores = await startStores(device);

    expect(stores.settings.getState()).toMatchObject({
      uiLanguage: 'fr',
      speed: 1,
      homeVerbId: null,
    });
  });
});

describe('a record of a newer format', () => {
  const NEWER_TEXT = JSON.stringify({ version: FORMAT_VERSION + 1, payload: [] });

  test.each(STARTUP_KEYS)('at %s stops the start and leaves all data untouched', async (key) => {
    values.set(key, NEWER_TEXT);
    const expectedStorage = copyStorage(device);

    await expect(startStores(device)).rejects.toMatchObject({ code: 'newerFormat' });
    await flushPromises();

    expect(values).toEqual(expectedStorage.keyValueStore.values);
    expect(device.fileStore.directories).toEqual(expectedStorage.fileStore.directories);
  });

  test('that is found after the start blocks all later writes', async () => {
    values.set(`verb/${hardId}`, NEWER_TEXT);
    const stores = await startStores(device);
    const expectedValues = new Map(values);

    await expect(stores.verbs.loadVerb(hardId)).rejects.toMatchObject({ code: 'newerFormat' });
    await expect(stores.settings.update({ theme: 'dark' })).rejects.toMatchObject({
      code: 'newerFormat',
    });

    expect(values).toEqual(expectedValues);
  });
});

describe('after a device restore', () => {
  test('records without files download the files again and keep their marks', async () => {
    device.fileStore.directories.clear();

    const stores = await startStores(device);

    expect(await listMissingPaths(stores, hardId)).toEqual([]);
    expect(getCollectionVerbIds(stores, 'hard')).toEqual([hardId]);
    expect(getCollectionVerbIds(stores, 'new')).toEqual([newId]);
  });

  test('records without files can be read offline, with no media URI', async () => {
    device.fileStore.directories.clear();
    device.setSwitches({ isOffline: true });

    const stores = await startStores(device);

    expect(stores.downloads.getState().downloadedVerbIds).toEqual(verbIds);
    expect(await stores.verbs.loadVerb(hardId)).toMatchObject({
      imageUri: null,
      forms: [{ text: 'hablo', audioUri: null }],
    });
  });

  test('a job without text fetches only the text', async () => {
    values.delete(`verb/${hardId}`);
    const requests = spyOnRequests(device);

    const stores = await startStores(device);

    expect(stores.verbs.listStoredVerbIds()).toContain(hardId);
    expect(requests.listVerbIds()).toEqual([hardId]);
    expect(requests.listMediaPaths()).toEqual([]);
  });

  test('a collection without jobs or text reuses the files of its verbs', async () => {
    values.delete(`verb/${hardId}`);
    values.delete(`download/${hardId}`);
    const requests = spyOnRequests(device);

    const stores = await startStores(device);

    expect(getJob(stores, hardId).state).toBe('done');
    expect(requests.listMediaPaths()).toEqual([]);
  });

  test('files without records are freed', async () => {
    values.clear();

    await startStores(device);

    expect(await device.fileStore.listDirectories()).toEqual([]);
  });

  test('a changed document directory gives new URIs and downloads nothing', async () => {
    device.fileStore = createMemoryFileStore(device.fileStore.directories, 'file:///restored');
    const requests = spyOnRequests(device);

    const stores = await startStores(device);

    const { forms } = await stores.verbs.loadVerb(hardId);
    expect(forms[0].audioUri).toMatch(`file:///restored/${hardId}/`);
    expect(requests.listVerbIds()).toEqual([]);
  });
});
