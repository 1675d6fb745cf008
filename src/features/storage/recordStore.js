import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../utils/AppError';
import { splitIntoChunks } from '../../utils/arrays';
import { parseJson } from '../../utils/parseJson';
import { createJournal } from './journal';

export const FORMAT_VERSION = 1;
export const QUARANTINE_PREFIX = 'quarantine/';

// Validating a batch is one task, which must stay short even for practice records of 21 tenses.
const READ_BATCH_SIZE = 50;
const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

function serializeRecord(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Creates the store of versioned, validated records; docs/storage.md describes the format.
 * Operations run one at a time, in call order. A record of a newer format sets `hasNewerFormat`,
 * after which every operation rejects, so that the data stays untouched.
 */
export function createRecordStore(keyValueStore) {
  const store = createStore(() => ({ hasNewerFormat: false, quarantinedCount: 0 }));
  const journal = createJournal(keyValueStore);
  const runSerially = pLimit(1);
  // Corrupt records that are still at their own key, because there was no space for a copy.
  const corruptTextsByKey = new Map();
  let storedKeys = new Set();

  function runOperation(operation) {
    return runSerially(async () => {
      if (store.getState().hasNewerFormat) {
        throw new AppError('newerFormat', `Stored format is newer than ${FORMAT_VERSION}`);
      }
      try {
        return await operation();
      } catch (cause) {
        if (cause instanceof AppError) throw cause;
        throw new AppError('storage', `Storage operation failed: ${cause.message}`, { cause });
      }
    });
  }

  async function moveToQuarantine(key) {
    const quarantineKey = `${QUARANTINE_PREFIX}${Date.now()}/${key}`;
    await journal.writeChanges([[quarantineKey, corruptTextsByKey.get(key)]], []);
    await journal.writeChanges([], [key]);
    corruptTextsByKey.delete(key);
  }

  async function quarantineRecord(key, text) {
    if (corruptTextsByKey.has(key)) return;
    corruptTextsByKey.set(key, text);
    storedKeys.delete(key);
    store.setState((state) => ({ quarantinedCount: state.quarantinedCount + 1 }));
    // The other records must load on a full disk too. A write to `key` repeats the move.
    await moveToQuarantine(key).catch(() => {});
  }

  async function readBatch(keys, schema) {
    const texts = await journal.getValues(keys);
    const envelopes = texts.map((text) => parseJson(text, envelopeSchema));
    if (envelopes.some((envelope) => envelope?.version > FORMAT_VERSION)) {
      store.setState({ hasNewerFormat: true });
      throw new AppError('newerFormat', `One of [${keys}] is newer than format ${FORMAT_VERSION}`);
    }
    const records = [];
    for (const [index, envelope] of envelopes.entries()) {
      const result = envelope && schema.safeParse(envelope.data);
      if (result?.success) records.push(result.data);
      else if (texts[index] !== null) await quarantineRecord(keys[index], texts[index]);
    }
    return records;
  }

  function listKeys(prefix) {
    return [...storedKeys].filter((key) => key.startsWith(prefix));
  }

  return {
    ...store,
    listKeys,
    hasKey: (key) => storedKeys.has(key),

    open() {
      return runOperation(async () => {
        storedKeys = new Set(await journal.recoverKeys());
      });
    },

    /** Resolves to the record at `key`, or to null when it is absent or was set aside as corrupt. */
    async readRecord(key, schema) {
      const [record] = await runOperation(() => readBatch([key], schema));
      return record ?? null;
    },

    /** Resolves to the valid records under `prefix`. Each batch is parsed in its own task. */
    async readRecords(prefix, schema, batchSize = READ_BATCH_SIZE) {
      const records = [];
      for (const keys of splitIntoChunks(listKeys(prefix), batchSize)) {
        records.push(...(await runOperation(() => readBatch(keys, schema))));
      }
      return records;
    },

    /** Stores all of `recordsByKey` or none of it. A null record removes its key. */
    async writeRecords(recordsByKey) {
      const keys = Object.keys(recordsByKey);
      if (keys.length === 0) return;
      const removedKeys = keys.filter((key) => recordsByKey[key] === null);
      const entries = keys
        .filter((key) => recordsByKey[key] !== null)
        .map((key) => [key, serializeRecord(recordsByKey[key])]);

      const write = runOperation(async () => {
        for (const key of keys) {
          if (corruptTextsByKey.has(key)) await moveToQuarantine(key);
        }
        await journal.writeChanges(entries, removedKeys);
        entries.forEach(([key]) => storedKeys.add(key));
        removedKeys.forEach((key) => storedKeys.delete(key));
      });
      // Not awaited: the write is durable before its staged values are copied.
      runOperation(journal.tryApplyPendingCommit).catch(() => {});
      await write;
    },
  };
}
