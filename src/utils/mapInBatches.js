import { splitIntoChunks } from './arrays';

const BATCH_SIZE = 200;

/** Maps `items` like `Array.map`, but yields between batches so that frames and taps go on. */
export async function mapInBatches(items, mapItem) {
  const results = [];
  for (const batch of splitIntoChunks(items, BATCH_SIZE)) {
    if (results.length > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    results.push(...batch.map(mapItem));
  }
  return results;
}
