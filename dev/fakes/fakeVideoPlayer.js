const LOAD_MICROTASK_COUNT = 3;

async function waitForMicrotasks() {
  for (let index = 0; index < LOAD_MICROTASK_COUNT; index += 1) await Promise.resolve();
}

/**
 * expo-video's player without sound or timers, with the event order of `platform` ("ios" or
 * "android"). A clip ends when the test calls `finishClip`. `playedSources` lists every source that
 * began to play, and a URI in `failingUris` reports a load error. A test's own call to `play` or
 * `pause` acts as the lock screen.
 */
export function createFakeVideoPlayer(platform = 'ios') {
  const isAndroid = platform === 'android';
  const listenersByEvent = new Map();
  let rate = 1;
  let shouldPlayWhenReady = false;
  let requestedSource = null;

  const player = {
    status: 'idle',
    playing: false,
    currentTime: 0,
    duration: 1,
    source: null,
    playedSources: [],
    failingUris: new Set(),

    get playbackRate() {
      return rate;
    },
    set playbackRate(nextRate) {
      rate = nextRate;
      if (!isAndroid) player.play();
    },

    addListener: (name, listener) => listenersByEvent.set(name, listener),
    emitEvent: (name, payload) => listenersByEvent.get(name)(payload),

    async replaceAsync(source) {
      requestedSource = source;
      loadSource(source);
    },

    play() {
      shouldPlayWhenReady = true;
      updatePlaying();
    },

    pause() {
      shouldPlayWhenReady = false;
      updatePlaying();
    },

    finishClip() {
      player.currentTime = player.duration;
      if (isAndroid) {
        player.status = 'idle';
        player.playing = false;
        player.emitEvent('playToEnd');
        player.emitEvent('statusChange', { status: 'idle' });
        player.emitEvent('playingChange', { isPlaying: false });
      } else {
        shouldPlayWhenReady = false;
        updatePlaying();
        player.emitEvent('playToEnd');
      }
    },
  };

  async function loadSource(source) {
    // Android replaces the item before `replaceAsync` resolves, and iOS after.
    await (isAndroid ? undefined : waitForMicrotasks());
    if (source !== requestedSource) return;
    Object.assign(player, { source, currentTime: 0 });
    setStatus('loading');
    player.emitEvent('sourceChange', { source });

    await waitForMicrotasks();
    if (source !== requestedSource) return;
    setStatus(player.failingUris.has(source.uri) ? 'error' : 'readyToPlay');
  }

  function setStatus(status) {
    player.status = status;
    player.emitEvent('statusChange', { status });
    updatePlaying();
  }

  function updatePlaying() {
    const isPlaying = shouldPlayWhenReady && player.status === 'readyToPlay';
    if (isPlaying === player.playing) return;
    if (isPlaying && player.playedSources.at(-1) !== player.source) {
      player.playedSources.push(player.source);
    }
    player.playing = isPlaying;
    player.emitEvent('playingChange', { isPlaying });
  }

  return player;
}
