import { createFakeContent } from '../../../dev/fakeContent';
import { createMemoryKeyValueStore } from '../../../dev/fakes/memoryStores';
import { createGeneratedContent } from '../../../tests/support/sampleContent';
import { createRecordStore } from '../storage/recordStore';
import { createCatalogueStore } from './catalogueStore';

jest.useFakeTimers();

const DAY_MS = 24 * 60 * 60 * 1000;
const { content } = createGeneratedContent(150);
const summaries = content.entries.map((entry) => entry.summary);
const newSummary = { ...summaries[0], id: 'nuevo', publishedAt: '2027-02-01', frequencyRank: 0 };

let keyValueStore;
let fakeContent;
let getCatalogue;
let catalogue;

async function openCatalogue() {
  const records = createRecordStore(keyValueStore);
  await records.open();
  catalogue = createCatalogueStore({ records, contentClient: fakeContent.contentClient });
  await catalogue.loadTenses();
  await catalogue.loadSummaries();
}

const getLastSince = () => getCatalogue.mock.lastCall[0].since;

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore();
  fakeContent = createFakeContent({}, content);
  getCatalogue = jest.spyOn(fakeContent.contentClient, 'getCatalogue');
  await openCatalogue();
  await catalogue.refresh();
});

test('serves the cache offline after a restart, with the reason', async () => {
  fakeContent.setSwitches({ isOffline: true });

  await openCatalogue();
  await catalogue.refresh();

  expect(catalogue.getState()).toMatchObject({
    summaries,
    tenses: content.tenses,
    errorCode: 'unreachable',
  });
});

test('clears the error after a successful refresh', async () => {
  getCatalogue.mockRejectedValueOnce(new Error('Failed'));
  await catalogue.refresh();

  await catalogue.refresh();

  expect(catalogue.getState().errorCode).toBeNull();
});

test('adds a new verb in frequency order', async () => {
  getCatalogue.mockResolvedValueOnce([newSummary]);

  await catalogue.refresh();
  await openCatalogue();

  expect(catalogue.getState().summaries).toEqual([newSummary, ...summaries]);
});

test('asks only for verbs since the newest cached date', async () => {
  getCatalogue.mockResolvedValueOnce([newSummary]);
  await catalogue.refresh();

  await catalogue.refresh();

  expect(getLastSince()).toBe(newSummary.publishedAt);
});

test.each([
  [7, summaries[0].publishedAt],
  [8, undefined],
  [-8, undefined],
])('with the clock %i days after the full fetch, since is %s', async (dayCount, expectedSince) => {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);

  await openCatalogue();
  await catalogue.refresh();

  expect(getLastSince()).toBe(expectedSince);
});

test('fetches everything on request', async () => {
  await catalogue.refresh({ shouldFetchAll: true });

  expect(getLastSince()).toBeUndefined();
});

test('neither writes nor replaces the list when nothing changed', async () => {
  const cachedSummaries = catalogue.getState().summaries;
  const setValues = jest.spyOn(keyValueStore, 'setValues');

  await catalogue.refresh();

  expect(catalogue.getState().summaries).toBe(cachedSummaries);
  expect(setValues).not.toHaveBeenCalled();
});

test('sends one request for overlapping refreshes', async () => {
  getCatalogue.mockClear();

  await Promise.all([catalogue.refresh(), catalogue.refresh()]);

  expect(getCatalogue).toHaveBeenCalledTimes(1);
});

test('stays refreshing until the last of two refreshes ends', async () => {
  const firstRefresh = catalogue.refresh();
  const fullRefresh = catalogue.refresh({ shouldFetchAll: true });

  await firstRefresh;
  expect(catalogue.getState().isRefreshing).toBe(true);
  await fullRefresh;
  expect(catalogue.getState().isRefreshing).toBe(false);
});

test('fetches everything after a part of the cache was lost', async () => {
  keyValueStore.values.delete('catalogue/0');

  await openCatalogue();
  await catalogue.refresh();

  expect(getLastSince()).toBeUndefined();
  expect(catalogue.getState().summaries).toEqual(summaries);
});

test('does not load an outdated summary from a surplus chunk', async () => {
  const editedSummary = { ...summaries.at(-1), infinitive: 'editado' };
  keyValueStore.values.delete('catalogue/0');
  getCatalogue.mockResolvedValueOnce([editedSummary]);
  await openCatalogue();
  await catalogue.refresh();

  keyValueStore = createMemoryKeyValueStore(new Map([...keyValueStore.values].sort()));
  await openCatalogue();

  expect(catalogue.getState().summariesById[editedSummary.id]).toEqual(editedSummary);
});

test('builds the search index once per language', () => {
  const englishIndex = catalogue.getSearchIndex('en');

  expect(catalogue.getSearchIndex('en')).toBe(englishIndex);
  expect(catalogue.getSearchIndex('fr')).not.toBe(englishIndex);
});
