import { Platform } from 'react-native';

import { createFakeContent } from '../../dev/fakeContent';
import { createFakeVideoPlayer } from '../../dev/fakes/fakeVideoPlayer';
import { createMemoryFileStore, createMemoryKeyValueStore } from '../../dev/fakes/memoryStores';
import { createAudioPlayer } from '../../src/services/audioPlayer';

/**
 * Creates a phone whose storage outlives the app. Each `createServices()` is one launch, with a
 * new `videoPlayer`. `content` replaces the bundled fake content.
 */
export function createFakeDevice({ languageCodes = ['en'], switches, content } = {}) {
  const { contentClient, networkMonitor, setSwitches } = createFakeContent(switches, content);
  let idCount = 0;

  const device = {
    contentClient,
    setSwitches,
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
    documentExchange: {
      shareJsonFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
    },
    videoPlayer: null,

    createServices() {
      device.videoPlayer = createFakeVideoPlayer(Platform.OS);
      return {
        contentClient: device.contentClient,
        networkMonitor,
        keyValueStore: device.keyValueStore,
        fileStore: device.fileStore,
        audioPlayer: createAudioPlayer(device.videoPlayer),
        documentExchange: device.documentExchange,
        deviceLanguageCodes: languageCodes,
        createId: () => `id-${(idCount += 1)}`,
      };
    },
  };
  return device;
}
