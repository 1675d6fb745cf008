import { createStore, delMany, entries, getMany, keys, set, setMany } from 'idb-keyval';

/** The key-value store on IndexedDB, because localStorage holds only 5 MB. */
export function createBrowserKeyValueStore() {
  const database = createStore('verbena-records', 'records');
  return {
    listKeys: () => keys(database),
    getValues: async (valueKeys) =>
      (await getMany(valueKeys, database)).map((value) => value ?? null),
    setValues: (newEntries) => setMany(newEntries, database),
    removeValues: (valueKeys) => delMany(valueKeys, database),
  };
}

/** The file store on IndexedDB. It indexes the blobs first, because `getFileUri` is synchronous. */
export async function openBrowserFileStore() {
  const database = createStore('verbena-media', 'files');
  const blobsByPath = new Map(await entries(database));
  const urisByPath = new Map();
  const listPaths = (directoryName) =>
    [...blobsByPath.keys()].filter((path) => path.startsWith(`${directoryName}/`));

  return {
    async writeFile(directoryName, fileName, bytes) {
      const blob = new Blob([bytes], {
        type: fileName.endsWith('.mp3') ? 'audio/mpeg' : 'image/webp',
      });
      await set(`${directoryName}/${fileName}`, blob, database);
      blobsByPath.set(`${directoryName}/${fileName}`, blob);
    },

    listFiles: async (directoryName) => listPaths(directoryName).map((path) => path.split('/')[1]),

    listDirectories: async () => [
      ...new Set([...blobsByPath.keys()].map((path) => path.split('/')[0])),
    ],

    getDirectorySize: async (directoryName) =>
      listPaths(directoryName).reduce((total, path) => total + blobsByPath.get(path).size, 0),

    async removeDirectory(directoryName) {
      const paths = listPaths(directoryName);
      await delMany(paths, database);
      for (const path of paths) {
        blobsByPath.delete(path);
        urisByPath.delete(path);
      }
    },

    getFileUri(directoryName, fileName) {
      const path = `${directoryName}/${fileName}`;
      if (!urisByPath.has(path)) {
        // The fragment names the file, so that a test can tell which clip a blob URL is.
        urisByPath.set(path, `${URL.createObjectURL(blobsByPath.get(path) ?? new Blob())}#${path}`);
      }
      return urisByPath.get(path);
    },
  };
}
