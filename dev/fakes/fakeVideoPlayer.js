/**
 * expo-video's player without sound or timers: a clip ends when the test calls `finishClip`. Like
 * the iOS player, it starts playing when its rate is set. `playedSources` lists every source that
 * began to play, and a URI in `failingUris` reports a load error.
 */
export function createFakeVideoPlayer() {
  const listenersByEvent = new Map();
  let rate = 1;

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
      player.play();
    },

    addListener: (name, listener) => listenersByEvent.set(name, listener),
    emitEvent: (name, payload) => listenersByEvent.get(name)(payload),

    async replaceAsync(source) {
      Object.assign(player, { source, currentTime: 0 });
      setStatus('loading');
      await Promise.resolve();
      if (player.source === source)
        setStatus(player.failingUris.has(source.uri) ? 'error' : 'readyToPlay');
    },

    play() {
      if (player.playing || player.status !== 'readyToPlay') return;
      if (player.playedSources.at(-1) !== player.source) player.playedSources.push(player.source);
      setPlaying(true);
    },

    pause() {
      if (player.playing) setPlaying(false);
    },

    finishClip() {
      player.currentTime = player.duration;
      player.pause();
      player.emitEvent('playToEnd');
    },
  };

  function setStatus(status) {
    player.status = status;
    player.emitEvent('statusChange', { status });
  }

  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    player.emitEvent('playingChange', { isPlaying });
  }

  return player;
}
