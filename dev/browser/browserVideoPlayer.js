/**
 * The part of expo-video's player that src/services/audioPlayer.js uses, on an audio element.
 * expo-video's own web player is silent without a view and resets its rate on every source.
 */
export function createBrowserVideoPlayer() {
  const audio = document.body.appendChild(document.createElement('audio'));
  const events = new EventTarget();
  let status = 'idle';

  const emitEvent = (name, detail) => events.dispatchEvent(new CustomEvent(name, { detail }));

  function setStatus(nextStatus) {
    status = nextStatus;
    emitEvent('statusChange', { status });
  }

  audio.addEventListener('canplay', () => setStatus('readyToPlay'));
  audio.addEventListener('error', () => setStatus('error'));
  audio.addEventListener('playing', () => emitEvent('playingChange', { isPlaying: true }));
  audio.addEventListener('pause', () => emitEvent('playingChange', { isPlaying: false }));
  audio.addEventListener('ended', () => emitEvent('playToEnd'));

  return {
    get status() {
      return status;
    },
    get playing() {
      return !audio.paused;
    },
    get currentTime() {
      return audio.currentTime;
    },
    get duration() {
      return audio.duration;
    },
    get playbackRate() {
      return audio.playbackRate;
    },
    set playbackRate(rate) {
      audio.playbackRate = rate;
    },

    addListener: (name, listener) =>
      events.addEventListener(name, (event) => listener(event.detail)),

    async replaceAsync({ uri }) {
      setStatus('loading');
      audio.src = uri;
      emitEvent('sourceChange');
    },

    // A pause or a new source rejects the pending play; a load error has its own event.
    play: () => audio.play().catch(() => {}),
    pause: () => audio.pause(),
  };
}
