import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { indexBy } from '../../utils/arrays';
import { EMPTY_SYSTEM_COLLECTIONS } from '../collections/collectionRules';
import { removeDanglingReferences } from './itemRules';
import { ITEM_KINDS } from './schemas';

export const EMPTY_ORGANIZER = { collections: EMPTY_SYSTEM_COLLECTIONS, playlists: {}, groups: {} };

function listChangedRecords(previousState, nextState) {
  const recordsByKey = {};
  for (const [kind, { keyPrefix }] of Object.entries(ITEM_KINDS)) {
    for (const id of Object.keys({ ...previousState[kind], ...nextState[kind] })) {
      const item = nextState[kind][id];
      if (item !== previousState[kind][id]) recordsByKey[keyPrefix + id] = item ?? null;
    }
  }
  return recordsByKey;
}

/** Holds collections, playlists and groups in one store, because they refer to each other. */
export function createOrganizerStore({ records }) {
  const store = createStore(() => EMPTY_ORGANIZER);
  const runSerially = pLimit(1);

  return {
    ...store,

    async load() {
      const state = {};
      for (const [kind, { keyPrefix, schema }] of Object.entries(ITEM_KINDS)) {
        const items = await records.readRecords(keyPrefix, schema);
        state[kind] = { ...EMPTY_ORGANIZER[kind], ...indexBy(items, 'id') };
      }
      store.setState(removeDanglingReferences(state));
    },

    /**
     * Stores `applyRule(state)` atomically, then publishes it. Resolves to the state before the
     * change, for Undo. When the rule throws or the write fails, nothing changes. `otherRecords`
     * are stored in the same atomic write.
     */
    update(applyRule, otherRecords = {}) {
      return runSerially(async () => {
        const previousState = store.getState();
        const nextState = applyRule(previousState);
        await records.writeRecords({
          ...listChangedRecords(previousState, nextState),
          ...otherRecords,
        });
        store.setState(nextState);
        return previousState;
      });
    },
  };
}
