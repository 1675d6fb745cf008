import { createMemoryFileStore, createMemoryKeyValueStore } from '../../dev/fakes/memoryStores';

/** Calls `beforeWrite({ key, isRemoval })` for each key and file, so a batch can stop part-way. */
function interceptWrites(device, beforeWrite) {
  const { keyValueStore, fileStore } = device;
  const { setValues, removeValues } = keyValueStore;
  const { writeFile, removeDirectory } = fileStore;

  keyValueStore.setValues = async (entries) => {
    for (const entry of entries) {
      beforeWrite({ key: entry[0], isRemoval: false });
      await setValues([entry]);
    }
  };
  keyValueStore.removeValues = async (keys) => {
    for (const key of keys) {
      beforeWrite({ key, isRemoval: true });
      await removeValues([key]);
    }
  };
  fileStore.writeFile = async (directoryName, fileName, bytes) => {
    beforeWrite({ key: `media/${directoryName}/${fileName}`, isRemoval: false });
    await writeFile(directoryName, fileName, bytes);
  };
  fileStore.removeDirectory = async (directoryName) => {
    beforeWrite({ key: `media/${directoryName}`, isRemoval: true });
    await removeDirectory(directoryName);
  };

  return () => {
    Object.assign(keyValueStore, { setValues, removeValues });
    Object.assign(fileStore, { writeFile, removeDirectory });
  };
}

export function createMemoryStorage() {
  return { keyValueStore: createMemoryKeyValueStore(), fileStore: createMemoryFileStore() };
}

/** Returns an independent `{ keyValueStore, fileStore }` with the contents of those of `device`. */
export function copyStorage({ keyValueStore, fileStore }) {
  const directories = [...fileStore.directories].map(([name, files]) => [name, new Map(files)]);
  return {
    keyValueStore: createMemoryKeyValueStore(new Map(keyValueStore.values)),
    fileStore: createMemoryFileStore(new Map(directories)),
  };
}

/**
 * Runs `operation` and resolves to what a kill would leave before each of its writes and after the
 * last one: `{ storage, wasConfirmed }`, where `checkIsConfirmed()` gave `wasConfirmed`.
 */
export async function recordKillPoints(device, operation, checkIsConfirmed = () => false) {
  const killPoints = [];
  const addKillPoint = () =>
    killPoints.push({ storage: copyStorage(device), wasConfirmed: checkIsConfirmed() });
  const stopIntercepting = interceptWrites(device, addKillPoint);
  await operation();
  stopIntercepting();
  addKillPoint();
  return killPoints;
}

/** Rejects the writes that `shouldFail` selects. Returns a function that ends the fault. */
export function failWrites(device, shouldFail) {
  return interceptWrites(device, (write) => {
    if (shouldFail(write)) throw new Error(`No space left on device for "${write.key}"`);
  });
}

/** Rejects all writes after the next `writeCount`, except removals, until the result is called. */
export function fillDisk(device, writeCount = 0) {
  let remainingCount = writeCount;
  return failWrites(device, ({ isRemoval }) => !isRemoval && (remainingCount -= 1) < 0);
}
