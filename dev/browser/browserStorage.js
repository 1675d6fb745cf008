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

/** The file store on IndexedDB. It reads every file first, because `getFileUri` is synchronous. */
export async function openBrowserFileStore() {
  const database = createStore('verbena-media', 'files');
  const bytesByPath = new Map(await entries(database));
  const urisByPath = new Map();
  const listPaths = (directoryName) =>
    [...bytesByPath.keys()].filter((path) => path.startsWith(`${directoryName}/`));

  return {
    async writeFile(directoryName, fileName, bytes) {
      await set(`${directoryName}/${fileName}`, bytes, database);
      bytesByPath.set(`${directoryName}/${fileName}`, bytes);
    },

    listFiles: async (directoryName) => listPaths(directoryName).map((path) => path.split('/')[1]),

    listDirectories: async () => [
      ...new Set([...bytesByPath.keys()].map((path) => path.split('/')[0])),
    ],

    getDirectorySize: async (directoryName) =>
      listPaths(directoryName).reduce((total, path) => total + bytesByPath.get(path).length, 0),

    async removeDirectory(directoryName) {
      const paths = listPaths(directoryName);
      await delMany(paths, database);
      for (const path of paths) {
        bytesByPath.delete(path);
        urisByPath.delete(path);
      }
    },

    getFileUri(directoryName, fileName) {
      const path = `${directoryName}/${fileName}`;
      if (!urisByPath.has(path)) {
        const type = fileName.endsWith('.mp3') ? 'audio/mpeg' : 'image/webp';
        const blob = new Blob([bytesByPath.get(path) ?? ''], { type });
        // The fragment names the file, so that a test can tell which clip a blob URL is.
        urisByPath.set(path, `${URL.createObjectURL(blob)}#${path}`);
      }
      return urisByPath.get(path);
    },
  };
}
