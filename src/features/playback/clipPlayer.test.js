import { createFakeDevice } from '../../../tests/support/fakeDevice';
import { finishAllClips, listPlayedUris } from '../../../tests/support/playback';
import { flushPromises, startStores } from '../../../tests/support/startStores';

let device;
let stores;

beforeEach(async () => {
  device = createFakeDevice();
  stores = await startStores(device);
});

afterEach(() => stores.stop());

async function playSources(...sources) {
  stores.clipPlayer.playClips(sources.map((source) => ({ id: source, source })));
  await flushPromises();
}

test('pauses between the clips of a list, and not after the last', async () => {
  await stores.settings.update({ gapSeconds: 2 });

  await playSources('a', 'b');
  await finishAllClips(device.videoPlayer);

  expect(listPlayedUris(device.videoPlayer)).toEqual(['a', 'silence-2.mp3', 'b']);
});

test('plays at the default speed, without the lock screen', async () => {
  await stores.settings.update({ speed: 0.75 });

  await playSources('a');

  expect(device.videoPlayer).toMatchObject({
    playbackRate: 0.75,
    showNowPlayingNotification: false,
  });
});

test('drops the rest of a list when another clip is tapped', async () => {
  await playSources('a', 'b');

  await playSources('c');
  await finishAllClips(device.videoPlayer);

  expect(listPlayedUris(device.videoPlayer)).toEqual(['a', 'c']);
});

test('shows a notice when the clip fails to load', async () => {
  device.videoPlayer.failingUris.add('a');

  await playSources('a');

  expect(stores.notices.getState().notice.messageKey).toBe('audio.unavailable');
});
