import { createStore } from 'zustand/vanilla';

const IDLE_STATE = { status: 'idle', itemIndex: 0, item: null, step: null, isSeeking: false };

/**
 * Creates the state machine behind all playback. It advances only on events of `audioPlayer`,
 * never on a timer, because Android stops JavaScript timers while the screen is locked.
 *
 * It plays a program: `{ itemCount, loadItem(index), listSteps(item), getRate(), shouldLoop() }`.
 * `loadItem` resolves to null, or rejects, for an item that is unavailable.
 * A step is `{ position, source, isSilence, metadata }`, with a null `source` for a missing clip.
 * `listSteps` is called again for every step and positions only grow within an item, so options
 * can change at any time without losing the position.
 *
 * `status` is "idle", "playing", "paused" or, at the end, "finished", "unavailable" (every clip was
 * missing or failed) or "empty" (there was no step at all). While `isSeeking`, `itemIndex` is the
 * item being loaded, and `item` and `step` are still the previous ones.
 */
export function createPlaybackQueue(audioPlayer) {
  const store = createStore(() => IDLE_STATE);
  let program = null;
  let outcome = null;
  // The player's controls while this queue owns it.
  let controls = null;
  // Incremented to cancel the seek that is waiting for its item.
  let seekId = 0;

  const getStatus = () => store.getState().status;
  const getRate = (step) => (step.isSilence ? 1 : program.getRate());

  function acquirePlayer() {
    controls ??= audioPlayer.acquire(handlePlayerEvent);
  }

  function releasePlayer() {
    seekId += 1;
    controls?.release();
    controls = null;
  }

  function finishProgram() {
    releasePlayer();
    const unplayedStatus = outcome.hasMissingAudio ? 'unavailable' : 'empty';
    store.setState({ status: outcome.hasPlayed ? 'finished' : unplayedStatus, isSeeking: false });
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

  // A preempted queue has no controls, and loads its step when it resumes.
  function loadCurrentStep() {
    const { status, step } = store.getState();
    controls?.load({
      source: step.source,
      metadata: step.metadata,
      rate: getRate(step),
      shouldPlay: status === 'playing',
    });
  }

  function enterStep(item, step) {
    store.setState({ item, step, isSeeking: false });
    loadCurrentStep();
  }

  function handlePlayerEvent(event) {
    if (event === 'preempted') controls = null;
    if (event === 'ended' || event === 'failed') completeStep(event === 'ended');
    else store.setState({ status: event === 'resumed' ? 'playing' : 'paused' });
  }

  function completeStep(hasEnded) {
    const { item, itemIndex, step } = store.getState();
    if (!hasEnded) outcome.hasMissingAudio = true;
    else if (!step.isSilence) recordProgress();

    const nextStep = findStep(item, step.position, hasEnded);
    if (nextStep) enterStep(item, nextStep);
    else seekItem(itemIndex + 1);
  }

  function recordProgress() {
    outcome = { ...outcome, hasPlayed: true, unplayableItemCount: 0 };
  }

  /** Enters the first playable item from `startIndex` on, searching in `direction` (1 or -1). */
  async function seekItem(startIndex, { direction = 1, afterPosition = -1 } = {}) {
    if (startIndex < 0) return seekItem(0);
    const isPastEnd = startIndex >= program.itemCount;
    // `unplayableItemCount` ends a loop in which nothing can be played.
    const canLoop = program.shouldLoop() && outcome.unplayableItemCount < program.itemCount;
    if (isPastEnd && !canLoop) return finishProgram();

    seekId += 1;
    const ownSeekId = seekId;
    const itemIndex = isPastEnd ? 0 : startIndex;
    // An item that is entered in the middle may still have playable steps before `afterPosition`.
    if (afterPosition < 0) outcome.unplayableItemCount += 1;
    store.setState({ itemIndex, isSeeking: true });
    const item = await program.loadItem(itemIndex).catch(() => null);
    if (ownSeekId !== seekId) return;

    if (!item) outcome.hasMissingAudio = true;
    const step = item && findStep(item, afterPosition, false);
    if (!step) return seekItem(itemIndex + direction, { direction });
    enterStep(item, step);
  }

  function skipItem(direction) {
    if (getStatus() !== 'playing' && getStatus() !== 'paused') return;
    controls?.unload();
    // Skipping past the last item is a normal end, not a lack of audio.
    recordProgress();
    seekItem(store.getState().itemIndex + direction, { direction });
  }

  return {
    ...store,

    /** Plays `nextProgram` from the step at or after `position` of the item at `itemIndex`. */
    start(nextProgram, { itemIndex = 0, position = 0 } = {}) {
      controls?.unload();
      acquirePlayer();
      program = nextProgram;
      outcome = { hasPlayed: false, hasMissingAudio: false, unplayableItemCount: 0 };
      store.setState({ ...IDLE_STATE, status: 'playing', itemIndex });
      seekItem(itemIndex, { afterPosition: position - 1 });
    },

    pause() {
      if (getStatus() !== 'playing') return;
      store.setState({ status: 'paused' });
      controls?.pause();
    },

    resume() {
      if (getStatus() !== 'paused') return;
      const wasPreempted = controls === null;
      acquirePlayer();
      store.setState({ status: 'playing' });
      if (store.getState().isSeeking) return;
      if (wasPreempted) loadCurrentStep();
      else controls.resume();
    },

    skipToNext: () => skipItem(1),
    skipToPrevious: () => skipItem(-1),

    /** Applies the program's current rate to the clip in the player. */
    refreshRate() {
      const { step } = store.getState();
      if (step) controls?.setRate(getRate(step));
    },

    stop() {
      releasePlayer();
      store.setState(IDLE_STATE);
    },
  };
}
