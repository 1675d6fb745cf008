import { useNavigation } from '@react-navigation/native';

import { resolveSelection } from '../features/conjugation/presets';
import { findSourceCollection, listDownloadedSourceVerbIds } from '../features/organizer/sources';
import { useStores } from './useStores';

/** Returns a function that plays the downloaded verbs of `source` in a tense. */
export function useStartPlayer() {
  const navigation = useNavigation();
  const { catalogue, downloads, organizer, settings, tensePlayer } = useStores();

  /** `fallbackPresetId` applies unless `source` is a collection with a preset of its own. */
  return function startPlayer({ tenseId, source, fallbackPresetId }) {
    const collection = findSourceCollection(organizer.getState(), source);
    const { persons } = resolveSelection({
      presetId: collection?.settings.presetId ?? fallbackPresetId,
      collection,
      settings: settings.getState(),
      tenses: catalogue.getState().tenses,
    });
    const { downloadedVerbIds } = downloads.getState();
    const verbIds = listDownloadedSourceVerbIds(organizer.getState(), source, downloadedVerbIds);
    tensePlayer.start({ tenseId, source, verbIds, persons });
    navigation.navigate('Player');
  };
}
