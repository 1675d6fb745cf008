/** The key-value store in memory. `values` is the map behind it, for tests to inspect and edit. */
export function createMemoryKeyValueStore(values = new Map()) {
  return {
    values,
    listKeys: async () => [...values.keys()],
    getValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    setValues: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeValues: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The file store in memory. `directories` maps a directory's name to its files' bytes by name. */
export function createMemoryFileStore(
  directories = new Map(),
  rootUri = 'file:///documents/media',
) {
  const getFiles = (directoryName) => directories.get(directoryName) ?? new Map();
  return {
    directories,

    async writeFile(directoryName, fileName, bytes) {
      directories.set(directoryName, getFiles(directoryName).set(fileName, bytes));
    },

    listFiles: async (directoryName) => [...getFiles(directoryName).keys()],
    listDirectories: async () => [...directories.keys()],

    getDirectorySize: async (directoryName) =>
      [...getFiles(directoryName).values()].reduce((total, bytes) => total + bytes.length, 0),

    async removeDirectory(directoryName) {
      directories.delete(directoryName);
    },

    getFileUri: (directoryName, fileName) => `${rootUri}/${directoryName}/${fileName}`,
  };
}
