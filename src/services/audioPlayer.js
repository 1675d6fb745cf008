// iOS can report "not playing" just before `playToEnd`; that is not a pause by the learner.
const END_TOLERANCE_SECONDS = 0.05;

const INITIAL_CLIP_STATE = {
  isLoaded: false,
  hasStarted: false,
  hasError: false,
  isComplete: false,
};

/**
 * Creates the app's one audio player on an expo-video `player`. It holds one clip at a time.
 *
 * `load(clip, onEvent)` takes `{ source, rate, metadata, shouldPlay }`, where `source` is a URI or
 * a bundled asset, and `metadata` (`{ title, artist, artwork }`) turns on lock-screen playback. It
 * returns the clip's controls, which do nothing once another clip is loaded. `onEvent` receives:
 *
 * - `ended` or `failed`, at most once;
 * - `paused` and `resumed`, when the lock screen, a call or another app caused them;
 * - `replaced`, when another clip takes the player.
 */
export function createAudioPlayer(player) {
  let current = null;

  player.preservesPitch = true;
  player.audioMixingMode = 'auto';

  // Each of these setters restarts a native service or session, so it runs only on a change.
  function setBackgroundPlayback(isEnabled) {
    if (player.staysActiveInBackground === isEnabled) return;
    player.staysActiveInBackground = isEnabled;
    player.showNowPlayingNotification = isEnabled;
  }

  // "auto" drops audio focus between clips, and "doNotMix" holds it even while idle.
  function setAudioFocus(shouldHoldFocus) {
    const mode = shouldHoldFocus ? 'doNotMix' : 'auto';
    if (player.audioMixingMode !== mode) player.audioMixingMode = mode;
  }

  // Setting `playbackRate` starts a paused player on iOS, so it is set only together with play.
  function startPlayback(clip) {
    if (clip !== current || !clip.isLoaded || !clip.shouldPlay || clip.isComplete) return;
    setAudioFocus(true);
    player.playbackRate = clip.rate;
    player.play();
  }

  function completeClip(clip, event) {
    if (clip !== current || clip.isComplete) return;
    clip.isComplete = true;
    clip.onEvent(event);
  }

  function checkIsAtEnd() {
    return player.currentTime >= player.duration - END_TOLERANCE_SECONDS;
  }

  player.addListener('playingChange', ({ isPlaying }) => {
    const clip = current;
    if (!clip?.isLoaded || clip.isComplete) return;
    if (isPlaying) {
      clip.hasStarted = true;
      // `player.playing` tells a play from the lock screen from a late event of an earlier play.
      if (clip.shouldPlay || !player.playing) return;
      clip.shouldPlay = true;
      startPlayback(clip);
      clip.onEvent('resumed');
    } else if (clip.shouldPlay && clip.hasStarted && !player.playing) {
      const isBufferingOrEnded = player.status !== 'readyToPlay' || checkIsAtEnd();
      if (isBufferingOrEnded) return;
      clip.shouldPlay = false;
      clip.onEvent('paused');
    }
  });

  // Android emits `playToEnd` for any ended state, including that of the clip being replaced.
  player.addListener('playToEnd', () => {
    if (current?.hasStarted) completeClip(current, 'ended');
  });

  // An error that arrives before `replaceAsync` resolves can belong to the replaced clip, so it
  // counts only if no other status follows it by then.
  player.addListener('statusChange', ({ status }) => {
    if (!current) return;
    current.hasError = status === 'error';
    if (current.hasError && current.isLoaded) completeClip(current, 'failed');
  });

  async function loadSource(clip) {
    const { source, metadata } = clip;
    const location = typeof source === 'string' ? { uri: source } : { assetId: source };
    try {
      await player.replaceAsync({ ...location, metadata });
    } catch {
      completeClip(clip, 'failed');
      return;
    }
    clip.isLoaded = true;
    if (clip.hasError) completeClip(clip, 'failed');
    else startPlayback(clip);
  }

  function createControls(clip) {
    const runIfCurrent = (action) => (value) => {
      if (clip === current) action(value);
    };
    return {
      pause: runIfCurrent(() => {
        clip.shouldPlay = false;
        player.pause();
        setAudioFocus(false);
      }),
      resume: runIfCurrent(() => {
        clip.shouldPlay = true;
        startPlayback(clip);
      }),
      setRate: runIfCurrent((rate) => {
        clip.rate = rate;
        startPlayback(clip);
      }),
      stop: runIfCurrent(() => {
        current = null;
        player.pause();
        setAudioFocus(false);
        setBackgroundPlayback(false);
      }),
    };
  }

  return {
    load(options, onEvent) {
      const previous = current;
      current = { ...options, ...INITIAL_CLIP_STATE, onEvent };
      previous?.onEvent('replaced');
      player.pause();
      setBackgroundPlayback(Boolean(options.metadata));
      loadSource(current);
      return createControls(current);
    },
  };
}
