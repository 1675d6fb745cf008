import { createSilenceStep } from './bundledClips';
import { createPlaybackQueue } from './playbackQueue';

/** Returns the step that the clip player is playing, with its `clip` and `listId`, or null. */
export function selectActiveStep({ status, step }) {
  return status === 'playing' ? step : null;
}

/** Plays what the learner taps: one clip, or a section's clips in a row. */
export function createClipPlayer({ audioPlayer, settings, notices }) {
  const queue = createPlaybackQueue(audioPlayer);

  queue.subscribe(({ status }) => {
    if (status === 'unavailable') notices.showNotice('audio.unavailable');
  });

  function listSteps(clips, listId) {
    const silenceStep = createSilenceStep(settings.getState().gapSeconds);
    return clips.flatMap((clip, index) => {
      const step = { position: 2 * index, source: clip.source, clip, listId };
      const hasPause = silenceStep && index < clips.length - 1;
      return hasPause ? [step, { ...step, ...silenceStep, position: step.position + 1 }] : [step];
    });
  }

  return {
    ...queue,

    /** Plays `clips` in order. `listId` lets the button that started them show that it did. */
    playClips(clips, listId = null) {
      queue.start({
        itemCount: 1,
        loadItem: async () => clips,
        listSteps: () => listSteps(clips, listId),
        getRate: () => settings.getState().speed,
        shouldLoop: () => false,
      });
    },
  };
}
