import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createVideoPlayer } from 'expo-video';

import { createAudioPlayer } from './audioPlayer';
import { createDocumentExchange } from './documentExchange';
import { createFileStore } from './fileStore';
import { createKeyValueStore } from './keyValueStore';
import { createNetworkMonitor } from './networkMonitor';

/** Returns the `services` prop of `App` for a phone. */
export function createServices(contentClient) {
  return {
    contentClient,
    keyValueStore: createKeyValueStore(),
    fileStore: createFileStore(),
    audioPlayer: createAudioPlayer(createVideoPlayer(null)),
    networkMonitor: createNetworkMonitor(),
    documentExchange: createDocumentExchange(),
    deviceLanguageCodes: getLocales().map((locale) => locale.languageCode),
    createId: randomUUID,
  };
}
