import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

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

/** Stops tapped audio when the screen loses focus or `key` changes. */
export function useStopClipsOnLeave(key) {
  const { clipPlayer } = useStores();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new `key` must run the clean-up
  useFocusEffect(useCallback(() => clipPlayer.stop, [clipPlayer, key]));
}
