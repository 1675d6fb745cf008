import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';

import {
  getCollectionVerbIds,
  getJob,
  listMissingPaths,
  spyOnRequests,
} from '../../../tests/support/downloadState';
import { createFakeDevice } from '../../../tests/support/fakeDevice';
import { createGeneratedContent, getSampleVerb } from '../../../tests/support/sampleContent';
import { flushPromises, startStores } from '../../../tests/support/startStores';
import { AppError } from '../../utils/AppError';
import { addToCollection } from '../collections/collectionRules';
import { removeVerb } from '../organizer/itemRules';
import { addVerbs } from '../organizer/membershipRules';
import { listReferencedVerbIds } from '../organizer/sources';
import { createPlaylist } from '../playlists/playlistRules';
import { listMediaPaths } from '../verbs/verbMedia';
import { MAX_CONNECTIONS } from './verbTransfer';

jest.useFakeTimers();

const LATENCY_MS = 100;
const ALL_RETRIES_MS = 5_000 + 30_000 + 300_000;
const CLIP_PATH = getSampleVerb('hablar').forms[0].audioUrl;

let device;
let stores;
let requests;

async function passTime(durationMs) {
  await flushPromises();
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

async function startOnNewDevice(options) {
  device = createFakeDevice(options);
  stores = await startStores(device);
  requests = spyOnRequests(device);
}

async function restartStores() {
  stores.stop();
  await flushPromises();
  stores = await startStores(device);
}

async function enqueueVerbs(...verbIds) {
  await stores.downloads.enqueue(verbIds);
  await flushPromises();
}

async function repairVerb(verbId) {
  await stores.downloads.repair([verbId]);
  await flushPromises();
}

const getDownloadedIds = () => stores.downloads.getState().downloadedVerbIds;
const countFiles = async (verbId) => (await device.fileStore.listFiles(verbId)).length;

beforeEach(() => startOnNewDevice());
afterEach(() => stores.stop());

describe('a download', () => {
  test('stores the text and every file, for use offline', async () => {
    await enqueueVerbs('hablar');
    device.setSwitches({ isOffline: true });
    await restartStores();

    expect(await listMissingPaths(stores, 'hablar')).toEqual([]);
    expect(getJob(stores, 'hablar')).toMatchObject({
      state: 'done',
      byteCount: await device.fileStore.getDirectorySize('hablar'),
    });
  });

  test('enters New', async () => {
    await enqueueVerbs('hablar');

    expect(getCollectionVerbIds(stores, 'new')).toEqual(['hablar']);
  });

  test('starts when its verb is marked, and keeps that mark', async () => {
    await stores.organizer.update((state) => addToCollection(state, 'hard', ['hablar']));
    await flushPromises();

    expect(getDownloadedIds()).toEqual(['hablar']);
    expect(getCollectionVerbIds(stores, 'new')).toEqual([]);
  });

  test('runs once when it is requested twice at the same time', async () => {
    await Promise.all([enqueueVerbs('hablar', 'hablar'), enqueueVerbs('hablar')]);

    expect(requests.listVerbIds()).toEqual(['hablar']);
  });

  test('is never repeated once finished', async () => {
    await enqueueVerbs('hablar');
    requests = spyOnRequests(device);

    await enqueueVerbs('hablar');
    await restartStores();
    await passTime(ALL_RETRIES_MS);

    expect([...requests.listVerbIds(), ...requests.listMediaPaths()]).toEqual([]);
  });

  test('reports rising progress in at most 21 steps, and clears it', async () => {
    const fractions = [];
    stores.downloads.progress.subscribe((state) => fractions.push(state.hablar));

    await enqueueVerbs('hablar');

    expect(fractions).toEqual([...Array.from({ length: 21 }, (_, step) => step / 20), undefined]);
  });
});

describe('concurrency', () => {
  test('uses all of its connections and no more', async () => {
    const { fetchFile } = createFakeDevice({ switches: { delayMs: LATENCY_MS } }).contentClient;
    const activeCounts = [0];
    device.contentClient.fetchFile.mockImplementation(async (mediaPath) => {
      activeCounts.push(activeCounts.at(-1) + 1);
      const bytes = await fetchFile(mediaPath);
      activeCounts.push(activeCounts.at(-1) - 1);
      return bytes;
    });

    await enqueueVerbs('hablar', 'ser', 'llover');
    await passTime(100 * LATENCY_MS);

    expect(getDownloadedIds()).toHaveLength(3);
    expect(Math.max(...activeCounts)).toBe(MAX_CONNECTIONS);
  });

  test('finishes the first verb first, even when its text is slower', async () => {
    device.setSwitches({ delayMs: LATENCY_MS });
    const slowClient = createFakeDevice({ switches: { delayMs: 5 * LATENCY_MS } }).contentClient;
    device.contentClient.getVerb.mockImplementationOnce(slowClient.getVerb);

    await enqueueVerbs('hablar', 'llover');
    await passTime(100 * LATENCY_MS);

    expect(getCollectionVerbIds(stores, 'new')).toEqual(['hablar', 'llover']);
  });
});

describe('a failing download', () => {
  beforeEach(() => device.setSwitches({ failingVerbId: 'hablar' }));

  test('does not hold up the others', async () => {
    await enqueueVerbs('ser', 'hablar', 'llover');

    expect(getDownloadedIds()).toEqual(['ser', 'llover']);
  });

  test('is retried after 5 s, 30 s and 5 min', async () => {
    await enqueueVerbs('hablar');

    for (const [index, delayMs] of [5_000, 30_000, 300_000].entries()) {
      await passTime(delayMs - 1);
      expect(requests.listVerbIds()).toHaveLength(index + 1);
      await passTime(1);
      expect(requests.listVerbIds()).toHaveLength(index + 2);
    }
  });

  test('stays failed after three retries, also across a restart', async () => {
    await enqueueVerbs('hablar');
    await passTime(ALL_RETRIES_MS);

    await restartStores();
    await passTime(ALL_RETRIES_MS);

    expect(getJob(stores, 'hablar')).toMatchObject({
      state: 'failed',
      attempts: 3,
      lastError: 'refused',
    });
    expect(requests.listVerbIds()).toHaveLength(4);
  });

  test('runs at once on a manual retry, with its attempts reset', async () => {
    await enqueueVerbs('hablar');
    await passTime(ALL_RETRIES_MS);
    device.setSwitches({ failingVerbId: null });

    await enqueueVerbs('hablar');

    expect(getJob(stores, 'hablar')).toMatchObject({ state: 'done', attempts: 0, lastError: null });
  });

  test('keeps its backoff across a restart', async () => {
    await enqueueVerbs('hablar');
    await restartStores();

    await passTime(4_999);
    expect(requests.listVerbIds()).toHaveLength(1);
    await passTime(1);
    expect(requests.listVerbIds()).toHaveLength(2);
  });

  test('does not wait for a clock that was set back', async () => {
    await enqueueVerbs('hablar');
    device.setSwitches({ failingVerbId: null });
    jest.setSystemTime(Date.now() - 365 * 24 * 60 * 60 * 1000);

    await restartStores();

    expect(getDownloadedIds()).toEqual(['hablar']);
  });

  test('counts a timeout as a failure', async () => {
    device.setSwitches({ delayMs: 60_000 });

    await enqueueVerbs('ser');
    await passTime(15_000);

    expect(getJob(stores, 'ser')).toMatchObject({ state: 'queued', lastError: 'timeout' });
  });

  test('counts a 404 for the verb as a failure', async () => {
    await enqueueVerbs('nosuchverb');

    expect(getJob(stores, 'nosuchverb').lastError).toBe('notFound');
  });

  test('stops requesting files after the first error', async () => {
    device.contentClient.fetchFile.mockRejectedValue(new AppError('refused', 'HTTP 429'));

    await enqueueVerbs('ser');

    expect(requests.listMediaPaths().length).toBeLessThan(4 * MAX_CONNECTIONS);
  });
});

describe('without a network', () => {
  async function loseNetworkMidDownload() {
    device.setSwitches({ delayMs: LATENCY_MS });
    await enqueueVerbs('hablar');
    await passTime(5 * LATENCY_MS);
    device.setSwitches({ isOffline: true, delayMs: 0 });
    await passTime(ALL_RETRIES_MS);
  }

  test('a job waits, and runs when the network returns', async () => {
    device.setSwitches({ isOffline: true });
    await enqueueVerbs('hablar');
    await passTime(ALL_RETRIES_MS);
    expect(requests.listVerbIds()).toEqual([]);

    device.setSwitches({ isOffline: false });
    await flushPromises();

    expect(getJob(stores, 'hablar')).toMatchObject({ state: 'done', attempts: 0 });
  });

  test('an interrupted job uses no attempt', async () => {
    await loseNetworkMidDownload();

    expect(getJob(stores, 'hablar')).toMatchObject({ state: 'queued', lastError: null });
  });

  test('an interrupted job uses no attempt when the system still answers as connected', async () => {
    jest.spyOn(stores.services.networkMonitor, 'checkConnection').mockResolvedValue(true);

    await loseNetworkMidDownload();

    expect(getJob(stores, 'hablar')).toMatchObject({ state: 'queued', lastError: null });
  });

  test('a failure before the system reports the loss uses no attempt', async () => {
    jest.spyOn(stores.services.networkMonitor, 'checkConnection').mockResolvedValue(false);
    device.contentClient.getVerb.mockRejectedValue(new AppError('unreachable', 'No route'));

    await enqueueVerbs('hablar');

    expect(getJob(stores, 'hablar')).toMatchObject({ state: 'queued', lastError: null });
  });

  test('a resumed job fetches only the missing files', async () => {
    await loseNetworkMidDownload();
    const storedCount = await countFiles('hablar');
    await restartStores();
    requests = spyOnRequests(device);

    device.setSwitches({ isOffline: false });
    await flushPromises();

    expect(storedCount).toBeGreaterThan(0);
    expect(requests.listMediaPaths()).toEqual(
      listMediaPaths(getSampleVerb('hablar')).slice(storedCount),
    );
  });
});

describe('a clip that the service lacks', () => {
  beforeEach(async () => {
    device.setSwitches({ missingPaths: [CLIP_PATH] });
    await enqueueVerbs('hablar');
    device.setSwitches({ missingPaths: [] });
  });

  const getClipUri = async () => (await stores.verbs.loadVerb('hablar')).forms[0].audioUri;

  test('leaves the verb finished, without a URI for that clip', async () => {
    expect(getJob(stores, 'hablar').state).toBe('done');
    expect(await getClipUri()).toBeNull();
  });

  test('is the only file that a repair fetches', async () => {
    await getClipUri();
    requests = spyOnRequests(device);

    await repairVerb('hablar');

    expect(requests.listMediaPaths()).toEqual([CLIP_PATH]);
    expect(await getClipUri()).toMatch(/^file:/);
  });

  test('keeps the verb downloaded while its repair waits offline', async () => {
    device.setSwitches({ isOffline: true });

    await repairVerb('hablar');
    await restartStores();

    expect(getDownloadedIds()).toEqual(['hablar']);
  });

  test('keeps the verb downloaded after a failed repair, which can be repeated', async () => {
    device.setSwitches({ failingVerbId: 'hablar' });
    await repairVerb('hablar');
    await passTime(ALL_RETRIES_MS);
    expect(getDownloadedIds()).toEqual(['hablar']);

    device.setSwitches({ failingVerbId: null });
    await repairVerb('hablar');

    expect(await listMissingPaths(stores, 'hablar')).toEqual([]);
  });

  test('does not put the verb back into New on a repair', async () => {
    await stores.organizer.update((state) => removeVerb(state, 'collections', 'new', 'hablar'));

    await repairVerb('hablar');

    expect(getCollectionVerbIds(stores, 'new')).toEqual([]);
  });
});

describe('a removal', () => {
  async function expectNoTrace(verbId) {
    await passTime(ALL_RETRIES_MS);
    expect(getJob(stores, verbId)).toBeUndefined();
    expect(await device.fileStore.listDirectories()).not.toContain(verbId);
    expect((await device.keyValueStore.listKeys()).join()).not.toContain(verbId);
    expect(listReferencedVerbIds(stores.organizer.getState())).not.toContain(verbId);
  }

  test('frees the files and text, and takes the verb out of collections and playlists', async () => {
    await enqueueVerbs('hablar', 'llover');
    await stores.organizer.update((state) =>
      addVerbs(createPlaylist(state, { id: 'bus', name: 'Bus' }), 'playlists', 'bus', ['hablar']),
    );

    await stores.downloads.remove('hablar');

    await expectNoTrace('hablar');
    expect(await listMissingPaths(stores, 'llover')).toEqual([]);
  });

  test('cancels a running download', async () => {
    device.setSwitches({ delayMs: LATENCY_MS });
    await enqueueVerbs('hablar');
    await passTime(5 * LATENCY_MS);

    await stores.downloads.remove('hablar');

    await expectNoTrace('hablar');
  });

  test.each([
    ['text', 0],
    ['files', 3 * LATENCY_MS],
  ])('does not wait for the %s of the verb ahead', async (name, elapsedMs) => {
    device.setSwitches({ delayMs: LATENCY_MS });
    await enqueueVerbs('hablar', 'llover');
    await passTime(elapsedMs);

    await stores.downloads.remove('llover');

    expect(getJob(stores, 'hablar').state).toBe('downloading');
    await expectNoTrace('llover');
  });

  test('waits for a file that is being written', async () => {
    const { writeFile } = device.fileStore;
    device.fileStore.writeFile = async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
      await writeFile(...parameters);
    };
    await enqueueVerbs('hablar');

    await Promise.all([stores.downloads.remove('hablar'), passTime(LATENCY_MS)]);

    await expectNoTrace('hablar');
  });

  test('cancels a job that waits for its retry', async () => {
    device.setSwitches({ failingVerbId: 'hablar' });
    await enqueueVerbs('hablar');

    await stores.downloads.remove('hablar');

    await expectNoTrace('hablar');
  });

  test('is not undone by a screen that reloads the verb meanwhile', async () => {
    await enqueueVerbs('hablar');
    stores.verbs.subscribe(() => stores.verbs.loadVerb('hablar'));

    await stores.downloads.remove('hablar');

    await expectNoTrace('hablar');
  });

  test('allows a new download', async () => {
    await enqueueVerbs('hablar');
    await stores.downloads.remove('hablar');

    await enqueueVerbs('hablar');

    expect(await listMissingPaths(stores, 'hablar')).toEqual([]);
  });
});

test('overlapping requests, removals and outages end with jobs, text and files in agreement', async () => {
  const { content, verbIds } = createGeneratedContent(3);
  const actions = {
    enqueue: (verbId) => stores.downloads.enqueue([verbId]),
    repair: (verbId) => stores.downloads.repair([verbId]),
    remove: (verbId) => stores.downloads.remove(verbId),
    mark: (verbId) => stores.organizer.update((state) => addToCollection(state, 'hard', [verbId])),
    fail: (verbId) => device.setSwitches({ failingVerbId: verbId }),
    disconnect: () => device.setSwitches({ isOffline: true }),
    connect: () => device.setSwitches({ isOffline: false }),
  };
  const stepArbitrary = record({
    actionName: constantFrom(...Object.keys(actions)),
    verbId: constantFrom(...verbIds),
    microtaskCount: integer({ min: 0, max: 60 }),
    delayMs: constantFrom(0, 0, LATENCY_MS),
  });

  await assert(
    asyncProperty(array(stepArbitrary, { minLength: 10, maxLength: 25 }), async (steps) => {
      stores.stop();
      await startOnNewDevice({ content });
      device.setSwitches({ delayMs: LATENCY_MS });
      const results = [];
      for (const { actionName, verbId, microtaskCount, delayMs } of steps) {
        results.push(actions[actionName](verbId));
        for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
        if (delayMs > 0) await passTime(delayMs);
      }
      device.setSwitches({ isOffline: false, failingVerbId: null });
      await passTime(ALL_RETRIES_MS);
      await Promise.all(results);

      const jobIds = Object.keys(stores.downloads.getState().jobs).sort();
      expect(jobIds.filter((verbId) => getJob(stores, verbId).state !== 'done')).toEqual([]);
      expect(stores.verbs.listStoredVerbIds().sort()).toEqual(jobIds);
      expect((await device.fileStore.listDirectories()).sort()).toEqual(jobIds);
      expect(listReferencedVerbIds(stores.organizer.getState()).sort()).toEqual(jobIds);
    }),
  );
});
