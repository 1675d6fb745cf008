import { spyOnRequests } from '../../../tests/support/downloadState';
import { createFakeDevice } from '../../../tests/support/fakeDevice';
import { createGeneratedContent } from '../../../tests/support/sampleContent';
import { flushPromises, seedDevice, startStores } from '../../../tests/support/startStores';

const { content, verbIds } = createGeneratedContent(40);
const [downloadedId, otherId] = verbIds;

let device;
let stores;

beforeEach(async () => {
  device = await seedDevice(createFakeDevice({ content }), { verbIds: [downloadedId] });
  stores = await startStores(device);
});

afterEach(() => stores.stop());

test('loads a downloaded verb with file URIs and no request', async () => {
  const requests = spyOnRequests(device);

  const verb = await stores.verbs.loadVerb(downloadedId);

  expect(verb.forms[0].audioUri).toMatch(/^file:/);
  expect(verb.audioUris).toMatchObject({
    gerund: expect.stringMatching(/^file:/),
    reflexive: null,
  });
  expect(requests.listVerbIds()).toEqual([]);
});

test('streams a verb that is not downloaded, and does not queue it', async () => {
  const { forms } = await stores.verbs.loadVerb(otherId);
  await flushPromises();

  expect(forms[0].audioUri).toBe(device.contentClient.getFileUri(forms[0].audioUrl));
  expect(stores.downloads.getState().jobs[otherId]).toBeUndefined();
});

test('rejects a verb that is not downloaded while offline', async () => {
  device.setSwitches({ isOffline: true });

  await expect(stores.verbs.loadVerb(otherId)).rejects.toMatchObject({ code: 'unreachable' });
});

test('replaces a streamed verb once it is downloaded', async () => {
  await stores.verbs.loadVerb(otherId);

  await stores.downloads.enqueue([otherId]);
  await flushPromises();

  expect((await stores.verbs.loadVerb(otherId)).imageUri).toMatch(/^file:/);
});

test('does not cache a streamed verb that arrives after its download', async () => {
  let sendVerb;
  jest
    .spyOn(device.contentClient, 'getVerb')
    .mockReturnValueOnce(new Promise((resolve) => (sendVerb = resolve)));
  const streamedLoad = stores.verbs.loadVerb(otherId);
  await flushPromises();
  await stores.downloads.enqueue([otherId]);
  await flushPromises();

  sendVerb(content.entries[1].verb);
  await streamedLoad;

  expect((await stores.verbs.loadVerb(otherId)).imageUri).toMatch(/^file:/);
});

test('keeps only recently used verbs in memory', async () => {
  for (const verbId of verbIds) await stores.verbs.loadVerb(verbId);

  expect(stores.verbs.getCachedVerb(verbIds.at(-1))).not.toBeNull();
  expect(stores.verbs.getCachedVerb(verbIds[0])).toBeNull();
});
