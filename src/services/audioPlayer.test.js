import { AppState, Platform } from 'react-native';

import { createFakeVideoPlayer } from '../../dev/fakes/fakeVideoPlayer';
import { finishClips, listPlayedUris } from '../../tests/support/playback';
import { flushPromises } from '../../tests/support/startStores';
import { createAudioPlayer } from './audioPlayer';

const METADATA = { title: 'yo hablo', artist: 'I speak' };

let player;
let audioPlayer;
let controls;
let events;

beforeEach(() => {
  player = createFakeVideoPlayer(Platform.OS);
  audioPlayer = createAudioPlayer(player);
  events = [];
  controls = audioPlayer.acquire((event) => events.push(event));
});

function requestClip(source, options) {
  controls.load({ source, rate: 1, shouldPlay: true, metadata: METADATA, ...options });
}

async function loadClip(source, options) {
  requestClip(source, options);
  await flushPromises();
}

function activateApp() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('active');
}

describe('loading', () => {
  test('plays a clip at its rate with the pitch preserved', async () => {
    await loadClip('a', { rate: 0.75 });

    expect(player).toMatchObject({ playing: true, playbackRate: 0.75, preservesPitch: true });
  });

  test('passes a bundled asset by its id', async () => {
    await loadClip(7);

    expect(player.source).toEqual({ assetId: 7, metadata: METADATA });
  });

  test('plays only the last of several rapid loads', async () => {
    requestClip('a');
    requestClip('b');
    await loadClip('c');

    expect(listPlayedUris(player)).toEqual(['c']);
  });

  test('does not call play while the player still holds the previous item', async () => {
    player.replaceAsync = async () => {};
    jest.spyOn(player, 'play');

    await loadClip('a');
    expect(player.play).not.toHaveBeenCalled();

    player.emitEvent('sourceChange');
    expect(player.play).toHaveBeenCalled();
  });

  test('ends a clip that started before replaceAsync resolved', async () => {
    const { replaceAsync } = player;
    player.replaceAsync = async (source) => {
      await replaceAsync(source);
      await flushPromises();
      player.play();
    };
    await loadClip('a');
    await flushPromises();

    await finishClips(player);

    expect(events).toEqual(['ended']);
  });

  test('reports a load error once', async () => {
    player.failingUris.add('a');

    await loadClip('a');
    player.emitEvent('statusChange', { status: 'error' });

    expect(events).toEqual(['failed']);
  });

  test('reports a rejected replaceAsync', async () => {
    player.replaceAsync = () => Promise.reject(new Error('Unsupported source'));

    await loadClip('a');

    expect(events).toEqual(['failed']);
  });

  test('ignores a late error of the replaced clip', async () => {
    await loadClip('a');

    requestClip('b');
    player.emitEvent('statusChange', { status: 'error' });
    await flushPromises();

    expect(events).toEqual([]);
    expect(listPlayedUris(player)).toEqual(['a', 'b']);
  });
});

describe('the end of a clip', () => {
  test('is reported once, and not as a pause', async () => {
    await loadClip('a');

    await finishClips(player);
    player.emitEvent('playToEnd');

    expect(events).toEqual(['ended']);
  });

  test('is not reported for a clip that has not started', async () => {
    await loadClip('a');

    requestClip('b');
    player.emitEvent('playToEnd');
    await flushPromises();

    expect(events).toEqual([]);
  });

  test('does not pause the player before the next clip', async () => {
    await loadClip('a');
    jest.spyOn(player, 'pause');

    await finishClips(player);
    await loadClip('b');

    expect(player.pause).not.toHaveBeenCalled();
    expect(listPlayedUris(player)).toEqual(['a', 'b']);
  });

  test('assigns no background or focus property before the next clip', async () => {
    await loadClip('a');
    const setProperty = jest.fn();
    for (const name of ['audioMixingMode', 'staysActiveInBackground']) {
      const value = player[name];
      Object.defineProperty(player, name, { get: () => value, set: setProperty });
    }

    await finishClips(player);
    await loadClip('b');

    expect(setProperty).not.toHaveBeenCalled();
  });

  test('does not start a next clip that is loaded paused', async () => {
    await loadClip('a');

    await finishClips(player);
    await loadClip('b', { shouldPlay: false, rate: 1.25 });

    expect(listPlayedUris(player)).toEqual(['a']);
  });
});

describe('external pause and play', () => {
  test('reports a pause and releases the audio focus', async () => {
    await loadClip('a');

    player.pause();

    expect(events).toEqual(['paused']);
    expect(player.audioMixingMode).toBe('auto');
  });

  test('reports a play, and applies the focus and a rate that changed meanwhile', async () => {
    await loadClip('a');
    controls.pause();
    controls.setRate(1.25);

    player.play();

    expect(events).toEqual(['resumed']);
    expect(player).toMatchObject({ audioMixingMode: 'doNotMix', playbackRate: 1.25 });
  });

  test('does not report the pause and resume of the owner', async () => {
    await loadClip('a');

    controls.pause();
    controls.resume();

    expect(events).toEqual([]);
  });

  test('does not report buffering as a pause', async () => {
    await loadClip('a');

    player.status = 'loading';
    player.pause();

    expect(events).toEqual([]);
  });

  test('stays paused when a late playingChange overtakes an asynchronous pause', async () => {
    await loadClip('a');
    const pendingCalls = [];
    for (const name of ['play', 'pause']) {
      const nativeCall = player[name];
      player[name] = () => pendingCalls.push(nativeCall);
    }

    controls.pause();
    player.emitEvent('playingChange', { isPlaying: true });
    pendingCalls.forEach((nativeCall) => nativeCall());

    expect(player.playing).toBe(false);
    expect(events.at(-1)).toBe('paused');
  });

  test('reports a pause from before the start of the clip when the app becomes active', async () => {
    player.play = jest.fn();
    await loadClip('a');

    activateApp();

    expect(events).toEqual(['paused']);
  });

  test('reports nothing when the app becomes active during a clip', async () => {
    await loadClip('a');

    activateApp();

    expect(events).toEqual([]);
  });
});

describe('ownership', () => {
  test('stops the clip of the previous owner and notifies it', async () => {
    await loadClip('a');

    audioPlayer.acquire(() => {});

    expect(player.playing).toBe(false);
    expect(events).toEqual(['preempted']);
  });

  test('ignores the controls of a preempted owner', async () => {
    audioPlayer.acquire(() => {}).load({ source: 'b', rate: 1, shouldPlay: true });

    await loadClip('a');
    controls.release();

    expect(listPlayedUris(player)).toEqual(['b']);
    expect(player.playing).toBe(true);
  });

  test.each([
    [true, METADATA],
    [false, undefined],
  ])('sets background playback to %s for metadata %j', async (isEnabled, metadata) => {
    await loadClip('a', { metadata });

    expect(player.staysActiveInBackground).toBe(isEnabled);
    expect(player.showNowPlayingNotification).toBe(isEnabled);
  });

  test('gives up the focus and the notification on release', async () => {
    await loadClip('a');

    controls.release();

    expect(player).toMatchObject({
      playing: false,
      audioMixingMode: 'auto',
      staysActiveInBackground: false,
      showNowPlayingNotification: false,
    });
  });
});
