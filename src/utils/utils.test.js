import { array, assert, double, infiniteStream, integer, property } from 'fast-check';

import { shuffleItems, splitIntoChunks } from './arrays';
import { mapInBatches } from './mapInBatches';
import { rejectOnAbort } from './rejectOnAbort';
import { splitByRanges } from './text';

test('chunks hold every item in order, within the chunk size', () => {
  assert(
    property(array(integer()), integer({ min: 1, max: 5 }), (items, chunkSize) => {
      const chunks = splitIntoChunks(items, chunkSize);

      expect(chunks.flat()).toEqual(items);
      expect(chunks).toHaveLength(Math.ceil(items.length / chunkSize));
    }),
  );
});

test('a shuffle is a permutation', () => {
  const randomArbitrary = double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

  assert(
    property(array(integer()), infiniteStream(randomArbitrary), (items, randoms) => {
      expect(shuffleItems(items, () => randoms.next().value).sort()).toEqual([...items].sort());
    }),
  );
});

test('mapInBatches lets a timer run between batches', async () => {
  const items = Array.from({ length: 500 }, (_, index) => index);
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  const results = await mapInBatches(items, (item) => ({ item, hasTimerRun }));

  expect(results.map(({ item }) => item)).toEqual(items);
  expect(results.at(-1).hasTimerRun).toBe(true);
});

test('rejectOnAbort removes its listener once the promise settles', async () => {
  const { signal } = new AbortController();
  const removeEventListener = jest.spyOn(signal, 'removeEventListener');

  expect(await rejectOnAbort(Promise.resolve(7), signal)).toBe(7);
  await Promise.resolve();

  expect(removeEventListener).toHaveBeenCalledTimes(1);
});

test('splitByRanges marks the ranges and drops empty segments', () => {
  expect(
    splitByRanges('tuve', [
      [1, 3],
      [3, 4],
    ]),
  ).toEqual([
    { text: 't', isHighlighted: false },
    { text: 'uv', isHighlighted: true },
    { text: 'e', isHighlighted: true },
  ]);
});
