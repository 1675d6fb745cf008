import { selectActiveStep } from '../features/playback/clipPlayer';
import { useStores, useStoreState } from './useStores';

/** Returns the state of one clip and the handler for a tap on it. */
export function useClip(clip) {
  const { clipPlayer, downloads, notices } = useStores();
  const isPlaying = useStoreState(
    'clipPlayer',
    (state) => selectActiveStep(state)?.clip.id === clip.id,
  );
  const isAvailable = clip.source !== null;

  function playClip() {
    if (isAvailable) {
      clipPlayer.playClips([clip]);
      return;
    }
    const run = () => notices.reportFailure(downloads.repair([clip.verbId]));
    notices.showNotice('audio.unavailable', { action: { labelKey: 'audio.fetchAgain', run } });
  }

  return { isPlaying, isAvailable, playClip };
}
