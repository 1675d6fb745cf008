// The databases of dev/browser/browserStorage.js, in the record format of docs/storage.md.

export function serializeRecord(data, version = 1) {
  return JSON.stringify({ version, data });
}

function listEntries(storageState, databaseName) {
  const database = storageState.origins[0].indexedDB.find(({ name }) => name === databaseName);
  return database.stores[0].records;
}

/** Resolves to the `{ records, files }` that the app has stored in `context`. */
export async function readStorage(context) {
  const storageState = await context.storageState({ indexedDB: true });
  return {
    records: Object.fromEntries(
      listEntries(storageState, 'verbena-records').map(({ key, value }) => [key, value]),
    ),
    files: listEntries(storageState, 'verbena-media'),
  };
}

function createDatabase(name, storeName, records) {
  return {
    name,
    version: 1,
    stores: [{ name: storeName, autoIncrement: false, indexes: [], records }],
  };
}

/**
 * Returns the `storageState` option of a browser context that starts with `records` and `files`.
 * A record that is a string is stored verbatim, and one that is null is left out.
 */
export function createStorageState(origin, { records, files }) {
  const recordEntries = Object.entries(records)
    .filter(([, data]) => data !== null)
    .map(([key, data]) => ({
      key,
      value: typeof data === 'string' ? data : serializeRecord(data),
    }));
  const indexedDB = [
    createDatabase('verbena-records', 'records', recordEntries),
    createDatabase('verbena-media', 'files', files),
  ];
  return { cookies: [], origins: [{ origin, localStorage: [], indexedDB }] };
}

export function isImagePath(path) {
  return path.endsWith('.webp');
}
