import { AppState, Platform } from 'react-native';

// iOS can report "not playing" just before `playToEnd`; that is not an external pause.
const END_TOLERANCE_SECONDS = 0.05;

const INITIAL_CLIP_STATE = {
  hasResolved: false,
  hasSourceChanged: false,
  hasStarted: false,
  hasError: false,
};

// On iOS, `replaceAsync` can resolve while the player still holds the previous item.
const isLoaded = (clip) => clip.hasResolved && clip.hasSourceChanged;

// On iOS, expo-video accepts artwork only from an HTTP response.
function toNativeMetadata({ title, artist, artwork, remoteArtwork }) {
  return { title, artist, artwork: Platform.OS === 'ios' ? remoteArtwork : artwork };
}

/**
 * Creates the app's one audio player on an expo-video `player`. It has one owner and holds one clip
 * at a time; docs/playback.md lists the native behaviour that it compensates for.
 *
 * `acquire(onEvent)` makes the caller the owner and returns its controls, which do nothing once
 * another caller acquires the player. `load` takes `{ source, rate, metadata, shouldPlay }`, where
 * `source` is a URI or a bundled asset and `metadata` (`{ title, artist, artwork,
 * remoteArtwork }`) enables lock-screen playback. `onEvent` receives:
 *
 * - `ended` or `failed`, at most once per clip;
 * - `paused` and `resumed`, when the lock screen, a call or another app caused them;
 * - `preempted`, when another caller acquires the player.
 */
export function createAudioPlayer(player) {
  let owner = null;
  // The owner's clip, until it ends, fails or is unloaded.
  let clip = null;

  player.preservesPitch = true;
  player.audioMixingMode = 'auto';

  // Each of these setters restarts a native service or session, so it runs only on a change.
  function setBackgroundPlayback(isEnabled) {
    if (player.staysActiveInBackground === isEnabled) return;
    player.staysActiveInBackground = isEnabled;
    player.showNowPlayingNotification = isEnabled;
  }

  // "auto" drops audio focus between clips, and "doNotMix" holds it even while paused. On Android,
  // assigning even the same mode between clips abandons the focus.
  function setAudioFocus(shouldHoldFocus) {
    const mode = shouldHoldFocus ? 'doNotMix' : 'auto';
    if (player.audioMixingMode !== mode) player.audioMixingMode = mode;
  }

  // Setting `playbackRate` starts a paused player on iOS, so this runs only for a playing clip.
  function applyClipSettings() {
    setAudioFocus(true);
    if (player.playbackRate !== clip.rate) player.playbackRate = clip.rate;
  }

  function startPlayback() {
    if (!clip?.shouldPlay || !isLoaded(clip)) return;
    applyClipSettings();
    player.play();
  }

  function pausePlayback() {
    if (clip) clip.shouldPlay = false;
    player.pause();
    setAudioFocus(false);
  }

  function unloadClip() {
    clip = null;
    pausePlayback();
  }

  function completeClip(event) {
    clip = null;
    owner.onEvent(event);
  }

  function recordLoadProgress(changes) {
    Object.assign(clip, changes);
    if (!isLoaded(clip)) return;
    if (clip.hasError) {
      completeClip('failed');
      return;
    }
    // Android starts a chained clip by itself, possibly before `replaceAsync` resolves.
    clip.hasStarted ||= player.playing;
    startPlayback();
  }

  // The two report functions call neither `play` nor `pause`. Both are asynchronous on Android, so
  // a late event can look external; the event that follows it then corrects the report.
  function reportExternalPause() {
    if (!clip.shouldPlay || player.playing || player.status !== 'readyToPlay') return;
    clip.shouldPlay = false;
    setAudioFocus(false);
    owner.onEvent('paused');
  }

  function reportExternalPlay() {
    if (clip.shouldPlay || !player.playing) return;
    clip.shouldPlay = true;
    applyClipSettings();
    owner.onEvent('resumed');
  }

  player.addListener('sourceChange', () => {
    if (clip) recordLoadProgress({ hasSourceChanged: true });
  });

  player.addListener('playingChange', ({ isPlaying }) => {
    if (!clip || !isLoaded(clip)) return;
    if (isPlaying) {
      clip.hasStarted = true;
      reportExternalPlay();
    } else if (clip.hasStarted && player.currentTime < player.duration - END_TOLERANCE_SECONDS) {
      reportExternalPause();
    }
  });

  // Android emits `playToEnd` for any ended state, including that of the clip being replaced.
  player.addListener('playToEnd', () => {
    if (clip?.hasStarted) completeClip('ended');
  });

  // An error that arrives before the clip is loaded can belong to the replaced clip, so it counts
  // only if no other status follows it by then.
  player.addListener('statusChange', ({ status }) => {
    if (!clip) return;
    clip.hasError = status === 'error';
    if (clip.hasError && isLoaded(clip)) completeClip('failed');
  });

  // An external pause emits no event when it arrives before the clip starts.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && clip && isLoaded(clip)) reportExternalPause();
  });

  function loadClip({ source, metadata, rate, shouldPlay }) {
    const isInterrupting = clip !== null;
    const nextClip = { ...INITIAL_CLIP_STATE, rate, shouldPlay };
    clip = nextClip;
    // A pause between chained clips would stop Android's foreground service, which the system
    // can refuse to start again while the screen is locked.
    if (isInterrupting || !shouldPlay) player.pause();
    setBackgroundPlayback(Boolean(metadata));

    const location = typeof source === 'string' ? { uri: source } : { assetId: source };
    player.replaceAsync({ ...location, metadata: metadata && toNativeMetadata(metadata) }).then(
      () => clip === nextClip && recordLoadProgress({ hasResolved: true }),
      () => clip === nextClip && completeClip('failed'),
    );
  }

  function resumeClip() {
    if (clip) clip.shouldPlay = true;
    startPlayback();
  }

  function setClipRate(rate) {
    if (clip) clip.rate = rate;
    if (clip?.shouldPlay && isLoaded(clip)) applyClipSettings();
  }

  function releasePlayer() {
    owner = null;
    unloadClip();
    setBackgroundPlayback(false);
  }

  return {
    acquire(onEvent) {
      const previousOwner = owner;
      const nextOwner = { onEvent };
      unloadClip();
      owner = nextOwner;
      previousOwner?.onEvent('preempted');

      const restrictToOwner = (action) => (value) => {
        if (owner === nextOwner) action(value);
      };
      return {
        load: restrictToOwner(loadClip),
        unload: restrictToOwner(unloadClip),
        pause: restrictToOwner(pausePlayback),
        resume: restrictToOwner(resumeClip),
        setRate: restrictToOwner(setClipRate),
        release: restrictToOwner(releasePlayer),
      };
    },
  };
}
