import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { summarySchema, tenseListSchema } from '../../services/contentSchemas';
import { AppError, getErrorCode } from '../../utils/AppError';
import { indexBy, splitIntoChunks } from '../../utils/arrays';
import { mapInBatches } from '../../utils/mapInBatches';
import { isSameJson } from '../../utils/objects';
import { findNewestDate } from './catalogueRules';
import { buildSearchIndex } from './search';

const TENSES_KEY = 'tenses';
const STATUS_KEY = 'catalogueStatus';
const CHUNK_PREFIX = 'catalogue/';
const CHUNK_SIZE = 100;
const FULL_FETCH_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

const statusSchema = z.object({ fullFetchAt: z.number(), summaryCount: z.int() });

function createSummaryState(summaries) {
  const summariesById = indexBy(summaries, 'id');
  return {
    summariesById,
    summaries: Object.values(summariesById).sort(
      (first, second) => first.frequencyRank - second.frequencyRank,
    ),
  };
}

/**
 * Holds the cached verb summaries and tenses. A refresh adds and replaces them but never
 * removes one, so that no response can damage the cache.
 */
export function createCatalogueStore({ records, contentClient }) {
  const store = createStore(() => ({
    ...createSummaryState([]),
    tenses: [],
    isRefreshing: false,
    errorCode: null,
  }));
  const runSerially = pLimit(1);
  let refreshCount = 0;
  let fullFetchAt = 0;
  let searchIndexCache = null;

  async function loadSummaries() {
    const chunks = await records.readRecords(CHUNK_PREFIX, z.array(summarySchema), 1);
    const status = await records.readRecord(STATUS_KEY, statusSchema);
    const summaryState = createSummaryState(chunks.flat());
    const isComplete = status?.summaryCount === summaryState.summaries.length;
    fullFetchAt = isComplete ? status.fullFetchAt : 0;
    store.setState(summaryState);
  }

  async function saveTenses(fetchedTenses) {
    const cachedTenses = store.getState().tenses;
    const tenses = Object.values(indexBy([...cachedTenses, ...fetchedTenses], 'id')).sort(
      (first, second) => first.order - second.order,
    );
    if (isSameJson(tenses, cachedTenses)) return;
    await records.writeRecords({ [TENSES_KEY]: tenses });
    store.setState({ tenses });
  }

  /** Removes surplus chunks too, whose outdated summaries would otherwise load again. */
  function createChunkRecords(summaries) {
    const chunks = splitIntoChunks(summaries, CHUNK_SIZE);
    return Object.fromEntries([
      ...records.listKeys(CHUNK_PREFIX).map((key) => [key, null]),
      ...chunks.map((chunk, index) => [CHUNK_PREFIX + index, chunk]),
    ]);
  }

  async function saveSummaries(fetchedSummaries, fetchedAt) {
    const { summaries, summariesById } = store.getState();
    const changedFlags = await mapInBatches(
      fetchedSummaries,
      (summary) => !isSameJson(summary, summariesById[summary.id]),
    );
    const hasChanges = changedFlags.includes(true);
    if (!hasChanges && fetchedAt === fullFetchAt) return;

    const state = hasChanges
      ? createSummaryState([...summaries, ...fetchedSummaries])
      : { summaries, summariesById };
    await records.writeRecords({
      ...(hasChanges && createChunkRecords(state.summaries)),
      [STATUS_KEY]: { fullFetchAt: fetchedAt, summaryCount: state.summaries.length },
    });
    fullFetchAt = fetchedAt;
    store.setState(state);
  }

  async function fetchChanges(shouldFetchAll) {
    const nowMs = Date.now();
    // The age is negative after the clock was set back.
    const isFullFetch = shouldFetchAll || Math.abs(nowMs - fullFetchAt) > FULL_FETCH_INTERVAL_MS;
    const since = isFullFetch ? undefined : findNewestDate(store.getState().summaries);
    const [tenses, summaries] = await Promise.all([
      contentClient.getTenses(),
      contentClient.getCatalogue({ since }),
    ]);
    if (isFullFetch && summaries.length === 0) {
      throw new AppError('invalidResponse', 'The catalogue holds no valid summary');
    }
    await saveTenses(tenses);
    await saveSummaries(summaries, isFullFetch ? nowMs : fullFetchAt);
  }

  return {
    ...store,

    async loadTenses() {
      store.setState({ tenses: (await records.readRecord(TENSES_KEY, tenseListSchema)) ?? [] });
    },

    loadSummaries: () => runSerially(loadSummaries),

    /** Fetches what is new. It never rejects: a failure is published as `errorCode`. */
    async refresh({ shouldFetchAll = false } = {}) {
      if (store.getState().isRefreshing && !shouldFetchAll) return runSerially(() => {});
      refreshCount += 1;
      store.setState({ isRefreshing: true });
      return runSerially(async () => {
        const errorCode = await fetchChanges(shouldFetchAll).then(() => null, getErrorCode);
        refreshCount -= 1;
        store.setState({ isRefreshing: refreshCount > 0, errorCode });
      });
    },

    /** Resolves to the search index of the current summaries, which is built once per language. */
    getSearchIndex(language) {
      const { summaries } = store.getState();
      if (searchIndexCache?.summaries !== summaries || searchIndexCache.language !== language) {
        searchIndexCache = { summaries, language, index: buildSearchIndex(summaries, language) };
      }
      return searchIndexCache.index;
    },
  };
}
