import { randomUUID } from 'expo-crypto';

import { createAudioPlayer } from '../../src/services/audioPlayer';
import { createBrowserKeyValueStore, openBrowserFileStore } from './browserStorage';
import { createBrowserVideoPlayer } from './browserVideoPlayer';

const networkMonitor = {
  checkConnection: async () => navigator.onLine,

  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), controller);
    window.addEventListener('offline', () => listener(false), controller);
    return () => controller.abort();
  },
};

const documentExchange = {
  async shareJsonFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ byteCount: file.size, readText: () => file.text() });
      });
      input.click();
    });
  },
};

/** Resolves to the `services` prop of `App` for the browser preview. */
export async function createBrowserServices(contentClient) {
  return {
    contentClient,
    keyValueStore: createBrowserKeyValueStore(),
    fileStore: await openBrowserFileStore(),
    audioPlayer: createAudioPlayer(createBrowserVideoPlayer()),
    networkMonitor,
    documentExchange,
    deviceLanguageCodes: navigator.languages.map((tag) => tag.split('-')[0]),
    createId: randomUUID,
  };
}
