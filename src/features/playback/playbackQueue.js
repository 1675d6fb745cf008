import { createStore } from 'zustand/vanilla';

const IDLE_STATE = { status: 'idle', itemIndex: 0, item: null, step: null };

/**
 * Creates the state machine behind all playback. It advances only on events of `audioPlayer`,
 * never on a timer, because Android stops JavaScript timers while the screen is locked.
 *
 * It plays a program: `{ itemCount, loadItem(index), listSteps(item), getRate(), shouldLoop() }`.
 * A step is `{ position, source, isSilence, metadata }`, with a null `source` for a missing clip.
 * `listSteps` is called again for every step and positions only grow within an item, so options
 * can change at any time without losing the position.
 *
 * `status` is "idle", "playing", "paused" or, at the end, "finished", "unavailable" (every clip was
 * missing or failed) or "empty" (there was no step at all).
 */
export function createPlaybackQueue(audioPlayer) {
  const store = createStore(() => IDLE_STATE);
  let program = null;
  // `{ controls, isComplete }` of the clip that this queue has in the player.
  let activeClip = null;
  // The search for an item that is under way. A newer search replaces it.
  let activeSearch = null;
  let outcome = null;

  const getStatus = () => store.getState().status;
  const getRate = (step) => (step.isSilence ? 1 : program.getRate());

  function releasePlayer() {
    activeSearch = null;
    activeClip?.controls.stop();
    activeClip = null;
  }

  function finishProgram() {
    releasePlayer();
    if (outcome.hasPlayed) store.setState({ status: 'finished' });
    else store.setState({ status: outcome.hasMissingAudio ? 'unavailable' : 'empty' });
  }

  /** Returns the first playable step after `position`. A skipped clip takes its pause with it. */
  function findStep(item, position, isAfterSpeech) {
    let canPause = isAfterSpeech;
    for (const step of program.listSteps(item)) {
      if (step.position <= position) continue;
      if (step.source === null) {
        outcome.hasMissingAudio = true;
        canPause = false;
      } else if (canPause || !step.isSilence) {
        return step;
      }
    }
    return null;
  }

  function loadStep(step) {
    const clip = { isComplete: false };
    const shouldPlay = getStatus() === 'playing';
    activeClip = clip;
    clip.controls = audioPlayer.load(
      { source: step.source, rate: getRate(step), metadata: step.metadata, shouldPlay },
      (event) => {
        if (clip === activeClip) handleClipEvent(event, step);
      },
    );
  }

  function enterStep(changes) {
    store.setState(changes);
    // A paused queue that lost the player does not take it back before it resumes.
    if (getStatus() === 'playing' || activeClip) loadStep(changes.step);
  }

  function handleClipEvent(event, step) {
    if (event === 'replaced') {
      activeClip = null;
      store.setState({ status: 'paused' });
    } else if (event === 'paused') {
      store.setState({ status: 'paused' });
    } else if (event === 'resumed') {
      store.setState({ status: 'playing' });
    } else if (!activeClip.isComplete) {
      activeClip.isComplete = true;
      completeStep(step, event === 'ended');
    }
  }

  function completeStep(step, hasEnded) {
    if (!hasEnded) outcome.hasMissingAudio = true;
    else if (!step.isSilence) outcome = { ...outcome, hasPlayed: true, silentItemCount: 0 };

    const { item, itemIndex } = store.getState();
    const nextStep = findStep(item, step.position, hasEnded);
    if (nextStep) enterStep({ step: nextStep });
    else seekItem(itemIndex + 1);
  }

  async function loadItem(index) {
    try {
      return await program.loadItem(index);
    } catch {
      if (outcome) outcome.hasMissingAudio = true;
      return null;
    }
  }

  /** Enters the first playable item from `startIndex` on, searching in `direction` (1 or -1). */
  async function seekItem(startIndex, { direction = 1, afterPosition = -1 } = {}) {
    const search = {};
    activeSearch = search;
    if (activeClip) activeClip.isComplete = true;

    if (startIndex < 0) return seekItem(0);
    const isPastEnd = startIndex >= program.itemCount;
    // `silentItemCount` ends a loop in which nothing can be played.
    const canLoop = program.shouldLoop() && outcome.silentItemCount < program.itemCount;
    if (isPastEnd && !canLoop) return finishProgram();

    const itemIndex = isPastEnd ? 0 : startIndex;
    outcome.silentItemCount += 1;
    store.setState({ itemIndex });
    const item = await loadItem(itemIndex);
    if (search !== activeSearch) return;

    const step = item && findStep(item, afterPosition, false);
    if (!step) return seekItem(itemIndex + direction, { direction });
    activeSearch = null;
    enterStep({ item, step });
  }

  function skipItem(direction) {
    if (getStatus() !== 'playing' && getStatus() !== 'paused') return;
    activeClip?.controls.pause();
    // Skipping by hand past the last item is a normal end, not a lack of audio.
    outcome = { ...outcome, hasPlayed: outcome.hasPlayed || !activeSearch, silentItemCount: 0 };
    seekItem(store.getState().itemIndex + direction, { direction });
  }

  return {
    ...store,

    /** Plays `nextProgram` from the step at or after `position` of the item at `itemIndex`. */
    start(nextProgram, { itemIndex = 0, position = 0 } = {}) {
      activeClip?.controls.pause();
      program = nextProgram;
      outcome = { hasPlayed: itemIndex + position > 0, hasMissingAudio: false, silentItemCount: 0 };
      store.setState({ ...IDLE_STATE, status: 'playing', itemIndex });
      seekItem(itemIndex, { afterPosition: position - 1 });
    },

    pause() {
      if (getStatus() !== 'playing') return;
      store.setState({ status: 'paused' });
      activeClip?.controls.pause();
    },

    resume() {
      if (getStatus() !== 'paused') return;
      store.setState({ status: 'playing' });
      if (activeSearch) return;
      if (activeClip) activeClip.controls.resume();
      else loadStep(store.getState().step);
    },

    skipToNext: () => skipItem(1),
    skipToPrevious: () => skipItem(-1),

    /** Applies the program's current rate to the clip in the player. */
    refreshRate() {
      const { step } = store.getState();
      if (step) activeClip?.controls.setRate(getRate(step));
    },

    stop() {
      releasePlayer();
      store.setState(IDLE_STATE);
    },
  };
}
