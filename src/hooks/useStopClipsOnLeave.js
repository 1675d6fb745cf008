import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from './useStores';

/** Stops tapped audio when the screen loses focus or `key` changes. */
export function useStopClipsOnLeave(key) {
  const { clipPlayer } = useStores();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new `key` must run the clean-up
  useFocusEffect(useCallback(() => clipPlayer.stop, [clipPlayer, key]));
}
