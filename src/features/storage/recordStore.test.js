import { assert, asyncProperty, constantFrom, dictionary, nat, option } from 'fast-check';
import { z } from 'zod';

import { flushPromises } from '../../../tests/support/startStores';
import {
  createMemoryStorage,
  failWrites,
  fillDisk,
  recordKillPoints,
} from '../../../tests/support/storageFaults';
import { createRecordStore, QUARANTINE_PREFIX } from './recordStore';

const KEYS = ['item/a', 'item/b', 'item/c'];
const schema = z.number();

let storage;
let values;
let records;

async function openRecords({ keyValueStore }) {
  const recordStore = createRecordStore(keyValueStore);
  await recordStore.open();
  return recordStore;
}

/** Resolves to the readable records by key, after checking that the key index lists just them. */
async function readAllRecords(recordStore) {
  const recordsByKey = {};
  for (const key of KEYS) recordsByKey[key] = await recordStore.readRecord(key, schema);
  expect(recordStore.listKeys('item/').sort()).toEqual(
    KEYS.filter((key) => recordsByKey[key] !== null),
  );
  return recordsByKey;
}

async function resetStorage() {
  storage = createMemoryStorage();
  ({ values } = storage.keyValueStore);
  records = await openRecords(storage);
}

const listQuarantinedTexts = () =>
  [...values].filter(([key]) => key.startsWith(QUARANTINE_PREFIX)).map(([, text]) => text);

beforeEach(resetStorage);

test('stores a record with its format version', async () => {
  await records.writeRecords({ 'item/a': 1 });

  expect([...values]).toEqual([['item/a', '{"version":1,"data":1}']]);
});

test('reads the records under a prefix across batches', async () => {
  await records.writeRecords({ 'item/a': 0, 'item/b': 1, 'item/c': 2, other: 3 });

  expect(await records.readRecords('item/', schema, 2)).toEqual([0, 1, 2]);
});

test('runs operations in call order', async () => {
  const [, , record] = await Promise.all([
    records.writeRecords({ 'item/a': 1, 'item/b': 1 }),
    records.writeRecords({ 'item/a': 2 }),
    records.readRecord('item/a', schema),
  ]);

  expect(record).toBe(2);
});

test('does not take a read error for an absent record', async () => {
  jest.spyOn(storage.keyValueStore, 'getValues').mockRejectedValueOnce(new Error('I/O error'));

  await expect(records.readRecord('item/a', schema)).rejects.toMatchObject({ code: 'storage' });
});

describe('a corrupt record', () => {
  test.each(['', '{', 'null', '7', '{"data":1}', '{"version":1}', '{"version":1,"data":"x"}'])(
    'with the text "%s" is moved to quarantine',
    async (text) => {
      values.set('item/a', text);

      expect(await records.readRecord('item/a', schema)).toBeNull();
      expect(values.has('item/a')).toBe(false);
      expect(listQuarantinedTexts()).toEqual([text]);
    },
  );

  test('that could not be moved is moved before its key is written', async () => {
    values.set('item/a', '{');
    const freeDisk = fillDisk(storage);
    await records.readRecord('item/a', schema);
    freeDisk();

    await records.writeRecords({ 'item/a': 1 });

    expect(listQuarantinedTexts()).toEqual(['{']);
    expect(await records.readRecord('item/a', schema)).toBe(1);
  });
});

describe('the journal', () => {
  const changesArbitrary = dictionary(constantFrom(...KEYS), option(nat(9), { freq: 3 }), {
    minKeys: 1,
  });

  async function writeInitialRecords(recordsByKey) {
    await resetStorage();
    await records.writeRecords(recordsByKey);
    return readAllRecords(records);
  }

  test('applies all of a write or none of it after a kill at any key', () =>
    assert(
      asyncProperty(changesArbitrary, changesArbitrary, async (initialRecords, changes) => {
        const before = await writeInitialRecords(initialRecords);
        const after = { ...before, ...changes };
        let isConfirmed = false;
        const writeChanges = async () => {
          await records.writeRecords(changes);
          isConfirmed = true;
          await flushPromises();
        };

        const killPoints = await recordKillPoints(storage, writeChanges, () => isConfirmed);

        for (const { storage: storageAtKill, wasConfirmed } of killPoints) {
          const actual = await readAllRecords(await openRecords(storageAtKill));
          expect(wasConfirmed ? [after] : [before, after]).toContainEqual(actual);
        }
      }),
    ));

  test('holds exactly the confirmed writes when storage fails from any key on', () =>
    assert(
      asyncProperty(
        changesArbitrary,
        changesArbitrary,
        changesArbitrary,
        nat(12),
        async (initialRecords, firstChanges, secondChanges, writeCount) => {
          const expected = await writeInitialRecords(initialRecords);
          let remainingCount = writeCount;
          failWrites(storage, () => (remainingCount -= 1) < 0);

          for (const changes of [firstChanges, secondChanges]) {
            await records.writeRecords(changes).then(
              () => Object.assign(expected, changes),
              (error) => expect(error.code).toBe('storage'),
            );
          }

          expect(await readAllRecords(records)).toEqual(expected);
          expect(await readAllRecords(await openRecords(storage))).toEqual(expected);
        },
      ),
      { numRuns: 200 },
    ));

  test('does not replay a rejected write whose marker was stored anyway, as on iOS', async () => {
    const { setValues } = storage.keyValueStore;
    storage.keyValueStore.setValues = async (entries) => {
      await setValues(entries);
      if (entries.some(([key]) => key === 'journal')) throw new Error('Failed to write manifest');
    };
    await expect(records.writeRecords({ 'item/a': 1, 'item/b': 1 })).rejects.toThrow('manifest');

    await records.writeRecords({ 'item/a': 2 });

    expect(await (await openRecords(storage)).readRecords('item/', schema)).toEqual([2]);
  });

  test.each(['{"writtenKeys":["it', '{}', '7'])('discards the marker %s', async (marker) => {
    values.set('journal', marker).set('journal/item/a', '{"version":1,"data":1}');

    await openRecords(storage);

    expect([...values]).toEqual([]);
  });

  test('allows an unrelated removal while a commit has no space', async () => {
    await records.writeRecords({ 'item/c': 1 });
    failWrites(storage, ({ key }) => key === 'item/a');
    await records.writeRecords({ 'item/a': 1, 'item/b': 1 });

    await records.writeRecords({ 'item/c': null });

    expect(values.has('item/c')).toBe(false);
  });
});

test('stages a long value that shrinks, which iOS does not replace atomically', async () => {
  await records.writeRecords({ note: 'x'.repeat(2000) });
  const setValues = jest.spyOn(storage.keyValueStore, 'setValues');

  await records.writeRecords({ note: 'x' });

  expect(setValues).toHaveBeenNthCalledWith(1, [['journal/note', expect.any(String)]]);
});
